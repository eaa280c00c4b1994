from collections.abc import Iterable
from uuid import UUID

from traymark.accounts.authentication import Actor
from traymark.accounts.devices import load_authors
from traymark.core.errors import CoreErrorCode, InvalidInputError
from traymark.core.writes import Write
from traymark.quality.models import IssueOrigin, IssueType, QualityIssue
from traymark.quality.schemas import IssueReport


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
