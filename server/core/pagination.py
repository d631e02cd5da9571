from typing import Any

from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from rest_framework.exceptions import NotFound
from rest_framework.pagination import CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class RecordPagination(CursorPagination):
    """Pages by the queryset's own ordering, without a COUNT query."""

    page_size = 50
    offset_cutoff = 1_000_000

    def paginate_queryset(self, queryset: QuerySet, request: Request, view: APIView) -> list[Any]:
        try:
            return super().paginate_queryset(queryset, request, view)
        except (ValidationError, ValueError, OverflowError) as error:
            # DRF checks a cursor's syntax, but not that its position is a value of the ordering column.
            if self.cursor is None:
                raise
            raise NotFound(self.invalid_cursor_message) from error

    def get_ordering(self, request: Request, queryset: QuerySet, view: APIView) -> tuple[str, ...]:
        return queryset.query.order_by

    def get_paginated_response(self, data: list[dict[str, Any]]) -> Response:
        return Response({"results": data, "next": self.get_next_link()})
