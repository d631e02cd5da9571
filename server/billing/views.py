from uuid import UUID

from rest_framework.decorators import action
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from billing import invoices, payments, serializers
from billing.models import Invoice, Payment
from billing.upi import build_invoice_upi_request
from core.endpoints import Endpoint
from core.errors import ConflictError
from core.roles import Permission
from core.serializers import ReasonSerializer
from core.views import ResourceViewSet


class InvoiceViewSet(ResourceViewSet):
    model = Invoice
    serializer_class = serializers.InvoiceSerializer
    filter_serializer_class = serializers.InvoiceFilterSerializer
    read_permission = Permission.INVOICES_READ
    ordering = ("-sequence",)

    @Endpoint(Permission.INVOICES_ISSUE, request=serializers.InvoiceInputSerializer, status=201)
    def create(self, request: Request) -> Response:
        """Issue the order's invoice with the next number. Earlier payments on the order count toward it."""
        return self.commit_write(lambda: invoices.issue_invoice(self.member, self.parse_body()))

    @action(["post"], detail=True)
    @Endpoint(Permission.INVOICES_VOID, request=ReasonSerializer)
    def void(self, request: Request, id: UUID) -> Response:
        """Void the invoice. Its number is never reused, and its payments stay on the order."""
        return self.commit_write(lambda: invoices.void_invoice(self.member, self.get_record(id), **self.parse_body()))

    @action(["get"], detail=True, url_path="upi-qr")
    @Endpoint(Permission.INVOICES_READ, response=serializers.UpiQrSerializer)
    def get_upi_qr(self, request: Request, id: UUID) -> Response:
        """Return a UPI request for the balance. Fails with 404 no_upi_id or 409 nothing_due."""
        invoice = self.get_record(id)
        if not invoice.boutique.upi_id:
            raise NotFound("the boutique's upiId is not set", "no_upi_id")
        if invoice.balance <= 0:
            raise ConflictError("nothing_due", f"invoice_id={invoice.id} has balance {invoice.balance}")
        return self.build_response(build_invoice_upi_request(invoice))


class PaymentViewSet(ResourceViewSet):
    model = Payment
    serializer_class = serializers.PaymentSerializer
    filter_serializer_class = serializers.PaymentFilterSerializer
    read_permission = Permission.PAYMENTS_READ
    ordering = ("-at", "-created_at", "id")

    @Endpoint(Permission.PAYMENTS_RECORD, request=serializers.PaymentInputSerializer, status=201)
    def create(self, request: Request) -> Response:
        """Record a payment up to the balance, or, with payments.refund, a refund up to the net amount paid."""
        return self.commit_write(lambda: payments.record_payment(self.member, self.parse_body()))

    @action(["post"], detail=True)
    @Endpoint(Permission.PAYMENTS_VOID, request=ReasonSerializer)
    def void(self, request: Request, id: UUID) -> Response:
        """Void a mistaken entry, unless that takes the net amount paid below 0 or above the order's total."""
        return self.commit_write(lambda: payments.void_payment(self.member, self.get_record(id), **self.parse_body()))
