import logging
from collections.abc import Mapping, Sequence
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from traymark.core.errors import ApiError, CoreErrorCode, ErrorCode
from traymark.core.schemas import Schema

logger = logging.getLogger(__name__)

MAX_REPORTED_ERRORS = 5
CODES_BY_HTTP_STATUS = {404: CoreErrorCode.NOT_FOUND, 413: CoreErrorCode.BODY_TOO_LARGE}


class ErrorBody(Schema):
    code: str
    detail: str
    field: str | None


def build_error_response(
    status_code: int, code: ErrorCode, detail: str, field: str | None = None
) -> JSONResponse:
    body = ErrorBody(code=code, detail=detail, field=field)
    return JSONResponse(body.model_dump(), status_code)


def describe_rule(error: Mapping[str, Any]) -> str:
    # These messages of pydantic quote the input.
    if error["type"] in ("union_tag_invalid", "uuid_parsing"):
        return str(error["type"])
    return str(error["msg"])


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name each field and its rule, but not its value, which may be a patient reference."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {describe_rule(error)}"
        for error in errors[:MAX_REPORTED_ERRORS]
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.detail, error.field)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        errors = error.errors()
        field = ".".join(map(str, errors[0]["loc"][1:])) or None
        detail = describe_validation_errors(errors)
        return build_error_response(422, CoreErrorCode.INVALID_INPUT, detail, field)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_HTTP_STATUS.get(error.status_code, CoreErrorCode.INVALID_INPUT)
        response = build_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.warning("Database unavailable", exc_info=error)
        detail = "The database is busy or unreachable; repeat the request"
        return build_error_response(503, CoreErrorCode.SERVER_BUSY, detail)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(500, CoreErrorCode.SERVER_ERROR, "Internal server error")
