"""The packs that an issue affects, with their departments and uses, in three statements."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, or_, select, union
from sqlalchemy.orm import Session

from traymark.incidents.issues import LOAD_RECALL_ORIGINS
from traymark.loads.models import LoadPack
from traymark.packs.models import Dispatch, Pack, PatientUse, RefusedEvent
from traymark.packs.transitions import EventType
from traymark.quality.models import QualityIssue


@dataclass(frozen=True)
class AffectedPack:
    pack: Pack
    # Every department that may hold the pack, also through a refused dispatch.
    dept_ids: list[UUID]
    uses: list[PatientUse]


def select_affected_pack_ids(issue: QualityIssue) -> Select[UUID]:
    """A recalled load does not affect a member that a later load has processed again."""
    if issue.origin not in LOAD_RECALL_ORIGINS:
        return select(Pack.id).where(Pack.center_id == issue.center_id, Pack.id.in_(issue.pack_ids)).correlate(None)
    return (
        select(Pack.id)
        .join(LoadPack, LoadPack.pack_id == Pack.id)
        .where(
            LoadPack.load_id.in_(issue.load_ids),
            or_(Pack.wash_load_id == LoadPack.load_id, Pack.sterilize_load_id == LoadPack.load_id),
        )
        .correlate(None)
    )


def load_affected_packs(session: Session, issue: QualityIssue) -> list[AffectedPack]:
    pack_ids = select_affected_pack_ids(issue)
    packs = session.scalars(
        select(Pack)
        .where(Pack.center_id == issue.center_id, Pack.id.in_(pack_ids))
        .order_by(Pack.name, Pack.barcode)
    ).all()
    dept_ids_by_pack = load_dispatch_dept_ids(session, pack_ids)
    uses_by_pack = defaultdict(list)
    for use in session.scalars(
        select(PatientUse).where(PatientUse.pack_id.in_(pack_ids), ~PatientUse.is_void)
    ):
        uses_by_pack[use.pack_id].append(use)
    return [
        AffectedPack(
            pack,
            dept_ids=list(dict.fromkeys(filter(None, [pack.dept_id, *dept_ids_by_pack[pack.id]]))),
            uses=uses_by_pack[pack.id],
        )
        for pack in packs
    ]


def load_dispatch_dept_ids(
    session: Session, pack_ids: Select[UUID]
) -> defaultdict[UUID, list[UUID]]:
    """A refused dispatch counts until it is resolved. One that happened then has a `Dispatch`."""
    recorded = select(Dispatch.pack_id, Dispatch.dept_id).where(
        Dispatch.pack_id.in_(pack_ids), ~Dispatch.is_void
    )
    refused = select(RefusedEvent.pack_id, RefusedEvent.dept_id).where(
        RefusedEvent.pack_id.in_(pack_ids),
        RefusedEvent.type == EventType.DISPATCHED,
        RefusedEvent.resolution.is_(None),
    )
    dept_ids_by_pack = defaultdict(list)
    for row in session.execute(union(recorded, refused).order_by("dept_id")).mappings():
        dept_ids_by_pack[row["pack_id"]].append(row["dept_id"])
    return dept_ids_by_pack
