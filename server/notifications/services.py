from typing import Any

from django.utils import timezone

from accounts.models import Member
from core.changes import log_changes, update_record
from notifications.models import Notification


def create_notification(member: Member, fields: dict[str, Any]) -> Notification:
    notification = Notification.objects.create(boutique_id=member.boutique_id, sender=member, **fields)
    log_changes(notification)
    return notification


def mark_notification_read(notification: Notification) -> Notification:
    if notification.read_at is None:
        update_record(notification, {"read_at": timezone.now()})
    return notification
