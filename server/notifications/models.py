from django.db import models

from core.limits import MAX_NAME_LENGTH
from core.models import BoutiqueRecord, build_member_field


class Notification(BoutiqueRecord):
    resource_name = "notifications"

    recipient = models.ForeignKey("accounts.Member", models.CASCADE, related_name="notifications")
    sender = build_member_field()
    title = models.CharField(max_length=MAX_NAME_LENGTH)
    body = models.TextField()
    data = models.JSONField(default=dict)
    # The order that data["orderId"] names, so that deleting its client deletes the message.
    order = models.ForeignKey("orders.Order", models.CASCADE, null=True, related_name="notifications")
    read_at = models.DateTimeField(null=True)
