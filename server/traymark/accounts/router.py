from fastapi import APIRouter

from traymark.accounts.authentication import AnyActor
from traymark.accounts.devices import allocate_device_number
from traymark.accounts.schemas import DeviceNumberRead, SessionRead, SignInInput
from traymark.accounts.sessions import authenticate_credentials, build_session
from traymark.core.writes import open_write

router = APIRouter(tags=["accounts"])


@router.post("/auth/login")
def post_login(credentials: SignInInput) -> SessionRead:
    return build_session(authenticate_credentials(credentials))


@router.get("/me")
def get_me(actor: AnyActor) -> SessionRead:
    """Return the current role and center, with a renewed token."""
    return build_session(actor)


@router.post("/device-numbers", status_code=201)
def post_device_number(actor: AnyActor) -> DeviceNumberRead:
    with open_write(actor.center.id) as write:
        return DeviceNumberRead(device_number=allocate_device_number(write))
