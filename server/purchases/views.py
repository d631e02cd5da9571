from django.db.models import QuerySet

from accounts.models import Member
from core.roles import Permission
from core.views import ResourceViewSet
from purchases import serializers
from purchases.models import Purchase, Vendor


class VendorViewSet(ResourceViewSet):
    model = Vendor
    serializer_class = serializers.VendorSerializer
    read_permission = Permission.PURCHASES_READ
    ordering = ("name", "id")


class PurchaseViewSet(ResourceViewSet):
    model = Purchase
    serializer_class = serializers.PurchaseSerializer
    read_permission = Permission.PURCHASES_READ
    ordering = ("-date", "-created_at", "id")

    @classmethod
    def get_visible_records(cls, member: Member) -> QuerySet:
        return super().get_visible_records(member).prefetch_related("lines")
