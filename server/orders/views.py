from django.db.models import OuterRef, QuerySet, Subquery

from accounts.models import Member
from billing.models import Invoice
from core.roles import Permission
from core.views import ResourceViewSet
from orders import serializers
from orders.models import Order, OrderStatus


class OrderViewSet(ResourceViewSet):
    model = Order
    serializer_class = serializers.OrderSerializer
    read_permission = Permission.ORDERS_READ
    ordering = ("deadline", "number")

    @classmethod
    def get_visible_records(cls, member: Member) -> QuerySet:
        live_invoices = Invoice.objects.filter(order=OuterRef("id"), voided_at=None)
        orders = super().get_visible_records(member).annotate(invoice_id=Subquery(live_invoices.values("id")))
        if not member.has_permission(Permission.ORDERS_READ_DRAFTS):
            orders = orders.exclude(status=OrderStatus.DRAFT)
        return orders.prefetch_related("lines", "sketches")
