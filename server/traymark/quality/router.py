from uuid import UUID

from fastapi import APIRouter

from traymark.accounts.authentication import AnyActor, QualityActor
from traymark.core.records import get_record
from traymark.core.writes import open_write
from traymark.quality.issues import change_issue_status, report_issue
from traymark.quality.models import QualityIssue
from traymark.quality.schemas import IssueReport, IssueStatusInput, IssueSummary

router = APIRouter(tags=["quality"])


@router.post("/issues", status_code=201)
def post_issue(report: IssueReport, actor: AnyActor) -> IssueSummary:
    with open_write(actor.center.id) as write:
        return IssueSummary.model_validate(report_issue(write, report, actor))


@router.put("/issues/{issue_id}/status")
def put_issue_status(issue_id: UUID, change: IssueStatusInput, actor: QualityActor) -> IssueSummary:
    with open_write(actor.center.id) as write:
        issue = get_record(write.session, QualityIssue, actor.center.id, issue_id)
        change_issue_status(write, issue, change, actor.user.id)
        return IssueSummary.model_validate(issue)
