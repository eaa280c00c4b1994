from datetime import datetime
from uuid import UUID

from pydantic import Field

from traymark.core.schemas import Schema
from traymark.sync.collections import SyncChanges


class SyncPage(Schema):
    cursor: str = Field(description="The value of `since` for the next request")
    has_more: bool
    is_reset: bool = Field(description="Discard the working set before applying this page")
    epoch: UUID = Field(description="Changes when the database is restored")
    change_number: int = Field(description="Every write up to this number has been delivered")
    total_count: int | None = Field(description="The size of the working set, with isReset")
    server_time: datetime
    changes: SyncChanges
    removed: dict[str, list[UUID]] = Field(description="Ids that left each collection")
