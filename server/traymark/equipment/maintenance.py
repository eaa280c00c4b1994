from datetime import date, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from traymark.accounts.models import Center
from traymark.accounts.staff_mail import queue_alert_mail
from traymark.core.clock import get_local_date
from traymark.core.errors import InvalidInputError
from traymark.core.pagination import PageQuery, build_page, select_page
from traymark.core.records import get_record
from traymark.core.schemas import Page
from traymark.core.writes import Write
from traymark.equipment.errors import EquipmentErrorCode
from traymark.equipment.maintenance_mail import render_maintenance_mail
from traymark.equipment.models import Equipment, MaintenanceTask
from traymark.equipment.schemas import MaintenanceInput, MaintenanceTaskRead

MAINTENANCE_NOTICE_DAYS = 7


def get_center_date(write: Write) -> date:
    return get_local_date(write.now, write.session.get_one(Center, write.center_id).time_zone)


def check_maintenance_date(write: Write, day: date, *, field: str) -> None:
    today = get_center_date(write)
    if day > today:
        detail = f"{field} {day} is after the center's date {today}"
        raise InvalidInputError(EquipmentErrorCode.MAINTENANCE_IN_FUTURE, detail, field=field)


def complete_maintenance(
    write: Write, equipment_id: UUID, values: MaintenanceInput, user_id: UUID
) -> MaintenanceTask:
    """Close the open task, which schedules the next one an interval after `values.done_at`."""
    if write.session.get(MaintenanceTask, values.client_id):
        return get_record(write.session, MaintenanceTask, write.center_id, values.client_id)
    equipment = get_record(write.session, Equipment, write.center_id, equipment_id)
    check_maintenance_date(write, values.done_at, field="doneAt")
    if values.done_at < equipment.last_maint_at:
        detail = f"doneAt {values.done_at} is before lastMaintAt {equipment.last_maint_at}"
        raise InvalidInputError(EquipmentErrorCode.MAINTENANCE_BEFORE_LAST, detail, field="doneAt")
    task = MaintenanceTask(
        id=values.client_id,
        center_id=write.center_id,
        equipment_id=equipment.id,
        due_date=equipment.maintenance_due_date,
        done_at=values.done_at,
        notes=values.notes,
        recorded_at=write.now,
        user_id=user_id,
    )
    write.session.add(task)
    equipment.last_maint_at = values.done_at
    # An edit form that is still open holds the old date, and must not restore it.
    equipment.version += 1
    return task


def list_maintenance_tasks(
    session: Session, equipment: Equipment, page: PageQuery
) -> Page[MaintenanceTaskRead]:
    query = select(MaintenanceTask).where(MaintenanceTask.equipment_id == equipment.id)
    query = select_page(query, page, MaintenanceTask.recorded_at, MaintenanceTask.id)
    items = [MaintenanceTaskRead.model_validate(task) for task in session.scalars(query)]
    return build_page(items, page, lambda item: (item.recorded_at, item.id))


def announce_maintenance(write: Write) -> None:
    """Mail each due date once, when it is at most `MAINTENANCE_NOTICE_DAYS` ahead."""
    horizon = get_center_date(write) + timedelta(days=MAINTENANCE_NOTICE_DAYS)
    query = select(Equipment).filter_by(center_id=write.center_id, active=True)
    for equipment in write.session.scalars(query).all():
        due_date = equipment.maintenance_due_date
        if due_date <= horizon and due_date != equipment.announced_due_date:
            equipment.announced_due_date = due_date
            queue_alert_mail(write, partial(render_maintenance_mail, equipment))
