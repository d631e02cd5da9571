from rest_framework import serializers

from core.serializers import (
    AmountField,
    ApiSerializer,
    GstRateField,
    QuantityField,
    RecordSerializer,
    RoleFilteredSerializer,
)
from inventory.models import ItemUnit
from orders.models import AdvanceDecision, LineKind, OrderStatus, Stage, TaskStatus


class OrderLineSerializer(RoleFilteredSerializer):
    tailor_fields = frozenset({"kind", "description", "qty", "unit", "client_supplied"})

    kind = serializers.ChoiceField(LineKind.values)
    item_id = serializers.UUIDField(allow_null=True)
    description = serializers.CharField()
    qty = QuantityField()
    unit = serializers.ChoiceField(ItemUnit.values)
    unit_price = AmountField()
    hsn_sac = serializers.CharField()
    gst_rate = GstRateField()
    client_supplied = serializers.BooleanField()


class OrderSerializer(RecordSerializer):
    tailor_fields = frozenset(
        {"id", "created_at", "created_by", "number", "client_id", "garment_type", "measurement_set_id"}
        | {"design_notes", "sketch_urls", "deadline", "status", "current_stage", "lines", "ready_at", "delivered_at"}
    )

    number = serializers.IntegerField()
    client_id = serializers.UUIDField()
    garment_type = serializers.CharField()
    measurement_set_id = serializers.UUIDField(allow_null=True)
    design_notes = serializers.CharField()
    sketch_urls = serializers.ListField(
        child=serializers.CharField(), help_text="Paths on this server. They need the access token."
    )
    deadline = serializers.DateField()
    status = serializers.ChoiceField(OrderStatus.values)
    current_stage = serializers.ChoiceField(Stage.values, allow_null=True)
    lines = OrderLineSerializer(many=True)
    discount = AmountField()
    prices_include_gst = serializers.BooleanField()
    total = AmountField()
    paid_total = AmountField()
    balance = AmountField(help_text="Negative when a refund is due.")
    invoice_id = serializers.UUIDField(allow_null=True, help_text="The invoice that is not void.")
    advance_decision = serializers.ChoiceField(AdvanceDecision.values, allow_null=True)
    version = serializers.IntegerField()
    tracking_url = serializers.CharField(allow_null=True)
    created_by = serializers.UUIDField(source="created_by_id")
    ready_at = serializers.DateTimeField(allow_null=True)
    delivered_at = serializers.DateTimeField(allow_null=True)


class TaskSerializer(RecordSerializer):
    tailor_fields = frozenset(
        {"id", "created_at", "order_id", "stage", "assignee_id", "due_date", "status", "is_skipped"}
        | {"note", "updated_at"}
    )

    order_id = serializers.UUIDField()
    stage = serializers.ChoiceField(Stage.values)
    assignee_id = serializers.UUIDField(allow_null=True)
    due_date = serializers.DateField(allow_null=True)
    status = serializers.ChoiceField(TaskStatus.values)
    is_skipped = serializers.BooleanField()
    note = serializers.CharField()
    updated_at = serializers.DateTimeField()


class TaskFilterSerializer(ApiSerializer):
    order_id = serializers.UUIDField(required=False)
