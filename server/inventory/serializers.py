from decimal import Decimal

from rest_framework import serializers

from core.limits import MAX_NOTES_LENGTH, MAX_QUANTITY
from core.roles import Permission
from core.serializers import (
    AmountField,
    ApiSerializer,
    CreateSerializer,
    GstRateField,
    HsnSacField,
    NameField,
    PatchSerializer,
    QuantityField,
    RecordSerializer,
    TimestampField,
)
from inventory.models import ItemCategory, ItemUnit, StockMoveReason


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


class ItemFieldsSerializer(ApiSerializer):
    name = NameField()
    category = serializers.ChoiceField(ItemCategory.values)
    unit = serializers.ChoiceField(ItemUnit.values)
    low_stock_at = QuantityField(min_value=Decimal(0), required=False)
    cost_price = AmountField(required=False)
    sell_price = AmountField(required=False)
    hsn_sac = HsnSacField()
    gst_rate = GstRateField(required=False)


class ItemInputSerializer(CreateSerializer, ItemFieldsSerializer):
    opening_qty = QuantityField(min_value=Decimal(0), default=Decimal(0))


class ItemPatchSerializer(PatchSerializer, ItemFieldsSerializer):
    pass


class ItemAdjustmentSerializer(ApiSerializer):
    qty = QuantityField(min_value=-MAX_QUANTITY, help_text="Added to onHand. A negative value removes stock.")
    note = serializers.CharField(max_length=MAX_NOTES_LENGTH)

    def validate_qty(self, qty: Decimal) -> Decimal:
        if not qty:
            raise serializers.ValidationError("qty must not be zero", "zero_quantity")
        return qty


class StockMoveSerializer(RecordSerializer):
    item_id = serializers.UUIDField()
    qty = QuantityField(help_text="Signed. Reserve and release change reserved, and consume changes it and onHand.")
    reason = serializers.ChoiceField(StockMoveReason.values)
    ref_id = serializers.UUIDField(allow_null=True, help_text="The order or purchase that caused the move.")
    order_number = serializers.IntegerField(allow_null=True)
    note = serializers.CharField()
    at = TimestampField(source="created_at")
    by = serializers.UUIDField(source="by_id")


class StockMoveFilterSerializer(ApiSerializer):
    item_id = serializers.UUIDField(required=False)
