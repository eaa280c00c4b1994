"""The reverse trace: from a patient or a date range to packs, loads and other patients."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Uuid, and_, any_, bindparam, literal_column, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session, aliased

from traymark.accounts.audit import record_audit_entry
from traymark.accounts.authentication import Actor
from traymark.accounts.models import AuditAction
from traymark.core.errors import InvalidInputError
from traymark.core.pagination import build_page, select_page
from traymark.loads.models import Load
from traymark.packs.models import Pack, PatientUse
from traymark.packs.patient_references import mask_patient_ref, normalize_patient_ref
from traymark.trace.errors import TraceErrorCode
from traymark.trace.json_queries import (
    CENTER_ID,
    AnySelect,
    Expression,
    build_json_array,
    build_json_object,
    select_fields,
    select_json_text,
)
from traymark.trace.load_queries import has_use_report, select_load_packs
from traymark.trace.pack_queries import select_barcode_uses, select_pack_records, select_uses
from traymark.trace.pack_trace import build_trace
from traymark.trace.patient_schemas import (
    MAX_SEARCH_DAYS,
    LoadContents,
    PatientQuery,
    PatientTrace,
    UseRecords,
    UseTrace,
)

MAX_CYCLE_DISTANCE = 20

use_records_adapter = TypeAdapter(list[UseRecords])
load_contents_adapter = TypeAdapter(list[LoadContents])


def select_neighbor_cycles(barcode: Expression, *, is_earlier: bool) -> ColumnElement[Any]:
    """Follow the set's cycles in one direction, up to the first one that was used."""
    columns = (Pack.id, Pack.previous_pack_id, Pack.barcode, Pack.status)
    chain = (
        select(*columns, literal_column("0").label("distance"))
        .where(Pack.center_id == CENTER_ID, Pack.barcode == barcode)
        .correlate_except(Pack)
        .cte(recursive=True, nesting=True)
    )
    link = (
        Pack.id == chain.c.previous_pack_id if is_earlier else Pack.previous_pack_id == chain.c.id
    )
    chain = chain.union_all(
        select(*columns, chain.c.distance + literal_column("1"))
        .join_from(chain, Pack, link)
        .where(
            chain.c.distance < MAX_CYCLE_DISTANCE,
            (chain.c.distance == 0) | ~has_use_report(chain.c.barcode),
        )
    )
    uses = build_json_array(select_barcode_uses(chain.c.barcode).where(~PatientUse.is_void))
    cycles = select(chain.c.barcode, chain.c.status, uses.label("uses"))
    return build_json_array(cycles.where(chain.c.distance > 0).order_by(chain.c.distance))


def match_ids(column: Expression) -> ColumnElement[bool]:
    # The subquery hides the array's length, so PostgreSQL keeps one plan for the statement.
    ids = select(bindparam("ids", type_=ARRAY(Uuid))).scalar_subquery()
    return column == any_(ids.cast(ARRAY(Uuid)))


def build_uses_statement() -> AnySelect:
    match = aliased(PatientUse, name="matched_use")
    uses = (
        select(
            build_json_object(select_uses().where(PatientUse.id == match.id)).label("use"),
            select_pack_records(match.barcode).label("records"),
            select_neighbor_cycles(match.barcode, is_earlier=True).label("earlier_cycles"),
            select_neighbor_cycles(match.barcode, is_earlier=False).label("later_cycles"),
        )
        .where(match_ids(match.id))
        .order_by(match.procedure_date.desc(), match.id.desc())
    )
    return select_json_text(build_json_array(uses))


def build_loads_statement() -> AnySelect:
    loads = select_fields(LoadContents, Load, packs=select_load_packs(Load.id))
    return select_json_text(build_json_array(loads.where(match_ids(Load.id))))


USES_STATEMENT = build_uses_statement()
LOADS_STATEMENT = build_loads_statement()


def trace_patient(session: Session, actor: Actor, query: PatientQuery) -> PatientTrace:
    center_id = actor.center.id
    matches = select(PatientUse.id, PatientUse.procedure_date).where(build_filter(center_id, query))
    rows = session.execute(select_page(matches, query, PatientUse.procedure_date, PatientUse.id))
    page = build_page(rows.all(), query, lambda row: (row.procedure_date, row.id))
    uses_text = read_json_text(session, USES_STATEMENT, center_id, [row.id for row in page.items])
    items = [
        UseTrace(**dict(item), trace=build_trace(item.records, actor.user.permissions))
        for item in use_records_adapter.validate_json(uses_text)
    ]
    load_ids = {load.id for item in items for load in item.trace.loads}
    loads_text = read_json_text(session, LOADS_STATEMENT, center_id, load_ids)
    audit_search(session, actor, query, items)
    return PatientTrace(
        items=items,
        next_cursor=page.next_cursor,
        loads=load_contents_adapter.validate_json(loads_text),
    )


def read_json_text(
    session: Session, statement: AnySelect, center_id: UUID, ids: Collection[UUID]
) -> str:
    return str(session.scalar(statement, {"center_id": center_id, "ids": list(ids)}))


def build_filter(center_id: UUID, query: PatientQuery) -> ColumnElement[bool]:
    check_query(query)
    conditions = [PatientUse.center_id == center_id, ~PatientUse.is_void]
    if query.ref:
        conditions.append(PatientUse.normalized_patient_ref == normalize_patient_ref(query.ref))
    if query.from_date:
        conditions.append(PatientUse.procedure_date >= query.from_date)
    if query.to_date:
        conditions.append(PatientUse.procedure_date <= query.to_date)
    return and_(*conditions)


def check_query(query: PatientQuery) -> None:
    """A search for one patient may span any time. A search for all of them is bounded."""
    if query.from_date is None or query.to_date is None:
        if query.ref is None:
            detail = "ref, or both from and to, is required"
            raise InvalidInputError(TraceErrorCode.SEARCH_TERM_REQUIRED, detail, field="ref")
        return
    day_count = (query.to_date - query.from_date).days + 1
    if day_count < 1 or (query.ref is None and day_count > MAX_SEARCH_DAYS):
        detail = f"to must not precede from; without ref, they span at most {MAX_SEARCH_DAYS} days"
        raise InvalidInputError(TraceErrorCode.DATE_RANGE_INVALID, detail, field="to")


def audit_search(
    session: Session, actor: Actor, query: PatientQuery, items: Sequence[UseTrace]
) -> None:
    """The barcodes tell an auditor whose records were read, so the reference can be masked."""
    dates = query.model_dump(mode="json", by_alias=True, include={"from_date", "to_date"})
    record_audit_entry(
        session,
        actor.user,
        AuditAction.PATIENT_SEARCH,
        subject_name=mask_patient_ref(query.ref) if query.ref else None,
        details={**dates, "barcodes": [item.use.barcode for item in items]},
    )
