"""Every error leaves the server as {code, message, ...}."""

import sqlite3
from collections.abc import Iterator
from typing import Any

from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions, serializers
from rest_framework.response import Response
from rest_framework.views import exception_handler

from core.errors import ApiError
from core.serializers import ApiSerializer, QuantityField


class ComponentField(serializers.Field):
    """Refers to an OpenAPI component by name, because core does not import the app that declares it."""

    def __init__(self, component_name: str, **options: Any) -> None:
        super().__init__(**options)
        self.component_name = component_name


class FieldErrorSerializer(ApiSerializer):
    code = serializers.CharField()
    message = serializers.CharField()


class ShortfallSerializer(ApiSerializer):
    item_id = serializers.UUIDField()
    required_qty = QuantityField()
    available_qty = QuantityField()


class ErrorBodySerializer(ApiSerializer):
    """Describes error bodies in the OpenAPI file."""

    code = serializers.CharField()
    message = serializers.CharField()
    fields = serializers.DictField(child=FieldErrorSerializer(many=True), required=False)
    conflict = ComponentField("Appointment", required=False, help_text="appointment_conflict: the overlapping record.")
    shortfalls = ShortfallSerializer(many=True, required=False)
    balance = serializers.CharField(required=False, help_text="overpayment: the largest acceptable amount.")
    order_numbers = serializers.ListField(
        child=serializers.IntegerField(), required=False, help_text="The orders that cause the conflict."
    )


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, ApiError):
        return Response({"code": error.code, "message": str(error), **error.extra_keys}, error.status_code)
    if isinstance(error, exceptions.ValidationError):
        fields = dict(_flatten_errors(error.detail, ()))
        message = f"invalid fields: {', '.join(fields)}"
        return Response({"code": "validation_failed", "message": message, "fields": fields}, 422)
    if is_database_busy(error):
        body = {"code": "database_busy", "message": "timed out waiting for the database write lock"}
        return Response(body, 503, headers={"Retry-After": "1"})
    api_error: Any = exceptions.NotFound() if isinstance(error, Http404) else error
    response = exception_handler(api_error, context)
    if response is not None:
        response.data = {"code": api_error.detail.code, "message": str(api_error.detail)}
    return response


def is_database_busy(error: Exception) -> bool:
    cause = error.__cause__
    return (
        isinstance(error, OperationalError)
        and isinstance(cause, sqlite3.OperationalError)
        and cause.sqlite_errorname.startswith("SQLITE_BUSY")
    )


def _flatten_errors(detail: Any, path: tuple[str, ...]) -> Iterator[tuple[str, list[dict[str, str]]]]:
    """Yield DRF's nested error tree as ("lines.0.qty", [{code, message}]) pairs."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            yield from _flatten_errors(child, path if key == "non_field_errors" else (*path, str(key)))
    elif detail and isinstance(detail[0], exceptions.ErrorDetail):
        yield ".".join(path) or "body", [{"code": item.code, "message": _escape_surrogates(item)} for item in detail]
    else:
        for index, child in enumerate(detail):
            yield from _flatten_errors(child, (*path, str(index)))


def _escape_surrogates(message: str) -> str:
    """A message can quote its input, and a lone surrogate in it has no UTF-8 encoding."""
    return message.encode(errors="backslashreplace").decode()


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "message": "the request is malformed"}, status=400)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": "no route matches the path"}, status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "unhandled exception; see the server log"}, status=500)
