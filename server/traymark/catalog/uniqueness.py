from uuid import UUID

from sqlalchemy import func, select

from traymark.catalog.errors import CatalogErrorCode
from traymark.catalog.models import Department, SetTemplate
from traymark.core.errors import ConflictError
from traymark.core.models import EditableRecord
from traymark.core.writes import Write


def check_code_is_free(
    write: Write, model: type[Department | SetTemplate], code: str, own_id: UUID | None = None
) -> None:
    query = select(model.id).where(
        model.center_id == write.center_id, func.lower(model.code) == func.lower(code)
    )
    if write.session.scalar(query) not in (None, own_id):
        detail = f"{model.__name__} code {code!r} is in use"
        raise ConflictError(CatalogErrorCode.CODE_TAKEN, detail, field="code")


def check_name_is_free(
    write: Write, model: type[EditableRecord], name: str, own_id: UUID | None = None
) -> None:
    query = select(model.id).where(
        model.center_id == write.center_id, func.lower(model.__table__.c.name) == func.lower(name)
    )
    if write.session.scalar(query) not in (None, own_id):
        detail = f"{model.__name__} name {name!r} is in use"
        raise ConflictError(CatalogErrorCode.NAME_TAKEN, detail, field="name")
