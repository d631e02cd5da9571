from decimal import Decimal

from django.db import models

from core.limits import MAX_NAME_LENGTH
from core.models import BoutiqueRecord, build_amount_field, build_member_field, build_quantity_field
from core.money import round_to_paise


class Vendor(BoutiqueRecord):
    resource_name = "vendors"

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    phone = models.CharField(max_length=16, null=True)
    gstin = models.CharField(max_length=15, null=True)
    notes = models.TextField(default="")
    # Sums over all purchases that are not void, with and without GST.
    total_spent = build_amount_field(default=Decimal(0))
    total_cost = build_amount_field(default=Decimal(0))


class Purchase(BoutiqueRecord):
    resource_name = "purchases"

    vendor = models.ForeignKey(Vendor, models.RESTRICT, related_name="purchases", db_index=False)
    date = models.DateField()
    bill_number = models.CharField(max_length=MAX_NAME_LENGTH, default="")
    # The cost before GST.
    cost = build_amount_field()
    total = build_amount_field()
    created_by = build_member_field()
    voided_at = models.DateTimeField(null=True)
    voided_by = build_member_field(null=True)
    void_reason = models.TextField(default="")

    class Meta:
        indexes = [
            models.Index(fields=["boutique", "date", "created_at"]),
            models.Index(fields=["vendor", "boutique", "date", "created_at"]),
        ]


class PurchaseLine(models.Model):
    purchase = models.ForeignKey(Purchase, models.CASCADE, related_name="lines")
    item = models.ForeignKey("inventory.Item", models.RESTRICT, related_name="+")
    qty = build_quantity_field()
    unit_cost = build_amount_field()
    gst_rate = models.PositiveSmallIntegerField(default=0)

    class Meta:
        ordering = ["id"]
        constraints = [models.CheckConstraint(condition=models.Q(qty__gt=0), name="purchase_line_qty_positive")]

    @property
    def cost(self) -> Decimal:
        """The line's cost before GST."""
        return round_to_paise(self.qty * self.unit_cost)
