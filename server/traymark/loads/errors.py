from traymark.core.errors import ErrorCode


class LoadErrorCode(ErrorCode):
    VALUE_REQUIRED = "value_required"
    RANGE_REVERSED = "range_reversed"
    TIME_OUT_OF_RANGE = "time_out_of_range"
    PROGRAM_INACTIVE = "program_inactive"
    PROGRAM_NOT_ALLOWED = "program_not_allowed"
    PACK_NOT_READY_AT_START = "pack_not_ready_at_start"
    MACHINE_UNAVAILABLE = "machine_unavailable"
    MACHINE_BUSY = "machine_busy"
    CYCLE_NUMBER_TAKEN = "cycle_number_taken"
    VACUUM_TEST_REQUIRED = "vacuum_test_required"
    VACUUM_TEST_FAILED = "vacuum_test_failed"
    LIMITS_MISSED = "limits_missed"
    EARLY_RELEASE_REASON_REQUIRED = "early_release_reason_required"
    LOAD_ALREADY_RELEASED = "load_already_released"
    LOAD_ALREADY_RECALLED = "load_already_recalled"
