from rest_framework import serializers

from core.serializers import AmountField, GstRateField, QuantityField, RecordSerializer, RoleFilteredSerializer


class VendorSerializer(RecordSerializer):
    name = serializers.CharField()
    phone = serializers.CharField(allow_null=True)
    gstin = serializers.CharField(allow_null=True)
    notes = serializers.CharField()
    total_spent = AmountField()
    total_cost = AmountField(help_text="totalSpent before GST.")


class PurchaseLineSerializer(RoleFilteredSerializer):
    item_id = serializers.UUIDField()
    qty = QuantityField()
    unit_cost = AmountField()
    gst_rate = GstRateField()


class PurchaseSerializer(RecordSerializer):
    vendor_id = serializers.UUIDField()
    date = serializers.DateField()
    bill_number = serializers.CharField()
    lines = PurchaseLineSerializer(many=True)
    cost = AmountField(help_text="total before GST.")
    total = AmountField()
    created_by = serializers.UUIDField(source="created_by_id")
    voided_at = serializers.DateTimeField(allow_null=True)
    voided_by = serializers.UUIDField(source="voided_by_id", allow_null=True)
    void_reason = serializers.CharField()
