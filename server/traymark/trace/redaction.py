"""Removes from a trace what its reader may not see."""

from collections.abc import Collection

from traymark.accounts.permissions import Permission
from traymark.packs.patient_references import mask_patient_ref
from traymark.packs.transitions import EventType
from traymark.trace.models import CorrectionKind
from traymark.trace.pack_schemas import PackRecords

# The notes of these events are written with a patient in mind, and may name one.
CONFIDENTIAL_NOTE_TYPES = (EventType.USED, EventType.RECALLED, EventType.CORRECTION)


def redact_records(records: PackRecords, permissions: Collection[Permission]) -> None:
    if Permission.TRACE_PATIENT not in permissions:
        mask_patient_refs(records)
        remove_confidential_text(records)
    if Permission.MANAGE_COSTS not in permissions:
        remove_rates(records)


def mask_patient_refs(records: PackRecords) -> None:
    for use in records.uses:
        use.patient_ref = mask_patient_ref(use.patient_ref)
    for correction in records.corrections:
        if correction.previous_patient_ref and correction.patient_ref:
            correction.previous_patient_ref = mask_patient_ref(correction.previous_patient_ref)
            correction.patient_ref = mask_patient_ref(correction.patient_ref)


def remove_confidential_text(records: PackRecords) -> None:
    for event in records.events:
        if event.type in CONFIDENTIAL_NOTE_TYPES:
            event.note = None
    for refusal in records.refused_events:
        refusal.resolution_note = None
        if refusal.type in CONFIDENTIAL_NOTE_TYPES:
            refusal.note = None
    for correction in records.corrections:
        correction.note = None
    for issue in records.issues:
        issue.description = issue.finding = None
        issue.media = []


def remove_rates(records: PackRecords) -> None:
    for dispatch in records.dispatches:
        dispatch.rate_cents = None
    for correction in records.corrections:
        correction.previous_rate_cents = correction.rate_cents = None
        # The note of a rate correction may quote the amount.
        if correction.kind is CorrectionKind.RATE:
            correction.note = None
            for event in records.events:
                if event.client_id == correction.id:
                    event.note = None
