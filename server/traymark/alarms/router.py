from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from traymark.accounts.authentication import Actor, AnyActor, RequirePermission
from traymark.accounts.permissions import Permission
from traymark.alarms.acknowledgement import acknowledge_alarm, list_acknowledged_alarms
from traymark.alarms.models import Alarm
from traymark.alarms.schemas import AcknowledgementInput, AlarmRead
from traymark.core.database import open_session
from traymark.core.pagination import PageQuery
from traymark.core.records import get_record
from traymark.core.schemas import Page
from traymark.core.writes import open_write

router = APIRouter(tags=["alarms"])

ResponderActor = Annotated[Actor, Depends(RequirePermission(Permission.ACKNOWLEDGE_ALARMS))]


@router.get("/alarms/history")
def get_alarm_history(page: Annotated[PageQuery, Query()], actor: AnyActor) -> Page[AlarmRead]:
    """Return the acknowledged alarms. Open ones come through /sync."""
    with open_session() as session:
        return list_acknowledged_alarms(session, actor.center.id, page)


@router.get("/alarms/{alarm_id}")
def get_alarm(alarm_id: UUID, actor: AnyActor) -> AlarmRead:
    with open_session() as session:
        return AlarmRead.model_validate(get_record(session, Alarm, actor.center.id, alarm_id))


@router.post("/alarms/{alarm_id}/ack")
def post_acknowledgement(
    alarm_id: UUID, values: AcknowledgementInput, actor: ResponderActor
) -> AlarmRead:
    with open_write(actor.center.id) as write:
        return AlarmRead.model_validate(acknowledge_alarm(write, alarm_id, values, actor.user.id))
