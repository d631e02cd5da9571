from typing import Any

from rest_framework import serializers

from accounts.models import Member
from core.limits import MAX_NOTES_LENGTH
from core.serializers import ApiSerializer, CreateSerializer, NameField, NotesField, RecordIdField, RecordSerializer
from orders.models import Order

MAX_DATA_KEY_COUNT = 20


class NotificationSerializer(RecordSerializer):
    tailor_fields = frozenset({"id", "created_at", "sender_id", "title", "body", "data", "read_at"})

    sender_id = serializers.UUIDField()
    title = serializers.CharField()
    body = serializers.CharField()
    data = serializers.DictField(child=serializers.CharField())
    read_at = serializers.DateTimeField(allow_null=True)


class NotificationDataField(serializers.DictField):
    child = serializers.CharField(max_length=MAX_NOTES_LENGTH, allow_blank=True)
    default_error_messages = {"max_length": f"data has more than {MAX_DATA_KEY_COUNT} keys"}

    def to_internal_value(self, data: Any) -> dict[str, str]:
        if isinstance(data, dict):
            if len(data) > MAX_DATA_KEY_COUNT:
                self.fail("max_length")
            data = {NameField().run_validation(key): value for key, value in data.items()}
        return super().to_internal_value(data)


class NotificationLinkSerializer(ApiSerializer):
    """The keys of data that reference records."""

    order_id = RecordIdField(source="order", queryset=Order.objects.filter(client__is_deleted=False), required=False)


class NotificationInputSerializer(CreateSerializer):
    user_id = serializers.UUIDField(help_text="The userId of an active member.")
    title = NameField()
    body = NotesField()
    data = NotificationDataField(required=False, help_text="orderId links the message to that order.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        colleagues = Member.objects.filter(boutique_id=self.context["member"].boutique_id)
        recipient = colleagues.filter(user_id=attrs.pop("user_id")).first()
        if recipient is None:
            raise serializers.ValidationError({"userId": "userId is not an active member"}, "does_not_exist")
        links = NotificationLinkSerializer(data=attrs.get("data", {}), context=self.context)
        if not links.is_valid():
            raise serializers.ValidationError({"data": links.errors})
        return {**attrs, **links.validated_data, "recipient": recipient}
