from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select

from traymark.accounts.errors import AccountErrorCode
from traymark.accounts.models import Center, Language, User
from traymark.accounts.permissions import Permission
from traymark.accounts.tokens import decode_token
from traymark.core.database import open_session
from traymark.core.errors import ForbiddenError, UnauthorizedError

bearer_scheme = HTTPBearer(auto_error=False)


@dataclass(frozen=True)
class Actor:
    """Who makes a request. `user` and `center` are detached copies, for reading only."""

    user: User
    center: Center
    device_id: UUID

    @property
    def language(self) -> Language:
        return self.user.language or self.center.language


def authenticate_token(token: str) -> Actor:
    """Read the user on every call, so that a role change or deactivation applies at once."""
    claims = decode_token(token)
    query = select(User, Center).join(Center, Center.id == User.center_id)
    with open_session() as session:
        row = session.execute(query.where(User.id == claims.user_id)).one_or_none()
    if row is None or not row.User.active or row.User.token_version != claims.token_version:
        raise UnauthorizedError(AccountErrorCode.SESSION_INVALID, "The session has ended")
    return Actor(row.User, row.Center, claims.device_id)


def check_permission(user: User, *permissions: Permission) -> None:
    """Raise unless `user` has at least one of `permissions`."""
    if user.permissions.isdisjoint(permissions):
        detail = f"Role {user.role} lacks the permission {' or '.join(permissions)}"
        raise ForbiddenError(AccountErrorCode.PERMISSION_DENIED, detail)


class RequirePermission:
    """A dependency that admits users with any of `permissions`, or every user without any."""

    def __init__(self, *permissions: Permission) -> None:
        self.permissions = permissions

    def __call__(
        self, credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]
    ) -> Actor:
        if credentials is None:
            raise UnauthorizedError(AccountErrorCode.SESSION_INVALID, "The bearer token is missing")
        actor = authenticate_token(credentials.credentials)
        if self.permissions:
            check_permission(actor.user, *self.permissions)
        return actor


AnyActor = Annotated[Actor, Depends(RequirePermission())]
AdminActor = Annotated[Actor, Depends(RequirePermission(Permission.ADMINISTER))]
QualityActor = Annotated[Actor, Depends(RequirePermission(Permission.MANAGE_QUALITY))]
