from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Depends
from fastapi.security import HTTPAuthorizationCredentials
from sqlalchemy import select

from traymark.accounts.audit import audit_creation, audit_update
from traymark.accounts.authentication import Actor, RequirePermission, bearer_scheme
from traymark.accounts.permissions import Permission
from traymark.core.clock import get_current_time
from traymark.core.database import open_session
from traymark.core.records import get_record
from traymark.core.writes import open_write
from traymark.environment.gateways import (
    KEY_PREFIX,
    authenticate_gateway,
    build_gateway_audit_view,
    create_gateway,
    revoke_gateway,
    update_gateway,
)
from traymark.environment.models import Gateway, Room
from traymark.environment.readings import ReadingSender, record_readings
from traymark.environment.rooms import build_room_audit_view, create_room, read_rooms, update_room
from traymark.environment.schemas import (
    GatewayInput,
    GatewayRead,
    IssuedGateway,
    ReadingBatch,
    ReadingsBody,
    ReadingsResult,
    RoomInput,
    RoomRead,
    RoomSeries,
    RoomUpdate,
)
from traymark.environment.series import read_room_series

router = APIRouter(tags=["environment"])

require_manager = RequirePermission(Permission.MANAGE_ENVIRONMENT)
ManagerActor = Annotated[Actor, Depends(require_manager)]
ReaderActor = Annotated[Actor, Depends(RequirePermission(Permission.READ_ENVIRONMENT))]


def authenticate_sender(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> ReadingSender:
    if credentials and credentials.credentials.startswith(KEY_PREFIX):
        gateway = authenticate_gateway(credentials.credentials)
        return ReadingSender(gateway.center_id, gateway_id=gateway.id)
    actor = require_manager(credentials)
    return ReadingSender(actor.center.id, user_id=actor.user.id)


@router.post("/env-readings")
def post_env_readings(
    body: Annotated[ReadingsBody, Body()],
    sender: Annotated[ReadingSender, Depends(authenticate_sender)],
) -> ReadingsResult:
    """Take one reading or a batch. The bearer token is a gateway key or a session token."""
    return record_readings(sender, body.readings if isinstance(body, ReadingBatch) else [body])


@router.get("/rooms")
def get_rooms(actor: ReaderActor) -> list[RoomRead]:
    with open_session() as session:
        return read_rooms(session, Room.center_id == actor.center.id)


@router.post("/rooms", status_code=201)
def post_room(values: RoomInput, actor: ManagerActor) -> RoomRead:
    with open_write(actor.center.id) as write:
        room = create_room(write, values)
        audit_creation(write.session, actor.user, room, room.name)
        return read_rooms(write.session, Room.id == room.id)[0]


@router.put("/rooms/{room_id}")
def put_room(room_id: UUID, values: RoomUpdate, actor: ManagerActor) -> RoomRead:
    with open_write(actor.center.id) as write:
        before = build_room_audit_view(write, room_id)
        room = update_room(write, room_id, values)
        after = build_room_audit_view(write, room_id)
        audit_update(write.session, actor.user, room, room.name, before=before, after=after)
        return read_rooms(write.session, Room.id == room.id)[0]


@router.get("/rooms/{room_id}/series")
def get_room_series(room_id: UUID, actor: ReaderActor) -> RoomSeries:
    """Return the last 24 hours: the lowest and highest reading of every five minutes."""
    with open_session() as session:
        room = get_record(session, Room, actor.center.id, room_id)
        return read_room_series(session, room.id, get_current_time())


@router.get("/gateways")
def get_gateways(actor: ReaderActor) -> list[GatewayRead]:
    query = select(Gateway).where(Gateway.center_id == actor.center.id)
    with open_session() as session:
        gateways = session.scalars(query.order_by(Gateway.revoked_at.desc(), Gateway.name))
        return [GatewayRead.model_validate(gateway) for gateway in gateways]


@router.post("/gateways", status_code=201)
def post_gateway(values: GatewayInput, actor: ManagerActor) -> IssuedGateway:
    with open_write(actor.center.id) as write:
        gateway, key = create_gateway(write, values)
        audit_creation(write.session, actor.user, gateway, gateway.name)
        return IssuedGateway(gateway=GatewayRead.model_validate(gateway), key=key)


@router.put("/gateways/{gateway_id}")
def put_gateway(gateway_id: UUID, values: GatewayInput, actor: ManagerActor) -> GatewayRead:
    with open_write(actor.center.id) as write:
        before = build_gateway_audit_view(write, gateway_id)
        gateway = update_gateway(write, gateway_id, values)
        after = build_gateway_audit_view(write, gateway_id)
        audit_update(write.session, actor.user, gateway, gateway.name, before=before, after=after)
        return GatewayRead.model_validate(gateway)


@router.post("/gateways/{gateway_id}/revoke")
def post_gateway_revocation(gateway_id: UUID, actor: ManagerActor) -> GatewayRead:
    with open_write(actor.center.id) as write:
        before = build_gateway_audit_view(write, gateway_id)
        gateway = revoke_gateway(write, gateway_id)
        after = build_gateway_audit_view(write, gateway_id)
        audit_update(write.session, actor.user, gateway, gateway.name, before=before, after=after)
        return GatewayRead.model_validate(gateway)
