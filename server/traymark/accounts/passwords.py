import hmac
from threading import Lock

from passlib.context import CryptContext

from traymark.core.settings import get_settings

password_context = CryptContext(schemes=["argon2"], argon2__memory_cost=32 * 1024, argon2__rounds=5)
# Each hash takes 32 MiB, so a worker computes one at a time.
hashing_lock = Lock()


def hash_password(password: str) -> str:
    with hashing_lock:
        return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take as long without `password_hash` as with one, so timing reveals no address."""
    with hashing_lock:
        return password_context.verify(password, password_hash)


def compute_digest(text: str) -> str:
    """Return a hash of `text` that cannot be searched without the server's secret key."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), text.encode(), "sha256").hex()
