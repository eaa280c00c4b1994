from traymark.core.errors import ErrorCode


class CostErrorCode(ErrorCode):
    COST_ENTRY_SAVED_DIFFERENTLY = "cost_entry_saved_differently"
    COST_ENTRY_NOT_REVERSIBLE = "cost_entry_not_reversible"
    COST_ENTRY_NOT_COPYABLE = "cost_entry_not_copyable"
