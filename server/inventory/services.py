"""Stock rules. Callers run inside a write transaction, whose lock serializes each check with its move."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from decimal import Decimal
from typing import Any
from uuid import UUID

from accounts.models import Member
from core.changes import log_changes, update_record
from core.errors import ConflictError, FieldError
from core.limits import MAX_QUANTITY
from inventory.models import ON_HAND_REASONS, RESERVATION_REASONS, Item, StockMove, StockMoveReason
from orders.models import Order, OrderStatus

_RESERVING_STATUSES = (OrderStatus.CONFIRMED, OrderStatus.IN_PRODUCTION, OrderStatus.READY)


def create_item(member: Member, fields: dict[str, Any]) -> Item:
    opening_qty = fields.pop("opening_qty")
    item = Item.objects.create(boutique_id=member.boutique_id, **_add_entered_cost_price(fields))
    log_changes(item)
    if opening_qty:
        record_stock_move(member, item, opening_qty, StockMoveReason.ADJUST, note="Opening stock")
    return item


def update_item(item: Item, changes: dict[str, Any]) -> Item:
    if changes.get("unit", item.unit) != item.unit and (item.moves.exists() or item.order_lines.exists()):
        raise FieldError("unit", "unit_in_use", f"item_id={item.id} has stock moves or order lines in {item.unit}")
    update_record(item, _add_entered_cost_price(changes))
    return item


def _add_entered_cost_price(fields: dict[str, Any]) -> dict[str, Any]:
    return {**fields, "entered_cost_price": fields["cost_price"]} if "cost_price" in fields else fields


def adjust_stock(member: Member, item: Item, qty: Decimal, note: str) -> Item:
    check_on_hand_limit(item, qty, "qty")
    check_removable({item: -qty})
    record_stock_move(member, item, qty, StockMoveReason.ADJUST, note=note)
    return item


def set_order_reservation(member: Member, order_id: UUID, quantities: dict[UUID, Decimal]) -> None:
    """Make the order's reservation equal quantities, which is keyed by item id. An empty dict releases it."""
    held = _get_order_reservation(order_id)
    items = Item.objects.filter(id__in={*quantities, *held}).order_by("name", "id")
    shortfalls = []
    for item in items:
        available_qty = item.available + held.get(item.id, 0)
        if quantities.get(item.id, 0) > available_qty:
            shortfalls.append(_build_shortfall(item, quantities[item.id], available_qty))
    if shortfalls:
        raise ConflictError("stock_shortfall", "requiredQty exceeds availableQty", shortfalls=shortfalls)

    for item in items:
        difference = quantities.get(item.id, Decimal(0)) - held.get(item.id, 0)
        if difference:
            reason = StockMoveReason.RESERVE if difference > 0 else StockMoveReason.RELEASE
            record_stock_move(member, item, difference, reason, ref_id=order_id)


def consume_order_reservation(member: Member, order_id: UUID) -> None:
    """Remove the order's reserved quantities from on-hand stock. A second call finds nothing to consume."""
    held = _get_order_reservation(order_id)
    for item in Item.objects.filter(id__in=held):
        record_stock_move(member, item, -held[item.id], StockMoveReason.CONSUME, ref_id=order_id)


def record_stock_move(
    member: Member, item: Item, qty: Decimal, reason: str, ref_id: UUID | None = None, note: str = ""
) -> None:
    """Apply the signed qty to item and append the move. No other function changes an item's quantities."""
    changes = {}
    if reason in ON_HAND_REASONS:
        changes["on_hand"] = item.on_hand + qty
    if reason in RESERVATION_REASONS:
        changes["reserved"] = item.reserved + qty
    update_record(item, changes)
    StockMove.objects.create(
        boutique_id=item.boutique_id, item=item, qty=qty, reason=reason, ref_id=ref_id, note=note, by=member
    )


def check_on_hand_limit(item: Item, added_qty: Decimal, field_path: str) -> None:
    if item.on_hand + added_qty > MAX_QUANTITY:
        message = f"onHand {item.on_hand + added_qty} would exceed {MAX_QUANTITY} for item_id={item.id}"
        raise FieldError(field_path, "stock_limit_exceeded", message)


def check_removable(quantities: Mapping[Item, Decimal]) -> None:
    """Refuse to remove more than is available, naming the orders that reserve the short items."""
    short_items = [item for item, qty in quantities.items() if qty > item.available]
    if not short_items:
        return
    orders = Order.objects.filter(
        status__in=_RESERVING_STATUSES, lines__item__in=short_items, lines__client_supplied=False
    )
    raise ConflictError(
        "stock_shortfall",
        "the quantity to remove exceeds availableQty",
        shortfalls=[_build_shortfall(item, quantities[item], item.available) for item in short_items],
        orderNumbers=sorted(set(orders.values_list("number", flat=True))),
    )


def sum_quantities[Key](pairs: Iterable[tuple[Key, Decimal]]) -> dict[Key, Decimal]:
    """Sum (key, qty) pairs by key, omitting keys that sum to zero."""
    totals: dict[Key, Decimal] = defaultdict(Decimal)
    for key, qty in pairs:
        totals[key] += qty
    return {key: total for key, total in totals.items() if total}


def _get_order_reservation(order_id: UUID) -> dict[UUID, Decimal]:
    moves = StockMove.objects.filter(ref_id=order_id, reason__in=RESERVATION_REASONS)
    return sum_quantities(moves.values_list("item_id", "qty"))


def _build_shortfall(item: Item, required_qty: Decimal, available_qty: Decimal) -> dict[str, str]:
    return {"itemId": str(item.id), "requiredQty": f"{required_qty:.3f}", "availableQty": f"{available_qty:.3f}"}
