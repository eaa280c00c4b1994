from typing import Any

from sqlalchemy.orm import Session

from traymark.accounts.models import AuditAction, AuditEntry, User
from traymark.core.clock import get_current_time
from traymark.core.models import CenterRecord
from traymark.core.schemas import Schema


def record_audit_entry(
    session: Session,
    user: User,
    action: AuditAction,
    *,
    subject: CenterRecord | None = None,
    subject_name: str | None = None,
    details: dict[str, Any] | None = None,
) -> None:
    session.add(
        AuditEntry(
            center_id=user.center_id,
            user_id=user.id,
            at=get_current_time(),
            action=action,
            subject_type=subject.__tablename__ if subject else None,
            subject_id=subject.id if subject else None,
            subject_name=subject_name,
            details=details or {},
        )
    )


def audit_creation(session: Session, user: User, record: CenterRecord, record_name: str) -> None:
    action = AuditAction.RECORD_CREATED
    record_audit_entry(session, user, action, subject=record, subject_name=record_name)


def audit_update(
    session: Session,
    user: User,
    record: CenterRecord,
    record_name: str,
    *,
    before: Schema,
    after: Schema,
) -> None:
    """Record each field that differs between `before` and `after`, two views of `record`."""
    old_values, new_values = (
        view.model_dump(mode="json", by_alias=True, exclude={"version"}) for view in (before, after)
    )
    changes = [
        {"field": field, "before": old_values[field], "after": new_value}
        for field, new_value in new_values.items()
        if new_value != old_values[field]
    ]
    if changes:
        record_audit_entry(
            session,
            user,
            AuditAction.RECORD_UPDATED,
            subject=record,
            subject_name=record_name,
            details={"changes": changes},
        )
