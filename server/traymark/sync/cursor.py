from typing import Annotated, Self
from uuid import UUID

from pydantic import BaseModel, Field, ValidationError

from traymark.sync.collections import COLLECTIONS

ChangeNumber = Annotated[int, Field(ge=0, lt=2**63)]
SEPARATOR = "."


class Cursor(BaseModel):
    """A device's position. The fields after `since` are set only between the pages of a round."""

    epoch: UUID
    # The device holds every write up to this number. Zero is a first sync.
    since: ChangeNumber
    # The counter's value at the start of the round, which becomes `since` at its end.
    round_start: ChangeNumber | None = None
    collection_name: str | None = None
    last_change_number: ChangeNumber | None = None
    last_id: UUID | None = None

    def encode_text(self) -> str:
        return SEPARATOR.join(map(str, self.model_dump(exclude_none=True).values()))

    @classmethod
    def decode_text(cls, text: str) -> Self | None:
        """Return None for an unreadable cursor, which makes the device start again."""
        try:
            cursor = cls.model_validate(
                dict(zip(cls.model_fields, text.split(SEPARATOR), strict=False))
            )
        except ValidationError:
            return None
        return cursor if cursor.collection_name in (None, *COLLECTIONS) else None
