from typing import Any

from django.utils import timezone
from rest_framework import serializers

from billing.models import PaymentMethod
from core.errors import FieldError
from core.serializers import AmountField, ApiSerializer, BoundedDateField
from orders.models import Stage
from reports.services import MAX_DAILY_POINT_COUNT, SeriesInterval


class DateRangeQuerySerializer(ApiSerializer):
    from_ = BoundedDateField(required=False, help_text="Inclusive. Defaults to the first day of the month of `to`.")
    to = BoundedDateField(required=False, help_text="Inclusive. Defaults to today in India.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        to = attrs.get("to", timezone.localdate())
        from_ = attrs.get("from_", to.replace(day=1))
        if from_ > to:
            raise FieldError("to", "range_reversed", f"to={to} is before from={from_}")
        return {"from_": from_, "to": to}


class ReportSerializer(ApiSerializer):
    from_ = serializers.DateField()
    to = serializers.DateField()


class SalesPointSerializer(ApiSerializer):
    date = serializers.DateField(help_text="The day, or the first day of the month.")
    invoiced = AmountField()
    collected = AmountField()


class MethodTotalSerializer(ApiSerializer):
    method = serializers.ChoiceField(PaymentMethod.values)
    amount = AmountField(help_text="Negative when refunds exceed payments.")


class SalesReportSerializer(ReportSerializer):
    invoiced_total = AmountField()
    collected_total = AmountField(help_text="Payments minus refunds.")
    invoice_count = serializers.IntegerField()
    tax_total = AmountField()
    interval = serializers.ChoiceField(
        list(SeriesInterval), help_text=f"day for a range of up to {MAX_DAILY_POINT_COUNT} days."
    )
    series = SalesPointSerializer(many=True, help_text="One point per interval, without gaps.")
    collected_by_method = MethodTotalSerializer(many=True, help_text="Every method, largest amount first.")


class PendingOrderSerializer(ApiSerializer):
    id = serializers.UUIDField()
    number = serializers.IntegerField()
    garment_type = serializers.CharField()
    balance = AmountField()
    is_invoiced = serializers.BooleanField()


class PendingClientSerializer(ApiSerializer):
    client_id = serializers.UUIDField()
    name = serializers.CharField()
    total = AmountField()
    invoiced_total = AmountField()
    uninvoiced_total = AmountField()
    orders = PendingOrderSerializer(many=True)


class PendingPaymentsReportSerializer(ReportSerializer):
    total = AmountField()
    invoiced_total = AmountField()
    uninvoiced_total = AmountField()
    rows = PendingClientSerializer(many=True, help_text="Largest total first.")


class VendorCostSerializer(ApiSerializer):
    vendor_id = serializers.UUIDField()
    name = serializers.CharField()
    purchase_count = serializers.IntegerField()
    total = AmountField()
    cost = AmountField(help_text="total before GST.")


class PurchaseCostsReportSerializer(ReportSerializer):
    total = AmountField()
    cost = AmountField(help_text="total before GST.")
    rows = VendorCostSerializer(many=True, help_text="Largest total first.")


class StageCountSerializer(ApiSerializer):
    stage = serializers.ChoiceField(Stage.values)
    order_count = serializers.IntegerField()


class LateOrderSerializer(ApiSerializer):
    id = serializers.UUIDField()
    number = serializers.IntegerField()
    client_name = serializers.CharField()
    garment_type = serializers.CharField()
    deadline = serializers.DateField()
    current_stage = serializers.ChoiceField(Stage.values, allow_null=True)


class ProductionReportSerializer(ReportSerializer):
    stages = StageCountSerializer(many=True, help_text="Now: every stage, in sequence.")
    ready_count = serializers.IntegerField(help_text="Now: ready and not delivered.")
    late_orders = LateOrderSerializer(many=True, help_text="Now: past the deadline and not ready, oldest first.")
    confirmed_count = serializers.IntegerField(help_text="Confirmed in the range.")
    delivered_count = serializers.IntegerField(help_text="Delivered in the range.")
    ready_on_time_count = serializers.IntegerField(help_text="Became ready in the range, by the deadline.")
    ready_late_count = serializers.IntegerField(help_text="Became ready in the range, after the deadline.")
