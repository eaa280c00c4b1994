import secrets
import unicodedata
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from traymark.accounts.models import AccessCode, User
from traymark.accounts.passwords import compute_digest
from traymark.core.clock import get_current_time
from traymark.core.writes import Write

# Codes are read aloud and copied by hand, so the alphabet has no 0, 1, I, L or O.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_GROUP_COUNT = 2
CODE_GROUP_LENGTH = 4
ADMIN_CODE_LIFETIME = timedelta(days=7)
SELF_SERVICE_CODE_LIFETIME = timedelta(hours=1)


@dataclass(frozen=True)
class IssuedCode:
    code: str
    expires_at: datetime


def generate_code() -> str:
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH))
        for _ in range(CODE_GROUP_COUNT)
    )


def compute_code_digest(code: str) -> str:
    """Ignore the case, the character width and the separators of `code`."""
    characters = unicodedata.normalize("NFKC", code).upper()
    return compute_digest("".join(filter(str.isalnum, characters)))


def issue_access_code(write: Write, user: User, *, is_self_service: bool) -> IssuedCode:
    """Replace the user's earlier code of the same kind."""
    lifetime = SELF_SERVICE_CODE_LIFETIME if is_self_service else ADMIN_CODE_LIFETIME
    issued_code = IssuedCode(generate_code(), write.now + lifetime)
    write.session.merge(
        AccessCode(
            center_id=write.center_id,
            user_id=user.id,
            is_self_service=is_self_service,
            code_digest=compute_code_digest(issued_code.code),
            expires_at=issued_code.expires_at,
        )
    )
    return issued_code


def find_code_owner(session: Session, email: str, code: str) -> User | None:
    query = (
        select(User)
        .join(AccessCode, AccessCode.user_id == User.id)
        .where(
            User.email == email,
            User.active,
            AccessCode.code_digest == compute_code_digest(code),
            AccessCode.expires_at > get_current_time(),
        )
    )
    return session.scalar(query)


def revoke_access_codes(session: Session, user: User) -> None:
    session.execute(delete(AccessCode).where(AccessCode.user_id == user.id))
