from functools import partial
from uuid import UUID

from traymark.accounts.audit import record_audit_entry
from traymark.accounts.authentication import Actor
from traymark.accounts.models import AuditAction
from traymark.accounts.staff_mail import queue_alert_mail
from traymark.core.errors import ConflictError, CoreErrorCode, InvalidInputError
from traymark.core.records import get_record
from traymark.core.writes import Write
from traymark.equipment.models import Equipment
from traymark.loads.errors import LoadErrorCode
from traymark.loads.models import Load, LoadResult, MachineTest
from traymark.loads.recall_mail import render_recall_mail
from traymark.loads.recall_scope import (
    RecallPlan,
    build_recall_scope,
    plan_biological_recall,
    plan_load_recall,
)
from traymark.loads.results import finish_loads
from traymark.loads.schemas import LoadRecall
from traymark.packs.events import EventValues, apply_event
from traymark.packs.transitions import EventType
from traymark.quality.issues import open_issue
from traymark.quality.models import IssueOrigin, IssueType, QualityIssue


def recall_load(write: Write, actor: Actor, load_id: UUID, values: LoadRecall) -> Load:
    """Recall a load in any state. The issue's id is `values.client_id`, so a retry is harmless."""
    session = write.session
    load = get_record(session, Load, write.center_id, load_id)
    if load.recall_issue_id == values.client_id:
        return load
    if load.recalled_at is not None:
        detail = f"Load was recalled at {load.recalled_at.isoformat()}"
        raise ConflictError(LoadErrorCode.LOAD_ALREADY_RECALLED, detail)
    if session.get(QualityIssue, values.client_id) is not None:
        detail = f"clientId {values.client_id} is in use"
        raise InvalidInputError(CoreErrorCode.INVALID_INPUT, detail, field="clientId")
    machine = session.get_one(Equipment, load.equipment_id) if load.equipment_id else None
    subject_name = f"{machine.name} #{load.cycle_no}" if machine else load.program
    plan = plan_load_recall(session, load)
    issue = open_recall_issue(write, actor, plan, IssueOrigin.LOAD_RECALL, values.note)
    issue.id = values.client_id
    apply_recall(write, actor, plan, issue, subject=load, subject_name=subject_name)
    return load


def recall_after_biological_failure(
    write: Write, actor: Actor, test: MachineTest, machine: Equipment, *, issue_id: UUID
) -> None:
    plan = plan_biological_recall(write.session, machine.id, test.tested_at)
    issue = open_recall_issue(write, actor, plan, IssueOrigin.BIOLOGICAL_RECALL, test.note)
    issue.id = issue_id
    # The load of the test belongs to the issue, also if it had failed or been recalled before.
    if test.load_id is not None and test.load_id not in issue.load_ids:
        issue.load_ids = [test.load_id, *issue.load_ids]
    apply_recall(write, actor, plan, issue, subject=machine, subject_name=machine.name)


def open_recall_issue(
    write: Write, actor: Actor, plan: RecallPlan, origin: IssueOrigin, note: str | None
) -> QualityIssue:
    return open_issue(
        write,
        IssueType.LOAD_FAIL,
        origin,
        user_id=actor.user.id,
        description=note,
        pack_ids=[pack.id for pack in plan.member_packs],
        load_ids=[load.id for load in plan.loads],
    )


def apply_recall(
    write: Write,
    actor: Actor,
    plan: RecallPlan,
    issue: QualityIssue,
    *,
    subject: Load | Equipment,
    subject_name: str,
) -> None:
    scope = build_recall_scope(plan)
    user_id = actor.user.id
    for pack in plan.list_recalled_packs():
        load_id = plan.get_latest_load_id(pack)
        values = EventValues(at=write.now, user_id=user_id, load_id=load_id, note=issue.description)
        apply_event(write, pack, EventType.RECALLED, values)
        # An archived pack must reach the devices again, or Collect cannot record its retrieval.
        pack.is_in_working_set = True
    for load in plan.recalled_loads:
        load.recalled_at = write.now
        load.recall_issue_id = issue.id
    finish_loads(write, plan.failed_loads, LoadResult.FAIL, user_id=user_id, at=write.now)
    record_audit_entry(
        write.session,
        actor.user,
        AuditAction.RECALL,
        subject=subject,
        subject_name=subject_name,
        details={"loadCount": len(scope.loads), "packCount": scope.recalled_pack_count},
    )
    queue_alert_mail(write, partial(render_recall_mail, issue.origin, subject_name, scope))
