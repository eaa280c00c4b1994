from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import func, select

from traymark.accounts.audit import record_audit_entry
from traymark.accounts.models import AuditAction, User
from traymark.catalog.errors import CatalogErrorCode
from traymark.core.errors import ConflictError, CoreErrorCode, InvalidInputError
from traymark.core.records import get_record, increment_version
from traymark.core.writes import Write
from traymark.loads.errors import LoadErrorCode
from traymark.loads.models import KINDS_BY_METHOD, LoadKind, Program, ProgramMethod
from traymark.loads.schemas import ProgramFields, ProgramInput, ProgramUpdate
from traymark.loads.validation import require_fields

STEAM_LIMITS = ("min_temp_c", "max_temp_c", "min_hold_min")
PRESSURE_LIMITS = ("min_pressure_k_pa", "max_pressure_k_pa")
REQUIRED_LIMITS_BY_METHOD = {
    ProgramMethod.MACHINE_WASH: ("min_a0",),
    ProgramMethod.MANUAL_WASH: (),
    ProgramMethod.PRE_VACUUM: STEAM_LIMITS,
    ProgramMethod.GRAVITY: STEAM_LIMITS,
}
LIMIT_RANGES = (("min_temp_c", "max_temp_c"), PRESSURE_LIMITS)


def create_program(write: Write, user: User, values: ProgramInput) -> Program:
    check_name_is_free(write, values.name)
    program = Program(
        center_id=write.center_id,
        name=values.name,
        kind=KINDS_BY_METHOD[values.method],
        method=values.method,
        limits=build_limits(values.method, values),
        requires_biological=values.requires_biological,
        duration_min=values.duration_min,
    )
    write.session.add(program)
    record_program_change(write, user, program, AuditAction.RECORD_CREATED)
    return program


def update_program(write: Write, user: User, program_id: UUID, values: ProgramUpdate) -> Program:
    """Loads keep their own copy of the limits, so an edit changes no result."""
    program = get_record(write.session, Program, write.center_id, program_id)
    increment_version(program, values.version)
    check_name_is_free(write, values.name, program.id)
    program.name = values.name
    program.limits = build_limits(program.method, values)
    program.requires_biological = values.requires_biological
    program.duration_min = values.duration_min
    program.active = values.active
    record_program_change(write, user, program, AuditAction.RECORD_UPDATED)
    return program


def check_name_is_free(write: Write, name: str, own_id: UUID | None = None) -> None:
    query = select(Program.id).where(
        Program.center_id == write.center_id, func.lower(Program.name) == func.lower(name)
    )
    if write.session.scalar(query) not in (None, own_id):
        detail = f"Program name {name!r} is in use"
        raise ConflictError(CatalogErrorCode.NAME_TAKEN, detail, field="name")


def build_limits(method: ProgramMethod, values: ProgramFields) -> dict[str, Any]:
    """Validate `values` for `method`, and return the limits that the method evaluates."""
    is_sterilizing = KINDS_BY_METHOD[method] is LoadKind.STERILIZE
    if values.requires_biological and not is_sterilizing:
        detail = f"requiresBiological does not apply to method {method}"
        raise InvalidInputError(CoreErrorCode.INVALID_INPUT, detail, field="requiresBiological")
    required_names = REQUIRED_LIMITS_BY_METHOD[method]
    require_fields(values.limits, *required_names, prefix="limits.")
    names = {*required_names, *(PRESSURE_LIMITS if is_sterilizing else ())}
    limits = values.limits.model_dump(include=names, exclude_none=True)
    for minimum, maximum in LIMIT_RANGES:
        if minimum in limits and maximum in limits and limits[minimum] > limits[maximum]:
            field = f"limits.{to_camel(maximum)}"
            detail = f"{field} {limits[maximum]} is below its minimum {limits[minimum]}"
            raise InvalidInputError(LoadErrorCode.RANGE_REVERSED, detail, field=field)
    return limits


def record_program_change(write: Write, user: User, program: Program, action: AuditAction) -> None:
    record_audit_entry(write.session, user, action, subject=program, subject_name=program.name)
