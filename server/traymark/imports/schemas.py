from enum import StrEnum

from traymark.core.schemas import Schema

MAX_IMPORT_BYTES = 10 * 1024 * 1024
MAX_IMPORT_ROWS = 50_000
MAX_LISTED_CHANGES = 1000
MAX_LISTED_PROBLEMS = 200


class ImportKind(StrEnum):
    DEPARTMENTS = "departments"
    TEMPLATES = "templates"


class ImportField(StrEnum):
    CODE = "code"
    NAME = "name"
    IS_EXTERNAL_CLIENT = "is_external_client"
    MATERIAL = "material"
    SHELF_LIFE_DAYS = "shelf_life_days"
    RATE_CENTS = "rate_cents"
    IS_IMPLANT = "is_implant"
    ACTIVE = "active"
    ITEM_NAME = "item_name"
    SPECIFICATION = "specification"
    QTY = "qty"


class ImportProblemCode(StrEnum):
    MISSING_VALUE = "missing_value"
    TOO_LONG = "too_long"
    UNREADABLE_CELL = "unreadable_cell"
    INVALID_NUMBER = "invalid_number"
    INVALID_AMOUNT = "invalid_amount"
    INVALID_YES_NO = "invalid_yes_no"
    DUPLICATE_COLUMN = "duplicate_column"
    DUPLICATE_RECORD = "duplicate_record"
    CONFLICTING_VALUE = "conflicting_value"
    AMBIGUOUS_MATCH = "ambiguous_match"
    NO_ITEMS = "no_items"
    TOO_MANY_ITEMS = "too_many_items"
    MISSING_MATERIAL = "missing_material"
    UNKNOWN_MATERIAL = "unknown_material"
    INACTIVE_MATERIAL = "inactive_material"
    SHELF_LIFE_DIFFERS = "shelf_life_differs"


class ImportProblem(Schema):
    code: ImportProblemCode
    sheet: str
    # The row number and column letters that a spreadsheet program shows.
    row: int
    # None when the sheet has no column for `field`.
    column: str | None
    field: ImportField
    value: str
    # The maximum that was passed, or for `shelf_life_differs` the material's days.
    limit: int | None
    # The earlier row that this one repeats or contradicts.
    other_row: int | None


class ImportFieldChange(Schema):
    field: ImportField
    before: bool | int | str | None
    after: bool | int | str


class ImportItemChange(Schema):
    """An item's quantity before and after. Zero is an item that the set does not have."""

    name: str
    specification: str | None
    before_qty: int
    after_qty: int


class ImportChange(Schema):
    is_new: bool
    code: str
    name: str
    # Every field of a new record, or the changed fields of an existing one.
    fields: list[ImportFieldChange]
    item_count: int
    # None unless an existing set's items change. Empty when only their order does.
    item_changes: list[ImportItemChange] | None


class ImportedMaterial(Schema):
    name: str
    shelf_life_days: int


class ImportResult(Schema):
    added_count: int
    changed_count: int
    unchanged_count: int


class ImportPreview(ImportResult):
    # Identifies the changes. Applying the file requires it, so only previewed changes are made.
    fingerprint: str
    changes: list[ImportChange]
    new_materials: list[ImportedMaterial]
    problem_count: int
    problems: list[ImportProblem]
    # Whether a new set has no material in the file, so that `defaultMaterialId` matters.
    needs_default_material: bool
    ignored_columns: list[str]
    ignored_sheets: list[str]
