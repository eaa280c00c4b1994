"""Cost entries. Each request has a clientId, so repeating it adds nothing."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, select
from sqlalchemy.orm import Session, aliased

from traymark.accounts.models import User
from traymark.core.errors import ConflictError, NotFoundError
from traymark.core.pagination import build_page, select_page
from traymark.core.records import get_record, load_records
from traymark.core.schemas import Page
from traymark.core.writes import Write
from traymark.costs.errors import CostErrorCode
from traymark.costs.models import CostEntry
from traymark.costs.months import add_months
from traymark.costs.schemas import (
    CostCopiesInput,
    CostEntryInput,
    CostEntryRead,
    CostReversalInput,
    MonthPageQuery,
)

REQUESTED_FIELDS = ("month", "category", "amount_cents", "note", "reverses_id", "copied_from_id")


def has_reversal(entry: type[CostEntry]) -> ColumnElement[bool]:
    reversal = aliased(CostEntry)
    return exists().where(reversal.reverses_id == entry.id)


def select_entries(center_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select(
            CostEntry.__table__,
            User.display_name.label("created_by_name"),
            has_reversal(CostEntry).label("is_reversed"),
        )
        .join(User, User.id == CostEntry.created_by)
        .where(CostEntry.center_id == center_id)
    )


def select_copy_sources(center_id: UUID, month: str) -> Select[*tuple[Any, ...]]:
    """Select the entries of the month before `month` that stand, and have no copy that stands."""
    copy = aliased(CostEntry)
    return select_entries(center_id).where(
        CostEntry.month == add_months(month, -1),
        CostEntry.reverses_id.is_(None),
        ~has_reversal(CostEntry),
        ~exists().where(copy.copied_from_id == CostEntry.id, ~has_reversal(copy)),
    )


def read_page(
    session: Session, query: Select[*tuple[Any, ...]], page: MonthPageQuery
) -> Page[CostEntryRead]:
    rows = session.execute(select_page(query, page, CostEntry.created_at, CostEntry.id))
    entries = [CostEntryRead.model_validate(row) for row in rows]
    return build_page(entries, page, lambda entry: (entry.created_at, entry.id))


def list_entries(session: Session, center_id: UUID, page: MonthPageQuery) -> Page[CostEntryRead]:
    return read_page(session, select_entries(center_id).where(CostEntry.month == page.month), page)


def list_copy_sources(
    session: Session, center_id: UUID, page: MonthPageQuery
) -> Page[CostEntryRead]:
    return read_page(session, select_copy_sources(center_id, page.month), page)


def add_entry(write: Write, values: CostEntryInput, user_id: UUID) -> CostEntryRead:
    entry = build_entry(write, user_id, **values.model_dump())
    write.session.add_all(exclude_saved_entries(write, [entry]))
    return load_saved_entries(write, [entry])[0]


def reverse_entry(
    write: Write, entry_id: UUID, values: CostReversalInput, user_id: UUID
) -> CostEntryRead:
    """Cancel an entry in its own month, so that the month's cost is right again."""
    original = get_record(write.session, CostEntry, write.center_id, entry_id)
    reversal = build_entry(
        write,
        user_id,
        month=original.month,
        category=original.category,
        amount_cents=-original.amount_cents,
        reverses_id=original.id,
        **values.model_dump(),
    )
    if exclude_saved_entries(write, [reversal]):
        is_reversed = write.session.scalar(
            select(exists().where(CostEntry.reverses_id == entry_id))
        )
        if is_reversed or original.reverses_id is not None:
            detail = f"CostEntry {entry_id} is a reversal or has been reversed"
            raise ConflictError(CostErrorCode.COST_ENTRY_NOT_REVERSIBLE, detail)
        write.session.add(reversal)
    return load_saved_entries(write, [reversal])[0]


def copy_entries(write: Write, values: CostCopiesInput, user_id: UUID) -> list[CostEntryRead]:
    """Add reviewed copies of last month's entries: all of them, or none."""
    source_ids = [copy.source_id for copy in values.copies]
    sources = load_records(write.session, CostEntry, write.center_id, source_ids)
    if missing_ids := set(source_ids) - sources.keys():
        raise NotFoundError(f"CostEntry {missing_ids.pop()} does not exist")
    copies = [
        build_entry(
            write,
            user_id,
            month=values.month,
            category=sources[copy.source_id].category,
            copied_from_id=copy.source_id,
            **copy.model_dump(exclude={"source_id"}),
        )
        for copy in values.copies
    ]
    new_copies = exclude_saved_entries(write, copies)
    query = select_copy_sources(write.center_id, values.month).with_only_columns(CostEntry.id)
    copyable_ids = set(write.session.scalars(query))
    for copy in new_copies:
        if copy.copied_from_id not in copyable_ids:
            detail = (
                f"CostEntry {copy.copied_from_id} is copied or reversed already, "
                f"or is not in the month before {values.month}"
            )
            raise ConflictError(CostErrorCode.COST_ENTRY_NOT_COPYABLE, detail)
    write.session.add_all(new_copies)
    return load_saved_entries(write, copies)


def build_entry(write: Write, user_id: UUID, **values: Any) -> CostEntry:
    return CostEntry(center_id=write.center_id, created_by=user_id, created_at=write.now, **values)


def exclude_saved_entries(write: Write, entries: Sequence[CostEntry]) -> list[CostEntry]:
    """Return the entries with a new clientId. A known one must come with the same values."""
    unsaved = {entry.client_id: entry for entry in entries}
    query = select(CostEntry).where(
        CostEntry.center_id == write.center_id, CostEntry.client_id.in_(unsaved)
    )
    for saved in write.session.scalars(query).all():
        entry = unsaved.pop(saved.client_id)
        if any(getattr(entry, name) != getattr(saved, name) for name in REQUESTED_FIELDS):
            detail = f"clientId {saved.client_id} has been saved with other values"
            raise ConflictError(CostErrorCode.COST_ENTRY_SAVED_DIFFERENTLY, detail)
    return list(unsaved.values())


def load_saved_entries(write: Write, entries: Sequence[CostEntry]) -> list[CostEntryRead]:
    client_ids = [entry.client_id for entry in entries]
    query = select_entries(write.center_id).where(CostEntry.client_id.in_(client_ids))
    rows = write.session.execute(query.order_by(CostEntry.id))
    return [CostEntryRead.model_validate(row) for row in rows]


def load_month_entries(session: Session, center_id: UUID, month: str) -> list[CostEntryRead]:
    query = select_entries(center_id).where(CostEntry.month == month)
    rows = session.execute(query.order_by(CostEntry.created_at, CostEntry.id))
    return [CostEntryRead.model_validate(row) for row in rows]
