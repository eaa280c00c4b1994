from traymark.core.errors import ErrorCode


class CatalogErrorCode(ErrorCode):
    CODE_TAKEN = "code_taken"
    NAME_TAKEN = "name_taken"
