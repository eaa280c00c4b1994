from typing import Annotated
from uuid import UUID

from pydantic import Field

from traymark.core.schemas import Cents, Code, Name, Schema

MAX_QUANTITY = 999
MAX_TEMPLATE_ITEMS = 300
MAX_SHELF_LIFE_DAYS = 365
MAX_ALLOWED_PROGRAMS = 100


class DepartmentInput(Schema):
    name: Name
    code: Code
    is_external_client: bool = False
    active: bool = True


class DepartmentUpdate(DepartmentInput):
    version: int


class DepartmentRead(Schema):
    id: UUID
    name: str
    code: str
    is_external_client: bool
    active: bool
    version: int


class MaterialInput(Schema):
    name: Name
    shelf_life_days: Annotated[int, Field(ge=1, le=MAX_SHELF_LIFE_DAYS)]
    active: bool = True


class MaterialUpdate(MaterialInput):
    version: int


class MaterialRead(Schema):
    id: UUID
    name: str
    shelf_life_days: int
    active: bool
    version: int


class TemplateItemInput(Schema):
    name: Name
    specification: Name | None = None
    qty: Annotated[int, Field(ge=1, le=MAX_QUANTITY)]


class TemplateItem(Schema):
    name: str
    specification: str | None
    qty: int


class TemplateInput(Schema):
    name: Name
    code: Code
    packing_material_id: UUID
    rate_cents: Cents
    items: Annotated[list[TemplateItemInput], Field(min_length=1, max_length=MAX_TEMPLATE_ITEMS)]
    is_implant: bool = False
    allowed_program_ids: Annotated[list[UUID], Field(max_length=MAX_ALLOWED_PROGRAMS)] = []
    photo_media_id: UUID | None = None
    active: bool = True


class TemplateUpdate(TemplateInput):
    version: int


class TemplateRead(Schema):
    """What every device holds of a template. It has no rate."""

    id: UUID
    name: str
    code: str
    packing_material_id: UUID
    is_implant: bool
    allowed_program_ids: list[UUID]
    photo_media_id: UUID | None
    revision_id: UUID
    active: bool
    version: int


class TemplateDetail(TemplateRead):
    rate_cents: int
    items: list[TemplateItem]


class TemplateRevisionRead(Schema):
    id: UUID
    template_id: UUID
    name: str
    is_implant: bool
    items: list[TemplateItem]
    instrument_count: int
