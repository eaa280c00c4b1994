"""The working set: what every device of a center holds. It has no rate or patient reference."""

from dataclasses import dataclass, field

from sqlalchemy import ColumnElement, true

from traymark.accounts.models import Center, User
from traymark.accounts.schemas import CenterRead, StaffMember
from traymark.alarms.models import Alarm
from traymark.alarms.schemas import AlarmRead
from traymark.catalog.models import Department, PackingMaterial, SetTemplate, TemplateRevision
from traymark.catalog.schemas import (
    DepartmentRead,
    MaterialRead,
    TemplateRead,
    TemplateRevisionRead,
)
from traymark.core.models import SyncedRecord
from traymark.core.schemas import Schema
from traymark.equipment.models import Equipment
from traymark.equipment.schemas import EquipmentRead
from traymark.loads.models import Load, LoadResult, Program
from traymark.loads.schemas import LoadRead, ProgramRead
from traymark.packs.models import Pack, RefusedEvent
from traymark.packs.schemas import PackRead, RefusedEventRead
from traymark.quality.models import IssueStatus, QualityIssue
from traymark.quality.schemas import IssueSummary


@dataclass(frozen=True)
class Collection:
    model: type[SyncedRecord]
    # A changed row that fails this condition is reported as removed.
    membership: ColumnElement[bool] = field(default_factory=true)


# Keyed by the fields of `SyncChanges`, in the order of delivery.
COLLECTIONS = {
    "centers": Collection(Center),
    "staff": Collection(User),
    "departments": Collection(Department),
    "materials": Collection(PackingMaterial),
    "template_revisions": Collection(TemplateRevision),
    "templates": Collection(SetTemplate),
    "programs": Collection(Program),
    "equipment": Collection(Equipment),
    "loads": Collection(Load, Load.result == LoadResult.RUNNING),
    "alarms": Collection(Alarm, Alarm.ack_at.is_(None)),
    "issues": Collection(
        QualityIssue, QualityIssue.status.in_([IssueStatus.OPEN, IssueStatus.INVESTIGATING])
    ),
    "refused_events": Collection(RefusedEvent, RefusedEvent.resolution.is_(None)),
    "packs": Collection(Pack, Pack.is_in_working_set.expression),
}


class SyncChanges(Schema):
    centers: list[CenterRead] = []
    staff: list[StaffMember] = []
    departments: list[DepartmentRead] = []
    materials: list[MaterialRead] = []
    template_revisions: list[TemplateRevisionRead] = []
    templates: list[TemplateRead] = []
    programs: list[ProgramRead] = []
    equipment: list[EquipmentRead] = []
    loads: list[LoadRead] = []
    alarms: list[AlarmRead] = []
    issues: list[IssueSummary] = []
    refused_events: list[RefusedEventRead] = []
    packs: list[PackRead] = []
