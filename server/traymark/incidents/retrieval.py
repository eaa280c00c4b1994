"""Where a recall's packs are, and which of them have come back."""

from collections import Counter
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from traymark.core.errors import NotFoundError
from traymark.incidents.affected_packs import (
    AffectedPack,
    load_affected_packs,
    select_affected_packs,
)
from traymark.incidents.issues import LOAD_RECALL_ORIGINS, load_linked_loads
from traymark.incidents.schemas import RecallProgress, RetrievalGroup, RetrievalPack
from traymark.packs.event_schemas import RecallReason
from traymark.packs.models import ProcessEvent
from traymark.packs.transitions import RETURNABLE_STATUSES, EventType, PackStatus
from traymark.quality.models import IssueOrigin, QualityIssue
from traymark.quality.schemas import IssueSummary

RECALL_ORIGINS = (*LOAD_RECALL_ORIGINS, IssueOrigin.PACK_RECALL)


class RetrievalState(StrEnum):
    TO_FETCH = "to_fetch"
    RETRIEVED = "retrieved"
    USED = "used"
    # Collected from a ward with no use report, so it may have reached an unknown patient.
    USE_NOT_REPORTED = "use_not_reported"
    # Quarantined or being reprocessed, and never handed out.
    HELD = "held"


def build_recall_progress(session: Session, issue: QualityIssue) -> RecallProgress:
    if issue.origin not in RECALL_ORIGINS:
        raise NotFoundError(f"Issue {issue.id} has origin {issue.origin}, which is no recall")
    affected_packs = load_affected_packs(session, issue)
    found_used_ids = load_found_used_pack_ids(session, issue)
    state_counts: Counter[RetrievalState] = Counter()
    groups: dict[UUID | None, RetrievalGroup] = {}
    for affected in affected_packs:
        state = get_retrieval_state(affected, is_found_used=affected.pack.id in found_used_ids)
        state_counts[state] += 1
        add_to_groups(groups, affected, state)
    return RecallProgress(
        issue=IssueSummary.model_validate(issue),
        loads=load_linked_loads(session, issue),
        pack_count=len(affected_packs),
        to_fetch_count=state_counts[RetrievalState.TO_FETCH],
        retrieved_count=state_counts[RetrievalState.RETRIEVED],
        use_not_reported_count=state_counts[RetrievalState.USE_NOT_REPORTED],
        held_count=state_counts[RetrievalState.HELD],
        use_count=sum(len(affected.uses) for affected in affected_packs),
        # Wards come before the center, because a pack on a ward can still reach a patient.
        groups=sorted(
            groups.values(), key=lambda group: (group.dept_id is None, -len(group.to_fetch))
        ),
    )


def load_found_used_pack_ids(session: Session, issue: QualityIssue) -> set[UUID]:
    """Return the packs that reached Collect used, although no dispatch was recorded."""
    query = select(ProcessEvent.pack_id).where(
        ProcessEvent.pack_id.in_(select(select_affected_packs(issue).c.id)),
        ProcessEvent.type == EventType.RECALLED,
        ProcessEvent.details["recall_reason"].as_string() == RecallReason.CAME_BACK_USED,
    )
    return set(session.scalars(query))


def get_retrieval_state(affected: AffectedPack, *, is_found_used: bool) -> RetrievalState:
    pack = affected.pack
    if pack.status is PackStatus.USED and affected.uses:
        return RetrievalState.USED
    if pack.returned_at is None:
        # A refused use may be a mistake, so its pack stays on the list until it is collected.
        is_handed_out = bool(affected.dept_ids or affected.uses)
        is_released = pack.status in (*RETURNABLE_STATUSES, PackStatus.STERILE)
        return RetrievalState.TO_FETCH if is_handed_out or is_released else RetrievalState.HELD
    is_returned_from_ward = bool(affected.dept_ids) and pack.status is not PackStatus.RECALLED
    if (is_found_used or is_returned_from_ward) and not affected.uses:
        return RetrievalState.USE_NOT_REPORTED
    return RetrievalState.RETRIEVED


def add_to_groups(
    groups: dict[UUID | None, RetrievalGroup], affected: AffectedPack, state: RetrievalState
) -> None:
    if state in (RetrievalState.USED, RetrievalState.HELD):
        return
    dept_ids: list[UUID | None] = [*affected.dept_ids] or [None]
    for dept_id in dept_ids:
        empty_group = RetrievalGroup(
            dept_id=dept_id, to_fetch=[], retrieved=[], use_not_reported=[]
        )
        group = groups.setdefault(dept_id, empty_group)
        rows_by_state = {
            RetrievalState.TO_FETCH: group.to_fetch,
            RetrievalState.RETRIEVED: group.retrieved,
            RetrievalState.USE_NOT_REPORTED: group.use_not_reported,
        }
        flags = {
            "has_use_report": bool(affected.uses),
            "is_dispatch_refused": dept_id != affected.pack.dept_id,
        }
        rows_by_state[state].append(RetrievalPack.model_validate(vars(affected.pack) | flags))
