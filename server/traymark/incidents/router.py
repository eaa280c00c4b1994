from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from traymark.accounts.authentication import Actor, AnyActor, QualityActor, RequirePermission
from traymark.accounts.permissions import Permission
from traymark.core.database import open_session
from traymark.core.records import get_record
from traymark.core.schemas import Page
from traymark.incidents.follow_up import build_follow_up_list
from traymark.incidents.issues import build_issue_detail, list_issues
from traymark.incidents.retrieval import build_recall_progress
from traymark.incidents.schemas import (
    FollowUpList,
    IssueDetail,
    IssueQuery,
    IssueRow,
    RecallProgress,
)
from traymark.quality.models import QualityIssue

router = APIRouter(tags=["quality"])


@router.get("/issues")
def get_issues(filters: Annotated[IssueQuery, Query()], actor: QualityActor) -> Page[IssueRow]:
    with open_session() as session:
        return list_issues(session, actor.center.id, filters)


@router.get("/issues/{issue_id}")
def get_issue(issue_id: UUID, actor: QualityActor) -> IssueDetail:
    with open_session() as session:
        issue = get_record(session, QualityIssue, actor.center.id, issue_id)
        return build_issue_detail(session, issue)


@router.get("/issues/{issue_id}/recall")
def get_recall_progress(issue_id: UUID, actor: AnyActor) -> RecallProgress:
    """Every role may read it, because operators and nurses fetch the packs."""
    with open_session() as session:
        issue = get_record(session, QualityIssue, actor.center.id, issue_id)
        return build_recall_progress(session, issue)


@router.get("/issues/{issue_id}/patients")
def get_follow_up_list(
    issue_id: UUID, actor: Annotated[Actor, Depends(RequirePermission(Permission.TRACE_PATIENT))]
) -> FollowUpList:
    """List the patients to follow up. Each call is written to the audit log."""
    with open_session() as session:
        issue = get_record(session, QualityIssue, actor.center.id, issue_id)
        return build_follow_up_list(session, issue, actor.user)
