import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone

from core.errors import ForbiddenError
from core.limits import MAX_NAME_LENGTH
from core.models import BoutiqueRecord
from core.roles import Permission, Role, has_permission


class User(AbstractBaseUser):
    USERNAME_FIELD = "email"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Stored in lower case.
    email = models.EmailField(unique=True)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    last_login = None

    def get_member(self) -> "Member | None":
        return getattr(self, "member", None)


class Session(models.Model):
    """One signed-in phone. Deleting the row revokes its access and refresh tokens."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    refresh_count = models.PositiveIntegerField(default=0)
    refreshed_at = models.DateTimeField(default=timezone.now)


class ReminderChannel(models.TextChoices):
    EMAIL = "email"
    WHATSAPP = "whatsapp"


class Boutique(models.Model):
    resource_name = "boutiques"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    created_at = models.DateTimeField(default=timezone.now)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    gstin = models.CharField(max_length=15, null=True)
    state_code = models.CharField(max_length=2)
    address = models.TextField(default="")
    phone = models.CharField(max_length=16, null=True)
    upi_id = models.CharField(max_length=MAX_NAME_LENGTH, null=True)
    invoice_prefix = models.CharField(max_length=4)
    next_invoice_no = models.PositiveIntegerField(default=1)
    next_order_no = models.PositiveIntegerField(default=1)
    prices_include_gst = models.BooleanField(default=False)
    reminder_lead_hours = models.PositiveSmallIntegerField(default=24)
    reminder_channel = models.CharField(max_length=8, choices=ReminderChannel, default=ReminderChannel.EMAIL)
    # Set by a restore, until the owner confirms next_invoice_no.
    is_invoicing_held = models.BooleanField(default=False)
    # Replaced by a restore, which invalidates every sync cursor.
    sync_generation = models.UUIDField(default=uuid.uuid4)

    @property
    def boutique_id(self) -> uuid.UUID:
        """Lets the change log treat a boutique like the records that belong to it."""
        return self.id


class Member(BoutiqueRecord):
    """A user's role in a boutique. A removed member keeps the row, without the user, for the records it authored."""

    resource_name = "members"

    user = models.OneToOneField(User, models.SET_NULL, null=True, related_name="member")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    email = models.EmailField()
    role = models.CharField(max_length=10, choices=Role)

    @property
    def active(self) -> bool:
        return self.user_id is not None

    @property
    def permissions(self) -> list[Permission]:
        return [permission for permission in Permission if self.active and self.has_permission(permission)]

    def has_permission(self, permission: Permission) -> bool:
        return has_permission(self.role, permission)

    def check_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            raise ForbiddenError("permission_denied", f"role {self.role} lacks permission {permission}")


class Invite(BoutiqueRecord):
    resource_name = "invites"

    email = models.EmailField()
    role = models.CharField(max_length=10, choices=Role)
    code = models.CharField(max_length=16, unique=True)
    expires_at = models.DateTimeField()


class PasswordResetCode(models.Model):
    """The latest code that was emailed to a user."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
