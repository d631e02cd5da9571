"""Keeps tokens and personal data out of the log. Paths, query strings and exception messages can all hold them."""

import logging
import re
import smtplib
import sqlite3
import traceback
from typing import Any

from django.http import HttpRequest

# gunicorn follows these prefixes with the request's URI or with one of its header lines.
_GUNICORN_REQUEST_MESSAGE = re.compile("Invalid request|Error handling request")


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        # Other handlers share the record, and can have cached its unredacted traceback in exc_text.
        redacted_fields = {"msg": _redact_message(record), "args": (), "exc_text": None}
        return super().format(logging.makeLogRecord(vars(record) | redacted_fields))

    def formatException(self, exc_info: Any) -> str:  # noqa: N802 (overrides logging.Formatter)
        """Return the stack frames and type of each exception in the chain, without its message."""
        errors: list[BaseException] = []
        error = exc_info[1]
        while error is not None and error not in errors:
            errors.append(error)
            error = error.__cause__ or error.__context__
        return "\n".join(
            f"Traceback:\n{''.join(traceback.format_tb(error.__traceback__))}{_describe_error(error)}"
            for error in reversed(errors)
        )


def _redact_message(record: logging.LogRecord) -> str:
    request = getattr(record, "request", None)
    if isinstance(request, HttpRequest):
        route = f"/{request.resolver_match.route}" if request.resolver_match else "(unresolved path)"
        return f"{request.method} {route} returned {getattr(record, 'status_code', 'an error')}"
    message = record.getMessage()
    match = _GUNICORN_REQUEST_MESSAGE.match(message)
    return match[0] if match else message


def _describe_error(error: BaseException) -> str:
    """Return the exception's type, with its error code if it has one."""
    type_name = f"{type(error).__module__}.{type(error).__qualname__}".removeprefix("builtins.")
    match error:
        case smtplib.SMTPResponseException():
            return f"{type_name}: SMTP {error.smtp_code}"
        case smtplib.SMTPRecipientsRefused():
            return f"{type_name}: SMTP {', '.join(str(code) for code, _ in error.recipients.values())}"
        case sqlite3.OperationalError() | sqlite3.IntegrityError():
            # These messages name tables and columns. Values are bound as parameters, so they do not appear.
            return f"{type_name}: {error}"
        case OSError(strerror=str()):
            return f"{type_name}: {error.strerror}"
        case _:
            return type_name
