from typing import Any
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import Member
from clients import deletion, measurements, serializers, services
from clients.models import Client, MeasurementSet
from core.endpoints import Endpoint
from core.roles import Permission
from core.search import build_search_filter, normalize_search_text
from core.views import ResourceViewSet
from orders.models import Order


class ClientViewSet(ResourceViewSet):
    model = Client
    serializer_class = serializers.ClientSerializer
    filter_serializer_class = serializers.ClientFilterSerializer
    read_permission = Permission.CLIENTS_READ_NAMES
    ordering = ("search_text", "id")

    @classmethod
    def get_visible_records(cls, member: Member) -> QuerySet:
        return super().get_visible_records(member).filter(is_deleted=False)

    def filter_records(self, records: QuerySet, filters: dict[str, Any]) -> QuerySet:
        query = filters.get("search", "")
        if self.member.has_permission(Permission.CLIENTS_READ):
            return records.filter(build_search_filter(query))
        # search_text ends in the phone number, which both a digit search and the page cursor would disclose.
        name_query = "".join(character for character in normalize_search_text(query) if not character.isdecimal())
        return records.filter(build_search_filter(name_query)).order_by("name", "id")

    @Endpoint(Permission.CLIENTS_WRITE, request=serializers.ClientInputSerializer, status=201)
    def create(self, request: Request) -> Response:
        return self.commit_write(lambda: services.create_client(self.member, self.parse_body()))

    @Endpoint(Permission.CLIENTS_WRITE, request=serializers.ClientPatchSerializer)
    def partial_update(self, request: Request, id: UUID) -> Response:
        return self.commit_write(lambda: services.update_client(self.get_record(id), self.parse_body()))

    @Endpoint(Permission.CLIENTS_DELETE, status=204)
    def destroy(self, request: Request, id: UUID) -> Response:
        """Erase the client's personal data. Orders and payments stay, and issued invoices keep their snapshot."""
        return self.commit_write(lambda: deletion.delete_client(self.get_record(id)))


class MeasurementSetViewSet(ResourceViewSet):
    model = MeasurementSet
    serializer_class = serializers.MeasurementSetSerializer
    filter_serializer_class = serializers.MeasurementSetFilterSerializer
    read_permission = Permission.CLIENTS_READ_NAMES
    ordering = ("-taken_at", "id")

    @classmethod
    def get_visible_records(cls, member: Member) -> QuerySet:
        measurement_sets = super().get_visible_records(member)
        if member.has_permission(Permission.CLIENTS_READ):
            return measurement_sets
        visible_orders = Order.objects.filter(measurement_set=OuterRef("id")).exclude(confirmed_at=None)
        return measurement_sets.filter(Exists(visible_orders))

    @Endpoint(Permission.CLIENTS_WRITE, request=serializers.MeasurementSetInputSerializer, status=201)
    def create(self, request: Request) -> Response:
        return self.commit_write(lambda: measurements.create_measurement_set(self.member, self.parse_body()))

    @Endpoint(Permission.CLIENTS_WRITE, request=serializers.MeasurementSetPatchSerializer)
    def partial_update(self, request: Request, id: UUID) -> Response:
        return self.commit_write(lambda: measurements.update_measurement_set(self.get_record(id), self.parse_body()))
