from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query

from traymark.accounts.authentication import Actor, AnyActor, QualityActor, RequirePermission
from traymark.accounts.permissions import Permission
from traymark.core.database import open_session
from traymark.core.schemas import MAX_CODE_LENGTH, STORABLE_TEXT_PATTERN, Page
from traymark.core.writes import open_write
from traymark.trace.correction_schemas import CorrectionInput, CorrectionResult
from traymark.trace.corrections import correct_entry
from traymark.trace.history import LoadHistoryQuery, PackHistoryQuery, list_loads, list_packs
from traymark.trace.load_queries import read_load_detail
from traymark.trace.load_schemas import DatedPackSummary, LoadDetail, TracedLoad
from traymark.trace.pack_schemas import PackTrace
from traymark.trace.pack_trace import trace_pack
from traymark.trace.patient_schemas import PatientQuery, PatientTrace
from traymark.trace.patient_trace import trace_patient

router = APIRouter(tags=["trace"])

PatientTraceActor = Annotated[Actor, Depends(RequirePermission(Permission.TRACE_PATIENT))]


@router.get("/trace/pack/{barcode}")
def get_pack_trace(
    barcode: Annotated[str, Path(max_length=MAX_CODE_LENGTH, pattern=STORABLE_TEXT_PATTERN)],
    actor: AnyActor,
    masked: bool = False,
) -> PackTrace:
    """With `masked`, return only what every role may see, which a device may also store."""
    permissions = frozenset() if masked else actor.user.permissions
    with open_session() as session:
        return trace_pack(session, actor.center.id, barcode, permissions)


@router.get("/trace/patient")
def get_patient_trace(
    query: Annotated[PatientQuery, Query()], actor: PatientTraceActor
) -> PatientTrace:
    """List uses by procedure date, newest first. Each call is written to the audit log."""
    with open_session() as session:
        return trace_patient(session, actor, query)


@router.get("/loads")
def get_loads(query: Annotated[LoadHistoryQuery, Query()], actor: AnyActor) -> Page[TracedLoad]:
    with open_session() as session:
        return list_loads(session, actor.center, query)


@router.get("/loads/{load_id}")
def get_load(load_id: UUID, actor: AnyActor) -> LoadDetail:
    with open_session() as session:
        return read_load_detail(session, actor.center.id, load_id)


@router.get("/packs")
def get_packs(
    query: Annotated[PackHistoryQuery, Query()], actor: AnyActor
) -> Page[DatedPackSummary]:
    with open_session() as session:
        return list_packs(session, actor.center, query)


@router.post("/corrections", status_code=201)
def post_correction(values: CorrectionInput, actor: QualityActor) -> CorrectionResult:
    with open_write(actor.center.id) as write:
        return CorrectionResult.model_validate(correct_entry(write, actor.user, values))
