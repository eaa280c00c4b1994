import unicodedata

DASH_CATEGORY = "Pd"
MINUS_SIGN = "\u2212"
FORMAT_CATEGORY = "Cf"
MASK = "\u2022" * 4
VISIBLE_SUFFIX_LENGTH = 2
MIN_LENGTH_WITH_SUFFIX = 6


def normalize_patient_ref(patient_ref: str) -> str:
    """Return the form used for comparison, which ignores width, case, spaces and dash forms."""
    characters = []
    for character in unicodedata.normalize("NFKC", patient_ref).upper():
        category = unicodedata.category(character)
        if category == DASH_CATEGORY or character == MINUS_SIGN:
            characters.append("-")
        elif not character.isspace() and category != FORMAT_CATEGORY:
            characters.append(character)
    return "".join(characters)


def mask_patient_ref(patient_ref: str) -> str:
    """Hide the length and all but the last two characters, or all of a short reference."""
    normalized_ref = normalize_patient_ref(patient_ref)
    if len(normalized_ref) < MIN_LENGTH_WITH_SUFFIX:
        return MASK
    return MASK + normalized_ref[-VISIBLE_SUFFIX_LENGTH:]
