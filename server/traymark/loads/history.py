"""Reads of a machine's tests and of the packs in loads."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session

from traymark.core.clock import get_day_start, get_local_date
from traymark.core.pagination import PageQuery, build_page, select_page
from traymark.core.records import get_record
from traymark.core.schemas import Page
from traymark.equipment.models import Equipment
from traymark.loads.models import LoadPack, MachineTest, MachineTestKind
from traymark.loads.schemas import MachineTestRead
from traymark.packs.models import Pack

REQUIRED_BIOLOGICAL_PASSES = 3


def load_member_packs(session: Session, load_ids: Collection[UUID]) -> Sequence[Pack]:
    """Return each pack that is or was in one of the loads, once."""
    member_ids = select(LoadPack.pack_id).where(LoadPack.load_id.in_(load_ids))
    return session.scalars(select(Pack).where(Pack.id.in_(member_ids)).order_by(Pack.barcode)).all()


def select_tests(equipment_id: UUID, *conditions: ColumnElement[bool]) -> Select[MachineTest]:
    """Select a machine's tests, latest first."""
    query = select(MachineTest).where(MachineTest.equipment_id == equipment_id, *conditions)
    return query.order_by(MachineTest.tested_at.desc(), MachineTest.recorded_at.desc())


def find_vacuum_test_of_day(
    session: Session, equipment_id: UUID, instant: datetime, time_zone: str
) -> MachineTest | None:
    """Return the latest vacuum test up to `instant`, on the same day in `time_zone`."""
    day_start = get_day_start(get_local_date(instant, time_zone), time_zone)
    query = select_tests(
        equipment_id,
        MachineTest.kind == MachineTestKind.VACUUM,
        MachineTest.tested_at.between(day_start, instant),
    )
    return session.scalar(query.limit(1))


def find_last_biological_pass_time(
    session: Session, equipment_id: UUID, *, before: datetime
) -> datetime | None:
    query = select_tests(
        equipment_id,
        MachineTest.kind == MachineTestKind.BIOLOGICAL,
        MachineTest.is_pass.expression,
        MachineTest.tested_at < before,
    )
    test = session.scalar(query.limit(1))
    return test.tested_at if test else None


def count_biological_passes_needed(session: Session, equipment_id: UUID, at: datetime) -> int:
    """Return the passing tests that the machine lacked at `at`.

    Only tests run after the latest failure was recorded count, so a result that arrives late
    for an earlier load returns no machine to service.
    """
    is_biological = MachineTest.kind == MachineTestKind.BIOLOGICAL
    failures = select_tests(
        equipment_id, is_biological, ~MachineTest.is_pass, MachineTest.tested_at <= at
    )
    failure_times = [test.recorded_at for test in session.scalars(failures)]
    if not failure_times:
        return 0
    passes = select_tests(
        equipment_id,
        is_biological,
        MachineTest.is_pass.expression,
        MachineTest.tested_at.between(max(failure_times), at),
    )
    pass_count = len(session.scalars(passes.limit(REQUIRED_BIOLOGICAL_PASSES)).all())
    return REQUIRED_BIOLOGICAL_PASSES - pass_count


def is_in_biological_recall(session: Session, equipment_id: UUID, started_at: datetime) -> bool:
    """Whether a failed test, already recorded, reaches a load that started at `started_at`."""
    next_test = session.scalar(
        select(MachineTest)
        .where(
            MachineTest.equipment_id == equipment_id,
            MachineTest.kind == MachineTestKind.BIOLOGICAL,
            MachineTest.tested_at > started_at,
        )
        .order_by(MachineTest.tested_at, MachineTest.is_pass)
        .limit(1)
    )
    if next_test is not None and not next_test.is_pass:
        return True
    return count_biological_passes_needed(session, equipment_id, started_at) > 0


def list_machine_tests(
    session: Session, center_id: UUID, equipment_id: UUID, page: PageQuery
) -> Page[MachineTestRead]:
    machine = get_record(session, Equipment, center_id, equipment_id)
    query = select(MachineTest).where(MachineTest.equipment_id == machine.id)
    tests = session.scalars(select_page(query, page, MachineTest.tested_at, MachineTest.id))
    items = [MachineTestRead.model_validate(test) for test in tests]
    return build_page(items, page, lambda test: (test.tested_at, test.id))
