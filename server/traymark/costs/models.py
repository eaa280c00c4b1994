from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from traymark.core.models import Base, CenterRecord, reference_table


class CostCategory(StrEnum):
    LABOR = "labor"
    CONSUMABLE = "consumable"
    UTILITIES = "utilities"
    DEPRECIATION = "depreciation"
    REPAIR = "repair"
    OTHER = "other"


class CostEntry(CenterRecord, kw_only=True):
    """Append-only: a mistake is cancelled by an entry with the negated amount."""

    __tablename__ = "cost_entries"
    __table_args__ = (
        UniqueConstraint("center_id", "client_id"),
        Index(None, "center_id", "month", "created_at", "id"),
    )

    client_id: Mapped[UUID]
    month: Mapped[str]
    category: Mapped[CostCategory]
    amount_cents: Mapped[int] = mapped_column(BigInteger)
    note: Mapped[str | None]
    created_by: Mapped[UUID] = mapped_column(reference_table("users"))
    created_at: Mapped[datetime]
    reverses_id: Mapped[UUID | None] = mapped_column(
        reference_table("cost_entries"), unique=True, default=None
    )
    copied_from_id: Mapped[UUID | None] = mapped_column(
        reference_table("cost_entries"), index=True, default=None
    )


class DispatchTotal(Base, kw_only=True):
    """The sums of a department's dispatches in one month, without the void ones.

    Triggers on `dispatches` maintain it, so a report costs the same for any number of packs.
    """

    __tablename__ = "dispatch_totals"

    center_id: Mapped[UUID] = mapped_column(reference_table("centers"), primary_key=True)
    month: Mapped[str] = mapped_column(primary_key=True)
    dept_id: Mapped[UUID] = mapped_column(reference_table("departments"), primary_key=True)
    pack_count: Mapped[int]
    zero_rate_count: Mapped[int]
    instrument_count: Mapped[int] = mapped_column(BigInteger)
    revenue_cents: Mapped[int] = mapped_column(BigInteger)
