from collections.abc import Iterable
from uuid import UUID

from traymark.accounts.authentication import Actor
from traymark.accounts.devices import load_authors
from traymark.core.errors import ConflictError, CoreErrorCode, InvalidInputError
from traymark.core.writes import Write
from traymark.quality.models import (
    IssueOrigin,
    IssueStatus,
    IssueStatusChange,
    IssueType,
    QualityIssue,
)
from traymark.quality.schemas import IssueReport, IssueStatusInput


def open_issue(
    write: Write,
    issue_type: IssueType,
    origin: IssueOrigin,
    *,
    user_id: UUID,
    description: str | None = None,
    pack_ids: Iterable[UUID] = (),
    load_ids: Iterable[UUID] = (),
    event_client_id: UUID | None = None,
) -> QualityIssue:
    issue = QualityIssue(
        center_id=write.center_id,
        type=issue_type,
        origin=origin,
        description=description,
        pack_ids=list(pack_ids),
        load_ids=list(load_ids),
        event_client_id=event_client_id,
        created_by=user_id,
        created_at=write.now,
    )
    write.session.add(issue)
    return issue


def report_issue(write: Write, report: IssueReport, sender: Actor) -> QualityIssue:
    """Store a report from a device's queue. A repeated `report.id` changes nothing."""
    existing_issue = write.session.get(QualityIssue, report.id)
    if existing_issue is not None:
        if existing_issue.center_id != write.center_id:
            raise InvalidInputError(CoreErrorCode.INVALID_INPUT, f"Id {report.id} is in use")
        return existing_issue
    # A report is never refused for its author: an unverified one is credited to the sender.
    authors = load_authors(write.session, sender, [report.user_id])
    issue = open_issue(
        write,
        report.type,
        IssueOrigin.REPORT,
        user_id=authors.get(report.user_id, sender.user).id,
        description=report.description,
        pack_ids=report.pack_ids,
        load_ids=report.load_ids,
    )
    issue.id = report.id
    issue.created_at = min(report.at, write.now)
    return issue


def change_issue_status(
    write: Write, issue: QualityIssue, change: IssueStatusInput, user_id: UUID
) -> None:
    """A repeat changes nothing. A change based on an outdated status is a conflict."""
    if (issue.status, issue.finding) == (change.status, change.finding):
        return
    if issue.status is not change.previous_status:
        detail = f"Issue {issue.id} has status {issue.status}, not {change.previous_status}"
        raise ConflictError(CoreErrorCode.VERSION_CONFLICT, detail)
    is_closed = change.status is IssueStatus.CLOSED
    issue.status = change.status
    issue.finding = change.finding
    issue.closed_by = user_id if is_closed else None
    issue.closed_at = write.now if is_closed else None
    write.session.add(
        IssueStatusChange(
            center_id=write.center_id,
            issue_id=issue.id,
            change_number=write.change_number,
            status=change.status,
            finding=change.finding,
            user_id=user_id,
            at=write.now,
        )
    )
