from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from traymark.accounts.models import AuditEntry, Center, User
from traymark.accounts.schemas import AuditEntryRead, AuditLogQuery
from traymark.core.pagination import build_page, select_page
from traymark.core.records import match_date_range
from traymark.core.schemas import Page


def list_audit_entries(
    session: Session, center: Center, filters: AuditLogQuery
) -> Page[AuditEntryRead]:
    query = (
        select(*AuditEntry.__table__.columns, User.display_name.label("user_name"))
        .join(User, User.id == AuditEntry.user_id)
        .where(AuditEntry.center_id == center.id, *build_conditions(center, filters))
    )
    rows = session.execute(select_page(query, filters, AuditEntry.at, AuditEntry.id))
    entries = [AuditEntryRead.model_validate(row) for row in rows]
    return build_page(entries, filters, lambda entry: (entry.at, entry.id))


def build_conditions(center: Center, filters: AuditLogQuery) -> list[ColumnElement[bool]]:
    conditions = match_date_range(
        AuditEntry.at, filters.from_date, filters.to_date, center.time_zone
    )
    if filters.action:
        conditions.append(AuditEntry.action.in_(filters.action))
    if filters.user_id:
        conditions.append(AuditEntry.user_id == filters.user_id)
    if filters.search:
        conditions.append(
            or_(
                AuditEntry.subject_name.icontains(filters.search, autoescape=True),
                User.display_name.icontains(filters.search, autoescape=True),
            )
        )
    return conditions
