from appointments import serializers
from appointments.models import Appointment
from core.roles import Permission
from core.views import ResourceViewSet


class AppointmentViewSet(ResourceViewSet):
    model = Appointment
    serializer_class = serializers.AppointmentSerializer
    read_permission = Permission.APPOINTMENTS_READ
    ordering = ("start", "id")
