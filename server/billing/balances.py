"""The figures that are derived from an order's payments."""

from decimal import Decimal

from billing.models import Invoice, InvoiceStatus, Payment, PaymentKind
from core.changes import update_record
from core.money import ZERO
from orders.models import AdvanceDecision, Order, OrderStatus
from orders.services import touch_order


def find_live_invoice(order: Order) -> Invoice | None:
    return order.invoices.filter(voided_at=None).first()


def derive_invoice_status(total: Decimal, paid_total: Decimal) -> str:
    if paid_total >= total:
        return InvoiceStatus.PAID
    return InvoiceStatus.PARTIAL if paid_total else InvoiceStatus.UNPAID


def recalculate_paid_total(order: Order) -> None:
    """Update the order and its live invoice from the payments that are not void."""
    payments = list(order.payments.filter(voided_at=None))
    paid_total = sum((payment.signed_amount for payment in payments), ZERO)
    advance_decision = _derive_advance_decision(order, payments, paid_total)
    touch_order(order, {"paid_total": paid_total, "advance_decision": advance_decision})
    if invoice := find_live_invoice(order):
        update_record(invoice, {"paid_total": paid_total, "status": derive_invoice_status(invoice.total, paid_total)})


def _derive_advance_decision(order: Order, payments: list[Payment], paid_total: Decimal) -> str | None:
    if order.status != OrderStatus.CANCELLED:
        return None
    if paid_total:
        return AdvanceDecision.KEPT if order.advance_decision == AdvanceDecision.KEPT else AdvanceDecision.PENDING
    return AdvanceDecision.REFUNDED if any(payment.kind == PaymentKind.REFUND for payment in payments) else None
