"""Order status transitions. Repeating one succeeds and changes nothing, so stock moves exactly once."""

from typing import Any

from django.utils import timezone

from accounts.models import Member
from core.roles import Permission
from inventory.services import consume_order_reservation, set_order_reservation
from orders.models import AdvanceDecision, Order, OrderStatus, Stage
from orders.services import (
    build_status_error,
    check_no_live_invoice,
    check_open,
    log_measurement_set,
    reserve_stock,
    touch_order,
)
from orders.tasks import create_tasks


def confirm_order(member: Member, order: Order) -> Order:
    if order.status == OrderStatus.CANCELLED:
        raise build_status_error(order)
    if order.status != OrderStatus.DRAFT:
        return order
    reserve_stock(member, order)
    create_tasks(order)
    log_measurement_set(order)
    changes = {"status": OrderStatus.CONFIRMED, "current_stage": Stage.SOURCING, "confirmed_at": timezone.now()}
    touch_order(order, changes)
    return order


def deliver_order(member: Member, order: Order) -> Order:
    if order.status == OrderStatus.DELIVERED:
        return order
    if order.status in (OrderStatus.DRAFT, OrderStatus.CANCELLED):
        raise build_status_error(order)
    consume_order_reservation(member, order.id)
    touch_order(order, {"status": OrderStatus.DELIVERED, "current_stage": None, "delivered_at": timezone.now()})
    return order


def cancel_order(member: Member, order: Order, fields: dict[str, Any]) -> Order:
    has_advance = order.paid_total > 0
    if order.status != OrderStatus.CANCELLED:
        check_open(order)
        check_no_live_invoice(order)
        set_order_reservation(member, order.id, {})
        changes = {"status": OrderStatus.CANCELLED, "current_stage": None, "cancelled_at": timezone.now()}
        touch_order(order, {**changes, "advance_decision": AdvanceDecision.PENDING if has_advance else None})
    if has_advance and "advance_decision" in fields:
        keep_advance(member, order)
    return order


def keep_advance(member: Member, order: Order) -> None:
    member.check_permission(Permission.PAYMENTS_REFUND)
    if order.advance_decision not in (AdvanceDecision.PENDING, AdvanceDecision.KEPT):
        raise build_status_error(order)
    touch_order(order, {"advance_decision": AdvanceDecision.KEPT})
