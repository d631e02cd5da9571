"""Self-contained HTML documents, which the app prints to PDF."""

from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404, render
from rest_framework.request import Request

from billing.views import InvoiceViewSet
from core.endpoints import Endpoint
from core.roles import Permission
from core.views import ApiView
from documents import contexts
from orders.views import OrderViewSet


class InvoiceDocumentView(ApiView):
    @Endpoint(Permission.INVOICES_READ, media_type="text/html")
    def get(self, request: Request, id: UUID) -> HttpResponse:
        """Render the invoice for A4, with its current payments and balance."""
        invoice = get_object_or_404(InvoiceViewSet.get_visible_records(self.member), id=id)
        return render(request, "documents/invoice.html", contexts.build_invoice_context(invoice))


class OrderSlipView(ApiView):
    @Endpoint(Permission.PRICES_READ, media_type="text/html")
    def get(self, request: Request, id: UUID) -> HttpResponse:
        """Render the client's order slip for A4: garment, deadline, advance and balance."""
        order = get_object_or_404(OrderViewSet.get_visible_records(self.member), id=id)
        return render(request, "documents/slip.html", contexts.build_slip_context(order))


class JobCardView(ApiView):
    @Endpoint(Permission.ORDERS_READ, media_type="text/html")
    def get(self, request: Request, id: UUID) -> HttpResponse:
        """Render the worker's job card for A4. It contains no prices or contact details."""
        order = get_object_or_404(OrderViewSet.get_visible_records(self.member), id=id)
        return render(request, "documents/job_card.html", contexts.build_job_card_context(order))
