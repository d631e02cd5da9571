from django.db import models
from django.utils import timezone

from core.limits import MAX_NAME_LENGTH
from core.models import BoutiqueRecord


class Client(BoutiqueRecord):
    resource_name = "clients"

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    phone = models.CharField(max_length=16)
    email = models.EmailField(null=True)
    state_code = models.CharField(max_length=2, null=True)
    address = models.TextField(default="")
    gstin = models.CharField(max_length=15, null=True)
    preferences = models.TextField(default="")
    notes = models.TextField(default="")
    # The normalized name followed by the phone number. It is also the sort key.
    search_text = models.TextField()
    # A deleted client keeps an anonymous row, which her orders and payments reference.
    is_deleted = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["boutique", "search_text", "id"]), models.Index(fields=["boutique", "id"])]


class MeasurementUnit(models.TextChoices):
    CENTIMETRE = "cm"
    INCH = "in"


class MeasurementSet(BoutiqueRecord):
    resource_name = "measurementSets"

    client = models.ForeignKey(Client, models.CASCADE, related_name="measurement_sets")
    garment_type = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    taken_at = models.DateTimeField(default=timezone.now)
    unit = models.CharField(max_length=2, choices=MeasurementUnit)
    # Field name to number, in display order.
    values = models.JSONField()
    notes = models.TextField(default="")

    class Meta:
        indexes = [models.Index(fields=["boutique", "taken_at"]), models.Index(fields=["boutique", "id"])]
