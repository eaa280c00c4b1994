from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel

from traymark.accounts.audit import audit_creation, audit_update
from traymark.accounts.models import User
from traymark.catalog.uniqueness import check_unique
from traymark.core.errors import CoreErrorCode, InvalidInputError
from traymark.core.records import get_record, increment_version
from traymark.core.writes import Write
from traymark.loads.errors import LoadErrorCode
from traymark.loads.models import KINDS_BY_METHOD, LoadKind, Program, ProgramMethod
from traymark.loads.schemas import ProgramFields, ProgramInput, ProgramRead, ProgramUpdate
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
    check_unique(write, Program.name, values.name)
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
    audit_creation(write.session, user, program, program.name)
    return program


def update_program(write: Write, user: User, program_id: UUID, values: ProgramUpdate) -> Program:
    """Loads keep their own copy of the limits, so an edit changes no result."""
    program = get_record(write.session, Program, write.center_id, program_id)
    before = ProgramRead.model_validate(program)
    increment_version(program, values.version)
    check_unique(write, Program.name, values.name, program.id)
    program.name = values.name
    program.limits = build_limits(program.method, values)
    program.requires_biological = values.requires_biological
    program.duration_min = values.duration_min
    program.active = values.active
    after = ProgramRead.model_validate(program)
    audit_update(write.session, user, program, program.name, before=before, after=after)
    return program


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
