from decimal import Decimal
from typing import Any

from django.utils import timezone

from accounts.models import Member
from billing.balances import find_live_invoice, recalculate_paid_total
from billing.models import Payment, PaymentKind
from core.changes import log_changes, update_record
from core.errors import ConflictError, FieldError
from core.money import ZERO
from core.roles import Permission
from orders.models import Order, OrderStatus
from orders.services import build_status_error, check_client_not_deleted


def record_payment(member: Member, fields: dict[str, Any]) -> Payment:
    payment = Payment(boutique_id=member.boutique_id, recorded_by=member, **fields)
    order = payment.order
    is_refund = payment.kind == PaymentKind.REFUND
    if is_refund:
        member.check_permission(Permission.PAYMENTS_REFUND)
    if payment.at > timezone.localdate():
        raise FieldError("at", "future_date", f"at={payment.at} is after the current date in India time")
    check_client_not_deleted(order)
    if order.status == OrderStatus.CANCELLED and not is_refund:
        raise build_status_error(order)
    _check_amount(order, payment.amount, order.paid_total if is_refund else order.balance)

    payment.invoice = find_live_invoice(order)
    payment.is_advance = payment.invoice is None and not is_refund
    payment.save(force_insert=True)
    log_changes(payment)
    recalculate_paid_total(order)
    return payment


def void_payment(member: Member, payment: Payment, reason: str) -> Payment:
    if payment.voided_at:
        return payment
    order = payment.order
    check_client_not_deleted(order)
    if payment.kind == PaymentKind.REFUND:
        _check_amount(order, payment.amount, order.balance)
    elif payment.amount > order.paid_total:
        message = f"amount {payment.amount} exceeds paid_total {order.paid_total}; void the order's refund first"
        raise ConflictError("payment_refunded", message)

    update_record(payment, {"voided_at": timezone.now(), "voided_by": member, "void_reason": reason})
    recalculate_paid_total(order)
    return payment


def _check_amount(order: Order, amount: Decimal, max_amount: Decimal) -> None:
    if amount > max_amount:
        balance = f"{max(max_amount, ZERO):.2f}"
        message = f"amount {amount} exceeds balance {balance} for order_id={order.id}"
        raise ConflictError("overpayment", message, balance=balance)
