from datetime import timedelta

from sqlalchemy import ColumnElement, or_, select, tuple_
from sqlalchemy.orm import Session

from traymark.accounts.models import AuditEntry, Center, User
from traymark.accounts.schemas import AuditEntryRead, AuditLogQuery
from traymark.core.clock import get_day_start
from traymark.core.records import get_record
from traymark.core.schemas import Page


def list_audit_entries(
    session: Session, center: Center, filters: AuditLogQuery
) -> Page[AuditEntryRead]:
    """Return the newest entries first. The cursor is the id of the last entry returned."""
    query = (
        select(*AuditEntry.__table__.columns, User.display_name.label("user_name"))
        .join(User, User.id == AuditEntry.user_id)
        .where(AuditEntry.center_id == center.id, *build_conditions(center, filters))
        .order_by(AuditEntry.at.desc(), AuditEntry.id.desc())
        .limit(filters.limit + 1)
    )
    if filters.cursor:
        last_entry = get_record(session, AuditEntry, center.id, filters.cursor)
        query = query.where(tuple_(AuditEntry.at, AuditEntry.id) < (last_entry.at, last_entry.id))
    rows = session.execute(query).all()
    entries = [AuditEntryRead.model_validate(row) for row in rows[: filters.limit]]
    has_more = len(rows) > filters.limit
    return Page(items=entries, next_cursor=str(entries[-1].id) if has_more else None)


def build_conditions(center: Center, filters: AuditLogQuery) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if filters.action:
        conditions.append(AuditEntry.action.in_(filters.action))
    if filters.user_id:
        conditions.append(AuditEntry.user_id == filters.user_id)
    if filters.from_date:
        conditions.append(AuditEntry.at >= get_day_start(filters.from_date, center.time_zone))
    if filters.to_date:
        next_day = filters.to_date + timedelta(days=1)
        conditions.append(AuditEntry.at < get_day_start(next_day, center.time_zone))
    if filters.search:
        conditions.append(
            or_(
                AuditEntry.subject_name.icontains(filters.search, autoescape=True),
                User.display_name.icontains(filters.search, autoescape=True),
            )
        )
    return conditions
