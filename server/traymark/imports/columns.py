"""The columns of each kind of workbook, and the headings that people give them."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property, partial

from traymark.accounts.models import Language
from traymark.catalog.schemas import MAX_QUANTITY, MAX_SHELF_LIFE_DAYS
from traymark.core.schemas import MAX_CODE_LENGTH, MAX_NAME_LENGTH
from traymark.imports.cells import get_match_key, parse_cents, parse_count, parse_text, parse_yes_no
from traymark.imports.schemas import ImportField, ImportKind

# A unit or remark in brackets, and everything that is neither a letter nor a digit.
HEADING_NOISE_PATTERN = re.compile(r"[(\[【].*?[)\]】]|[\W_]")

FieldValue = bool | int | str

parse_name = partial(parse_text, max_length=MAX_NAME_LENGTH)
PARSERS: dict[ImportField, Callable[[object], FieldValue]] = {
    ImportField.CODE: partial(parse_text, max_length=MAX_CODE_LENGTH),
    ImportField.NAME: parse_name,
    ImportField.IS_EXTERNAL_CLIENT: parse_yes_no,
    ImportField.MATERIAL: parse_name,
    ImportField.SHELF_LIFE_DAYS: partial(parse_count, maximum=MAX_SHELF_LIFE_DAYS),
    ImportField.RATE_CENTS: parse_cents,
    ImportField.IS_IMPLANT: parse_yes_no,
    ImportField.ACTIVE: parse_yes_no,
    ImportField.ITEM_NAME: parse_name,
    ImportField.SPECIFICATION: parse_name,
    ImportField.QTY: partial(parse_count, maximum=MAX_QUANTITY),
}


def get_heading_key(heading: str) -> str:
    return HEADING_NOISE_PATTERN.sub("", get_match_key(heading))


@dataclass(frozen=True)
class Column:
    field: ImportField
    english_heading: str
    chinese_heading: str
    width: int
    # Other headings, separated by "|".
    aliases: str = ""
    # Headings that could name several columns. They count only if no exact heading is there.
    vague_aliases: str = ""
    is_required: bool = False

    def get_heading(self, language: Language) -> str:
        return self.chinese_heading if language is Language.ZH else self.english_heading

    @cached_property
    def exact_keys(self) -> set[str]:
        return build_keys(f"{self.english_heading}|{self.chinese_heading}|{self.aliases}")

    @cached_property
    def vague_keys(self) -> set[str]:
        return build_keys(self.vague_aliases)


def build_keys(headings: str) -> set[str]:
    return {get_heading_key(heading) for heading in headings.split("|") if heading}


VAGUE_CODE_HEADINGS = "Code|编码|编号|代码"
VAGUE_NAME_HEADINGS = "Name|名称"
ACTIVE_COLUMN = Column(ImportField.ACTIVE, "Active", "启用", 10, "Enabled|是否启用")

COLUMNS: dict[ImportKind, tuple[Column, ...]] = {
    ImportKind.DEPARTMENTS: (
        Column(
            ImportField.CODE,
            "Department code",
            "科室编码",
            18,
            "Dept code|Client code|科室代码|科室编号|部门编码|部门代码|客户编码",
            VAGUE_CODE_HEADINGS,
        ),
        Column(
            ImportField.NAME,
            "Department name",
            "科室名称",
            32,
            "Dept name|部门名称",
            f"{VAGUE_NAME_HEADINGS}|Department|Dept|Ward|Client name|科室|部门|客户名称",
            is_required=True,
        ),
        Column(
            ImportField.IS_EXTERNAL_CLIENT,
            "External client",
            "外部客户",
            16,
            "External|Is external client|是否外部客户|院外|是否院外|外院",
        ),
        ACTIVE_COLUMN,
    ),
    ImportKind.TEMPLATES: (
        Column(
            ImportField.CODE,
            "Set code",
            "包编码",
            12,
            "Template code|Tray code|器械包编码|器械包编号|包编号|包代码",
            VAGUE_CODE_HEADINGS,
        ),
        Column(
            ImportField.NAME,
            "Set name",
            "包名称",
            28,
            "Template name|Tray name|Pack name|器械包名称|手术包名称|包名",
            f"{VAGUE_NAME_HEADINGS}|Set|Template|Tray|器械包",
            is_required=True,
        ),
        Column(
            ImportField.MATERIAL,
            "Packing material",
            "包装材料",
            20,
            "Packaging|Wrap|包材|包装方式",
            "Material|包装",
        ),
        Column(
            ImportField.SHELF_LIFE_DAYS,
            "Shelf life (days)",
            "有效期（天）",
            16,
            "Shelf life days|有效天数",
        ),
        Column(
            ImportField.RATE_CENTS,
            "Rate",
            "单价",
            12,
            "Service rate|收费标准|费率",
            "Price|Fee|价格|收费",
        ),
        Column(ImportField.IS_IMPLANT, "Implant", "植入物", 10, "Is implant|是否植入物|含植入物"),
        ACTIVE_COLUMN,
        Column(
            ImportField.ITEM_NAME,
            "Item",
            "器械名称",
            32,
            "Item name|Instrument|Instrument name|物品名称|品名",
            f"{VAGUE_NAME_HEADINGS}|Description|器械|物品",
            is_required=True,
        ),
        Column(
            ImportField.SPECIFICATION, "Specification", "规格", 16, "Spec|规格型号", "Size|型号"
        ),
        Column(ImportField.QTY, "Quantity", "数量", 10, "Qty", "Count|件数|基数", is_required=True),
    ),
}
