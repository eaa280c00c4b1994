import logging
import re
from dataclasses import dataclass
from time import perf_counter
from uuid import uuid4

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from traymark.core.error_handlers import build_error_response
from traymark.core.errors import CoreErrorCode
from traymark.operations.logs import request_id_variable

logger = logging.getLogger(__name__)

# Routes that take a file raise this with their own `max_body_size`.
MAX_BODY_BYTES = 4 * 1024 * 1024
REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")
PROBE_PATHS = ("/health", "/ready")


@dataclass(frozen=True)
class RequestLogMiddleware:
    """Gives each request an id, or keeps the proxy's, and logs it without its query string."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        proxy_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
        request_id = proxy_id if REQUEST_ID_PATTERN.fullmatch(proxy_id) else uuid4().hex
        # It is not reset, because uvicorn logs an unhandled exception after this call has ended.
        request_id_variable.set(request_id)
        status_code = None
        start_time = perf_counter()

        async def send_with_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_id)
        finally:
            fields = {
                "method": scope["method"],
                "path": scope["path"],
                "status": status_code,
                "durationMs": round((perf_counter() - start_time) * 1000, 1),
            }
            level = logging.DEBUG if scope["path"] in PROBE_PATHS else logging.INFO
            logger.log(level, "Request", extra={"fields": fields})


def is_plain_body_limit_error(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == 413
        and Headers(raw=message["headers"]).get("Content-Type") != "application/json"
    )


@dataclass(frozen=True)
class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses exception handlers."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_body_limit_error(message):
                is_replaced = True
                detail = f"The request body is over the size limit of {scope['path']}"
                response = build_error_response(413, CoreErrorCode.BODY_TOO_LARGE, detail)
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
