from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from appointments import serializers, services
from appointments.models import Appointment
from core.endpoints import Endpoint
from core.errors import ConflictError
from core.roles import Permission
from core.views import ResourceViewSet


class AppointmentViewSet(ResourceViewSet):
    model = Appointment
    serializer_class = serializers.AppointmentSerializer
    filter_serializer_class = serializers.AppointmentFilterSerializer
    read_permission = Permission.APPOINTMENTS_READ
    ordering = ("start", "id")

    def filter_records(self, records: QuerySet, filters: dict[str, Any]) -> QuerySet:
        if "client_id" in filters:
            records = records.filter(client_id=filters["client_id"])
        if "from_" in filters:
            records = services.filter_ending_after(records, filters["from_"])
        if "to" in filters:
            records = records.filter(start__lt=filters["to"])
        return records

    def handle_exception(self, error: Exception) -> Response:
        if isinstance(error, services.OverlapError):
            conflict = self.serializer_class(error.conflict, context=self.get_serializer_context()).data
            error = ConflictError("appointment_conflict", str(error), conflict=conflict)
        return super().handle_exception(error)

    @Endpoint(Permission.APPOINTMENTS_WRITE, request=serializers.AppointmentInputSerializer, status=201)
    def create(self, request: Request) -> Response:
        """Book an appointment. An overlap with the staff member's scheduled ones returns appointment_conflict."""
        return self.commit_write(lambda: services.create_appointment(self.member, self.parse_body()))

    @Endpoint(Permission.APPOINTMENTS_WRITE, request=serializers.AppointmentPatchSerializer)
    def partial_update(self, request: Request, id: UUID) -> Response:
        """Edit an appointment. A new time or staff member, or a return to scheduled, repeats the overlap check."""
        return self.commit_write(lambda: services.update_appointment(self.get_record(id), self.parse_body()))

    @action(detail=True, methods=["post"], url_path="mark-reminded")
    @Endpoint(Permission.APPOINTMENTS_WRITE)
    def mark_reminded(self, request: Request, id: UUID) -> Response:
        """Record that staff sent the reminder themselves. An existing reminderSentAt is kept."""
        return self.commit_write(lambda: services.mark_reminded(self.get_record(id)))
