from rest_framework import serializers

from core.serializers import RecordSerializer


class NotificationSerializer(RecordSerializer):
    tailor_fields = frozenset({"id", "created_at", "sender_id", "title", "body", "data", "read_at"})

    sender_id = serializers.UUIDField()
    title = serializers.CharField()
    body = serializers.CharField()
    data = serializers.DictField(child=serializers.CharField())
    read_at = serializers.DateTimeField(allow_null=True)
