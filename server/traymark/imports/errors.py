from traymark.core.errors import ErrorCode


class ImportErrorCode(ErrorCode):
    NOT_A_WORKBOOK = "not_a_workbook"
    WORKBOOK_ENCRYPTED = "workbook_encrypted"
    WORKBOOK_TOO_LARGE = "workbook_too_large"
    IMPORT_HEADER_MISSING = "import_header_missing"
    IMPORT_HAS_PROBLEMS = "import_has_problems"
    IMPORT_PREVIEW_OUTDATED = "import_preview_outdated"
