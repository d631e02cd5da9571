from decimal import Decimal

from django.db import models

from core.limits import MAX_NAME_LENGTH
from core.models import BoutiqueRecord, build_amount_field, build_member_field, build_quantity_field


class ItemCategory(models.TextChoices):
    FABRIC = "fabric"
    TRIM = "trim"
    READYMADE = "readymade"
    OTHER = "other"


class ItemUnit(models.TextChoices):
    METRE = "m"
    PIECE = "pc"


class Item(BoutiqueRecord):
    resource_name = "items"

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    category = models.CharField(max_length=9, choices=ItemCategory)
    unit = models.CharField(max_length=2, choices=ItemUnit)
    on_hand = build_quantity_field(default=Decimal(0))
    reserved = build_quantity_field(default=Decimal(0))
    low_stock_at = build_quantity_field(default=Decimal(0))
    cost_price = build_amount_field(default=Decimal(0))
    # The cost price last typed by a user, which returns when every purchase of the item is void.
    entered_cost_price = build_amount_field(default=Decimal(0))
    sell_price = build_amount_field(default=Decimal(0))
    hsn_sac = models.CharField(max_length=8, default="")
    gst_rate = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(reserved__gte=0, reserved__lte=models.F("on_hand")),
                name="item_reserved_within_on_hand",
            )
        ]

    @property
    def available(self) -> Decimal:
        return self.on_hand - self.reserved


class StockMoveReason(models.TextChoices):
    PURCHASE = "purchase"
    RESERVE = "reserve"
    RELEASE = "release"
    CONSUME = "consume"
    ADJUST = "adjust"


# The moves that sum to Item.on_hand and to Item.reserved.
ON_HAND_REASONS = (StockMoveReason.PURCHASE, StockMoveReason.ADJUST, StockMoveReason.CONSUME)
RESERVATION_REASONS = (StockMoveReason.RESERVE, StockMoveReason.RELEASE, StockMoveReason.CONSUME)


class StockMove(BoutiqueRecord):
    """A signed quantity change. Release and consume moves, and the purchase moves of a void, are negative."""

    item = models.ForeignKey(Item, models.CASCADE, related_name="moves", db_index=False)
    qty = build_quantity_field()
    reason = models.CharField(max_length=8, choices=StockMoveReason)
    # The id of the order or purchase that caused the move.
    ref_id = models.UUIDField(null=True, db_index=True)
    note = models.TextField(default="")
    by = build_member_field()

    class Meta:
        indexes = [
            # The list query also filters by boutique; without that column SQLite prefers the second index.
            models.Index(fields=["item", "boutique", "created_at"]),
            models.Index(fields=["boutique", "created_at"]),
        ]
