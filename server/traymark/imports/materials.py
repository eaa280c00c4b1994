from collections.abc import Sequence

from traymark.catalog.models import PackingMaterial
from traymark.imports.cells import get_match_key
from traymark.imports.drafts import Draft
from traymark.imports.schemas import ImportedMaterial, ImportField, ImportProblem, ImportProblemCode
from traymark.imports.stored_records import StoredRecord


class MaterialResolver:
    """Decides each set's packing material.

    A material that the center lacks is added if any set gives its shelf life. An import never
    changes a shelf life, because that would change the expiry of sets that are not in the file.
    """

    def __init__(
        self,
        stored_materials: Sequence[PackingMaterial],
        default_material: PackingMaterial | None,
        drafts: Sequence[Draft],
    ) -> None:
        self.default_material = default_material
        self.needs_default = False
        self.new_materials: list[ImportedMaterial] = []
        self.materials: dict[str | None, PackingMaterial | ImportedMaterial] = {
            get_match_key(material.name): material for material in stored_materials
        }
        for draft in drafts:
            key = draft.get_key(ImportField.MATERIAL)
            days = draft.values.get(ImportField.SHELF_LIFE_DAYS)
            if key and days and key not in self.materials:
                name = str(draft.values[ImportField.MATERIAL])
                material = ImportedMaterial(name=name, shelf_life_days=int(days))
                self.materials[key] = material
                self.new_materials.append(material)

    def resolve_material(
        self, draft: Draft, stored: StoredRecord | None, problems: list[ImportProblem]
    ) -> PackingMaterial | ImportedMaterial | None:
        """Return None after adding a problem."""
        stored_key = stored and get_match_key(str(stored.contents.values[ImportField.MATERIAL]))
        key = draft.get_key(ImportField.MATERIAL) or stored_key
        self.needs_default |= key is None
        material = self.materials.get(key) if key else self.default_material
        if material is None:
            code = ImportProblemCode.UNKNOWN_MATERIAL if key else ImportProblemCode.MISSING_MATERIAL
            problems.append(draft.build_problem(code, ImportField.MATERIAL))
            return None
        is_kept = stored is not None and key == stored_key
        if isinstance(material, PackingMaterial) and not material.active and not is_kept:
            problems.append(
                draft.build_problem(ImportProblemCode.INACTIVE_MATERIAL, ImportField.MATERIAL)
            )
            return None
        days = material.shelf_life_days
        if draft.values.get(ImportField.SHELF_LIFE_DAYS, days) != days:
            code = ImportProblemCode.SHELF_LIFE_DIFFERS
            problems.append(draft.build_problem(code, ImportField.SHELF_LIFE_DAYS, limit=days))
            return None
        return material
