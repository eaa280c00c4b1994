from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from traymark.core.models import CenterRecord, reference_table


class CorrectionKind(StrEnum):
    PATIENT_REF = "patient_ref"
    VOID_USE = "void_use"
    DEPARTMENT = "department"
    RATE = "rate"
    VOID_DISPATCH = "void_dispatch"


class Correction(CenterRecord, kw_only=True):
    """The values before and after a correction. Its id is the clientId of its event.

    They are stored apart from the event because a use of an unknown barcode has no pack to hold
    one, and so that no event holds a patient reference.
    """

    __tablename__ = "corrections"
    __table_args__ = (Index(None, "center_id", "barcode"),)

    barcode: Mapped[str]
    corrected_client_id: Mapped[UUID]
    kind: Mapped[CorrectionKind]
    note: Mapped[str]
    user_id: Mapped[UUID] = mapped_column(reference_table("users"))
    at: Mapped[datetime]
    change_number: Mapped[int] = mapped_column(BigInteger)
    previous_patient_ref: Mapped[str | None] = mapped_column(default=None)
    patient_ref: Mapped[str | None] = mapped_column(default=None)
    previous_dept_id: Mapped[UUID | None] = mapped_column(
        reference_table("departments"), default=None
    )
    dept_id: Mapped[UUID | None] = mapped_column(reference_table("departments"), default=None)
    previous_rate_cents: Mapped[int | None] = mapped_column(BigInteger, default=None)
    rate_cents: Mapped[int | None] = mapped_column(BigInteger, default=None)
