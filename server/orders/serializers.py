from typing import Any

from rest_framework import serializers

from accounts.models import Member
from clients.models import MeasurementSet
from clients.serializers import ClientIdField
from core.limits import MAX_LINE_COUNT
from core.serializers import (
    AmountField,
    ApiSerializer,
    BoundedDateField,
    ChoiceListField,
    CreateSerializer,
    GstRateField,
    HsnSacField,
    NameField,
    NotesField,
    PatchSerializer,
    QuantityField,
    RecordIdField,
    RecordSerializer,
    RoleFilteredSerializer,
    TimestampField,
)
from inventory.models import Item, ItemUnit
from orders.models import AdvanceDecision, LineKind, OrderStatus, Stage, TaskStatus

MAX_ORDER_NUMBER = 2**31 - 1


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
    lines = OrderLineSerializer(source="line_list", many=True)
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
    ready_at = TimestampField(allow_null=True)
    delivered_at = TimestampField(allow_null=True)


class OrderLineInputSerializer(ApiSerializer):
    kind = serializers.ChoiceField(LineKind.values)
    item_id = RecordIdField(source="item", queryset=Item.objects.all(), allow_null=True, required=False)
    description = NameField()
    qty = QuantityField()
    unit = serializers.ChoiceField(ItemUnit.values, required=False, help_text="Used only by a line without an item.")
    unit_price = AmountField()
    hsn_sac = HsnSacField()
    gst_rate = GstRateField()
    client_supplied = serializers.BooleanField(required=False)

    def validate(self, line: dict[str, Any]) -> dict[str, Any]:
        line.setdefault("client_supplied", False)
        item = line.setdefault("item", None)
        if line["kind"] == LineKind.SERVICE and item:
            raise serializers.ValidationError({"itemId": "a service line has no item"}, "item_not_allowed")
        if line["kind"] == LineKind.ITEM and not item and not line["client_supplied"]:
            raise serializers.ValidationError({"itemId": "an item line needs itemId or clientSupplied"}, "required")
        return {"hsn_sac": item.hsn_sac, **line, "unit": item.unit} if item else line


class OrderFieldsSerializer(ApiSerializer):
    client_id = ClientIdField(source="client")
    garment_type = NameField()
    measurement_set_id = RecordIdField(
        source="measurement_set", queryset=MeasurementSet.objects.all(), allow_null=True, required=False
    )
    design_notes = NotesField()
    deadline = BoundedDateField()
    lines = OrderLineInputSerializer(many=True, max_length=MAX_LINE_COUNT)
    discount = AmountField(required=False)
    prices_include_gst = serializers.BooleanField(required=False)
    entered_on = BoundedDateField(
        required=False, help_text="The day on which a queued write was entered. The deadline is checked against it."
    )


class OrderInputSerializer(CreateSerializer, OrderFieldsSerializer):
    pass


class OrderCancelSerializer(ApiSerializer):
    advance_decision = serializers.ChoiceField(
        [AdvanceDecision.KEPT], required=False, help_text="Keeps the money paid. Needs payments.refund."
    )


class OrderPatchSerializer(PatchSerializer, OrderFieldsSerializer, OrderCancelSerializer):
    base_version = serializers.IntegerField(
        min_value=1, help_text="The version that the editor saw. Checked with lines, discount and pricesIncludeGst."
    )


class SketchInputSerializer(CreateSerializer):
    file = serializers.FileField(help_text="A JPEG, PNG or WebP image.")


class OrderFilterSerializer(ApiSerializer):
    status = ChoiceListField(OrderStatus.values)
    client_id = serializers.UUIDField(required=False)
    number = serializers.IntegerField(min_value=0, max_value=MAX_ORDER_NUMBER, required=False)
    has_invoice = serializers.BooleanField(required=False, help_text="Ignored without invoices.read.")
    newest_first = serializers.BooleanField(required=False, help_text="Sorts by descending number, not by deadline.")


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
    updated_at = TimestampField()


class TaskPatchSerializer(PatchSerializer):
    assignee_id = RecordIdField(source="assignee", queryset=Member.objects.exclude(user=None), allow_null=True)
    due_date = BoundedDateField(allow_null=True)


class TaskReopenSerializer(ApiSerializer):
    note = NotesField()


class TaskFilterSerializer(ApiSerializer):
    order_id = serializers.UUIDField(required=False)
