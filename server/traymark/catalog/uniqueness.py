from uuid import UUID

from sqlalchemy import func, select

from traymark.catalog.errors import CatalogErrorCode
from traymark.catalog.models import Department, PackingMaterial, SetTemplate
from traymark.core.errors import ConflictError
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


def check_material_name_is_free(write: Write, name: str, own_id: UUID | None = None) -> None:
    query = select(PackingMaterial.id).where(
        PackingMaterial.center_id == write.center_id,
        func.lower(PackingMaterial.name) == func.lower(name),
    )
    if write.session.scalar(query) not in (None, own_id):
        detail = f"PackingMaterial name {name!r} is in use"
        raise ConflictError(CatalogErrorCode.NAME_TAKEN, detail, field="name")
