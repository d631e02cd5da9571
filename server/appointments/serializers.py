import re
from datetime import datetime, time, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from accounts.models import Member
from appointments.models import MAX_DURATION_MIN, MIN_DURATION_MIN, AppointmentStatus, AppointmentType
from clients.serializers import ClientIdField
from core.serializers import (
    ApiSerializer,
    BoundedDateField,
    BoundedDateTimeField,
    CreateSerializer,
    NotesField,
    PatchSerializer,
    RecordIdField,
    RecordSerializer,
    TimestampField,
)
from orders.models import Order


class AppointmentSerializer(RecordSerializer):
    tailor_fields = frozenset(
        {"id", "created_at", "client_id", "order_id", "type", "start", "duration_min", "staff_id", "status"}
    )

    client_id = serializers.UUIDField()
    order_id = serializers.UUIDField(allow_null=True)
    type = serializers.ChoiceField(AppointmentType.values)
    start = TimestampField()
    duration_min = serializers.IntegerField()
    staff_id = serializers.UUIDField()
    status = serializers.ChoiceField(AppointmentStatus.values)
    notes = serializers.CharField()
    reminder_sent_at = TimestampField(allow_null=True)
    is_reminder_rejected = serializers.BooleanField()


class AppointmentFieldsSerializer(ApiSerializer):
    client_id = ClientIdField(source="client")
    order_id = RecordIdField(queryset=Order.objects.all(), source="order", allow_null=True, required=False)
    type = serializers.ChoiceField(AppointmentType.values)
    start = BoundedDateTimeField()
    duration_min = serializers.IntegerField(min_value=MIN_DURATION_MIN, max_value=MAX_DURATION_MIN)
    staff_id = RecordIdField(queryset=Member.objects.all(), source="staff")
    notes = NotesField()


class AppointmentInputSerializer(CreateSerializer, AppointmentFieldsSerializer):
    pass


class AppointmentPatchSerializer(PatchSerializer, AppointmentFieldsSerializer):
    status = serializers.ChoiceField(AppointmentStatus.values)


class RangeBoundField(serializers.CharField):
    """An ISO datetime, or a date. A date is read as its midnight in India, plus date_offset."""

    def __init__(self, date_offset: timedelta = timedelta(0), **options: Any) -> None:
        super().__init__(required=False, **options)
        self.date_offset = date_offset

    def run_validation(self, data: Any) -> datetime:
        text = super().run_validation(data)
        if re.search("[T ]", text):
            return BoundedDateTimeField().run_validation(text)
        date = BoundedDateField().run_validation(text)
        return timezone.make_aware(datetime.combine(date, time.min)) + self.date_offset


class AppointmentFilterSerializer(ApiSerializer):
    client_id = serializers.UUIDField(required=False)
    from_ = RangeBoundField(help_text="A date or datetime. Includes an appointment that is under way at that time.")
    to = RangeBoundField(timedelta(days=1), help_text="An inclusive date, or an exclusive datetime.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "from_" in attrs and "to" in attrs and attrs["to"] <= attrs["from_"]:
            raise serializers.ValidationError({"to": "the range ends before it starts"}, "invalid_range")
        return attrs
