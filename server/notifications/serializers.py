from typing import Any

from rest_framework import serializers

from accounts.models import Member
from core.limits import MAX_NOTES_LENGTH
from core.serializers import (
    ApiSerializer,
    CreateSerializer,
    NameDictField,
    NameField,
    NotesField,
    RecordIdField,
    RecordSerializer,
)
from orders.models import Order

MAX_DATA_KEY_COUNT = 20


class NotificationSerializer(RecordSerializer):
    tailor_fields = frozenset({"id", "created_at", "sender_id", "title", "body", "data", "read_at"})

    sender_id = serializers.UUIDField()
    title = serializers.CharField()
    body = serializers.CharField()
    data = serializers.DictField(child=serializers.CharField())
    read_at = serializers.DateTimeField(allow_null=True)


class NotificationDataField(NameDictField):
    child = serializers.CharField(max_length=MAX_NOTES_LENGTH, allow_blank=True)
    max_key_count = MAX_DATA_KEY_COUNT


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
