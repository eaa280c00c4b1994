"""Corrects a dispatch or a use. The original event stays, and no status changes."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression, exists, select, update

from traymark.accounts.audit import record_audit_entry
from traymark.accounts.authentication import check_permission
from traymark.accounts.models import AuditAction, User
from traymark.accounts.permissions import Permission
from traymark.catalog.models import Department
from traymark.catalog.rates import load_rate_history
from traymark.core.errors import ConflictError, CoreErrorCode, InvalidInputError, NotFoundError
from traymark.core.records import get_record
from traymark.core.writes import Write
from traymark.packs.distribution import check_recipient, void_patient_use
from traymark.packs.events import EventValues, apply_event
from traymark.packs.models import Dispatch, Pack, PatientUse, ProcessEvent
from traymark.packs.patient_references import normalize_patient_ref
from traymark.packs.schemas import EventDetails
from traymark.packs.transitions import EventType
from traymark.trace.correction_schemas import (
    CorrectionInput,
    DepartmentCorrection,
    DispatchVoiding,
    PatientRefCorrection,
    RateCorrection,
    UseVoiding,
)
from traymark.trace.errors import TraceErrorCode
from traymark.trace.models import Correction, CorrectionKind

EntryT = TypeVar("EntryT", Dispatch, PatientUse)


def correct_entry(write: Write, user: User, values: CorrectionInput) -> Correction:
    """A repeated `values.client_id` changes nothing and returns the first result."""
    if isinstance(values, RateCorrection):
        check_permission(user, Permission.MANAGE_COSTS)
    if correction := find_repeated_correction(write, values):
        return correction
    if isinstance(values, PatientRefCorrection | UseVoiding):
        correction = correct_use(write, user, values)
    else:
        correction = correct_dispatch(write, user, values)
    write.session.add(correction)
    pack = find_pack(write, correction.barcode)
    if pack is not None:
        event_values = EventValues(
            at=write.now,
            user_id=user.id,
            client_id=values.client_id,
            note=values.note,
            details=EventDetails(corrected_client_id=values.corrected_client_id),
        )
        apply_event(write, pack, EventType.CORRECTION, event_values)
    record_audit_entry(
        write.session,
        user,
        AuditAction.CORRECTION,
        subject=pack,
        subject_name=correction.barcode,
        details={"kind": values.kind},
    )
    return correction


def find_repeated_correction(write: Write, values: CorrectionInput) -> Correction | None:
    correction = write.session.get(Correction, values.client_id)
    if correction is None:
        is_taken = write.session.scalar(select(has_applied_event(write, values.client_id)))
    else:
        stored_key = (correction.center_id, correction.corrected_client_id, correction.kind)
        is_taken = stored_key != (write.center_id, values.corrected_client_id, values.kind)
    if is_taken:
        detail = f"clientId {values.client_id} is in use"
        raise InvalidInputError(CoreErrorCode.INVALID_INPUT, detail, field="clientId")
    return correction


def has_applied_event(write: Write, client_id: UUID | SQLColumnExpression[UUID]) -> Exists:
    return exists().where(
        ProcessEvent.center_id == write.center_id, ProcessEvent.client_id == client_id
    )


def find_pack(write: Write, barcode: str) -> Pack | None:
    query = select(Pack).where(Pack.center_id == write.center_id, Pack.barcode == barcode)
    return write.session.scalar(query)


def get_entry(write: Write, model: type[EntryT], client_id: UUID) -> EntryT:
    query = select(model).where(model.center_id == write.center_id, model.client_id == client_id)
    entry = write.session.scalar(query)
    if entry is None:
        raise NotFoundError(f"{model.__name__} with clientId {client_id} does not exist")
    if entry.is_void:
        raise ConflictError(TraceErrorCode.ENTRY_VOID, f"{model.__name__} {client_id} is void")
    return entry


def build_correction(write: Write, user: User, values: CorrectionInput, barcode: str) -> Correction:
    return Correction(
        id=values.client_id,
        center_id=write.center_id,
        barcode=barcode,
        corrected_client_id=values.corrected_client_id,
        kind=CorrectionKind(values.kind),
        note=values.note,
        user_id=user.id,
        at=write.now,
        change_number=write.change_number,
    )


def check_changed(stored_value: object, new_value: object, field: str) -> None:
    if stored_value == new_value:
        detail = f"{field} equals the stored value"
        raise InvalidInputError(TraceErrorCode.CORRECTION_UNCHANGED, detail, field=field)


def correct_use(write: Write, user: User, values: PatientRefCorrection | UseVoiding) -> Correction:
    use = get_entry(write, PatientUse, values.corrected_client_id)
    correction = build_correction(write, user, values, use.barcode)
    if isinstance(values, UseVoiding):
        void_patient_use(write, use)
        return correction
    check_changed(use.patient_ref, values.patient_ref, "patientRef")
    correction.previous_patient_ref = use.patient_ref
    correction.patient_ref = use.patient_ref = values.patient_ref
    use.normalized_patient_ref = normalize_patient_ref(values.patient_ref)
    return correction


def correct_dispatch(
    write: Write, user: User, values: DepartmentCorrection | RateCorrection | DispatchVoiding
) -> Correction:
    dispatch = get_entry(write, Dispatch, values.corrected_client_id)
    pack = write.session.get_one(Pack, dispatch.pack_id)
    correction = build_correction(write, user, values, pack.barcode)
    correction.previous_rate_cents = dispatch.rate_cents
    match values:
        case RateCorrection():
            check_changed(dispatch.rate_cents, values.rate_cents, "rateCents")
            dispatch.rate_cents = values.rate_cents
        case DepartmentCorrection():
            correction.previous_dept_id = dispatch.dept_id
            correction.dept_id = values.dept_id
            replace_department(write, pack, dispatch, values.dept_id)
            update_location(write, pack)
        case DispatchVoiding():
            dispatch.is_void = True
            update_location(write, pack)
    correction.rate_cents = dispatch.rate_cents
    return correction


def replace_department(write: Write, pack: Pack, dispatch: Dispatch, dept_id: UUID) -> None:
    """Charge the department's rate of that day, unless an administrator has set the rate."""
    get_record(write.session, Department, write.center_id, dept_id)
    check_changed(dispatch.dept_id, dept_id, "deptId")
    owner = write.session.get(Department, pack.owner_dept_id) if pack.owner_dept_id else None
    check_recipient(owner, dept_id)
    dispatch.dept_id = dept_id
    has_corrected_rate = exists().where(
        Correction.center_id == write.center_id,
        Correction.barcode == pack.barcode,
        Correction.corrected_client_id == dispatch.client_id,
        Correction.kind == CorrectionKind.RATE,
    )
    if not write.session.scalar(select(has_corrected_rate)):
        rates = load_rate_history(write.session, write.center_id, [dispatch.template_id])
        dispatch.rate_cents = rates.get_rate_cents(dispatch.template_id, dept_id, dispatch.at)


def update_location(write: Write, pack: Pack) -> None:
    """Make the pack and its uses follow its remaining dispatch, an applied one if it has two."""
    pack.dept_id = write.session.scalar(
        select(Dispatch.dept_id)
        .where(Dispatch.pack_id == pack.id, ~Dispatch.is_void)
        .order_by(has_applied_event(write, Dispatch.client_id).desc(), Dispatch.at.desc())
        .limit(1)
    )
    write.session.execute(
        update(PatientUse).where(PatientUse.pack_id == pack.id).values(dept_id=pack.dept_id)
    )
