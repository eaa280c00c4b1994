"""Keyset pagination, newest first, by a date or time column and the id."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import date, datetime
from typing import Annotated, Any, TypeVar, TypeVarTuple
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from traymark.core.errors import CoreErrorCode, InvalidInputError
from traymark.core.schemas import DEFAULT_PAGE_SIZE, Day, Instant, Page, PageSize, Schema

MAX_CURSOR_LENGTH = 200

ItemT = TypeVar("ItemT")
ColumnTs = TypeVarTuple("ColumnTs")

POSITION_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    datetime: TypeAdapter(tuple[Instant, UUID]),
    date: TypeAdapter(tuple[Day, UUID]),
}


class PageQuery(Schema):
    """The query parameters of a list. A subclass adds the list's filters."""

    cursor: Annotated[str, Field(max_length=MAX_CURSOR_LENGTH)] | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


def select_page(
    query: Select[*ColumnTs],
    page: PageQuery,
    sort_column: InstrumentedAttribute[Any],
    id_column: InstrumentedAttribute[UUID],
) -> Select[*ColumnTs]:
    """Order and limit `query`. It returns one extra row, which tells `build_page` of more."""
    if page.cursor:
        sort_value, last_id = decode_cursor(page.cursor, sort_column.type.python_type)
        position = tuple_(literal(sort_value, sort_column.type), literal(last_id, id_column.type))
        query = query.where(tuple_(sort_column, id_column) < position)
    return query.order_by(sort_column.desc(), id_column.desc()).limit(page.limit + 1)


def build_page(
    items: Sequence[ItemT], page: PageQuery, get_position: Callable[[ItemT], tuple[date, UUID]]
) -> Page[ItemT]:
    """`get_position` returns an item's values in the two columns given to `select_page`."""
    page_items = list(items[: page.limit])
    has_more = len(items) > page.limit
    next_cursor = encode_cursor(get_position(page_items[-1])) if has_more else None
    return Page(items=page_items, next_cursor=next_cursor)


def encode_cursor(position: tuple[date, UUID]) -> str:
    return urlsafe_b64encode(POSITION_ADAPTERS[type(position[0])].dump_json(position)).decode()


def decode_cursor(cursor: str, sort_type: type) -> tuple[date, UUID]:
    try:
        sort_value, last_id = POSITION_ADAPTERS[sort_type].validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        detail = "cursor is not a nextCursor value of this list"
        raise InvalidInputError(CoreErrorCode.INVALID_INPUT, detail, field="cursor") from None
    return sort_value, last_id
