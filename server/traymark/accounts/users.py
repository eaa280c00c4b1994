from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from traymark.accounts.access_codes import issue_access_code, revoke_access_codes
from traymark.accounts.code_mail import queue_code_mail
from traymark.accounts.errors import AccountErrorCode
from traymark.accounts.models import User
from traymark.accounts.permissions import Role
from traymark.accounts.schemas import UserInput, UserInvitation, UserRead, UserUpdate
from traymark.core.errors import ConflictError
from traymark.core.mail import is_mail_configured
from traymark.core.records import increment_version
from traymark.core.schemas import Page
from traymark.core.writes import Write


def list_users(
    session: Session, center_id: UUID, *, cursor: UUID | None, limit: int
) -> Page[UserRead]:
    query = select(User).where(User.center_id == center_id).order_by(User.id).limit(limit + 1)
    if cursor:
        query = query.where(User.id > cursor)
    users = session.scalars(query).all()
    return Page(
        items=[UserRead.model_validate(user) for user in users[:limit]],
        next_cursor=str(users[limit - 1].id) if len(users) > limit else None,
    )


def create_user(write: Write, values: UserInput) -> User:
    user = User(center_id=write.center_id, password_hash=None, **values.model_dump())
    write.session.add(user)
    flush_user(write.session, values.email)
    return user


def update_user(write: Write, user: User, values: UserUpdate) -> None:
    increment_version(user, values.version)
    if not (values.active and values.role == Role.ADMIN):
        check_other_admin_exists(write.session, user)
    if values.email != user.email or not values.active:
        revoke_access_codes(write.session, user)
    if user.active and not values.active:
        # Otherwise a reactivation would restore the old sessions.
        user.token_version += 1
    user.email = values.email
    user.display_name = values.display_name
    user.role = values.role
    user.extra_stations = list(values.extra_stations)
    user.active = values.active
    flush_user(write.session, values.email)


def invite_user(write: Write, user: User, *, prefer_mail: bool = True) -> UserInvitation:
    """Issue a code with which `user` sets a first or a new password, and mail it or return it."""
    if not user.active:
        raise ConflictError(AccountErrorCode.USER_INACTIVE, f"User {user.id} is deactivated")
    issued_code = issue_access_code(write, user, is_self_service=False)
    is_mailed = prefer_mail and is_mail_configured()
    if is_mailed:
        queue_code_mail(write, user, issued_code)
    return UserInvitation(
        **UserRead.model_validate(user).model_dump(),
        invitation_code=None if is_mailed else issued_code.code,
        code_expires_at=issued_code.expires_at,
    )


def check_other_admin_exists(session: Session, user: User) -> None:
    """An administrator who has not accepted the invitation does not count: the code can expire."""
    query = select(User.id).where(
        User.center_id == user.center_id,
        User.id != user.id,
        User.role == Role.ADMIN,
        User.active,
        User.password_hash.is_not(None),
    )
    if session.scalar(query.limit(1)) is None:
        raise ConflictError(AccountErrorCode.LAST_ADMIN, f"User {user.id} is the last admin")


def flush_user(session: Session, email: str) -> None:
    """Let the unique index check `email`: the center's lock does not cover other centers."""
    try:
        session.flush()
    except IntegrityError as error:
        detail = f"Email {email} is in use"
        raise ConflictError(AccountErrorCode.EMAIL_TAKEN, detail, field="email") from error
