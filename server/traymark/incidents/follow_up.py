"""The patients on whom an issue's packs were used."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from traymark.accounts.audit import record_audit_entry
from traymark.accounts.models import AuditAction, User
from traymark.core.clock import get_current_time
from traymark.incidents.affected_packs import AffectedPack, load_affected_packs
from traymark.incidents.schemas import FollowUpList, FollowUpPatient, FollowUpUse
from traymark.packs.models import PatientUse
from traymark.quality.models import QualityIssue


def build_follow_up_list(session: Session, issue: QualityIssue, reader: User) -> FollowUpList:
    """List each patient once, by first procedure date, and write the read to the audit log."""
    uses: list[tuple[PatientUse, AffectedPack | None]] = [
        (use, affected) for affected in load_affected_packs(session, issue) for use in affected.uses
    ]
    uses += [(use, None) for use in load_unknown_pack_uses(session, issue)]
    patients: dict[tuple[str, UUID | None], FollowUpPatient] = {}
    for use, affected in sorted(uses, key=lambda pair: (pair[0].procedure_date, pair[0].at)):
        dept_id = get_use_dept_id(use, affected)
        patient = patients.setdefault(
            (use.normalized_patient_ref, dept_id),
            FollowUpPatient(patient_ref=use.patient_ref, dept_id=dept_id, uses=[]),
        )
        pack_values = {
            "pack_name": affected.pack.name if affected else None,
            "is_implant": affected.pack.is_implant if affected else False,
        }
        patient.uses.append(FollowUpUse.model_validate(vars(use) | pack_values))
    record_audit_entry(
        session,
        reader,
        AuditAction.PATIENT_SEARCH,
        subject=issue,
        details={"barcodes": [use.barcode for use, _ in uses]},
    )
    return FollowUpList(patients=list(patients.values()), generated_at=get_current_time())


def load_unknown_pack_uses(session: Session, issue: QualityIssue) -> list[PatientUse]:
    """Return the use that opened the issue, if its barcode matches no pack."""
    query = select(PatientUse).where(
        PatientUse.center_id == issue.center_id,
        PatientUse.client_id == issue.event_client_id,
        PatientUse.pack_id.is_(None),
        ~PatientUse.is_void,
    )
    return list(session.scalars(query)) if issue.event_client_id else []


def get_use_dept_id(use: PatientUse, affected: AffectedPack | None) -> UUID | None:
    """A use whose dispatch was refused has no department of its own."""
    if use.dept_id is None and affected is not None and affected.dept_ids:
        return affected.dept_ids[0]
    return use.dept_id
