from typing import Any

from sqlalchemy.orm import Session

from traymark.accounts.models import AuditAction, AuditEntry, User
from traymark.core.clock import get_current_time
from traymark.core.models import CenterRecord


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
