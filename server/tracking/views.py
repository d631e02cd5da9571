"""The customer's read-only pages. The token in the path is their only credential."""

import secrets
from typing import Any

from django.http import HttpResponse
from django.shortcuts import render
from rest_framework.request import Request

from billing.balances import find_live_invoice
from core.endpoints import Access, Endpoint
from core.views import ApiView
from documents.contexts import build_invoice_context
from orders.models import Order
from tracking.contexts import build_order_context


class TrackingView(ApiView):
    authentication_classes = ()

    @Endpoint(Access.PUBLIC, media_type="text/html")
    def get(self, request: Request, token: str) -> HttpResponse:
        """Render the customer's page for an order: progress, deadline, next appointment and balance."""
        order = _find_order(token)
        if order is None:
            return _render_page(request, "tracking/not_found.html", {}, status=404)
        return _render_page(request, "tracking/order.html", build_order_context(order))


class TrackingInvoiceView(ApiView):
    authentication_classes = ()

    @Endpoint(Access.PUBLIC, media_type="text/html")
    def get(self, request: Request, token: str) -> HttpResponse:
        """Render the order's live invoice for the customer."""
        order = _find_order(token)
        invoice = order and find_live_invoice(order)
        if invoice is None:
            return _render_page(request, "tracking/not_found.html", {"order": order}, status=404)
        return _render_page(request, "documents/invoice.html", build_invoice_context(invoice))


def _find_order(token: str) -> Order | None:
    return Order.objects.select_related("boutique", "client").filter(tracking_token=token).first()


def _render_page(request: Request, template_name: str, context: dict[str, Any], status: int = 200) -> HttpResponse:
    """SecurityMiddleware adds the Referrer-Policy header."""
    csp_nonce = secrets.token_urlsafe(16)
    response = render(request, template_name, {**context, "csp_nonce": csp_nonce}, status=status)
    response["Content-Security-Policy"] = (
        f"default-src 'none'; style-src 'nonce-{csp_nonce}'; img-src data:; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    )
    response["Cache-Control"] = "no-store"
    response["X-Robots-Tag"] = "noindex, nofollow"
    return response
