from rest_framework import serializers

from billing.models import InvoiceStatus, PaymentKind, PaymentMethod
from core.serializers import (
    AmountField,
    GstRateField,
    QuantityField,
    RecordSerializer,
    RoleFilteredSerializer,
    StateCodeField,
)
from inventory.models import ItemUnit


class InvoicePartySerializer(RoleFilteredSerializer):
    name = serializers.CharField()
    address = serializers.CharField()
    phone = serializers.CharField(allow_null=True)
    gstin = serializers.CharField(allow_null=True)
    state_code = StateCodeField(allow_null=True)


class InvoiceLineSerializer(RoleFilteredSerializer):
    description = serializers.CharField()
    hsn_sac = serializers.CharField()
    qty = QuantityField()
    unit = serializers.ChoiceField(ItemUnit.values)
    unit_price = AmountField()
    gst_rate = GstRateField()
    taxable = AmountField()


class InvoiceTaxSerializer(RoleFilteredSerializer):
    gst_rate = GstRateField()
    taxable = AmountField()
    cgst = AmountField()
    sgst = AmountField()
    igst = AmountField()


class InvoiceSerializer(RecordSerializer):
    number = serializers.CharField()
    order_id = serializers.UUIDField()
    client_id = serializers.UUIDField()
    issued_at = serializers.DateTimeField()
    issued_by = serializers.UUIDField(source="issued_by_id")
    place_of_supply_state = StateCodeField()
    seller = InvoicePartySerializer()
    buyer = InvoicePartySerializer()
    lines = InvoiceLineSerializer(many=True)
    taxes = InvoiceTaxSerializer(many=True, help_text="One entry per GST rate.")
    discount = AmountField()
    prices_include_gst = serializers.BooleanField()
    taxable = AmountField()
    cgst = AmountField()
    sgst = AmountField()
    igst = AmountField()
    round_off = AmountField()
    total = AmountField()
    balance = AmountField()
    status = serializers.ChoiceField(InvoiceStatus.values)
    voided_at = serializers.DateTimeField(allow_null=True)
    voided_by = serializers.UUIDField(source="voided_by_id", allow_null=True)
    void_reason = serializers.CharField()


class PaymentSerializer(RecordSerializer):
    order_id = serializers.UUIDField()
    invoice_id = serializers.UUIDField(allow_null=True)
    kind = serializers.ChoiceField(PaymentKind.values)
    amount = AmountField()
    method = serializers.ChoiceField(PaymentMethod.values)
    at = serializers.DateField()
    is_advance = serializers.BooleanField()
    recorded_by = serializers.UUIDField(source="recorded_by_id")
    voided_at = serializers.DateTimeField(allow_null=True)
    voided_by = serializers.UUIDField(source="voided_by_id", allow_null=True)
    void_reason = serializers.CharField()
