from datetime import date, datetime
from typing import Literal

from traymark.core.pagination import PageQuery
from traymark.core.schemas import Note, Schema
from traymark.packs.models import Resolution
from traymark.packs.schemas import RefusedEventRead


class ReviewQuery(PageQuery):
    status: Literal["open", "resolved"] = "open"


class ReviewPayload(Schema):
    """The parts of the refused event that a reviewer reads. It has no patient reference."""

    note: str | None = None
    previous_barcode: str | None = None
    counterpart_name: str | None = None
    procedure_date: date | None = None
    theatre: str | None = None


class ReviewRecord(RefusedEventRead):
    received_at: datetime
    payload: ReviewPayload
    resolution: Resolution | None
    resolution_note: str | None
    resolved_at: datetime | None


class ReviewItem(ReviewRecord):
    user_name: str
    sent_by_name: str
    dept_name: str | None
    resolved_by_name: str | None


class ResolutionInput(Schema):
    resolution: Literal["happened", "mistake"]
    note: Note
