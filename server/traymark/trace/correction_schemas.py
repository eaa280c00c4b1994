from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from traymark.core.schemas import Cents, Note, Schema
from traymark.packs.event_schemas import PatientRef


class BaseCorrection(Schema):
    client_id: UUID
    corrected_client_id: UUID = Field(description="The clientId of the dispatch or the use")
    note: Note


class PatientRefCorrection(BaseCorrection):
    kind: Literal["patient_ref"]
    patient_ref: PatientRef


class UseVoiding(BaseCorrection):
    kind: Literal["void_use"]


class DepartmentCorrection(BaseCorrection):
    kind: Literal["department"]
    dept_id: UUID


class RateCorrection(BaseCorrection):
    kind: Literal["rate"]
    rate_cents: Cents


class DispatchVoiding(BaseCorrection):
    kind: Literal["void_dispatch"]


CorrectionInput = Annotated[
    PatientRefCorrection | UseVoiding | DepartmentCorrection | RateCorrection | DispatchVoiding,
    Field(discriminator="kind"),
]


class CorrectionResult(Schema):
    id: UUID
    barcode: str
