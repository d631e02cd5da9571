from core.roles import Permission
from core.views import ResourceViewSet
from inventory import serializers
from inventory.models import Item


class ItemViewSet(ResourceViewSet):
    model = Item
    serializer_class = serializers.ItemSerializer
    read_permission = Permission.INVENTORY_READ
    ordering = ("name", "id")
