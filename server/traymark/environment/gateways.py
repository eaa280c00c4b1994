import hashlib
import secrets
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from traymark.core.database import open_session
from traymark.core.errors import ConflictError, InvalidInputError, UnauthorizedError
from traymark.core.records import get_record, load_records
from traymark.core.writes import Write
from traymark.environment.errors import EnvironmentErrorCode
from traymark.environment.models import Gateway, Room
from traymark.environment.schemas import GatewayAuditView, GatewayInput

# It tells a gateway key from a user's session token, which share the Authorization header.
KEY_PREFIX = "tmgw_"
KEY_BYTES = 24
KEY_SUFFIX_LENGTH = 4


def hash_key(key: str) -> str:
    """A key is random and long, so it needs no salt and no slow hash."""
    return hashlib.sha256(key.encode()).hexdigest()


def create_gateway(write: Write, values: GatewayInput) -> tuple[Gateway, str]:
    """Return the new gateway and its key, which is not stored."""
    key = KEY_PREFIX + secrets.token_hex(KEY_BYTES)
    gateway = Gateway(
        center_id=write.center_id,
        name=values.name,
        key_sha256=hash_key(key),
        key_suffix=key[-KEY_SUFFIX_LENGTH:],
        created_at=write.now,
    )
    write.session.add(gateway)
    assign_rooms(write, gateway, values.room_ids)
    return gateway, key


def update_gateway(write: Write, gateway_id: UUID, values: GatewayInput) -> Gateway:
    gateway = get_record(write.session, Gateway, write.center_id, gateway_id)
    if gateway.revoked_at is not None:
        raise ConflictError(
            EnvironmentErrorCode.GATEWAY_REVOKED, f"Gateway {gateway.id} is revoked"
        )
    gateway.name = values.name
    assign_rooms(write, gateway, values.room_ids)
    return gateway


def revoke_gateway(write: Write, gateway_id: UUID) -> Gateway:
    gateway = get_record(write.session, Gateway, write.center_id, gateway_id)
    gateway.revoked_at = gateway.revoked_at or write.now
    assign_rooms(write, gateway, [])
    return gateway


def assign_rooms(write: Write, gateway: Gateway, room_ids: Collection[UUID]) -> None:
    """Make `room_ids` the rooms of `gateway`, taking them from any other gateway."""
    rooms = load_records(write.session, Room, write.center_id, room_ids)
    for room_id in room_ids:
        if room_id not in rooms or not rooms[room_id].active:
            detail = f"Room {room_id} does not exist or is inactive"
            raise InvalidInputError(EnvironmentErrorCode.ROOM_UNAVAILABLE, detail, field="roomIds")
    query = select(Room).filter_by(center_id=write.center_id, gateway_id=gateway.id)
    for room in write.session.scalars(query).all():
        if room.id not in rooms:
            room.gateway_id = None
    for room in rooms.values():
        if room.gateway_id != gateway.id:
            room.gateway_id = gateway.id
            room.gateway_assigned_at = write.now


def authenticate_gateway(key: str) -> Gateway:
    with open_session() as session:
        gateway = session.scalar(
            select(Gateway).filter_by(key_sha256=hash_key(key), revoked_at=None)
        )
    if gateway is None:
        detail = "The gateway key is unknown or revoked"
        raise UnauthorizedError(EnvironmentErrorCode.GATEWAY_KEY_INVALID, detail)
    return gateway


def build_gateway_audit_view(write: Write, gateway_id: UUID) -> GatewayAuditView:
    gateway = get_record(write.session, Gateway, write.center_id, gateway_id)
    query = select(Room.name).filter_by(center_id=write.center_id, gateway_id=gateway.id)
    room_names = write.session.scalars(query.order_by(Room.name)).all()
    return GatewayAuditView(name=gateway.name, rooms=room_names, active=gateway.revoked_at is None)
