"""Input checks that the operations on programs and loads share."""

from datetime import datetime
from uuid import UUID

from pydantic.alias_generators import to_camel

from traymark.accounts.authentication import Actor, check_permission
from traymark.accounts.permissions import Permission
from traymark.core.errors import CoreErrorCode, InvalidInputError
from traymark.core.records import RecordT
from traymark.core.schemas import Schema
from traymark.core.writes import Write
from traymark.loads.errors import LoadErrorCode
from traymark.loads.models import LoadKind

PERMISSIONS_BY_KIND = {LoadKind.WASH: Permission.WASH, LoadKind.STERILIZE: Permission.STERILIZE}


def check_station_permission(actor: Actor, kind: LoadKind) -> None:
    check_permission(actor.user, PERMISSIONS_BY_KIND[kind])


def find_record_by_client_id(write: Write, model: type[RecordT], client_id: UUID) -> RecordT | None:
    """Return the record that an earlier request with `client_id` created."""
    record = write.session.get(model, client_id)
    if record is not None and record.center_id != write.center_id:
        detail = f"clientId {client_id} is in use"
        raise InvalidInputError(CoreErrorCode.INVALID_INPUT, detail, field="clientId")
    return record


def require_fields(values: Schema, *names: str, prefix: str = "") -> None:
    for name in names:
        if getattr(values, name) is None:
            field = prefix + to_camel(name)
            detail = f"{field} is required"
            raise InvalidInputError(LoadErrorCode.VALUE_REQUIRED, detail, field=field)


def forbid_fields(values: Schema, *names: str, subject: str) -> None:
    for name in names:
        if getattr(values, name) not in (None, []):
            field = to_camel(name)
            detail = f"{field} does not apply to {subject}"
            raise InvalidInputError(CoreErrorCode.INVALID_INPUT, detail, field=field)


def check_time_order(earlier: datetime, later: datetime, field: str) -> None:
    if earlier > later:
        detail = f"{field} is out of range: {earlier.isoformat()} is after {later.isoformat()}"
        raise InvalidInputError(LoadErrorCode.TIME_OUT_OF_RANGE, detail, field=field)
