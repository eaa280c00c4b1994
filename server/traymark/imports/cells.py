"""Turns one cell into a value. Each parser is given a cell that is not blank."""

import re
import string
import unicodedata
from decimal import Decimal

from python_calamine import CellError

from traymark.core.schemas import MAX_AMOUNT_CENTS
from traymark.imports.schemas import ImportProblemCode

FULL_WIDTH_OFFSET = 0xFEE0
INVISIBLE_CHARACTERS = "\x00\u200b\u200e\u200f\u2060\ufeff"
# Full-width punctuation stays, because Chinese names use it.
TEXT_TRANSLATION: dict[int, str | None] = {
    **{ord(char) + FULL_WIDTH_OFFSET: char for char in string.ascii_letters + string.digits},
    **dict.fromkeys(map(ord, INVISIBLE_CHARACTERS)),
}
YES_WORDS = {"yes", "y", "true", "1", "是", "有", "√", "✓", "✔"}
NO_WORDS = {"no", "n", "false", "0", "否", "无", "不是"}
COUNT_PATTERN = re.compile(
    r"([0-9]{1,9})(?:[.,]00?)?(?:pcs?|days?|[把个件只支根套片块条张对副天])?"
)
CURRENCY_PATTERN = re.compile(r"^(?:[¥$€£]|cny|rmb)|(?:[元€]|cny|rmb)$")
GROUPED_AMOUNT_PATTERN = re.compile(r"[1-9][0-9]{0,2}(,[0-9]{3})+(\.[0-9]{1,2})?")
PLAIN_AMOUNT_PATTERN = re.compile(r"[0-9]{1,12}([.,][0-9]{1,2})?")


class CellValueError(ValueError):
    def __init__(self, code: ImportProblemCode, limit: int | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.limit = limit


def clean_text(text: str) -> str:
    """Drop stray spaces and invisible characters, and narrow full-width letters and digits."""
    return " ".join(text.translate(TEXT_TRANSLATION).split())


def get_match_key(text: str) -> str:
    """Return the form in which names and codes are compared."""
    return unicodedata.normalize("NFKC", clean_text(text)).casefold()


def format_cell(cell: object) -> str:
    if isinstance(cell, float):
        # Spreadsheet programs show 15 digits, which hides the error of binary arithmetic.
        return f"{cell:.15g}"
    return clean_text(cell.value if isinstance(cell, CellError) else str(cell))


def parse_text(cell: object, max_length: int) -> str:
    # A date here is text such as "3-4" that the spreadsheet program has converted.
    if not isinstance(cell, str | int | float):
        raise CellValueError(ImportProblemCode.UNREADABLE_CELL)
    text = format_cell(cell)
    if len(text) > max_length:
        raise CellValueError(ImportProblemCode.TOO_LONG, max_length)
    return text


def get_compact_text(cell: object) -> str:
    return get_match_key(format_cell(cell)).replace(" ", "").replace("。", ".").removeprefix("'")


def parse_count(cell: object, maximum: int) -> int:
    match = COUNT_PATTERN.fullmatch(get_compact_text(cell))
    if match is None or not 1 <= int(match[1]) <= maximum:
        raise CellValueError(ImportProblemCode.INVALID_NUMBER, maximum)
    return int(match[1])


def parse_cents(cell: object) -> int:
    """A comma before three digits groups thousands. Before one or two, it is the decimal mark."""
    text = CURRENCY_PATTERN.sub("", get_compact_text(cell))
    if GROUPED_AMOUNT_PATTERN.fullmatch(text):
        text = text.replace(",", "")
    if not PLAIN_AMOUNT_PATTERN.fullmatch(text):
        raise CellValueError(ImportProblemCode.INVALID_AMOUNT)
    cents = int(Decimal(text.replace(",", ".")) * 100)
    if cents > MAX_AMOUNT_CENTS:
        raise CellValueError(ImportProblemCode.INVALID_AMOUNT)
    return cents


def parse_yes_no(cell: object) -> bool:
    word = get_compact_text(cell)
    if word not in YES_WORDS | NO_WORDS:
        raise CellValueError(ImportProblemCode.INVALID_YES_NO)
    return word in YES_WORDS
