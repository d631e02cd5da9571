import secrets
from decimal import Decimal

from django.conf import settings
from django.db import models
from django.utils import timezone
from django.utils.functional import cached_property

from core.limits import MAX_NAME_LENGTH
from core.models import BoutiqueRecord, build_amount_field, build_member_field, build_quantity_field
from inventory.models import ItemUnit


class OrderStatus(models.TextChoices):
    DRAFT = "draft"
    CONFIRMED = "confirmed"
    IN_PRODUCTION = "in_production"
    READY = "ready"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


OPEN_STATUSES = (OrderStatus.DRAFT, OrderStatus.CONFIRMED, OrderStatus.IN_PRODUCTION, OrderStatus.READY)


class Stage(models.TextChoices):
    SOURCING = "sourcing"
    CUTTING = "cutting"
    STITCHING = "stitching"
    EMBROIDERY = "embroidery"
    FINISHING = "finishing"


class AdvanceDecision(models.TextChoices):
    """What happens to the money paid on a cancelled order."""

    PENDING = "pending"
    KEPT = "kept"
    REFUNDED = "refunded"


def generate_tracking_token() -> str:
    return secrets.token_urlsafe(16)


class Order(BoutiqueRecord):
    resource_name = "orders"

    number = models.PositiveIntegerField()
    client = models.ForeignKey("clients.Client", models.RESTRICT, related_name="orders")
    garment_type = models.CharField(max_length=MAX_NAME_LENGTH)
    measurement_set = models.ForeignKey("clients.MeasurementSet", models.SET_NULL, null=True, related_name="orders")
    design_notes = models.TextField(default="")
    deadline = models.DateField()
    status = models.CharField(max_length=13, choices=OrderStatus, default=OrderStatus.DRAFT)
    # Null unless the status is confirmed or in_production.
    current_stage = models.CharField(max_length=10, choices=Stage, null=True)
    discount = build_amount_field(default=Decimal(0))
    prices_include_gst = models.BooleanField(default=False)
    total = build_amount_field(default=Decimal(0))
    # Payments minus refunds, without void entries.
    paid_total = build_amount_field(default=Decimal(0))
    # The invoice that is not void. It is stored here so that an index can list the orders without one.
    invoice_id = models.UUIDField(null=True)
    # Incremented by every patch that contains lines, discount or prices_include_gst.
    version = models.PositiveIntegerField(default=1)
    tracking_token = models.CharField(max_length=22, unique=True, null=True, default=generate_tracking_token)
    advance_decision = models.CharField(max_length=8, choices=AdvanceDecision, null=True)
    created_by = build_member_field()
    confirmed_at = models.DateTimeField(null=True)
    ready_at = models.DateTimeField(null=True)
    delivered_at = models.DateTimeField(null=True)
    cancelled_at = models.DateTimeField(null=True)
    # Keeps the order in the phones' working set, so changes to its tasks, invoices and payments set it too.
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["boutique", "number"], name="order_number_unique_per_boutique")]
        indexes = [
            models.Index(fields=["boutique", "deadline", "number"]),
            models.Index(fields=["boutique", "status", "deadline", "number"]),
            models.Index(fields=["boutique", "status", "number"]),
            models.Index(
                fields=["boutique", "status", "number"], condition=models.Q(invoice_id=None), name="order_not_invoiced"
            ),
        ]

    @property
    def balance(self) -> Decimal:
        """Negative when a refund is due."""
        return self.total - self.paid_total

    @property
    def tracking_url(self) -> str | None:
        return f"{settings.PUBLIC_URL}/track/{self.tracking_token}" if self.tracking_token else None

    @property
    def sketch_urls(self) -> list[str]:
        return [f"/orders/{self.id}/sketches/{sketch.id}" for sketch in self.sketch_list]

    # OrderViewSet prefetches into these two lists, which saves building four querysets per order of a page.
    # They do not follow later writes, so services use lines and sketches.
    @cached_property
    def line_list(self) -> list["OrderLine"]:
        return list(self.lines.all())

    @cached_property
    def sketch_list(self) -> list["Sketch"]:
        return list(self.sketches.all())


class LineKind(models.TextChoices):
    SERVICE = "service"
    ITEM = "item"


class OrderLine(models.Model):
    order = models.ForeignKey(Order, models.CASCADE, related_name="lines")
    kind = models.CharField(max_length=7, choices=LineKind)
    item = models.ForeignKey("inventory.Item", models.RESTRICT, null=True, related_name="order_lines")
    description = models.CharField(max_length=MAX_NAME_LENGTH)
    qty = build_quantity_field()
    # The item's unit. A service is counted in pieces.
    unit = models.CharField(max_length=2, choices=ItemUnit, default=ItemUnit.PIECE)
    unit_price = build_amount_field()
    hsn_sac = models.CharField(max_length=8, default="")
    gst_rate = models.PositiveSmallIntegerField()
    client_supplied = models.BooleanField(default=False)

    class Meta:
        ordering = ["id"]
        constraints = [models.CheckConstraint(condition=models.Q(qty__gt=0), name="order_line_qty_positive")]


def build_sketch_path(sketch: "Sketch", filename: str) -> str:
    return f"sketches/{sketch.boutique_id}/{sketch.id}.jpg"


class Sketch(BoutiqueRecord):
    order = models.ForeignKey(Order, models.CASCADE, related_name="sketches")
    file = models.FileField(upload_to=build_sketch_path, max_length=120)

    class Meta:
        ordering = ["created_at"]


class TaskStatus(models.TextChoices):
    TODO = "todo"
    STARTED = "started"
    DONE = "done"


class Task(BoutiqueRecord):
    resource_name = "tasks"

    order = models.ForeignKey(Order, models.CASCADE, related_name="tasks", db_index=False)
    stage = models.CharField(max_length=10, choices=Stage)
    assignee = models.ForeignKey("accounts.Member", models.RESTRICT, null=True, related_name="+")
    due_date = models.DateField(null=True)
    status = models.CharField(max_length=7, choices=TaskStatus, default=TaskStatus.TODO)
    is_skipped = models.BooleanField(default=False)
    # The alteration that reopened the task.
    note = models.TextField(default="")
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["order", "stage"], name="task_stage_unique_per_order")]
        indexes = [models.Index(fields=["boutique", "created_at"])]
