"""Base views. They scope records to the member's boutique and make writes atomic and idempotent."""

from collections.abc import Callable
from typing import TYPE_CHECKING, Any, ClassVar
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.routers import SimpleRouter
from rest_framework.views import APIView
from rest_framework.viewsets import ViewSetMixin

from core.endpoints import Access, Endpoint
from core.errors import FieldError
from core.models import BoutiqueRecord, IdempotencyKey
from core.pagination import RecordPagination
from core.query_hints import build_broad_filter
from core.roles import Permission
from core.serializers import ApiSerializer, RecordSerializer

if TYPE_CHECKING:
    from accounts.models import Member


def build_router() -> SimpleRouter:
    return SimpleRouter(trailing_slash=False, use_regex_path=False)


class ApiView(APIView):
    """Each handler is decorated with an Endpoint, which names its permission and serializers."""

    @property
    def endpoint(self) -> Endpoint:
        return getattr(self, self.request.method.lower()).endpoint

    @property
    def member(self) -> "Member":
        """The caller's membership. It was loaded before any transaction, so reload counters before using them."""
        return self.request.user.get_member()

    def get_serializer_context(self) -> dict[str, Any]:
        return {"member": self.request.user and self.member}

    def parse_body(self) -> dict[str, Any]:
        return self.validate_input(self.endpoint.request, self.request.data)

    def parse_query(self) -> dict[str, Any]:
        return self.validate_input(self.endpoint.query, self.request.query_params.dict())

    def validate_input(self, serializer_class: Any, data: Any) -> dict[str, Any]:
        serializer = serializer_class(data=data, context=self.get_serializer_context())
        serializer.is_valid(raise_exception=True)
        return serializer.validated_data

    def build_response(self, instance: Any) -> Response:
        serializer = self.get_response_serializer_class()(instance, context=self.get_serializer_context())
        return Response(serializer.data, self.endpoint.status)

    def get_response_serializer_class(self) -> Any:
        return self.endpoint.response


class ResourceViewSet(ViewSetMixin, ApiView):
    """Lists and retrieves one model's records. Sync reads them through get_visible_records() too."""

    model: ClassVar[type[BoutiqueRecord]]
    serializer_class: ClassVar[type[RecordSerializer]]
    # None admits every member.
    read_permission: ClassVar[Permission | None]
    ordering: ClassVar[tuple[str, ...]]
    # Its validated data is passed to filter_records().
    filter_serializer_class: ClassVar[type[ApiSerializer]] = ApiSerializer
    lookup_url_kwarg = "id"
    lookup_value_converter = "uuid"

    @classmethod
    def get_visible_records(cls, member: "Member") -> QuerySet:
        """Return what member may read. Overrides narrow the result and add what the serializer needs."""
        return cls.model.objects.filter(build_broad_filter(Q(boutique_id=member.boutique_id)))

    def filter_records(self, records: QuerySet, filters: dict[str, Any]) -> QuerySet:
        return records.filter(**filters)

    def get_record(self, record_id: UUID) -> Any:
        # For one record, prefetching saves no query, and it loads relations that most writes never read.
        return get_object_or_404(self.get_visible_records(self.member).prefetch_related(None), id=record_id)

    def get_response_serializer_class(self) -> Any:
        return self.endpoint.response or self.serializer_class

    @Endpoint(Access.RESOURCE_READER)
    def list(self, request: Request) -> Response:
        filters = self.validate_input(self.filter_serializer_class, request.query_params.dict())
        records = self.filter_records(self.get_visible_records(self.member).order_by(*self.ordering), filters)
        paginator = RecordPagination()
        page = paginator.paginate_queryset(records, request, self)
        serializer = self.serializer_class(page, many=True, context=self.get_serializer_context())
        return paginator.get_paginated_response(serializer.data)

    @Endpoint(Access.RESOURCE_READER)
    def retrieve(self, request: Request, id: UUID) -> Response:
        return self.build_response(self.get_record(id))

    def parse_body(self) -> dict[str, Any]:
        data = super().parse_body()
        if self.action == "create" and "id" in data and self.model.objects.filter(id=data["id"]).exists():
            raise FieldError("id", "duplicate_id", f"a record with id={data['id']} already exists")
        return data

    def commit_write(self, write: Callable[[], BoutiqueRecord | None]) -> Response:
        """Run write in one transaction, at most once per Idempotency-Key, and respond with the record it returns.

        write parses the body and loads its records itself, so that validation runs after the key lookup and under
        the write lock. It returns None for a deletion.
        """
        key = self._parse_idempotency_key()
        route = f"{self.request.method} {self.request.path}"
        with transaction.atomic():
            committed = IdempotencyKey.objects.filter(member=self.member, key=key).first() if key else None
            if committed is None:
                record = write()
                record_id = record.id if record else None
                if key:
                    IdempotencyKey.objects.create(member=self.member, key=key, route=route, record_id=record_id)
            elif committed.route == route:
                record_id = committed.record_id
            else:
                raise FieldError("Idempotency-Key", "key_reused", f"key {key} was used for {committed.route}")
        return self.build_response(self.get_record(record_id)) if record_id else Response(status=204)

    def _parse_idempotency_key(self) -> UUID | None:
        header = self.request.headers.get("Idempotency-Key")
        try:
            return None if header is None else UUID(header)
        except ValueError as error:
            raise FieldError("Idempotency-Key", "invalid", "the Idempotency-Key header is not a UUID") from error


class HealthSerializer(ApiSerializer):
    status = serializers.CharField()


class HealthView(ApiView):
    authentication_classes = ()

    @Endpoint(Access.PUBLIC, response=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Report that the server accepts requests. The app probes this route to detect a connection."""
        return self.build_response({"status": "ok"})
