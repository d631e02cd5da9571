from decimal import Decimal

from core.errors import FieldError
from core.limits import MAX_AMOUNT
from core.money import ZERO
from core.totals import Totals, calculate_line_value, calculate_totals
from orders.models import Order


def get_default_place_of_supply(order: Order) -> str:
    return order.client.state_code or order.boutique.state_code


def calculate_order_totals(order: Order, place_of_supply_state: str | None = None) -> Totals:
    supply_state = place_of_supply_state or get_default_place_of_supply(order)
    return calculate_totals(
        list(order.lines.all()),
        discount=order.discount,
        prices_include_gst=order.prices_include_gst,
        is_interstate=supply_state != order.boutique.state_code,
    )


def calculate_checked_total(order: Order) -> Decimal:
    """Return the total of order, after checking its discount and the amount limit."""
    subtotal = sum((calculate_line_value(line) for line in order.lines.all()), ZERO)
    if order.discount > subtotal:
        message = f"discount {order.discount} exceeds the lines' sum {subtotal}"
        raise FieldError("discount", "discount_exceeds_subtotal", message)
    total = calculate_order_totals(order).total
    if total > MAX_AMOUNT:
        raise FieldError("lines", "total_too_large", f"total {total} exceeds {MAX_AMOUNT}")
    return total
