"""Reads of quality issues. Reported link ids are unchecked, so each load filters by center."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from traymark.core.pagination import build_page, select_page
from traymark.core.records import load_records
from traymark.core.schemas import Page
from traymark.incidents.schemas import (
    IssueDetail,
    IssueHistoryEntry,
    IssueLoad,
    IssuePack,
    IssueQuery,
    IssueRow,
)
from traymark.loads.models import Load
from traymark.media.storage import load_media_by_owner
from traymark.packs.models import Pack, RefusedEvent
from traymark.quality.models import IssueOrigin, IssueStatusChange, QualityIssue

LOAD_RECALL_ORIGINS = (IssueOrigin.LOAD_RECALL, IssueOrigin.BIOLOGICAL_RECALL)


def list_issues(session: Session, center_id: UUID, filters: IssueQuery) -> Page[IssueRow]:
    query = select(QualityIssue).where(QualityIssue.center_id == center_id)
    if filters.status:
        query = query.where(QualityIssue.status == filters.status)
    if filters.type:
        query = query.where(QualityIssue.type == filters.type)
    page_query = select_page(query, filters, QualityIssue.created_at, QualityIssue.id)
    issues = session.scalars(page_query).all()
    pack_ids = {issue.pack_ids[0] for issue in issues if issue.pack_ids}
    load_ids = {issue.load_ids[0] for issue in issues if issue.load_ids}
    packs = load_records(session, Pack, center_id, pack_ids)
    loads = load_records(session, Load, center_id, load_ids)
    rows = [
        IssueRow.model_validate(
            vars(issue)
            | {
                "first_pack": packs.get(issue.pack_ids[0]) if issue.pack_ids else None,
                "first_load": loads.get(issue.load_ids[0]) if issue.load_ids else None,
            }
        )
        for issue in issues
    ]
    return build_page(rows, filters, lambda row: (row.created_at, row.id))


def build_issue_detail(session: Session, issue: QualityIssue) -> IssueDetail:
    owner_ids = [issue.id, issue.event_client_id] if issue.event_client_id else [issue.id]
    media_by_owner = load_media_by_owner(session, issue.center_id, owner_ids)
    return IssueDetail.model_validate(
        vars(issue)
        | {
            "unknown_barcode": load_unknown_barcode(session, issue),
            "packs": load_linked_packs(session, issue),
            "loads": load_linked_loads(session, issue),
            "media": [media for owner_id in owner_ids for media in media_by_owner[owner_id]],
            "history": load_history(session, issue),
        }
    )


def load_linked_packs(session: Session, issue: QualityIssue) -> list[IssuePack]:
    if issue.origin in LOAD_RECALL_ORIGINS:
        return []
    packs = load_records(session, Pack, issue.center_id, issue.pack_ids).values()
    return sorted(map(IssuePack.model_validate, packs), key=lambda pack: pack.barcode)


def load_linked_loads(session: Session, issue: QualityIssue) -> list[IssueLoad]:
    loads = load_records(session, Load, issue.center_id, issue.load_ids).values()
    return sorted(map(IssueLoad.model_validate, loads), key=lambda load: load.started_at)


def load_unknown_barcode(session: Session, issue: QualityIssue) -> str | None:
    if issue.event_client_id is None or issue.pack_ids:
        return None
    return session.scalar(
        select(RefusedEvent.barcode).where(
            RefusedEvent.center_id == issue.center_id,
            RefusedEvent.client_id == issue.event_client_id,
        )
    )


def load_history(session: Session, issue: QualityIssue) -> list[IssueHistoryEntry]:
    query = (
        select(IssueStatusChange)
        .where(IssueStatusChange.issue_id == issue.id)
        .order_by(IssueStatusChange.change_number)
    )
    return [IssueHistoryEntry.model_validate(change) for change in session.scalars(query)]
