from sqlalchemy import select

from traymark.accounts.access_codes import find_code_owner, issue_access_code, revoke_access_codes
from traymark.accounts.audit import record_audit_entry
from traymark.accounts.authentication import Actor
from traymark.accounts.code_mail import queue_code_mail
from traymark.accounts.errors import AccountErrorCode
from traymark.accounts.models import AuditAction, User
from traymark.accounts.passwords import hash_password, verify_password
from traymark.accounts.rate_limits import (
    ACCESS_CODE_LIMIT,
    PASSWORD_LIMIT,
    RESET_MAIL_LIMIT,
    clear_attempts,
    record_attempt,
)
from traymark.accounts.schemas import PasswordChangeInput, SetPasswordInput
from traymark.accounts.sessions import start_session
from traymark.core.database import open_session
from traymark.core.errors import ConflictError, InvalidInputError
from traymark.core.mail import is_mail_configured
from traymark.core.writes import Write, open_write


def redeem_access_code(values: SetPasswordInput) -> Actor:
    """Set the password of the code's owner, and sign them in."""
    with open_session() as session:
        owner = find_code_owner(session, values.email, values.code)
    record_attempt(ACCESS_CODE_LIMIT, values.email, is_success=owner is not None)
    center_id = require_code_owner(owner).center_id
    password_hash = hash_password(values.password)
    with open_write(center_id) as write:
        # A parallel request may have used the code while the password was hashed.
        user = require_code_owner(find_code_owner(write.session, values.email, values.code))
        replace_password(write, user, password_hash)
        return start_session(write.session, user, values.device_id)


def require_code_owner(owner: User | None) -> User:
    if owner is None:
        detail = "The code is wrong, used or expired, or belongs to another email"
        raise InvalidInputError(AccountErrorCode.ACCESS_CODE_INVALID, detail, field="code")
    return owner


def change_password(actor: Actor, values: PasswordChangeInput) -> Actor:
    is_valid = verify_password(values.current_password, actor.user.password_hash)
    record_attempt(PASSWORD_LIMIT, actor.user.email, is_success=is_valid)
    if not is_valid:
        raise InvalidInputError(
            AccountErrorCode.PASSWORD_INCORRECT, "currentPassword is wrong", field="currentPassword"
        )
    password_hash = hash_password(values.new_password)
    with open_write(actor.center.id) as write:
        user = write.session.get_one(User, actor.user.id)
        replace_password(write, user, password_hash)
    return Actor(user, actor.center, actor.device_id)


def replace_password(write: Write, user: User, password_hash: str) -> None:
    """Also end the user's sessions, revoke their codes and lift a sign-in lockout."""
    user.password_hash = password_hash
    user.token_version += 1
    revoke_access_codes(write.session, user)
    clear_attempts(write.session, PASSWORD_LIMIT, user.email)
    record_audit_entry(write.session, user, AuditAction.PASSWORD_CHANGED)


def check_reset_request(email: str) -> None:
    """Refuse only for reasons that are the same whether or not `email` has a user."""
    if not is_mail_configured():
        raise ConflictError(AccountErrorCode.MAIL_UNAVAILABLE, "SMTP_HOST is not set")
    record_attempt(RESET_MAIL_LIMIT, email)


def queue_reset_mail(email: str) -> None:
    with open_session() as session:
        user = session.scalar(select(User).where(User.email == email, User.active))
    if user is None:
        return
    with open_write(user.center_id) as write:
        queue_code_mail(write, user, issue_access_code(write, user, is_self_service=True))
