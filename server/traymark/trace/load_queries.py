from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from traymark.core.errors import NotFoundError
from traymark.equipment.models import Equipment
from traymark.loads.models import Load, LoadPack, MachineTest
from traymark.packs.models import Pack, PatientUse, RefusedEvent
from traymark.packs.transitions import EventType
from traymark.quality.models import QualityIssue
from traymark.quality.schemas import IssueSummary
from traymark.trace.json_queries import (
    CENTER_ID,
    AnySelect,
    Expression,
    build_json_array,
    build_json_object,
    select_attachments,
    select_dept_name,
    select_fields,
    select_json_text,
    select_user_name,
    select_value,
)
from traymark.trace.load_schemas import LoadDetail, PackSummary, TracedLoad, TracedMachineTest


def has_use_report(barcode: Expression) -> ColumnElement[bool]:
    """Match by barcode, because a use that is reported before its pack syncs has no pack id."""
    conditions = (PatientUse.center_id == CENTER_ID, PatientUse.barcode == barcode)
    query = select(PatientUse.id).where(*conditions, ~PatientUse.is_void).limit(1)
    return query.correlate_except(PatientUse).scalar_subquery().is_not(None)


def select_location_name(dept_id: Expression, barcode: Expression) -> ColumnElement[Any]:
    """Without `dept_id`, a refused dispatch that awaits its review says where the pack went."""
    refused_dept_id = (
        select(RefusedEvent.dept_id)
        .where(
            RefusedEvent.center_id == CENTER_ID,
            RefusedEvent.barcode == barcode,
            RefusedEvent.type == EventType.DISPATCHED,
            RefusedEvent.resolution.is_(None),
        )
        .order_by(RefusedEvent.at.desc())
        .limit(1)
        .correlate_except(RefusedEvent)
    )
    return select_dept_name(func.coalesce(dept_id, refused_dept_id.scalar_subquery()))


def select_pack_summaries(schema: type[PackSummary] = PackSummary) -> AnySelect:
    return select_fields(
        schema,
        Pack,
        is_returned=Pack.returned_at.is_not(None),
        dept_name=select_location_name(Pack.dept_id, Pack.barcode),
        is_used=has_use_report(Pack.barcode),
    )


def select_loads(schema: type[TracedLoad] = TracedLoad, **expressions: Expression) -> AnySelect:
    return select_fields(
        schema,
        Load,
        equipment_name=select_value(Equipment.name, Equipment.id == Load.equipment_id),
        equipment_serial=select_value(Equipment.serial, Equipment.id == Load.equipment_id),
        started_by_name=select_user_name(Load.started_by),
        released_by_name=select_user_name(Load.released_by),
        media=select_attachments(Load.id),
        **expressions,
    )


def select_load_packs(load_id: Expression) -> ColumnElement[Any]:
    return build_json_array(
        select_pack_summaries()
        .join(LoadPack, LoadPack.pack_id == Pack.id)
        .where(LoadPack.load_id == load_id)
        .order_by(Pack.name, Pack.barcode)
    )


def build_load_statement() -> AnySelect:
    tests = (
        select_fields(
            TracedMachineTest, MachineTest, user_name=select_user_name(MachineTest.user_id)
        )
        .where(MachineTest.load_id == Load.id)
        .order_by(MachineTest.recorded_at)
    )
    issues = (
        select_fields(IssueSummary, QualityIssue)
        .where(QualityIssue.center_id == CENTER_ID, QualityIssue.load_ids.overlap(array([Load.id])))
        .order_by(QualityIssue.created_at)
    )
    load = select_loads(
        LoadDetail,
        packs=select_load_packs(Load.id),
        tests=build_json_array(tests),
        issues=build_json_array(issues),
    ).where(Load.center_id == CENTER_ID, Load.id == bindparam("load_id", type_=Uuid))
    return select_json_text(build_json_object(load))


LOAD_STATEMENT = build_load_statement()


def read_load_detail(session: Session, center_id: UUID, load_id: UUID) -> LoadDetail:
    json_text = session.scalar(LOAD_STATEMENT, {"center_id": center_id, "load_id": load_id})
    if json_text is None:
        raise NotFoundError(f"Load {load_id} does not exist")
    return LoadDetail.model_validate_json(json_text)
