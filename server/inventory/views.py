from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import Member
from core.endpoints import Endpoint
from core.roles import Permission
from core.views import ResourceViewSet
from inventory import serializers, services
from inventory.models import Item, StockMove
from orders.models import Order


class ItemViewSet(ResourceViewSet):
    model = Item
    serializer_class = serializers.ItemSerializer
    read_permission = Permission.INVENTORY_READ
    ordering = ("name", "id")

    @Endpoint(Permission.INVENTORY_ADD, request=serializers.ItemInputSerializer, status=201)
    def create(self, request: Request) -> Response:
        return self.commit_write(lambda: services.create_item(self.member, self.parse_body()))

    @Endpoint(Permission.INVENTORY_WRITE, request=serializers.ItemPatchSerializer)
    def partial_update(self, request: Request, id: UUID) -> Response:
        """Edit the item. Its unit is fixed once it has stock moves or order lines."""
        return self.commit_write(lambda: services.update_item(self.get_record(id), self.parse_body()))

    @action(detail=True, methods=["post"])
    @Endpoint(Permission.INVENTORY_WRITE, request=serializers.ItemAdjustmentSerializer)
    def adjust(self, request: Request, id: UUID) -> Response:
        """Add or remove on-hand stock. Removing more than is available returns stock_shortfall."""
        return self.commit_write(lambda: services.adjust_stock(self.member, self.get_record(id), **self.parse_body()))


class StockMoveViewSet(ResourceViewSet):
    model = StockMove
    serializer_class = serializers.StockMoveSerializer
    filter_serializer_class = serializers.StockMoveFilterSerializer
    read_permission = Permission.INVENTORY_READ
    ordering = ("-created_at", "id")

    @classmethod
    def get_visible_records(cls, member: Member) -> QuerySet:
        orders = Order.objects.filter(id=OuterRef("ref_id"), boutique_id=member.boutique_id)
        return super().get_visible_records(member).annotate(order_number=Subquery(orders.values("number")))
