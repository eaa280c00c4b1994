from collections.abc import Iterable
from enum import StrEnum


class Role(StrEnum):
    DECON = "decon"
    PACK_STERIL = "pack_steril"
    DISPATCH = "dispatch"
    NURSE = "nurse"
    QUALITY = "quality"
    TECHNICIAN = "technician"
    ADMIN = "admin"


class Permission(StrEnum):
    COLLECT = "collect"
    COUNT = "count"
    WASH = "wash"
    PACK = "pack"
    STERILIZE = "sterilize"
    DISPATCH = "dispatch"
    REPORT_USE = "report_use"
    TRACE_PATIENT = "trace_patient"
    MANAGE_QUALITY = "manage_quality"
    ACKNOWLEDGE_ALARMS = "acknowledge_alarms"
    READ_EQUIPMENT = "read_equipment"
    MANAGE_EQUIPMENT = "manage_equipment"
    READ_ENVIRONMENT = "read_environment"
    MANAGE_ENVIRONMENT = "manage_environment"
    MANAGE_COSTS = "manage_costs"
    ADMINISTER = "administer"


# The only permissions that an administrator can grant on top of a role.
STATIONS = (
    Permission.COLLECT,
    Permission.COUNT,
    Permission.WASH,
    Permission.PACK,
    Permission.STERILIZE,
    Permission.DISPATCH,
    Permission.REPORT_USE,
)

ROLE_PERMISSIONS: dict[Role, tuple[Permission, ...]] = {
    Role.DECON: (Permission.COLLECT, Permission.COUNT, Permission.WASH),
    Role.PACK_STERIL: (Permission.PACK, Permission.STERILIZE),
    Role.DISPATCH: (Permission.DISPATCH,),
    Role.NURSE: (Permission.REPORT_USE,),
    Role.QUALITY: (
        Permission.TRACE_PATIENT,
        Permission.MANAGE_QUALITY,
        Permission.ACKNOWLEDGE_ALARMS,
        Permission.READ_EQUIPMENT,
        Permission.READ_ENVIRONMENT,
    ),
    Role.TECHNICIAN: (
        Permission.ACKNOWLEDGE_ALARMS,
        Permission.READ_EQUIPMENT,
        Permission.MANAGE_EQUIPMENT,
        Permission.READ_ENVIRONMENT,
        Permission.MANAGE_ENVIRONMENT,
    ),
    Role.ADMIN: tuple(Permission),
}


def get_permissions(role: Role, extra_stations: Iterable[str]) -> frozenset[Permission]:
    granted_stations = (station for station in STATIONS if station in extra_stations)
    return frozenset((*ROLE_PERMISSIONS[role], *granted_stations))
