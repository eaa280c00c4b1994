from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from traymark.accounts.errors import AccountErrorCode
from traymark.accounts.models import AttemptCounter
from traymark.accounts.passwords import compute_digest
from traymark.core.clock import get_current_time
from traymark.core.database import open_session
from traymark.core.errors import TooManyRequestsError

ATTEMPT_WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int

    def build_key_digest(self, email: str) -> str:
        return compute_digest(f"{self.name}:{email}")


PASSWORD_LIMIT = RateLimit("password", max_attempts=10)
ACCESS_CODE_LIMIT = RateLimit("access_code", max_attempts=10)
RESET_MAIL_LIMIT = RateLimit("reset_mail", max_attempts=3)


def record_attempt(limit: RateLimit, email: str, *, is_success: bool = False) -> None:
    """Count an attempt, and raise if `email` has used up `limit` within `ATTEMPT_WINDOW`.

    Call it after checking the secret and before revealing the result. The row lock then keeps
    the limit exact across workers, and parallel successes never add up to a lockout.
    """
    now = get_current_time()
    with open_session() as session:
        session.execute(delete(AttemptCounter).where(AttemptCounter.expires_at <= now))
    statement = (
        insert(AttemptCounter)
        .values(
            key_digest=limit.build_key_digest(email),
            attempt_count=1,
            expires_at=now + ATTEMPT_WINDOW,
        )
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key_digest],
            set_={"attempt_count": AttemptCounter.attempt_count + 1},
        )
        .returning(AttemptCounter.attempt_count)
    )
    with open_session() as session:
        if session.execute(statement).scalar_one() > limit.max_attempts:
            detail = f"More than {limit.max_attempts} attempts within {ATTEMPT_WINDOW}"
            raise TooManyRequestsError(AccountErrorCode.TOO_MANY_ATTEMPTS, detail)
        if is_success:
            clear_attempts(session, limit, email)


def clear_attempts(session: Session, limit: RateLimit, email: str) -> None:
    key_digest = limit.build_key_digest(email)
    session.execute(delete(AttemptCounter).where(AttemptCounter.key_digest == key_digest))
