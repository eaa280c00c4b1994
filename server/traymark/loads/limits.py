"""Which values each method records, and whether they meet a program's limits."""

from traymark.loads.models import ProgramMethod
from traymark.loads.schemas import LoadParams, ProgramLimits

STEAM_PARAMS = ("temp_c", "hold_min", "pressure_k_pa")
REQUIRED_PARAMS_BY_METHOD = {
    ProgramMethod.MACHINE_WASH: ("a0",),
    ProgramMethod.MANUAL_WASH: ("disinfectant", "contact_min"),
    ProgramMethod.PRE_VACUUM: STEAM_PARAMS,
    ProgramMethod.GRAVITY: STEAM_PARAMS,
}


def is_within_range(value: float | None, minimum: float | None, maximum: float | None) -> bool:
    if value is None:
        return minimum is None and maximum is None
    return (minimum is None or value >= minimum) and (maximum is None or value <= maximum)


def list_missed_limits(limits: ProgramLimits, params: LoadParams) -> list[str]:
    """Return the camelCase names of the missed values. Pressure never decides a result."""
    ranges = {
        "tempC": (params.temp_c, limits.min_temp_c, limits.max_temp_c),
        "holdMin": (params.hold_min, limits.min_hold_min, None),
        "a0": (params.a0, limits.min_a0, None),
    }
    return [name for name, arguments in ranges.items() if not is_within_range(*arguments)]


def is_pressure_flagged(limits: ProgramLimits, params: LoadParams) -> bool:
    return params.pressure_k_pa is not None and not is_within_range(
        params.pressure_k_pa, limits.min_pressure_k_pa, limits.max_pressure_k_pa
    )
