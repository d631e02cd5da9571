from billing import serializers
from billing.models import Invoice, Payment
from core.roles import Permission
from core.views import ResourceViewSet


class InvoiceViewSet(ResourceViewSet):
    model = Invoice
    serializer_class = serializers.InvoiceSerializer
    read_permission = Permission.INVOICES_READ
    ordering = ("-sequence",)


class PaymentViewSet(ResourceViewSet):
    model = Payment
    serializer_class = serializers.PaymentSerializer
    read_permission = Permission.PAYMENTS_READ
    ordering = ("-at", "-created_at", "id")
