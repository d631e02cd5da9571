from decimal import Decimal

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from core.models import BoutiqueRecord, build_amount_field, build_member_field
from core.money import ZERO

# The limit in the GST invoice rules.
MAX_INVOICE_NUMBER_LENGTH = 16


class InvoiceStatus(models.TextChoices):
    UNPAID = "unpaid"
    PARTIAL = "partial"
    PAID = "paid"
    VOID = "void"


class Invoice(BoutiqueRecord):
    """A snapshot of the seller, buyer, lines and tax at the time of issue.

    The JSON columns hold the snake_case fields of InvoicePartySerializer, InvoiceLineSerializer and
    InvoiceTaxSerializer, with decimals as strings.
    """

    resource_name = "invoices"

    number = models.CharField(max_length=MAX_INVOICE_NUMBER_LENGTH)
    sequence = models.PositiveIntegerField()
    order = models.ForeignKey("orders.Order", models.RESTRICT, related_name="invoices")
    client = models.ForeignKey("clients.Client", models.RESTRICT, related_name="invoices")
    issued_at = models.DateTimeField()
    # The date of issued_at in India time.
    issued_on = models.DateField()
    issued_by = build_member_field()
    place_of_supply_state = models.CharField(max_length=2)
    seller = models.JSONField()
    buyer = models.JSONField()
    lines = models.JSONField(encoder=DjangoJSONEncoder)
    taxes = models.JSONField(encoder=DjangoJSONEncoder)
    discount = build_amount_field()
    prices_include_gst = models.BooleanField()
    taxable = build_amount_field()
    cgst = build_amount_field()
    sgst = build_amount_field()
    igst = build_amount_field()
    round_off = build_amount_field()
    total = build_amount_field()
    # The order's paid_total, kept current while the invoice is not void.
    paid_total = build_amount_field()
    status = models.CharField(max_length=7, choices=InvoiceStatus)
    voided_at = models.DateTimeField(null=True)
    voided_by = build_member_field(null=True)
    void_reason = models.TextField(default="")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["boutique", "sequence"], name="invoice_sequence_unique_per_boutique"),
            models.UniqueConstraint(fields=["order"], condition=models.Q(voided_at=None), name="one_live_invoice"),
        ]
        indexes = [
            models.Index(fields=["boutique", "issued_on"]),
            models.Index(fields=["boutique", "status", "sequence"]),
        ]

    @property
    def balance(self) -> Decimal:
        return ZERO if self.voided_at else self.total - self.paid_total


class PaymentMethod(models.TextChoices):
    CASH = "cash"
    UPI = "upi", "UPI"
    CARD = "card"
    BANK = "bank"


class PaymentKind(models.TextChoices):
    PAYMENT = "payment"
    REFUND = "refund"


class Payment(BoutiqueRecord):
    """Money received or returned. The amount is positive for both kinds."""

    resource_name = "payments"

    order = models.ForeignKey("orders.Order", models.RESTRICT, related_name="payments")
    invoice = models.ForeignKey(Invoice, models.RESTRICT, null=True, related_name="payments")
    kind = models.CharField(max_length=7, choices=PaymentKind, default=PaymentKind.PAYMENT)
    amount = build_amount_field()
    method = models.CharField(max_length=4, choices=PaymentMethod)
    at = models.DateField()
    is_advance = models.BooleanField()
    recorded_by = build_member_field()
    voided_at = models.DateTimeField(null=True)
    voided_by = build_member_field(null=True)
    void_reason = models.TextField(default="")

    class Meta:
        constraints = [models.CheckConstraint(condition=models.Q(amount__gt=0), name="payment_amount_positive")]
        indexes = [models.Index(fields=["boutique", "at"])]

    @property
    def signed_amount(self) -> Decimal:
        return -self.amount if self.kind == PaymentKind.REFUND else self.amount
