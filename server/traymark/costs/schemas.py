from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from traymark.core.pagination import PageQuery
from traymark.core.schemas import (
    DEFAULT_PAGE_SIZE,
    MAX_AMOUNT_CENTS,
    Cents,
    Name,
    Note,
    PageSize,
    Schema,
)
from traymark.costs.models import CostCategory
from traymark.costs.months import Month

MAX_COPIED_ENTRIES = 200

PositiveCents = Annotated[int, Field(ge=1, le=MAX_AMOUNT_CENTS)]


class MonthTotals(Schema):
    month: str
    revenue_cents: int
    cost_cents: int
    margin_cents: int
    pack_count: int
    # None in a month without dispatches.
    cost_per_pack_cents: int | None


class DepartmentFigures(Schema):
    pack_count: int
    zero_rate_count: int
    instrument_count: int
    revenue_cents: int
    cost_share_cents: int
    margin_cents: int


class DepartmentResult(DepartmentFigures):
    id: UUID
    name: str
    code: str


class DepartmentGroup(Schema):
    # By falling revenue.
    departments: list[DepartmentResult]
    subtotal: DepartmentFigures


class CategoryCost(Schema):
    category: CostCategory
    amount_cents: int


class CostReport(Schema):
    current: MonthTotals
    previous: MonthTotals
    # The twelve months that end with the current one, oldest first.
    trend: list[MonthTotals]
    internal: DepartmentGroup
    external: DepartmentGroup
    # The cost of a month without dispatches, which no department carries.
    unallocated_cents: int
    # By falling amount.
    categories: list[CategoryCost]
    entry_count: int


class DispatchOutcome(StrEnum):
    """What became of a dispatched pack, as far as the statement is concerned."""

    DELIVERED = "delivered"
    RECALLED_UNUSED = "recalled_unused"
    RECALLED_USED = "recalled_used"
    EXPIRED_UNUSED = "expired_unused"


class StatementLine(Schema):
    template_id: UUID
    name: str
    rate_cents: int
    pack_count: int
    amount_cents: int


class OutcomeTotal(Schema):
    pack_count: int
    amount_cents: int


class DepartmentStatement(Schema):
    month: str
    department_id: UUID
    department_name: str
    department_code: str
    is_external_client: bool
    lines: list[StatementLine]
    pack_count: int
    revenue_cents: int
    # Each of these three is a part of the revenue. Only the first is deducted.
    recalled_unused: OutcomeTotal
    recalled_used: OutcomeTotal
    expired_unused: OutcomeTotal
    payable_cents: int


class MonthPageQuery(PageQuery):
    month: Month


class StatementDispatchQuery(MonthPageQuery):
    """The filters narrow a statement's dispatches to one of its lines, or to one outcome."""

    template_id: UUID | None = None
    name: Name | None = None
    rate_cents: Cents | None = None
    outcome: DispatchOutcome | None = None


class StatementDispatch(Schema):
    id: UUID
    at: datetime
    barcode: str
    name: str
    rate_cents: int
    outcome: DispatchOutcome
    receiver_name: str | None
    signature_media_id: UUID | None


class CostEntryInput(Schema):
    client_id: UUID
    month: Month
    category: CostCategory
    amount_cents: PositiveCents
    note: Note | None = None


class CostReversalInput(Schema):
    client_id: UUID
    note: Note


class CostCopyInput(Schema):
    client_id: UUID
    source_id: UUID
    amount_cents: PositiveCents
    note: Note | None = None


class CostCopiesInput(Schema):
    month: Month
    copies: Annotated[list[CostCopyInput], Field(min_length=1, max_length=MAX_COPIED_ENTRIES)]

    @model_validator(mode="after")
    def check_ids_are_unique(self) -> Self:
        client_ids = {copy.client_id for copy in self.copies}
        source_ids = {copy.source_id for copy in self.copies}
        if not len(client_ids) == len(source_ids) == len(self.copies):
            raise ValueError("copies repeats a clientId or a sourceId")
        return self


class CostEntryRead(Schema):
    id: UUID
    month: str
    category: CostCategory
    amount_cents: int
    note: str | None
    created_by_name: str
    created_at: datetime
    reverses_id: UUID | None
    is_reversed: bool


class TemplateRatesQuery(Schema):
    cursor: UUID | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class ClientRate(Schema):
    department_id: UUID
    rate_cents: int


class TemplateRates(Schema):
    template_id: UUID
    name: str
    code: str
    active: bool
    version: int
    rate_cents: int
    client_rates: list[ClientRate]


class RateChangeInput(Schema):
    # The template's version, which every change of its rates increments.
    version: int
    # None changes the standard rate.
    department_id: UUID | None = None
    # None ends the department's own rate.
    rate_cents: Cents | None

    @model_validator(mode="after")
    def check_standard_rate_is_given(self) -> Self:
        if self.department_id is None and self.rate_cents is None:
            raise ValueError("rateCents is required when departmentId is null")
        return self


class RateChangeRead(Schema):
    id: UUID
    department_id: UUID | None
    rate_cents: int | None
    previous_rate_cents: int | None
    effective_from: datetime
    created_by_name: str
