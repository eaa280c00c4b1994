from uuid import UUID

from traymark.catalog.models import PackingMaterial
from traymark.catalog.schemas import MaterialInput, MaterialUpdate
from traymark.catalog.uniqueness import check_unique
from traymark.core.records import get_record, increment_version
from traymark.core.writes import Write


def create_material(write: Write, values: MaterialInput) -> PackingMaterial:
    check_unique(write, PackingMaterial.name, values.name)
    material = PackingMaterial(center_id=write.center_id, **values.model_dump())
    write.session.add(material)
    return material


def update_material(write: Write, material_id: UUID, values: MaterialUpdate) -> PackingMaterial:
    material = get_record(write.session, PackingMaterial, write.center_id, material_id)
    increment_version(material, values.version)
    check_unique(write, PackingMaterial.name, values.name, material.id)
    material.name = values.name
    material.shelf_life_days = values.shelf_life_days
    material.active = values.active
    return material
