from collections.abc import Iterable
from datetime import date
from typing import Any

from django.utils import timezone

from accounts.models import Boutique, Member
from billing.balances import derive_invoice_status
from billing.models import MAX_INVOICE_NUMBER_LENGTH, Invoice, InvoiceStatus
from clients.models import Client
from core.changes import log_changes, update_record
from core.errors import ConflictError
from core.totals import Totals
from orders.models import Order, OrderLine, OrderStatus
from orders.pricing import calculate_order_totals, get_default_place_of_supply
from orders.services import build_status_error, check_client_not_deleted, check_no_live_invoice, touch_order

FINANCIAL_YEAR_FIRST_MONTH = 4


def issue_invoice(member: Member, fields: dict[str, Any]) -> Invoice:
    order: Order = fields["order"]
    # member.boutique predates the write lock, so its next_invoice_no may be stale.
    boutique = Boutique.objects.get(id=member.boutique_id)
    _check_can_issue(boutique, order)
    place_of_supply_state = fields.get("place_of_supply_state") or get_default_place_of_supply(order)
    totals = calculate_order_totals(order, place_of_supply_state)
    issued_at = timezone.now()
    issued_on = timezone.localdate(issued_at)

    invoice = Invoice.objects.create(
        **{**fields, "place_of_supply_state": place_of_supply_state},
        boutique=boutique,
        number=build_invoice_number(boutique, issued_on),
        sequence=boutique.next_invoice_no,
        client=order.client,
        issued_at=issued_at,
        issued_on=issued_on,
        issued_by=member,
        seller=build_party_snapshot(boutique),
        buyer=build_party_snapshot(order.client),
        lines=build_line_snapshots(order.lines.all(), totals),
        taxes=[vars(rate_tax) for rate_tax in totals.rate_taxes],
        discount=order.discount,
        prices_include_gst=order.prices_include_gst,
        taxable=totals.taxable,
        cgst=totals.cgst,
        sgst=totals.sgst,
        igst=totals.igst,
        round_off=totals.round_off,
        total=totals.total,
        paid_total=order.paid_total,
        status=derive_invoice_status(totals.total, order.paid_total),
    )
    log_changes(invoice)
    update_record(boutique, {"next_invoice_no": invoice.sequence + 1})
    _link_payments(order, invoice)
    # A different place of supply rounds the tax differently, which can move the total by a rupee.
    touch_order(order, {"total": invoice.total, "invoice_id": invoice.id})
    return invoice


def void_invoice(member: Member, invoice: Invoice, reason: str) -> Invoice:
    if invoice.voided_at:
        return invoice
    check_client_not_deleted(invoice.order)
    update_record(
        invoice, {"status": InvoiceStatus.VOID, "voided_at": timezone.now(), "voided_by": member, "void_reason": reason}
    )
    _link_payments(invoice.order, None)
    # The invoice's place of supply may have moved the total by a rupee.
    touch_order(invoice.order, {"total": calculate_order_totals(invoice.order).total, "invoice_id": None})
    return invoice


def _check_can_issue(boutique: Boutique, order: Order) -> None:
    check_client_not_deleted(order)
    if order.status in (OrderStatus.DRAFT, OrderStatus.CANCELLED):
        raise build_status_error(order)
    check_no_live_invoice(order)
    if boutique.is_invoicing_held:
        raise ConflictError("invoicing_held", "nextInvoiceNo has not been confirmed since the database was restored")
    if all(line.client_supplied for line in order.lines.all()):
        raise ConflictError("no_charged_lines", f"order_id={order.id} has no line with clientSupplied=false")


def build_invoice_number(boutique: Boutique, issued_on: date) -> str:
    start_year = issued_on.year if issued_on.month >= FINANCIAL_YEAR_FIRST_MONTH else issued_on.year - 1
    financial_year = f"{start_year % 100:02}-{(start_year + 1) % 100:02}"
    number = f"{boutique.invoice_prefix}/{financial_year}/{boutique.next_invoice_no:04}"
    if len(number) > MAX_INVOICE_NUMBER_LENGTH:
        message = f"invoice number {number} exceeds {MAX_INVOICE_NUMBER_LENGTH} characters; shorten invoicePrefix"
        raise ConflictError("invoice_number_too_long", message)
    return number


def build_party_snapshot(party: Boutique | Client) -> dict[str, str | None]:
    return {name: getattr(party, name) for name in ("name", "address", "phone", "gstin", "state_code")}


def build_line_snapshots(lines: Iterable[OrderLine], totals: Totals) -> list[dict[str, Any]]:
    field_names = ("description", "hsn_sac", "qty", "unit", "unit_price", "gst_rate")
    return [
        {**{name: getattr(line, name) for name in field_names}, "taxable": taxable}
        for line, taxable in zip(lines, totals.line_taxables, strict=True)
        if not line.client_supplied
    ]


def _link_payments(order: Order, invoice: Invoice | None) -> None:
    order.payments.update(invoice=invoice)
    log_changes(*order.payments.all())
