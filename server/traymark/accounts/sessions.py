from sqlalchemy import select

from traymark.accounts.audit import record_audit_entry
from traymark.accounts.authentication import Actor
from traymark.accounts.devices import record_device_sign_in
from traymark.accounts.errors import AccountErrorCode
from traymark.accounts.models import AuditAction, Center, User
from traymark.accounts.passwords import verify_password
from traymark.accounts.schemas import CenterRead, SessionRead, SignInInput
from traymark.accounts.tokens import issue_token
from traymark.core.database import open_session
from traymark.core.errors import UnauthorizedError


def authenticate_credentials(credentials: SignInInput) -> Actor:
    """Use two transactions, so that no connection is held while the password is hashed."""
    with open_session() as session:
        user = session.scalar(select(User).where(User.email == credentials.email, User.active))
    is_valid = verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise UnauthorizedError(AccountErrorCode.SIGN_IN_FAILED, "Sign-in failed")
    with open_session() as session:
        record_device_sign_in(session, user, credentials.device_id)
        record_audit_entry(session, user, AuditAction.SIGN_IN)
        return Actor(user, session.get_one(Center, user.center_id), credentials.device_id)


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
