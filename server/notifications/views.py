from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import Member
from core.endpoints import Access, Endpoint
from core.roles import Permission
from core.views import ResourceViewSet
from notifications import serializers, services
from notifications.models import Notification


class NotificationViewSet(ResourceViewSet):
    model = Notification
    serializer_class = serializers.NotificationSerializer
    read_permission = None
    ordering = ("-created_at", "id")

    @classmethod
    def get_visible_records(cls, member: Member) -> QuerySet:
        return super().get_visible_records(member).filter(recipient=member)

    def get_record(self, record_id: UUID) -> Notification:
        # The response to a create request is the only place where the sender sees the message.
        if self.action == "create":
            return get_object_or_404(Notification, id=record_id, sender=self.member)
        return super().get_record(record_id)

    @Endpoint(Permission.ORDERS_WRITE, request=serializers.NotificationInputSerializer, status=201)
    def create(self, request: Request) -> Response:
        """Put a message in a colleague's inbox. Their phone receives it with its next sync."""
        return self.commit_write(lambda: services.create_notification(self.member, self.parse_body()))

    @action(detail=True, methods=["post"], url_path="read")
    @Endpoint(Access.MEMBER)
    def mark_read(self, request: Request, id: UUID) -> Response:
        return self.commit_write(lambda: services.mark_notification_read(self.get_record(id)))
