"""The statement that reads everything stored under a barcode."""

from typing import Any

from sqlalchemy import ColumnElement, Uuid, and_, any_, cast, func, or_, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import aliased

from traymark.catalog.models import TemplateRevision
from traymark.loads.models import Load, LoadPack
from traymark.packs.models import (
    Dispatch,
    Pack,
    PatientUse,
    ProcessEvent,
    RefusedEvent,
    Resolution,
)
from traymark.quality.models import QualityIssue
from traymark.trace.json_queries import (
    CENTER_ID,
    AnySelect,
    Expression,
    build_json_array,
    build_json_object,
    select_attachments,
    select_dept_name,
    select_fields,
    select_signature,
    select_user_name,
    select_value,
)
from traymark.trace.load_queries import select_loads, select_location_name, select_pack_summaries
from traymark.trace.load_schemas import DatedPackSummary
from traymark.trace.models import Correction
from traymark.trace.pack_schemas import (
    TracedCorrection,
    TracedDispatch,
    TracedEvent,
    TracedIssue,
    TracedPack,
    TracedRefusal,
    TracedUse,
)


def select_pack_records(barcode: Expression) -> ColumnElement[Any]:
    """Return a `PackRecords` object, also for a barcode that has no pack."""
    origin = aliased(Pack, name="origin")
    # The outer join of one constant row yields a row of NULLs if no pack matches.
    records: AnySelect = (
        select(
            barcode.label("barcode"),
            build_json_object(select_pack(origin.id)).label("pack"),
            build_json_array(select_events(origin.id)).label("events"),
            build_json_array(select_refusals(barcode, origin.id)).label("refused_events"),
            build_json_array(select_pack_loads(origin.id)).label("loads"),
            build_json_array(select_dispatches(origin.id)).label("dispatches"),
            build_json_array(select_barcode_uses(barcode)).label("uses"),
            build_json_array(select_corrections(barcode)).label("corrections"),
            build_json_array(select_issues(origin.id)).label("issues"),
            select_cycle(Pack.id == origin.previous_pack_id).label("previous_cycle"),
            select_cycle(Pack.previous_pack_id == origin.id).label("next_cycle"),
        )
        .select_from(constant_row := select(1).subquery())
        .outerjoin(origin, and_(origin.center_id == CENTER_ID, origin.barcode == barcode))
        .correlate_except(constant_row, origin)
    )
    return build_json_object(records)


def select_pack(pack_id: Expression) -> AnySelect:
    return select_fields(
        TracedPack,
        Pack,
        owner_name=select_dept_name(Pack.owner_dept_id),
        dept_name=select_dept_name(Pack.dept_id),
        items=select_value(
            TemplateRevision.items, TemplateRevision.id == Pack.template_revision_id
        ),
    ).where(Pack.id == pack_id)


def select_cycle(condition: ColumnElement[bool]) -> ColumnElement[Any]:
    return build_json_object(select_pack_summaries(DatedPackSummary).where(condition))


def select_events(pack_id: Expression) -> AnySelect:
    query = select_fields(
        TracedEvent,
        ProcessEvent,
        user_name=select_user_name(ProcessEvent.user_id),
        sent_by_name=select_user_name(func.nullif(ProcessEvent.sent_by, ProcessEvent.user_id)),
        dept_name=select_dept_name(ProcessEvent.dept_id),
        packer_name=select_user_name(cast(ProcessEvent.details["packer_id"].astext, Uuid)),
        checker_name=select_user_name(cast(ProcessEvent.details["checker_id"].astext, Uuid)),
        signature=select_signature(ProcessEvent.signature_media_id),
        media=select_attachments(ProcessEvent.client_id),
    )
    return query.where(ProcessEvent.pack_id == pack_id).order_by(ProcessEvent.id)


def select_refusals(barcode: Expression, pack_id: Expression) -> AnySelect:
    """Leave out a held use that was applied later: it is among the events."""
    signature_media_id = cast(RefusedEvent.payload["signature_media_id"].astext, Uuid)
    query = select_fields(
        TracedRefusal,
        RefusedEvent,
        user_name=select_user_name(RefusedEvent.user_id),
        sent_by_name=select_user_name(func.nullif(RefusedEvent.sent_by, RefusedEvent.user_id)),
        dept_name=select_dept_name(RefusedEvent.dept_id),
        note=RefusedEvent.payload["note"],
        counterpart_name=RefusedEvent.payload["counterpart_name"],
        signature_media_id=signature_media_id,
        signature=select_signature(signature_media_id),
        media=select_attachments(RefusedEvent.client_id),
        resolved_by_name=select_user_name(RefusedEvent.resolved_by),
    )
    return query.where(
        or_(
            and_(RefusedEvent.center_id == CENTER_ID, RefusedEvent.barcode == barcode),
            RefusedEvent.pack_id == pack_id,
        ),
        RefusedEvent.resolution.is_distinct_from(Resolution.APPLIED),
    ).order_by(RefusedEvent.at)


def select_load_ids(pack_id: Expression) -> ColumnElement[Any]:
    return func.array(select_value(LoadPack.load_id, LoadPack.pack_id == pack_id))


def select_pack_loads(pack_id: Expression) -> AnySelect:
    return select_loads().where(Load.id == any_(select_load_ids(pack_id))).order_by(Load.started_at)


def select_dispatches(pack_id: Expression) -> AnySelect:
    query = select_fields(TracedDispatch, Dispatch, dept_name=select_dept_name(Dispatch.dept_id))
    return query.where(Dispatch.pack_id == pack_id).order_by(Dispatch.at)


def select_uses() -> AnySelect:
    pack_dept_id = select_value(Pack.dept_id, Pack.id == PatientUse.pack_id)
    dept_name = select_location_name(
        func.coalesce(PatientUse.dept_id, pack_dept_id), PatientUse.barcode
    )
    query = select_fields(TracedUse, PatientUse, dept_name=dept_name)
    return query.where(PatientUse.center_id == CENTER_ID)


def select_barcode_uses(barcode: Expression) -> AnySelect:
    return select_uses().where(PatientUse.barcode == barcode).order_by(PatientUse.at)


def select_corrections(barcode: Expression) -> AnySelect:
    query = select_fields(
        TracedCorrection,
        Correction,
        user_name=select_user_name(Correction.user_id),
        previous_dept_name=select_dept_name(Correction.previous_dept_id),
        dept_name=select_dept_name(Correction.dept_id),
    )
    return query.where(Correction.center_id == CENTER_ID, Correction.barcode == barcode).order_by(
        Correction.change_number
    )


def select_issues(pack_id: Expression) -> AnySelect:
    """An issue of a load concerns all of its packs, unless it names its packs."""
    concerns_whole_load = func.cardinality(QualityIssue.pack_ids) == 0
    query = select_fields(TracedIssue, QualityIssue, media=select_attachments(QualityIssue.id))
    return query.where(
        QualityIssue.center_id == CENTER_ID,
        or_(
            QualityIssue.pack_ids.overlap(array([pack_id])),
            and_(QualityIssue.load_ids.overlap(select_load_ids(pack_id)), concerns_whole_load),
        ),
    ).order_by(QualityIssue.created_at)
