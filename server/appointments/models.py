from datetime import datetime, timedelta

from django.db import models

from core.models import BoutiqueRecord

MIN_DURATION_MIN = 15
MAX_DURATION_MIN = 240


class AppointmentType(models.TextChoices):
    FITTING = "fitting"
    TRIAL = "trial"
    DELIVERY = "delivery"


class AppointmentStatus(models.TextChoices):
    SCHEDULED = "scheduled"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


class Appointment(BoutiqueRecord):
    resource_name = "appointments"

    client = models.ForeignKey("clients.Client", models.CASCADE, related_name="appointments")
    order = models.ForeignKey("orders.Order", models.SET_NULL, null=True, related_name="appointments")
    type = models.CharField(max_length=8, choices=AppointmentType)
    start = models.DateTimeField()
    duration_min = models.PositiveSmallIntegerField()
    staff = models.ForeignKey("accounts.Member", models.RESTRICT, related_name="+", db_index=False)
    status = models.CharField(max_length=9, choices=AppointmentStatus, default=AppointmentStatus.SCHEDULED)
    notes = models.TextField(default="")
    reminder_sent_at = models.DateTimeField(null=True)
    # The lease of the reminder job that is sending this appointment's email.
    reminder_claimed_until = models.DateTimeField(null=True)
    # The mail server refused the client's address, so staff send the reminder by WhatsApp.
    is_reminder_rejected = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["boutique", "start"]),
            models.Index(fields=["boutique", "client", "start"]),
            models.Index(fields=["staff", "start"]),
            # The reminder job reads the future appointments of every boutique.
            models.Index(fields=["start"]),
        ]

    @property
    def end(self) -> datetime:
        return self.start + timedelta(minutes=self.duration_min)
