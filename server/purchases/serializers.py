from rest_framework import serializers

from core.limits import MAX_LINE_COUNT
from core.serializers import (
    AmountField,
    ApiSerializer,
    BoundedDateField,
    CreateSerializer,
    GstinField,
    GstRateField,
    NameField,
    NotesField,
    PatchSerializer,
    PhoneField,
    QuantityField,
    RecordIdField,
    RecordSerializer,
    RoleFilteredSerializer,
    TimestampField,
)
from inventory.models import Item
from purchases.models import Vendor


class VendorSerializer(RecordSerializer):
    name = serializers.CharField()
    phone = serializers.CharField(allow_null=True)
    gstin = serializers.CharField(allow_null=True)
    notes = serializers.CharField()
    total_spent = AmountField()
    total_cost = AmountField(help_text="totalSpent before GST.")


class VendorFieldsSerializer(ApiSerializer):
    name = NameField()
    phone = PhoneField(allow_null=True, required=False)
    gstin = GstinField()
    notes = NotesField()


class VendorInputSerializer(CreateSerializer, VendorFieldsSerializer):
    pass


class VendorPatchSerializer(PatchSerializer, VendorFieldsSerializer):
    pass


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
    voided_at = TimestampField(allow_null=True)
    voided_by = serializers.UUIDField(source="voided_by_id", allow_null=True)
    void_reason = serializers.CharField()


class PurchaseLineInputSerializer(ApiSerializer):
    item_id = RecordIdField(source="item", queryset=Item.objects.all())
    qty = QuantityField()
    unit_cost = AmountField(help_text="Before GST.")
    gst_rate = GstRateField(default=0)


class PurchaseInputSerializer(CreateSerializer):
    vendor_id = RecordIdField(source="vendor", queryset=Vendor.objects.all())
    date = BoundedDateField()
    bill_number = NameField(allow_blank=True, required=False)
    lines = PurchaseLineInputSerializer(many=True, allow_empty=False, max_length=MAX_LINE_COUNT)


class PurchaseFilterSerializer(ApiSerializer):
    vendor_id = serializers.UUIDField(required=False)
    from_ = BoundedDateField(source="date__gte", required=False)
    to = BoundedDateField(source="date__lte", required=False)
