from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from traymark.accounts.authentication import Actor
from traymark.accounts.errors import AccountErrorCode
from traymark.accounts.models import Center, DeviceSignIn, User
from traymark.core.errors import ConflictError
from traymark.core.writes import Write

MAX_DEVICE_NUMBER = 99_999


def record_device_sign_in(session: Session, user: User, device_id: UUID) -> None:
    session.execute(
        insert(DeviceSignIn)
        .values(center_id=user.center_id, device_id=device_id, user_id=user.id)
        .on_conflict_do_nothing()
    )


def load_authors(session: Session, sender: Actor, user_ids: Collection[UUID]) -> dict[UUID, User]:
    """Return the sender, and those of `user_ids` who have signed in on the sender's device."""
    authors = {sender.user.id: sender.user}
    other_ids = set(user_ids) - {sender.user.id}
    if other_ids:
        query = (
            select(User)
            .join(DeviceSignIn, DeviceSignIn.user_id == User.id)
            .where(
                DeviceSignIn.device_id == sender.device_id,
                User.center_id == sender.center.id,
                User.id.in_(other_ids),
            )
        )
        authors.update((user.id, user) for user in session.scalars(query))
    return authors


def allocate_device_number(write: Write) -> int:
    """Return a barcode prefix that the center has never issued."""
    center = write.session.get_one(Center, write.center_id)
    if center.last_device_number >= MAX_DEVICE_NUMBER:
        detail = f"All {MAX_DEVICE_NUMBER} device numbers have been issued"
        raise ConflictError(AccountErrorCode.DEVICE_NUMBERS_EXHAUSTED, detail)
    center.last_device_number += 1
    return center.last_device_number
