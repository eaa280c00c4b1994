"""Writes the log as one JSON object a line, without the values that a request carried."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any

import psycopg
from fastapi.exceptions import ValidationException
from pydantic import ValidationError
from sqlalchemy.exc import StatementError

request_id_variable: ContextVar[str | None] = ContextVar("request_id", default=None)


def get_safe_message(error: BaseException) -> str | None:
    """Drop the messages that quote rows or inputs, which may hold a patient reference."""
    match error:
        case psycopg.OperationalError():
            return str(error).partition("\n")[0]
        case psycopg.Error():
            return f"SQLSTATE {error.sqlstate}, constraint {error.diag.constraint_name}"
        case StatementError():
            return error.statement
        case ValidationError() | ValidationException():
            return None
        case _:
            return str(error)


def describe_exception(error: BaseException) -> dict[str, Any]:
    description: dict[str, Any] = {
        "type": type(error).__name__,
        "message": get_safe_message(error),
        "stack": [
            f"{frame.filename}:{frame.lineno} in {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    if isinstance(error, BaseExceptionGroup):
        description["members"] = [describe_exception(member) for member in error.exceptions]
    elif error.__cause__ is not None:
        description["cause"] = describe_exception(error.__cause__)
    return description


class JsonFormatter(logging.Formatter):
    """Adds the mapping `extra={"fields": ...}` of a log call to its line."""

    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, Any] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage().strip(),
            "requestId": request_id_variable.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = describe_exception(record.exc_info[1])
        return json.dumps(entry)


def build_log_config(level: str) -> dict[str, Any]:
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"json": {"()": JsonFormatter}},
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
        # Libraries stay at WARNING: at INFO, uvicorn logs the query string of each socket.
        "root": {"handlers": ["stderr"], "level": "WARNING"},
        "loggers": {"traymark": {"level": level}},
    }
