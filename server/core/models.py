import uuid
from typing import Any, ClassVar

from django.db import models
from django.utils import timezone


def build_amount_field(**options: Any) -> models.DecimalField:
    return models.DecimalField(max_digits=14, decimal_places=2, **options)


def build_quantity_field(**options: Any) -> models.DecimalField:
    return models.DecimalField(max_digits=11, decimal_places=3, **options)


def build_member_field(**options: Any) -> models.ForeignKey:
    """Return a reference to the member who performed an action. Member rows outlive their users."""
    return models.ForeignKey("accounts.Member", models.RESTRICT, related_name="+", db_index=False, **options)


class BoutiqueRecord(models.Model):
    """A row that belongs to one boutique."""

    # The key of this model's records in sync responses and in the change log.
    resource_name: ClassVar[str]

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    boutique = models.ForeignKey("accounts.Boutique", models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True


class Change(models.Model):
    """One changed record. The auto-incremented id is the log position that a sync cursor holds."""

    boutique = models.ForeignKey("accounts.Boutique", models.CASCADE, related_name="+")
    resource_name = models.CharField(max_length=32)
    record_id = models.UUIDField()


class IdempotencyKey(models.Model):
    """A committed write. A request that repeats the key returns the record instead of writing again."""

    member = models.ForeignKey("accounts.Member", models.CASCADE, related_name="+", db_index=False)
    key = models.UUIDField()
    route = models.CharField(max_length=160)
    record_id = models.UUIDField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["member", "key"], name="idempotency_key_unique_per_member")]
