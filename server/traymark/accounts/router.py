from dataclasses import replace
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query

from traymark.accounts.audit import audit_creation, audit_update, record_audit_entry
from traymark.accounts.audit_log import list_audit_entries
from traymark.accounts.authentication import AdminActor, AnyActor
from traymark.accounts.devices import allocate_device_number
from traymark.accounts.models import AuditAction, User
from traymark.accounts.password_changes import (
    change_password,
    check_reset_request,
    queue_reset_mail,
    redeem_access_code,
)
from traymark.accounts.schemas import (
    AccessCodeInput,
    AuditEntryRead,
    AuditLogQuery,
    DeviceNumberRead,
    LanguageInput,
    PasswordChangeInput,
    PasswordResetInput,
    SessionRead,
    SetPasswordInput,
    SignInInput,
    UserInput,
    UserInvitation,
    UserRead,
    UserUpdate,
)
from traymark.accounts.sessions import authenticate_credentials, build_session
from traymark.accounts.users import create_user, invite_user, list_users, update_user
from traymark.core.database import open_session
from traymark.core.records import get_record
from traymark.core.schemas import DEFAULT_PAGE_SIZE, Page, PageSize
from traymark.core.writes import open_write

router = APIRouter(tags=["accounts"])


@router.post("/auth/login")
def post_login(credentials: SignInInput) -> SessionRead:
    return build_session(authenticate_credentials(credentials))


@router.post("/auth/set-password")
def post_set_password(values: SetPasswordInput) -> SessionRead:
    """Accept an invitation or complete a password reset, and sign in."""
    return build_session(redeem_access_code(values))


@router.post("/auth/reset-password", status_code=204)
def post_reset_password(values: PasswordResetInput, background_tasks: BackgroundTasks) -> None:
    """Mail a code. The user is looked up after the response, so timing reveals no address."""
    check_reset_request(values.email)
    background_tasks.add_task(queue_reset_mail, values.email)


@router.get("/me")
def get_me(actor: AnyActor) -> SessionRead:
    """Return the current role and center, with a renewed token."""
    return build_session(actor)


@router.put("/me/password")
def put_own_password(values: PasswordChangeInput, actor: AnyActor) -> SessionRead:
    """End the user's other sessions, and return the token that continues this one."""
    return build_session(change_password(actor, values))


@router.put("/me/language")
def put_own_language(values: LanguageInput, actor: AnyActor) -> SessionRead:
    with open_write(actor.center.id) as write:
        user = write.session.get_one(User, actor.user.id)
        user.language = values.language
    return build_session(replace(actor, user=user))


@router.post("/device-numbers", status_code=201)
def post_device_number(actor: AnyActor) -> DeviceNumberRead:
    with open_write(actor.center.id) as write:
        return DeviceNumberRead(device_number=allocate_device_number(write))


@router.get("/users")
def get_users(
    actor: AdminActor, cursor: UUID | None = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> Page[UserRead]:
    with open_session() as session:
        return list_users(session, actor.center.id, cursor=cursor, limit=limit)


@router.post("/users", status_code=201)
def post_user(values: UserInput, actor: AdminActor) -> UserInvitation:
    with open_write(actor.center.id) as write:
        user = create_user(write, values)
        audit_creation(write.session, actor.user, user, user.display_name)
        return invite_user(write, user)


@router.put("/users/{user_id}")
def put_user(user_id: UUID, values: UserUpdate, actor: AdminActor) -> UserRead:
    with open_write(actor.center.id) as write:
        user = get_record(write.session, User, actor.center.id, user_id)
        before = UserRead.model_validate(user)
        update_user(write, user, values)
        after = UserRead.model_validate(user)
        audit_update(write.session, actor.user, user, user.display_name, before=before, after=after)
        return after


@router.post("/users/{user_id}/access-codes", status_code=201)
def post_access_code(user_id: UUID, values: AccessCodeInput, actor: AdminActor) -> UserInvitation:
    """Replace the user's code. Their password works until the new code is used."""
    with open_write(actor.center.id) as write:
        user = get_record(write.session, User, actor.center.id, user_id)
        record_audit_entry(
            write.session,
            actor.user,
            AuditAction.ACCESS_CODE_ISSUED,
            subject=user,
            subject_name=user.display_name,
        )
        return invite_user(write, user, prefer_mail=values.prefer_mail)


@router.get("/audit-entries")
def get_audit_entries(
    filters: Annotated[AuditLogQuery, Query()], actor: AdminActor
) -> Page[AuditEntryRead]:
    with open_session() as session:
        return list_audit_entries(session, actor.center, filters)
