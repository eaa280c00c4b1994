"""Decides what a recall reaches. The preview and the recall itself both use these plans."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from traymark.loads.history import find_last_biological_pass_time, load_member_packs
from traymark.loads.models import Load, LoadKind, LoadResult
from traymark.loads.schemas import LoadRead, RecallLocation, RecallScope
from traymark.packs.models import Pack
from traymark.packs.transitions import LOAD_RECALL_TRANSITIONS, PackStatus


@dataclass(frozen=True)
class RecallPlan:
    kind: LoadKind
    recalled_loads: Sequence[Load]
    # Running loads, which fail in place of being recalled.
    failed_loads: Sequence[Load]
    member_packs: Sequence[Pack]
    last_passing_test_at: datetime | None = None

    @property
    def loads(self) -> list[Load]:
        return sorted([*self.recalled_loads, *self.failed_loads], key=lambda load: load.started_at)

    def get_latest_load_id(self, pack: Pack) -> UUID | None:
        return pack.wash_load_id if self.kind is LoadKind.WASH else pack.sterilize_load_id

    def list_affected_packs(self) -> list[Pack]:
        """Return the members of the recalled loads that no later load has processed again."""
        load_ids = {load.id for load in self.recalled_loads}
        return [pack for pack in self.member_packs if self.get_latest_load_id(pack) in load_ids]

    def list_recalled_packs(self) -> list[Pack]:
        return [
            pack
            for pack in self.list_affected_packs()
            if pack.status in LOAD_RECALL_TRANSITIONS and pack.returned_at is None
        ]


def plan_load_recall(session: Session, load: Load) -> RecallPlan:
    return RecallPlan(load.kind, [load], [], load_member_packs(session, [load.id]))


def plan_biological_recall(session: Session, equipment_id: UUID, failed_at: datetime) -> RecallPlan:
    """Plan for a test that failed at `failed_at`, without loads that failed or were recalled."""
    last_passing_test_at = find_last_biological_pass_time(session, equipment_id, before=failed_at)
    query = select(Load).where(
        Load.equipment_id == equipment_id,
        or_(
            Load.result == LoadResult.RUNNING,
            (Load.result == LoadResult.PASS) & Load.recalled_at.is_(None),
        ),
    )
    if last_passing_test_at is not None:
        query = query.where(Load.started_at > last_passing_test_at)
    loads = session.scalars(query).all()
    return RecallPlan(
        kind=LoadKind.STERILIZE,
        recalled_loads=[load for load in loads if load.result is LoadResult.PASS],
        failed_loads=[load for load in loads if load.result is LoadResult.RUNNING],
        member_packs=load_member_packs(session, [load.id for load in loads]),
        last_passing_test_at=last_passing_test_at,
    )


def build_recall_scope(plan: RecallPlan) -> RecallScope:
    affected_packs = plan.list_affected_packs()
    recalled_packs = plan.list_recalled_packs()
    failed_load_ids = {load.id for load in plan.failed_loads}
    pack_counts = Counter(pack.dept_id for pack in recalled_packs)
    return RecallScope(
        loads=[LoadRead.model_validate(load) for load in plan.loads],
        last_passing_test_at=plan.last_passing_test_at,
        recalled_pack_count=len(recalled_packs),
        locations=[
            RecallLocation(dept_id=dept_id, pack_count=pack_count)
            for dept_id, pack_count in pack_counts.most_common()
        ],
        quarantined_pack_count=sum(
            pack.current_load_id in failed_load_ids and pack.status is PackStatus.PACKED
            for pack in plan.member_packs
        ),
        used_pack_count=sum(was_used(pack) for pack in affected_packs),
        returned_pack_count=sum(
            pack.returned_at is not None and not was_used(pack) for pack in affected_packs
        ),
    )


def was_used(pack: Pack) -> bool:
    return pack.status is PackStatus.USED or pack.use_reported_at is not None
