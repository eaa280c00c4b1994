from typing import NamedTuple

from traymark.accounts.models import Language
from traymark.core.writes import Write
from traymark.loads.models import KINDS_BY_METHOD, Program, ProgramMethod
from traymark.loads.schemas import ProgramLimits

PRESSURE_RANGES_BY_TEMPERATURE = {134: (201.7, 229.3), 132: (184.4, 210.7), 121: (102.8, 122.9)}
TEMPERATURE_BAND_C = 3


class DefaultProgram(NamedTuple):
    english_name: str
    chinese_name: str
    method: ProgramMethod
    limits: ProgramLimits
    duration_min: int


def build_steam_limits(temp_c: int, hold_min: int) -> ProgramLimits:
    min_pressure, max_pressure = PRESSURE_RANGES_BY_TEMPERATURE[temp_c]
    return ProgramLimits(
        min_temp_c=temp_c,
        max_temp_c=temp_c + TEMPERATURE_BAND_C,
        min_hold_min=hold_min,
        min_pressure_k_pa=min_pressure,
        max_pressure_k_pa=max_pressure,
    )


DEFAULT_PROGRAMS = (
    DefaultProgram(
        "Wash, instruments", "器械清洗", ProgramMethod.MACHINE_WASH, ProgramLimits(min_a0=600), 45
    ),
    DefaultProgram(
        "Wash, high-level disinfection",
        "高水平消毒清洗",
        ProgramMethod.MACHINE_WASH,
        ProgramLimits(min_a0=3000),
        55,
    ),
    DefaultProgram("Manual wash", "手工清洗", ProgramMethod.MANUAL_WASH, ProgramLimits(), 30),
    DefaultProgram(
        "134 °C pre-vacuum",
        "134 °C 预真空",
        ProgramMethod.PRE_VACUUM,
        build_steam_limits(134, 4),
        50,
    ),
    DefaultProgram(
        "132 °C pre-vacuum",
        "132 °C 预真空",
        ProgramMethod.PRE_VACUUM,
        build_steam_limits(132, 4),
        50,
    ),
    DefaultProgram(
        "121 °C gravity, instruments",
        "121 °C 下排气（器械）",
        ProgramMethod.GRAVITY,
        build_steam_limits(121, 20),
        65,
    ),
    DefaultProgram(
        "121 °C gravity, textiles",
        "121 °C 下排气（敷料）",
        ProgramMethod.GRAVITY,
        build_steam_limits(121, 30),
        75,
    ),
)


def add_default_programs(write: Write, language: Language) -> None:
    write.session.add_all(
        Program(
            center_id=write.center_id,
            name=program.chinese_name if language is Language.ZH else program.english_name,
            kind=KINDS_BY_METHOD[program.method],
            method=program.method,
            limits=program.limits.model_dump(exclude_none=True),
            requires_biological=False,
            duration_min=program.duration_min,
        )
        for program in DEFAULT_PROGRAMS
    )
