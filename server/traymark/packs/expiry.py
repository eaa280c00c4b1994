from datetime import timedelta

from sqlalchemy import select

from traymark.core.writes import Write
from traymark.packs.events import EventValues, apply_event
from traymark.packs.models import Pack
from traymark.packs.transitions import TRANSITIONS, EventType, PackStatus

WORKING_SET_RETENTION = timedelta(days=30)


def expire_packs(write: Write) -> int:
    """Mark the packs that are overdue by the server's clock, and return their number."""
    query = select(Pack).where(
        Pack.center_id == write.center_id,
        Pack.is_in_working_set,
        Pack.status.in_(TRANSITIONS[EventType.EXPIRED]),
        Pack.expires_at <= write.now,
    )
    packs = write.session.scalars(query.with_for_update()).all()
    for pack in packs:
        values = EventValues(at=pack.expires_at or write.now, user_id=None)
        apply_event(write, pack, EventType.EXPIRED, values)
    return len(packs)


def archive_packs(write: Write) -> None:
    """Take packs out of the working set that were used or expired long ago and never returned."""
    query = select(Pack).where(
        Pack.center_id == write.center_id,
        Pack.is_in_working_set,
        Pack.status.in_([PackStatus.USED, PackStatus.EXPIRED]),
        Pack.status_changed_at <= write.now - WORKING_SET_RETENTION,
    )
    for pack in write.session.scalars(query):
        pack.is_in_working_set = False
