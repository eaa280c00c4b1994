from datetime import UTC, date, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store the NUL character.
STORABLE_TEXT_PATTERN = r"^[^\x00]*$"
MAX_NAME_LENGTH = 120
MAX_CODE_LENGTH = 40
MAX_NOTE_LENGTH = 2000
MAX_AMOUNT_CENTS = 99_999_999_999


def constrain_text(max_length: int) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True, min_length=1, max_length=max_length, pattern=STORABLE_TEXT_PATTERN
    )


Name = Annotated[str, constrain_text(MAX_NAME_LENGTH)]
Code = Annotated[str, constrain_text(MAX_CODE_LENGTH)]
Note = Annotated[str, constrain_text(MAX_NOTE_LENGTH)]
Cents = Annotated[int, Field(ge=0, le=MAX_AMOUNT_CENTS)]
Day = Annotated[date, Field(ge=date(1970, 1, 2), le=date(2999, 1, 1))]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(2999, 1, 1, tzinfo=UTC)),
]
PageSize = Annotated[int, Field(ge=1, le=200)]
DEFAULT_PAGE_SIZE = 50

ItemT = TypeVar("ItemT")


class Schema(BaseModel):
    """A request or response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
