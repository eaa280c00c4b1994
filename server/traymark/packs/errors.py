from traymark.core.errors import ErrorCode


class PackErrorCode(ErrorCode):
    PACK_STATE = "pack_state"
    PACK_UNKNOWN = "pack_unknown"
    PACK_RETURNED = "pack_returned"
    PACK_IN_LOAD = "pack_in_load"
    PACK_EXPIRED = "pack_expired"
    PACK_ALREADY_USED = "pack_already_used"
    BARCODE_TAKEN = "barcode_taken"
    WRONG_CLIENT = "wrong_client"
    DISPATCH_NOT_RECORDED = "dispatch_not_recorded"
    AUTHOR_NOT_VERIFIED = "author_not_verified"
    NOTE_REQUIRED = "note_required"
