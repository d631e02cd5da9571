from uuid import UUID

from django.db.models import QuerySet
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import Member
from core.endpoints import Endpoint
from core.roles import Permission
from core.serializers import ReasonSerializer
from core.views import ResourceViewSet
from purchases import serializers, services
from purchases.models import Purchase, Vendor


class VendorViewSet(ResourceViewSet):
    model = Vendor
    serializer_class = serializers.VendorSerializer
    read_permission = Permission.PURCHASES_READ
    ordering = ("name", "id")

    @Endpoint(Permission.PURCHASES_WRITE, request=serializers.VendorInputSerializer, status=201)
    def create(self, request: Request) -> Response:
        return self.commit_write(lambda: services.create_vendor(self.member, self.parse_body()))

    @Endpoint(Permission.PURCHASES_WRITE, request=serializers.VendorPatchSerializer)
    def partial_update(self, request: Request, id: UUID) -> Response:
        return self.commit_write(lambda: services.update_vendor(self.get_record(id), self.parse_body()))


class PurchaseViewSet(ResourceViewSet):
    model = Purchase
    serializer_class = serializers.PurchaseSerializer
    filter_serializer_class = serializers.PurchaseFilterSerializer
    read_permission = Permission.PURCHASES_READ
    ordering = ("-date", "-created_at", "id")

    @classmethod
    def get_visible_records(cls, member: Member) -> QuerySet:
        return super().get_visible_records(member).prefetch_related("lines")

    @Endpoint(Permission.PURCHASES_WRITE, request=serializers.PurchaseInputSerializer, status=201)
    def create(self, request: Request) -> Response:
        """Record a purchase, add its lines to stock and update the items' cost prices."""
        return self.commit_write(lambda: services.create_purchase(self.member, self.parse_body()))

    @action(detail=True, methods=["post"])
    @Endpoint(Permission.PURCHASES_WRITE, request=ReasonSerializer)
    def void(self, request: Request, id: UUID) -> Response:
        """Reverse the purchase. If its stock is reserved or used, the response is stock_shortfall."""
        return self.commit_write(lambda: services.void_purchase(self.member, self.get_record(id), **self.parse_body()))
