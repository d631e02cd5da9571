"""The customer page's template context. It holds no measurements, notes or staff names."""

from dataclasses import dataclass
from typing import Any

from django.utils import timezone

from appointments.models import AppointmentStatus
from billing.balances import find_live_invoice
from billing.models import Invoice
from billing.upi import UpiRequest, build_invoice_upi_request, build_upi_request
from orders.models import Order, OrderStatus, Stage, TaskStatus
from orders.stages import sort_by_stage

_STAGE_DESCRIPTIONS = {
    Stage.SOURCING: "Gathering fabric and trims",
    Stage.CUTTING: "Cutting to your size",
    Stage.STITCHING: "Sewing it together",
    Stage.EMBROIDERY: "Adding the detail",
    Stage.FINISHING: "Final touches",
}

_STATUS_LABELS = {
    OrderStatus.DRAFT: "Not confirmed yet",
    OrderStatus.CONFIRMED: "Confirmed",
    OrderStatus.IN_PRODUCTION: "Being made",
    OrderStatus.READY: "Ready",
    OrderStatus.DELIVERED: "Delivered",
    OrderStatus.CANCELLED: "Cancelled",
}


@dataclass(frozen=True)
class ProgressStep:
    label: str
    description: str
    status: str


def build_order_context(order: Order) -> dict[str, Any]:
    invoice = find_live_invoice(order)
    upcoming_appointments = order.appointments.filter(status=AppointmentStatus.SCHEDULED, start__gte=timezone.now())
    return {
        "order": order,
        "boutique": order.boutique,
        "status_label": _STATUS_LABELS[order.status],
        "is_past_deadline": order.deadline < timezone.localdate(),
        "steps": _build_steps(order),
        "appointment": upcoming_appointments.order_by("start").first(),
        "invoice": invoice,
        "refund_due": -order.balance,
        "upi": _build_upi_request(order, invoice),
    }


def _build_steps(order: Order) -> list[ProgressStep]:
    if order.status not in (OrderStatus.CONFIRMED, OrderStatus.IN_PRODUCTION, OrderStatus.READY):
        return []
    tasks = sort_by_stage(order.tasks.filter(is_skipped=False))
    # Finishing makes an order ready even if staff did not record the earlier stages.
    is_ready = order.status == OrderStatus.READY
    return [
        ProgressStep(
            task.get_stage_display(), _STAGE_DESCRIPTIONS[task.stage], TaskStatus.DONE if is_ready else task.status
        )
        for task in tasks
    ]


def _build_upi_request(order: Order, invoice: Invoice | None) -> UpiRequest | None:
    if order.status in (OrderStatus.DRAFT, OrderStatus.CANCELLED):
        return None
    if invoice:
        return build_invoice_upi_request(invoice)
    return build_upi_request(order.boutique, order.balance, f"Order {order.number}")
