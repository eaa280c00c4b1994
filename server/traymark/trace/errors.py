from traymark.core.errors import ErrorCode


class TraceErrorCode(ErrorCode):
    SEARCH_TERM_REQUIRED = "search_term_required"
    DATE_RANGE_INVALID = "date_range_invalid"
    ENTRY_VOID = "entry_void"
    CORRECTION_UNCHANGED = "correction_unchanged"
