"""Errors that services raise. core.error_responses turns them into {code, message, ...} bodies."""

from typing import Any


class ApiError(Exception):
    status_code: int

    def __init__(self, code: str, message: str, **extra_keys: Any) -> None:
        """extra_keys are added to the body as given, so they are camelCase names of JSON values."""
        super().__init__(message)
        self.code = code
        self.extra_keys = extra_keys


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class FieldError(ApiError):
    """A rule rejects one input. field_path is its JSON path, such as "lines.0.qty"."""

    status_code = 422

    def __init__(self, field_path: str, code: str, message: str) -> None:
        super().__init__("validation_failed", message, fields={field_path: [{"code": code, "message": message}]})
