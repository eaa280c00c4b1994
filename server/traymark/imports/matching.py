"""Finds the stored record that each draft describes: by its code, or without one by its name."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from itertools import count

from traymark.imports.cells import get_match_key
from traymark.imports.drafts import Draft
from traymark.imports.schemas import ImportField, ImportProblem, ImportProblemCode
from traymark.imports.stored_records import StoredRecord

IDENTIFYING_FIELDS = (ImportField.CODE, ImportField.NAME)


def match_drafts(
    drafts: Sequence[Draft], records: Sequence[StoredRecord], problems: list[ImportProblem]
) -> Iterator[tuple[Draft, StoredRecord | None]]:
    """Yield each draft that can be identified, with its stored record if it has one."""
    records_by_key: defaultdict[tuple[ImportField, str | None], list[StoredRecord]] = defaultdict(
        list
    )
    for stored in records:
        for field in IDENTIFYING_FIELDS:
            records_by_key[field, get_match_key(str(stored.contents.values[field]))].append(stored)
    # The first draft for each code, name and stored record.
    claims: dict[object, Draft] = {}
    # Drafts with a code go first, so that a draft without one cannot take their record or name.
    for draft in sorted(drafts, key=lambda draft: ImportField.CODE not in draft.values):
        if ImportField.NAME not in draft.values:
            if ImportField.NAME not in draft.find_row(ImportField.NAME).cells:
                problems.append(
                    draft.build_problem(ImportProblemCode.MISSING_VALUE, ImportField.NAME)
                )
            continue
        field = ImportField.CODE if ImportField.CODE in draft.values else ImportField.NAME
        key = (field, draft.get_key(field))
        matches = records_by_key[key]
        identities = [key, *(stored.record.id for stored in matches)]
        if other := next((claims[identity] for identity in identities if identity in claims), None):
            code = ImportProblemCode.DUPLICATE_RECORD
            problems.append(draft.build_problem(code, field, other_row=other.rows[0].number))
        elif len(matches) > 1:
            problems.append(draft.build_problem(ImportProblemCode.AMBIGUOUS_MATCH, field))
        else:
            claims.update(dict.fromkeys(identities, draft))
            claims.setdefault((ImportField.NAME, draft.get_key(ImportField.NAME)), draft)
            yield draft, matches[0] if matches else None


def generate_unused_codes(
    prefix: str, drafts: Sequence[Draft], records: Sequence[StoredRecord]
) -> Iterator[str]:
    taken_keys = {draft.get_key(ImportField.CODE) for draft in drafts}
    taken_keys.update(get_match_key(stored.record.code) for stored in records)
    codes = (f"{prefix}{number:03d}" for number in count(1))
    return (code for code in codes if get_match_key(code) not in taken_keys)
