from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

import jwt

from traymark.accounts.errors import AccountErrorCode
from traymark.accounts.models import User
from traymark.core.clock import get_current_time
from traymark.core.errors import UnauthorizedError
from traymark.core.settings import get_settings

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=7)


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    device_id: UUID
    token_version: int
    expires_at: datetime


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().secret_key.get_secret_value(), ALGORITHM)


def issue_token(user: User, device_id: UUID) -> str:
    payload = {
        "sub": str(user.id),
        "device": str(device_id),
        "version": user.token_version,
        "exp": get_current_time() + TOKEN_LIFETIME,
    }
    return jwt.encode(payload, get_signing_key(), ALGORITHM)


def decode_token(token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, get_signing_key(), [ALGORITHM])
    except jwt.InvalidTokenError as error:
        detail = "The token is invalid or has expired"
        raise UnauthorizedError(AccountErrorCode.SESSION_INVALID, detail) from error
    return TokenClaims(
        user_id=UUID(payload["sub"]),
        device_id=UUID(payload["device"]),
        token_version=payload["version"],
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )
