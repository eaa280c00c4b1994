"""The events that devices queue and send to POST /events."""

from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, SkipValidation, model_validator

from traymark.catalog.schemas import MAX_QUANTITY, MAX_TEMPLATE_ITEMS
from traymark.core.schemas import Day, Instant, Name, Note, Schema, constrain_text
from traymark.packs.barcodes import Barcode
from traymark.packs.transitions import PackStatus

MAX_BATCH_SIZE = 500
MAX_PATIENT_REF_LENGTH = 64

PatientRef = Annotated[str, constrain_text(MAX_PATIENT_REF_LENGTH)]


class CountProblem(StrEnum):
    MISSING_ITEM = "missing_item"
    DAMAGED = "damaged"


class RewashReason(StrEnum):
    SOILED = "soiled"
    TORN = "torn"
    EXPIRED = "expired"


class RecallReason(StrEnum):
    WET = "wet"
    TORN = "torn"
    DROPPED = "dropped"
    CAME_BACK_USED = "came_back_used"
    OTHER = "other"


class CountDifference(Schema):
    """A line of the pack's template revision whose quantity is not the expected one."""

    item_index: Annotated[int, Field(ge=0)]
    actual: Annotated[int, Field(ge=0, le=MAX_QUANTITY)]


CountDifferences = Annotated[list[CountDifference], Field(max_length=MAX_TEMPLATE_ITEMS)]


class NewPack(Schema):
    id: UUID
    template_revision_id: UUID


class BaseEvent(Schema):
    client_id: UUID
    user_id: UUID
    at: Instant
    barcode: Barcode
    note: Note | None = None


class CollectedEvent(BaseEvent):
    """Starts a cycle under `barcode`, and hands over the pack `previousBarcode` if it is set."""

    type: Literal["collected"]
    new_pack: NewPack
    previous_barcode: Barcode | None = None
    dept_id: UUID | None = Field(None, description="Null for a return from the center's store")
    counterpart_name: Name | None = None
    signature_media_id: UUID | None = None

    @model_validator(mode="after")
    def check_handover(self) -> Self:
        if self.dept_id is None and self.previous_barcode is None:
            raise ValueError("a collection without deptId requires previousBarcode")
        if self.dept_id is not None and not (self.counterpart_name and self.signature_media_id):
            raise ValueError("deptId requires counterpartName and signatureMediaId")
        return self


class CountedEvent(BaseEvent):
    type: Literal["counted"]
    differences: CountDifferences = []
    problem: CountProblem | None = None


class PackedEvent(BaseEvent):
    """Packs a washed pack or, with `newPack`, starts a cycle from new or clean stock."""

    type: Literal["packed"]
    material_id: UUID
    packer_id: UUID
    checker_id: UUID
    differences: CountDifferences = []
    new_pack: NewPack | None = None
    dept_id: UUID | None = Field(None, description="The owner of newPack")


class RewashEvent(BaseEvent):
    type: Literal["rewash"]
    reason: RewashReason


class DispatchedEvent(BaseEvent):
    type: Literal["dispatched"]
    dept_id: UUID
    counterpart_name: Name
    signature_media_id: UUID


class UsedEvent(BaseEvent):
    type: Literal["used"]
    patient_ref: PatientRef
    procedure_date: Day
    theatre: Name


class RecalledEvent(BaseEvent):
    type: Literal["recalled"]
    reason: RecallReason
    note: Note


DeviceEvent = Annotated[
    CollectedEvent
    | CountedEvent
    | PackedEvent
    | RewashEvent
    | DispatchedEvent
    | UsedEvent
    | RecalledEvent,
    Field(discriminator="type"),
]


class EventBatch(Schema):
    # Items are validated one by one later, so that a bad one does not refuse the batch.
    events: Annotated[list[SkipValidation[DeviceEvent]], Field(max_length=MAX_BATCH_SIZE)]


class EventOutcome(StrEnum):
    APPLIED = "applied"
    DUPLICATE = "duplicate"
    CONFLICT = "conflict"
    INVALID = "invalid"


class EventResult(Schema):
    client_id: UUID | None
    outcome: EventOutcome
    code: str | None = None
    detail: str | None = None
    pack_status: PackStatus | None = None


class EventBatchResult(Schema):
    """`results` follows the order of the batch. `code` and `detail` repeat its first conflict."""

    results: list[EventResult]
    change_number: int
    epoch: UUID = Field(description="The epoch of /sync that changeNumber belongs to")
    code: str | None
    detail: str | None
