from rest_framework import serializers

from appointments.models import AppointmentStatus, AppointmentType
from core.serializers import RecordSerializer


class AppointmentSerializer(RecordSerializer):
    tailor_fields = frozenset(
        {"id", "created_at", "client_id", "order_id", "type", "start", "duration_min", "staff_id", "status"}
    )

    client_id = serializers.UUIDField()
    order_id = serializers.UUIDField(allow_null=True)
    type = serializers.ChoiceField(AppointmentType.values)
    start = serializers.DateTimeField()
    duration_min = serializers.IntegerField()
    staff_id = serializers.UUIDField()
    status = serializers.ChoiceField(AppointmentStatus.values)
    notes = serializers.CharField()
    reminder_sent_at = serializers.DateTimeField(allow_null=True)
    is_reminder_rejected = serializers.BooleanField()
