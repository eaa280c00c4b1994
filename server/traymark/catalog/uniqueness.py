from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import InstrumentedAttribute

from traymark.catalog.errors import CatalogErrorCode
from traymark.core.errors import ConflictError
from traymark.core.writes import Write

ERROR_CODES_BY_FIELD = {"code": CatalogErrorCode.CODE_TAKEN, "name": CatalogErrorCode.NAME_TAKEN}


def check_unique(
    write: Write, column: InstrumentedAttribute[str], value: str, own_id: UUID | None = None
) -> None:
    """Raise if a record other than `own_id` has `value` in `column`, ignoring case."""
    model = column.class_
    query = select(model.id).where(
        model.center_id == write.center_id, func.lower(column) == func.lower(value)
    )
    if write.session.scalar(query) not in (None, own_id):
        detail = f"{model.__name__} {column.key} {value!r} is in use"
        raise ConflictError(ERROR_CODES_BY_FIELD[column.key], detail, field=column.key)
