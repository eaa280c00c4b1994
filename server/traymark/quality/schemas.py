from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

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


class IssueStatusInput(Schema):
    status: IssueStatus
    previous_status: IssueStatus = Field(description="The status that the editor saw")
    finding: Note | None = None

    @model_validator(mode="after")
    def check_finding(self) -> Self:
        if (self.status is IssueStatus.CLOSED) != (self.finding is not None):
            raise ValueError("finding is required for status closed, and for no other status")
        return self


class IssueSummary(Schema):
    """What every device holds of an open issue. Free text may name a patient, so it has none."""

    id: UUID
    type: IssueType
    origin: IssueOrigin
    status: IssueStatus
    created_at: datetime
