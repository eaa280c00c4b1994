from passlib.context import CryptContext

password_context = CryptContext(schemes=["argon2"])


def hash_password(password: str) -> str:
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take as long without `password_hash` as with one, so timing reveals no address."""
    return password_context.verify(password, password_hash)
