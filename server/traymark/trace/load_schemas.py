from datetime import datetime
from uuid import UUID

from traymark.core.schemas import Schema
from traymark.loads.models import MachineTestKind
from traymark.loads.schemas import LoadRead
from traymark.media.schemas import MediaRead
from traymark.packs.transitions import PackStatus
from traymark.quality.schemas import IssueSummary


class TracedLoad(LoadRead):
    equipment_name: str | None
    equipment_serial: str | None
    started_by_name: str
    released_by_name: str | None
    media: list[MediaRead]


class PackSummary(Schema):
    """A pack in a list, with its present location."""

    barcode: str
    name: str
    status: PackStatus
    is_returned: bool
    # These two also count a refused dispatch or use, which has happened all the same.
    dept_name: str | None
    is_used: bool


class DatedPackSummary(PackSummary):
    id: UUID
    created_at: datetime


class TracedMachineTest(Schema):
    id: UUID
    kind: MachineTestKind
    is_pass: bool
    lot: str | None
    recorded_at: datetime
    user_name: str


class LoadDetail(TracedLoad):
    packs: list[PackSummary]
    tests: list[TracedMachineTest]
    issues: list[IssueSummary]
