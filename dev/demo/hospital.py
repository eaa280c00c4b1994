"""The state that the steps of the demo history share."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time
from itertools import count
from random import Random
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

import time_machine
from sqlalchemy import select
from sqlalchemy.orm import Session

from traymark.accounts.authentication import Actor
from traymark.accounts.models import Center, User
from traymark.accounts.permissions import Role
from traymark.catalog.models import SetTemplate
from traymark.core.clock import get_local_date
from traymark.core.writes import Write, begin_write
from traymark.equipment.models import Equipment
from traymark.loads.models import Program
from traymark.media.models import Media
from traymark.packs.barcodes import build_barcode
from traymark.packs.models import Pack
from traymark.packs.transitions import PackStatus

HOSPITAL_NAME = "Riverside General Hospital"
HISTORY_DAYS = 92
RANDOM_SEED = 310


@dataclass(frozen=True)
class Ward:
    id: UUID
    theatre: str
    nurse: User


@dataclass(kw_only=True)
class Hospital:
    session: Session
    center: Center
    now: datetime
    device_id: UUID = field(default_factory=uuid4)
    device_number: int = 0
    random: Random = field(default_factory=lambda: Random(RANDOM_SEED))
    sequence_numbers: Iterator[int] = field(default_factory=lambda: count(1))
    patient_numbers: Iterator[int] = field(default_factory=lambda: count(2001))
    staff: list[User] = field(default_factory=list)
    wards: dict[UUID, Ward] = field(default_factory=dict)
    templates: dict[UUID, SetTemplate] = field(default_factory=dict)
    machines: dict[str, Equipment] = field(default_factory=dict)
    programs: dict[str, Program] = field(default_factory=dict)
    signatures_by_user_id: dict[UUID, Media] = field(default_factory=dict)
    # Sets from before go-live, which have no label yet.
    unlabeled_sets: list[tuple[SetTemplate, Ward]] = field(default_factory=list)
    # Packs that the daily routine leaves where they are.
    reserved_pack_ids: set[UUID] = field(default_factory=set)
    recalled_packs: list[Pack] = field(default_factory=list)

    @property
    def today(self) -> date:
        return get_local_date(self.now, self.center.time_zone)

    @contextmanager
    def open_write(self, at: datetime) -> Iterator[Write]:
        """Write at the past time `at`. The clock is set too, because the audit log reads it."""
        with time_machine.travel(at.astimezone(UTC).timestamp(), tick=False):
            yield begin_write(self.session, self.center.id, now=at)
            self.session.flush()

    def get_time(self, day: date, hour: int, minute: int = 0) -> datetime:
        local_time = datetime.combine(day, time(hour, minute), ZoneInfo(self.center.time_zone))
        return local_time.astimezone(UTC)

    def get_actor(self, role: Role) -> Actor:
        """Return the first member of `role`, who is the one with a test login."""
        user = next(user for user in self.staff if user.role is role)
        return Actor(user, self.center, self.device_id)

    def choose_actor(self, role: Role) -> Actor:
        user = self.random.choice([user for user in self.staff if user.role is role])
        return Actor(user, self.center, self.device_id)

    def get_owner(self, pack: Pack) -> Ward:
        assert pack.owner_dept_id is not None
        return self.wards[pack.owner_dept_id]

    def create_barcode(self) -> str:
        return build_barcode(self.device_number, next(self.sequence_numbers))

    def list_packs(self, *statuses: PackStatus) -> Sequence[Pack]:
        """Return the unreserved packs that wait in `statuses`, longest wait first."""
        query = select(Pack).where(
            Pack.center_id == self.center.id,
            Pack.is_in_working_set,
            Pack.status.in_(statuses),
            Pack.current_load_id.is_(None),
            Pack.id.not_in(self.reserved_pack_ids),
        )
        return self.session.scalars(query.order_by(Pack.status_changed_at, Pack.barcode)).all()
