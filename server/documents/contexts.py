"""Template contexts of the printed documents."""

import logging
from base64 import b64encode
from collections.abc import Iterator
from typing import Any

import segno
from django.db.models import QuerySet

from billing.models import Invoice
from billing.upi import build_invoice_upi_request
from core.gst import UTGST_STATE_CODES
from core.money import ZERO
from core.totals import calculate_line_value
from orders.models import Order, OrderStatus
from orders.stages import sort_by_stage

logger = logging.getLogger(__name__)


def build_invoice_context(invoice: Invoice) -> dict[str, Any]:
    return {
        "invoice": invoice,
        "seller": invoice.seller,
        "title": "Tax Invoice" if invoice.seller["gstin"] else "Invoice",
        "document_number": invoice.number,
        "is_interstate": invoice.place_of_supply_state != invoice.seller["state_code"],
        "state_tax_label": "UTGST" if invoice.place_of_supply_state in UTGST_STATE_CODES else "SGST",
        "has_tax_table": invoice.seller["gstin"] or any(tax["gst_rate"] for tax in invoice.taxes),
        "payments": _filter_live_payments(invoice.payments.all()),
        "paid_total": invoice.paid_total,
        "balance": invoice.balance,
        "refund_due": -invoice.balance,
        "upi": build_invoice_upi_request(invoice),
    }


def build_slip_context(order: Order) -> dict[str, Any]:
    line_values = [(line, calculate_line_value(line)) for line in order.lines.all()]
    subtotal = sum((value for _, value in line_values), ZERO)
    has_gst = any(line.gst_rate for line, value in line_values if value)
    return {
        "order": order,
        "seller": order.boutique,
        "title": "Estimate" if order.status == OrderStatus.DRAFT else "Order slip",
        "document_number": f"#{order.number}",
        "line_values": line_values,
        "subtotal": subtotal,
        "adjustment": order.total - (subtotal - order.discount),
        "adjustment_label": "GST and round off" if has_gst and not order.prices_include_gst else "Round off",
        "has_included_gst": has_gst and order.prices_include_gst,
        "payments": _filter_live_payments(order.payments.all()),
        "paid_total": order.paid_total,
        "balance": order.balance,
        "refund_due": -order.balance,
        "tracking_qr_data_uri": order.tracking_url and segno.make_qr(order.tracking_url).png_data_uri(scale=8),
    }


def build_job_card_context(order: Order) -> dict[str, Any]:
    measurement_set = order.measurement_set
    return {
        "order": order,
        "seller": {"name": order.boutique.name},
        "title": "Job card",
        "document_number": f"#{order.number}",
        "measurement_set": measurement_set,
        # A template would resolve values.items to a measurement that is named "items".
        "measurements": list(measurement_set.values.items()) if measurement_set else [],
        "tasks": sort_by_stage(order.tasks.select_related("assignee")),
        "sketch_data_uris": list(_generate_sketch_data_uris(order)),
    }


def _filter_live_payments(payments: QuerySet) -> QuerySet:
    return payments.filter(voided_at=None).order_by("at", "created_at")


def _generate_sketch_data_uris(order: Order) -> Iterator[str]:
    for sketch in order.sketches.all():
        try:
            with sketch.file.open("rb") as file:
                content = file.read()
        except FileNotFoundError:
            # A concurrent request can delete the file after the sketch's row was read.
            logger.warning("sketch file %s is missing and was left out of the job card", sketch.file.name)
        else:
            yield f"data:image/jpeg;base64,{b64encode(content).decode()}"
