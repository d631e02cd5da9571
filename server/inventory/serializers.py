from rest_framework import serializers

from core.roles import Permission
from core.serializers import AmountField, GstRateField, QuantityField, RecordSerializer
from inventory.models import ItemCategory, ItemUnit


class ItemSerializer(RecordSerializer):
    field_permissions = {"cost_price": Permission.INVENTORY_READ_COST}

    name = serializers.CharField()
    category = serializers.ChoiceField(ItemCategory.values)
    unit = serializers.ChoiceField(ItemUnit.values)
    on_hand = QuantityField()
    reserved = QuantityField()
    available = QuantityField()
    low_stock_at = QuantityField()
    cost_price = AmountField()
    sell_price = AmountField()
    hsn_sac = serializers.CharField()
    gst_rate = GstRateField()
