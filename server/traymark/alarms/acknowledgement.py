from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from traymark.alarms.errors import AlarmErrorCode
from traymark.alarms.models import Alarm
from traymark.alarms.schemas import AcknowledgementInput, AlarmRead
from traymark.core.errors import ConflictError
from traymark.core.pagination import PageQuery, build_page, select_page
from traymark.core.records import get_record
from traymark.core.schemas import Page
from traymark.core.writes import Write


def acknowledge_alarm(
    write: Write, alarm_id: UUID, values: AcknowledgementInput, user_id: UUID
) -> Alarm:
    alarm = get_record(write.session, Alarm, write.center_id, alarm_id)
    if (alarm.ack_by, alarm.ack_note) == (user_id, values.note):
        return alarm
    if alarm.ack_at is not None:
        detail = f"Alarm {alarm.id} was acknowledged at {alarm.ack_at.isoformat()}"
        raise ConflictError(AlarmErrorCode.ALREADY_ACKNOWLEDGED, detail)
    earlier_alarms = list_earlier_open_alarms(write, alarm) if values.includes_earlier else []
    for open_alarm in (alarm, *earlier_alarms):
        open_alarm.ack_by = user_id
        open_alarm.ack_at = write.now
        open_alarm.ack_note = values.note
    return alarm


def list_earlier_open_alarms(write: Write, alarm: Alarm) -> list[Alarm]:
    query = select(Alarm).filter_by(
        center_id=write.center_id, ack_at=None, room_id=alarm.room_id, metric=alarm.metric
    )
    return list(write.session.scalars(query.where(Alarm.raised_at < alarm.raised_at)))


def list_acknowledged_alarms(session: Session, center_id: UUID, page: PageQuery) -> Page[AlarmRead]:
    query = select(Alarm).where(Alarm.center_id == center_id, Alarm.ack_at.is_not(None))
    alarms = session.scalars(select_page(query, page, Alarm.raised_at, Alarm.id))
    items = [AlarmRead.model_validate(alarm) for alarm in alarms]
    return build_page(items, page, lambda item: (item.raised_at, item.id))
