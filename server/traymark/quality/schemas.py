from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from traymark.core.schemas import Instant, Note, Schema
from traymark.quality.models import IssueOrigin, IssueStatus, IssueType

MAX_REPORTED_LINKS = 200


class IssueReport(Schema):
    id: UUID
    user_id: UUID
    at: Instant
    type: IssueType
    description: Note
    pack_ids: Annotated[list[UUID], Field(max_length=MAX_REPORTED_LINKS)] = []
    load_ids: Annotated[list[UUID], Field(max_length=MAX_REPORTED_LINKS)] = []


class IssueSummary(Schema):
    """What every device holds of an open issue. Free text may name a patient, so it has none."""

    id: UUID
    type: IssueType
    origin: IssueOrigin
    status: IssueStatus
    created_at: datetime
