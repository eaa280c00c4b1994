from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from traymark.accounts.audit import record_audit_entry
from traymark.accounts.authentication import Actor
from traymark.accounts.devices import record_device_sign_in
from traymark.accounts.errors import AccountErrorCode
from traymark.accounts.models import AuditAction, Center, User
from traymark.accounts.passwords import verify_password
from traymark.accounts.rate_limits import PASSWORD_LIMIT, record_attempt
from traymark.accounts.schemas import CenterRead, SessionRead, SignInInput
from traymark.accounts.tokens import issue_token
from traymark.core.database import open_session
from traymark.core.errors import UnauthorizedError


def authenticate_credentials(credentials: SignInInput) -> Actor:
    """Use separate transactions, so that no connection is held while the password is hashed."""
    with open_session() as session:
        user = session.scalar(select(User).where(User.email == credentials.email, User.active))
    is_valid = verify_password(credentials.password, user.password_hash if user else None)
    record_attempt(PASSWORD_LIMIT, credentials.email, is_success=is_valid)
    if user is not None:
        with open_session() as session:
            if is_valid:
                return start_session(session, user, credentials.device_id)
            record_audit_entry(session, user, AuditAction.SIGN_IN_FAILED)
    raise UnauthorizedError(AccountErrorCode.SIGN_IN_FAILED, "Sign-in failed")


def start_session(session: Session, user: User, device_id: UUID) -> Actor:
    record_device_sign_in(session, user, device_id)
    record_audit_entry(session, user, AuditAction.SIGN_IN)
    return Actor(user, session.get_one(Center, user.center_id), device_id)


def build_session(actor: Actor) -> SessionRead:
    return SessionRead(
        token=issue_token(actor.user, actor.device_id),
        user_id=actor.user.id,
        email=actor.user.email,
        display_name=actor.user.display_name,
        role=actor.user.role,
        permissions=sorted(actor.user.permissions),
        language=actor.user.language,
        center=CenterRead.model_validate(actor.center),
    )
