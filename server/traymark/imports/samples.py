"""The rows of the sample files."""

from traymark.accounts.models import Language
from traymark.catalog.models import PackingMaterial
from traymark.imports.drafts import Item
from traymark.imports.schemas import ImportField, ImportKind
from traymark.imports.stored_records import Contents

# Each name is in English and in Chinese.
SAMPLE_MATERIAL_NAME = ("Non-woven wrap", "无纺布")
SAMPLE_SHELF_LIFE_DAYS = 180
# The code, the name, and whether it is an external client.
SAMPLE_DEPARTMENTS = (
    ("OR1", ("Theatre 1", "第一手术室"), False),
    ("ER", ("Emergency", "急诊科"), False),
    ("EXT1", ("Riverside Dental Clinic", "滨江口腔诊所"), True),
)
# The code, the name, the rate in cents and the items.
SAMPLE_TEMPLATES = (
    (
        "SUT",
        ("Suture set", "缝合包"),
        3500,
        (
            (("Needle holder", "持针器"), "14 cm", 1),
            (("Toothed forceps", "有齿镊"), "12.5 cm", 2),
            (("Suture scissors", "线剪"), None, 1),
        ),
    ),
    (
        "DRS",
        ("Dressing set", "换药包"),
        1250,
        ((("Dressing forceps", "敷料镊"), "14 cm", 2), (("Kidney dish", "弯盘"), None, 1)),
    ),
)


def list_sample_records(
    kind: ImportKind, language: Language, material: PackingMaterial | None
) -> list[Contents]:
    """`material` is one of the center's own, so that the sample imports as it is."""
    index = 1 if language is Language.ZH else 0
    if kind is ImportKind.DEPARTMENTS:
        return [
            Contents(
                {
                    ImportField.CODE: code,
                    ImportField.NAME: names[index],
                    ImportField.IS_EXTERNAL_CLIENT: is_external_client,
                    ImportField.ACTIVE: True,
                }
            )
            for code, names, is_external_client in SAMPLE_DEPARTMENTS
        ]
    material_name = material.name if material else SAMPLE_MATERIAL_NAME[index]
    shelf_life_days = material.shelf_life_days if material else SAMPLE_SHELF_LIFE_DAYS
    return [
        Contents(
            {
                ImportField.CODE: code,
                ImportField.NAME: names[index],
                ImportField.MATERIAL: material_name,
                ImportField.SHELF_LIFE_DAYS: shelf_life_days,
                ImportField.RATE_CENTS: rate_cents,
                ImportField.IS_IMPLANT: False,
                ImportField.ACTIVE: True,
            },
            [
                Item(item_names[index], specification, qty)
                for item_names, specification, qty in items
            ],
        )
        for code, names, rate_cents, items in SAMPLE_TEMPLATES
    ]
