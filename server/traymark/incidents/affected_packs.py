"""The packs that an issue affects, with their departments and uses, in three statements.

Uses and refusals are matched by barcode, because one that arrived before its pack has no pack id.
"""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Subquery, or_, select, union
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


def select_affected_packs(issue: QualityIssue) -> Subquery:
    """A recalled load does not affect a member that a later load has processed again."""
    query = select(Pack.id, Pack.barcode).where(Pack.center_id == issue.center_id)
    if issue.origin not in LOAD_RECALL_ORIGINS:
        return query.where(Pack.id.in_(issue.pack_ids)).subquery()
    return (
        query.join(LoadPack, LoadPack.pack_id == Pack.id)
        .where(
            LoadPack.load_id.in_(issue.load_ids),
            or_(Pack.wash_load_id == LoadPack.load_id, Pack.sterilize_load_id == LoadPack.load_id),
        )
        .subquery()
    )


def load_affected_packs(session: Session, issue: QualityIssue) -> list[AffectedPack]:
    affected = select_affected_packs(issue)
    packs = session.scalars(
        select(Pack).join(affected, affected.c.id == Pack.id).order_by(Pack.name, Pack.barcode)
    ).all()
    dept_ids_by_pack = load_dispatch_dept_ids(session, issue.center_id, affected)
    uses_by_barcode = load_uses(session, issue.center_id, affected)
    return [
        AffectedPack(
            pack,
            dept_ids=list(dict.fromkeys(filter(None, [pack.dept_id, *dept_ids_by_pack[pack.id]]))),
            uses=uses_by_barcode[pack.barcode],
        )
        for pack in packs
    ]


def load_dispatch_dept_ids(
    session: Session, center_id: UUID, affected: Subquery
) -> defaultdict[UUID, list[UUID]]:
    """A refused dispatch counts until it is resolved. One that happened then has a `Dispatch`."""
    recorded = (
        select(affected.c.id, Dispatch.dept_id)
        .join(Dispatch, Dispatch.pack_id == affected.c.id)
        .where(~Dispatch.is_void)
    )
    refused = (
        select(affected.c.id, RefusedEvent.dept_id)
        .join(RefusedEvent, RefusedEvent.barcode == affected.c.barcode)
        .where(
            RefusedEvent.center_id == center_id,
            RefusedEvent.type == EventType.DISPATCHED,
            RefusedEvent.resolution.is_(None),
        )
    )
    dept_ids_by_pack = defaultdict(list)
    for row in session.execute(union(recorded, refused).order_by("dept_id")).mappings():
        dept_ids_by_pack[row["id"]].append(row["dept_id"])
    return dept_ids_by_pack


def load_uses(
    session: Session, center_id: UUID, affected: Subquery
) -> defaultdict[str, list[PatientUse]]:
    query = (
        select(PatientUse)
        .join(affected, affected.c.barcode == PatientUse.barcode)
        .where(PatientUse.center_id == center_id, ~PatientUse.is_void)
    )
    uses_by_barcode = defaultdict(list)
    for use in session.scalars(query):
        uses_by_barcode[use.barcode].append(use)
    return uses_by_barcode
