from fastapi import APIRouter

from traymark.accounts.authentication import AnyActor
from traymark.core.writes import open_write
from traymark.quality.issues import report_issue
from traymark.quality.schemas import IssueReport, IssueSummary

router = APIRouter(tags=["quality"])


@router.post("/issues", status_code=201)
def post_issue(report: IssueReport, actor: AnyActor) -> IssueSummary:
    with open_write(actor.center.id) as write:
        return IssueSummary.model_validate(report_issue(write, report, actor))
