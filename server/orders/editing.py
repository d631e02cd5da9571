"""Order patches. What a patch may contain depends on the order's status and the member's role."""

from typing import Any

from accounts.models import Member
from clients.models import Client
from core.errors import ConflictError, FieldError
from core.roles import Permission
from orders import services
from orders.models import Order, OrderStatus
from orders.pricing import calculate_checked_total
from orders.tasks import clamp_due_dates
from orders.transitions import keep_advance

PRICING_FIELDS = frozenset({"lines", "discount", "prices_include_gst"})
# A price correction leaves these line fields as they were delivered.
DELIVERED_LINE_FIELDS = ("kind", "item", "description", "qty", "client_supplied")


def update_order(member: Member, order: Order, changes: dict[str, Any]) -> Order:
    base_version = changes.pop("base_version", order.version)
    entered_on = changes.pop("entered_on", None)
    if "advance_decision" in changes:
        if len(changes) > 1:
            raise FieldError("advanceDecision", "not_combinable", "advanceDecision must be the only changed field")
        keep_advance(member, order)
        return order

    _check_editable(member, order, changes)
    has_pricing_fields = not PRICING_FIELDS.isdisjoint(changes)
    if has_pricing_fields:
        services.check_no_live_invoice(order)
        if base_version != order.version:
            raise ConflictError("stale_version", f"baseVersion {base_version} is not version {order.version}")
        changes["version"] = order.version + 1
    if changes.get("deadline", order.deadline) != order.deadline:
        services.check_deadline(changes["deadline"], entered_on)
    client = changes.get("client", order.client)
    is_client_changed = client != order.client
    if is_client_changed:
        _check_client_replaceable(order, client)
    services.check_measurement_set(changes.get("measurement_set", order.measurement_set), client)

    _apply_changes(member, order, changes)
    if has_pricing_fields or is_client_changed:
        services.touch_order(order, {"total": calculate_checked_total(order)})
    return order


def _apply_changes(member: Member, order: Order, changes: dict[str, Any]) -> None:
    if "lines" in changes:
        services.replace_lines(order, changes.pop("lines"))
        if order.status not in (OrderStatus.DRAFT, OrderStatus.DELIVERED):
            services.reserve_stock(member, order)
    if "measurement_set" in changes:
        # The previous set, and then the new one.
        services.log_measurement_set(order)
        order.measurement_set = changes["measurement_set"]
        services.log_measurement_set(order)
    services.touch_order(order, changes)
    if "deadline" in changes:
        clamp_due_dates(order)


def _check_editable(member: Member, order: Order, changes: dict[str, Any]) -> None:
    if order.status != OrderStatus.DELIVERED:
        member.check_permission(Permission.ORDERS_WRITE)
        services.check_open(order)
    elif not (member.has_permission(Permission.INVOICES_VOID) and _is_price_correction(order, changes)):
        raise services.build_status_error(order)


def _is_price_correction(order: Order, changes: dict[str, Any]) -> bool:
    if not PRICING_FIELDS.issuperset(changes):
        return False
    if "lines" not in changes:
        return True
    saved_lines = [[getattr(line, name) for name in DELIVERED_LINE_FIELDS] for line in order.lines.all()]
    return saved_lines == [[line[name] for name in DELIVERED_LINE_FIELDS] for line in changes["lines"]]


def _check_client_replaceable(order: Order, client: Client) -> None:
    if order.status != OrderStatus.DRAFT or order.payments.exists() or order.appointments.exists():
        message = f"only a draft without payments or appointments can move to client_id={client.id}"
        raise FieldError("clientId", "client_locked", message)
