from decimal import Decimal

from rest_framework import serializers

from billing.models import InvoiceStatus, PaymentKind, PaymentMethod
from core.limits import MAX_NAME_LENGTH
from core.serializers import (
    AmountField,
    ApiSerializer,
    BoundedDateField,
    ChoiceListField,
    CreateSerializer,
    GstRateField,
    QuantityField,
    RecordIdField,
    RecordSerializer,
    RoleFilteredSerializer,
    StateCodeField,
    TimestampField,
)
from inventory.models import ItemUnit
from orders.models import Order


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
    issued_at = TimestampField()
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
    voided_at = TimestampField(allow_null=True)
    voided_by = serializers.UUIDField(source="voided_by_id", allow_null=True)
    void_reason = serializers.CharField()


class InvoiceInputSerializer(CreateSerializer):
    order_id = RecordIdField(source="order", queryset=Order.objects.all())
    place_of_supply_state = StateCodeField(
        allow_null=True, required=False, help_text="Defaults to the client's state, else the boutique's."
    )


class InvoiceFilterSerializer(ApiSerializer):
    order_id = serializers.UUIDField(required=False)
    client_id = serializers.UUIDField(required=False)
    status = ChoiceListField(InvoiceStatus.values, source="status__in")
    search = serializers.CharField(
        source="number__icontains",
        max_length=MAX_NAME_LENGTH,
        allow_blank=True,
        required=False,
        help_text="Any part of the invoice number.",
    )
    from_ = BoundedDateField(source="issued_on__gte", required=False)
    to = BoundedDateField(source="issued_on__lte", required=False)


class UpiQrSerializer(ApiSerializer):
    upi_id = serializers.CharField()
    uri = serializers.CharField(help_text="The upi://pay link for the balance.")
    qr_data_uri = serializers.CharField(help_text="The QR code of uri, as a PNG data URI.")


class PaymentSerializer(RecordSerializer):
    order_id = serializers.UUIDField()
    invoice_id = serializers.UUIDField(allow_null=True)
    kind = serializers.ChoiceField(PaymentKind.values)
    amount = AmountField()
    method = serializers.ChoiceField(PaymentMethod.values)
    at = serializers.DateField()
    is_advance = serializers.BooleanField()
    recorded_by = serializers.UUIDField(source="recorded_by_id")
    voided_at = TimestampField(allow_null=True)
    voided_by = serializers.UUIDField(source="voided_by_id", allow_null=True)
    void_reason = serializers.CharField()


class PaymentInputSerializer(CreateSerializer):
    order_id = RecordIdField(source="order", queryset=Order.objects.all())
    kind = serializers.ChoiceField(PaymentKind.values, required=False, help_text="Defaults to payment.")
    amount = AmountField(min_value=Decimal("0.01"))
    method = serializers.ChoiceField(PaymentMethod.values)
    at = BoundedDateField(help_text="Today in India time, or earlier.")


class PaymentFilterSerializer(ApiSerializer):
    order_id = serializers.UUIDField(required=False)
    client_id = serializers.UUIDField(source="order__client_id", required=False)
    from_ = BoundedDateField(source="at__gte", required=False)
    to = BoundedDateField(source="at__lte", required=False)
