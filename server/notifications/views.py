from django.db.models import QuerySet

from accounts.models import Member
from core.views import ResourceViewSet
from notifications import serializers
from notifications.models import Notification


class NotificationViewSet(ResourceViewSet):
    model = Notification
    serializer_class = serializers.NotificationSerializer
    read_permission = None
    ordering = ("-created_at", "id")

    @classmethod
    def get_visible_records(cls, member: Member) -> QuerySet:
        return super().get_visible_records(member).filter(recipient=member)
