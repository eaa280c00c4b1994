"""What goes wrong in the demo history. Each table is keyed by the number of days ago."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.demo.hospital import Hospital
from dev.demo.stations import collect_packs, dispatch_packs, report_uses
from traymark.accounts.permissions import Role
from traymark.loads.models import Load
from traymark.loads.recall import recall_load
from traymark.loads.schemas import LoadRecall
from traymark.packs.models import Pack
from traymark.packs.transitions import PackStatus
from traymark.quality.issues import change_issue_status, report_issue
from traymark.quality.models import IssueOrigin, IssueStatus, IssueType, QualityIssue
from traymark.quality.schemas import IssueReport, IssueStatusInput

ONE_MISSING = [{"item_index": 0, "actual": 0}]
COUNT_PROBLEMS: dict[int, dict[str, object]] = {
    74: {"problem": "damaged", "note": "One hinge is stiff and shows corrosion."},
    51: {"differences": ONE_MISSING, "note": "Not on the trolley. The ward has been called."},
    29: {"problem": "damaged", "note": "Jaws do not meet at the tip."},
    1: {
        "differences": ONE_MISSING,
        "note": "Not in the tray on arrival. Asked the ward to search.",
    },
}
FAILED_WASHES: dict[int, dict[str, object]] = {
    44: {"decision": "fail", "reached_params": {"a0": 410}, "note": "Heater cut out in the rinse."},
}
FAILED_STERILIZATIONS: dict[int, dict[str, object]] = {
    63: {"decision": "fail", "ci_pass": False, "note": "The indicator changed color unevenly."},
}
WET_PACK_NOTES = {
    36: "Water drops under the wrap, bottom shelf.",
    16: "Damp corner at unloading.",
}
RECALLED_LOAD_DAYS_AGO = 4
RECALL_NOTE = "The printout shows a pressure drop during the hold time, found at the weekly review."
FINDINGS = {
    IssueType.MISSING_ITEM: "Found in the linen bag, reprocessed and returned to its set.",
    IssueType.DAMAGED: "The instrument was replaced from stock and sent for repair.",
    IssueType.WET_PACK: "The shelf was overloaded. Staff were shown the loading pattern.",
    IssueType.LOAD_FAIL: "The machine passed a test cycle. All sets were reprocessed.",
}
CLOSED_AFTER = timedelta(days=2)
OPEN_PERIOD = timedelta(days=7)


def distribute_and_recall(hospital: Hospital, load: Load, packs: Sequence[Pack]) -> None:
    """Recall `load` two days after its release. Two of its packs are never brought back."""
    hospital.reserved_pack_ids.update(pack.id for pack in packs)
    dispatched_packs = packs[: len(packs) * 2 // 3 + 1]
    dispatch_packs(hospital, dispatched_packs, hospital.get_time(load.cycle_date, 15, 40))
    report_uses(hospital, dispatched_packs[2:4], load.cycle_date + timedelta(days=1))
    recalled_at = hospital.get_time(load.cycle_date + timedelta(days=2), 10, 25)
    with hospital.open_write(recalled_at) as write:
        values = LoadRecall(client_id=uuid4(), note=RECALL_NOTE)
        recall_load(write, hospital.get_actor(Role.QUALITY), load.id, values)
    hospital.recalled_packs = list(packs[2:])


def retrieve_recalled_packs(hospital: Hospital, day: date) -> None:
    collect_packs(hospital, hospital.recalled_packs, hospital.get_time(day, 7, 15))


def report_complaint(hospital: Hospital, at: datetime) -> None:
    pack = hospital.list_packs(PackStatus.USED)[0]
    sender = hospital.get_actor(Role.NURSE)
    report = IssueReport(
        id=uuid4(),
        user_id=hospital.get_owner(pack).nurse.id,
        at=at,
        type=IssueType.COMPLAINT,
        description="The scissors in this set were blunt. A second set had to be opened.",
        pack_ids=[pack.id],
    )
    with hospital.open_write(at) as write:
        report_issue(write, report, sender)


def review_issues(hospital: Hospital) -> None:
    """Close the older issues, and start investigating the recall."""
    user_id = hospital.get_actor(Role.QUALITY).user.id
    query = select(QualityIssue).filter_by(center_id=hospital.center.id)
    for issue in hospital.session.scalars(query).all():
        if issue.created_at < hospital.now - OPEN_PERIOD:
            status, finding, delay = IssueStatus.CLOSED, FINDINGS[issue.type], CLOSED_AFTER
        elif issue.origin is IssueOrigin.LOAD_RECALL:
            status, finding, delay = IssueStatus.INVESTIGATING, None, timedelta(minutes=10)
        else:
            continue
        change = IssueStatusInput(status=status, previous_status=issue.status, finding=finding)
        with hospital.open_write(issue.created_at + delay) as write:
            change_issue_status(write, issue, change, user_id)
