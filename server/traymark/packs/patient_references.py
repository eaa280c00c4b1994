import unicodedata

DASH_CATEGORY = "Pd"
MINUS_SIGN = "\u2212"
FORMAT_CATEGORY = "Cf"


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
