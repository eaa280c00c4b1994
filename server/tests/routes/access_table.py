"""Who may call each route. A route that this module does not cover fails the tests."""

from fnmatch import fnmatch

from traymark.accounts.permissions import ROLE_PERMISSIONS, Permission, Role

# These two sets take no patterns, so opening a route always needs its own line.
PUBLIC_ROUTES = {
    "GET /health",
    "GET /ready",
    "POST /auth/login",
    "POST /auth/reset-password",
    "POST /auth/set-password",
}
EVERY_ROLE_ROUTES = {
    "GET /alarms/history",
    "GET /alarms/{alarm_id}",
    "GET /issues/{issue_id}/recall",
    "GET /loads",
    "GET /loads/{load_id}",
    "GET /me",
    "GET /media/{media_id}",
    "GET /packs",
    "GET /sync",
    "GET /trace/pack/{barcode}",
    "POST /device-numbers",
    "POST /events",
    "POST /issues",
    "POST /media",
    "POST /packs/expire",
    "PUT /me/language",
    "PUT /me/password",
}

# The first matching pattern applies, and any one of its permissions admits a role.
PERMISSIONS_BY_PATTERN = {
    "* /audit-entries": [Permission.ADMINISTER],
    "* /center": [Permission.ADMINISTER],
    "* /departments*": [Permission.ADMINISTER],
    "* /imports*": [Permission.ADMINISTER],
    "* /materials*": [Permission.ADMINISTER],
    "* /programs*": [Permission.ADMINISTER],
    "* /templates*": [Permission.ADMINISTER],
    "* /users*": [Permission.ADMINISTER],
    "* /cost*": [Permission.MANAGE_COSTS],
    "* /service-rates*": [Permission.MANAGE_COSTS],
    "GET /trace/patient": [Permission.TRACE_PATIENT],
    "GET /issues/*/patients": [Permission.TRACE_PATIENT],
    "* /corrections": [Permission.MANAGE_QUALITY],
    "* /issues*": [Permission.MANAGE_QUALITY],
    "* /loads/*/recall*": [Permission.MANAGE_QUALITY],
    "* /refused-events*": [Permission.MANAGE_QUALITY],
    "POST /loads*": [Permission.WASH, Permission.STERILIZE],
    "POST /machine-tests": [Permission.STERILIZE, Permission.MANAGE_QUALITY],
    "GET /equipment/*/recall-scope": [Permission.STERILIZE, Permission.MANAGE_QUALITY],
    "GET /equipment/*/tests": [Permission.STERILIZE, Permission.READ_EQUIPMENT],
    "GET /equipment*": [Permission.READ_EQUIPMENT],
    "* /equipment*": [Permission.MANAGE_EQUIPMENT],
    "GET /gateways*": [Permission.READ_ENVIRONMENT],
    "GET /rooms*": [Permission.READ_ENVIRONMENT],
    "* /env-readings": [Permission.MANAGE_ENVIRONMENT],
    "* /gateways*": [Permission.MANAGE_ENVIRONMENT],
    "* /rooms*": [Permission.MANAGE_ENVIRONMENT],
    "POST /alarms/*/ack": [Permission.ACKNOWLEDGE_ALARMS],
}


def get_expected_roles(route_name):
    if route_name in PUBLIC_ROUTES | EVERY_ROLE_ROUTES:
        return set(Role)
    for pattern, permissions in PERMISSIONS_BY_PATTERN.items():
        if fnmatch(route_name, pattern):
            return {role for role in Role if set(permissions) & set(ROLE_PERMISSIONS[role])}
    raise LookupError(f"{route_name} is missing from {__file__}")
