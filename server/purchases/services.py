from collections.abc import Iterable
from decimal import Decimal
from typing import Any

from django.utils import timezone

from accounts.models import Member
from core.changes import log_changes, update_record
from core.errors import FieldError
from core.limits import MAX_AMOUNT
from core.money import ZERO, round_to_paise
from inventory.models import Item, StockMoveReason
from inventory.services import check_on_hand_limit, check_removable, record_stock_move, sum_quantities
from purchases.models import Purchase, PurchaseLine, Vendor


def create_vendor(member: Member, fields: dict[str, Any]) -> Vendor:
    vendor = Vendor.objects.create(boutique_id=member.boutique_id, **fields)
    log_changes(vendor)
    return vendor


def update_vendor(vendor: Vendor, changes: dict[str, Any]) -> Vendor:
    update_record(vendor, changes)
    return vendor


def create_purchase(member: Member, fields: dict[str, Any]) -> Purchase:
    line_fields = fields.pop("lines")
    purchase = Purchase(boutique_id=member.boutique_id, created_by=member, **fields)
    if purchase.date > timezone.localdate():
        raise FieldError("date", "future_date", f"date={purchase.date} is after the current date in India time")
    lines = [PurchaseLine(purchase=purchase, **line) for line in line_fields]
    purchase.cost = sum((line.cost for line in lines), ZERO)
    purchase.total = purchase.cost + sum(round_to_paise(line.cost * line.gst_rate / 100) for line in lines)
    if purchase.total > MAX_AMOUNT:
        raise FieldError("lines", "total_too_large", f"total {purchase.total} exceeds {MAX_AMOUNT}")
    quantities = sum_quantities((line.item, line.qty) for line in lines)
    for index, line in enumerate(lines):
        check_on_hand_limit(line.item, quantities[line.item], f"lines.{index}.qty")

    purchase.save(force_insert=True)
    PurchaseLine.objects.bulk_create(lines)
    log_changes(purchase)
    for item, qty in quantities.items():
        record_stock_move(member, item, qty, StockMoveReason.PURCHASE, ref_id=purchase.id)
    _update_cost_prices(quantities)
    _add_to_vendor_totals(purchase.vendor, purchase.total, purchase.cost)
    return purchase


def void_purchase(member: Member, purchase: Purchase, reason: str) -> Purchase:
    """Reverse the purchase's stock and its share of the vendor's totals. A repeated call changes nothing."""
    if purchase.voided_at:
        return purchase
    quantities = sum_quantities((line.item, line.qty) for line in purchase.lines.select_related("item"))
    check_removable(quantities)

    update_record(purchase, {"voided_at": timezone.now(), "voided_by": member, "void_reason": reason})
    for item, qty in quantities.items():
        record_stock_move(member, item, -qty, StockMoveReason.PURCHASE, ref_id=purchase.id, note=reason)
    _update_cost_prices(quantities)
    _add_to_vendor_totals(purchase.vendor, -purchase.total, -purchase.cost)
    return purchase


def _update_cost_prices(items: Iterable[Item]) -> None:
    """Set each cost price from the latest purchase that is not void, so a backdated bill does not replace it."""
    for item in items:
        lines = PurchaseLine.objects.filter(item=item, purchase__voided_at=None)
        latest_line = lines.order_by("purchase__date", "id").last()
        update_record(item, {"cost_price": latest_line.unit_cost if latest_line else item.entered_cost_price})


def _add_to_vendor_totals(vendor: Vendor, total: Decimal, cost: Decimal) -> None:
    update_record(vendor, {"total_spent": vendor.total_spent + total, "total_cost": vendor.total_cost + cost})
