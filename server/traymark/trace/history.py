"""The filtered lists of past loads and packs, newest first."""

from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.orm import Session

from traymark.accounts.models import Center
from traymark.core.pagination import PageQuery, build_page, select_page
from traymark.core.records import match_date_range
from traymark.core.schemas import Day, Page
from traymark.loads.models import Load, LoadKind, LoadPack, LoadResult
from traymark.packs.models import Pack
from traymark.packs.transitions import PackStatus
from traymark.trace.load_queries import select_loads, select_pack_summaries
from traymark.trace.load_schemas import DatedPackSummary, TracedLoad

MAX_DEVICE_CLOCK_ERROR = timedelta(days=1)


class LoadStatusFilter(StrEnum):
    RUNNING = "running"
    PASS = "pass"
    FAIL = "fail"
    RECALLED = "recalled"


LOAD_STATUS_CONDITIONS = {
    LoadStatusFilter.RUNNING: Load.result == LoadResult.RUNNING,
    LoadStatusFilter.PASS: (Load.result == LoadResult.PASS) & Load.recalled_at.is_(None),
    LoadStatusFilter.FAIL: Load.result == LoadResult.FAIL,
    LoadStatusFilter.RECALLED: Load.recalled_at.is_not(None),
}


class HistoryQuery(PageQuery):
    from_date: Day | None = Field(None, alias="from")
    to_date: Day | None = Field(None, alias="to")
    equipment_id: UUID | None = None
    template_id: UUID | None = None
    dept_id: UUID | None = Field(None, description="The owner or the recipient of a pack")


class LoadHistoryQuery(HistoryQuery):
    kind: LoadKind | None = None
    status: LoadStatusFilter | None = None


class PackHistoryQuery(HistoryQuery):
    status: PackStatus | None = None


def list_loads(session: Session, center: Center, query: LoadHistoryQuery) -> Page[TracedLoad]:
    conditions = [
        Load.center_id == center.id,
        *match_date_range(Load.started_at, query.from_date, query.to_date, center.time_zone),
    ]
    if query.kind:
        conditions.append(Load.kind == query.kind)
    if query.status:
        conditions.append(LOAD_STATUS_CONDITIONS[query.status])
    if query.equipment_id:
        conditions.append(Load.equipment_id == query.equipment_id)
    if pack_conditions := match_packs(query):
        load_ids = select(LoadPack.load_id).join(Pack, Pack.id == LoadPack.pack_id)
        conditions.append(Load.id.in_(load_ids.where(*pack_conditions)))
    statement = select_page(select_loads().where(*conditions), query, Load.started_at, Load.id)
    rows = session.execute(statement, {"center_id": center.id})
    loads = [TracedLoad.model_validate(row) for row in rows]
    return build_page(loads, query, lambda load: (load.started_at, load.id))


def list_packs(session: Session, center: Center, query: PackHistoryQuery) -> Page[DatedPackSummary]:
    conditions = [
        Pack.center_id == center.id,
        *match_date_range(Pack.created_at, query.from_date, query.to_date, center.time_zone),
        *match_packs(query),
    ]
    if query.status:
        conditions.append(Pack.status == query.status)
    if query.equipment_id:
        pack_ids = select(LoadPack.pack_id).join(Load, Load.id == LoadPack.load_id)
        conditions.append(Pack.id.in_(pack_ids.where(Load.equipment_id == query.equipment_id)))
        # Without this bound, a retired machine's list would read every pack made since.
        last_start = select(func.max(Load.started_at)).filter_by(equipment_id=query.equipment_id)
        conditions.append(Pack.created_at <= last_start.scalar_subquery() + MAX_DEVICE_CLOCK_ERROR)
    matches = select_pack_summaries(DatedPackSummary).where(*conditions)
    statement = select_page(matches, query, Pack.created_at, Pack.id)
    rows = session.execute(statement, {"center_id": center.id})
    packs = [DatedPackSummary.model_validate(row) for row in rows]
    return build_page(packs, query, lambda pack: (pack.created_at, pack.id))


def match_packs(query: HistoryQuery) -> list[ColumnElement[bool]]:
    conditions = []
    if query.template_id:
        conditions.append(Pack.template_id == query.template_id)
    if query.dept_id:
        conditions.append(or_(Pack.owner_dept_id == query.dept_id, Pack.dept_id == query.dept_id))
    return conditions
