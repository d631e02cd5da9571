"""The CSV exports of clients, payments and purchases. A void record is listed and marked, without amounts."""

from collections.abc import Iterator

from accounts.models import Member
from billing.models import Payment, PaymentKind, PaymentMethod
from clients.models import Client
from core.gst import STATE_NAMES
from purchases.models import Purchase
from reports.csv_stream import BATCH_SIZE, Row
from reports.date_range import DateRange

CLIENTS_HEADER = ("Name", "Phone", "Email", "State", "Address", "GSTIN", "Preferences", "Notes", "Added")
PAYMENTS_HEADER = (
    *("Date", "Status", "Type", "Advance", "Client", "Order number", "Invoice number", "Method"),
    *("Amount", "Void reason"),
)
PURCHASES_HEADER = (
    *("Date", "Status", "Vendor", "Vendor GSTIN", "Bill number"),
    *("Cost before GST", "GST", "Total", "Void reason"),
)


def generate_client_rows(member: Member) -> Iterator[Row]:
    clients = Client.objects.filter(boutique_id=member.boutique_id, is_deleted=False).order_by("search_text", "id")
    for client in clients.iterator(BATCH_SIZE):
        yield (
            client.name,
            client.phone,
            client.email,
            STATE_NAMES.get(client.state_code),
            client.address,
            client.gstin,
            client.preferences,
            client.notes,
            client.created_at,
        )


def generate_payment_rows(member: Member, date_range: DateRange) -> Iterator[Row]:
    """Yield one row per payment. A refund has a negative amount, so the column sums to the amount collected."""
    payments = (
        Payment.objects.filter(date_range.build_date_filter("at"), boutique_id=member.boutique_id)
        .order_by("at", "created_at")
        .values(
            *("at", "kind", "is_advance", "method", "amount", "voided_at", "void_reason"),
            *("order__client__name", "order__number", "invoice__number"),
        )
    )
    for payment in payments.iterator(BATCH_SIZE):
        amount = -payment["amount"] if payment["kind"] == PaymentKind.REFUND else payment["amount"]
        yield (
            payment["at"],
            "Void" if payment["voided_at"] else "Recorded",
            PaymentKind(payment["kind"]).label,
            payment["is_advance"],
            payment["order__client__name"],
            payment["order__number"],
            payment["invoice__number"],
            PaymentMethod(payment["method"]).label,
            None if payment["voided_at"] else amount,
            payment["void_reason"],
        )


def generate_purchase_rows(member: Member, date_range: DateRange) -> Iterator[Row]:
    purchases = (
        Purchase.objects.filter(date_range.build_date_filter("date"), boutique_id=member.boutique_id)
        .order_by("date", "created_at")
        .select_related("vendor")
    )
    for purchase in purchases.iterator(BATCH_SIZE):
        amounts = (purchase.cost, purchase.total - purchase.cost, purchase.total)
        yield (
            purchase.date,
            "Void" if purchase.voided_at else "Recorded",
            purchase.vendor.name,
            purchase.vendor.gstin,
            purchase.bill_number,
            *((None, None, None) if purchase.voided_at else amounts),
            purchase.void_reason,
        )
