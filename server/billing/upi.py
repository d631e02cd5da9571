"""UPI payment requests, as a deep link and as its QR code."""

from dataclasses import dataclass
from decimal import Decimal
from urllib.parse import quote, urlencode

import segno

from accounts.models import Boutique
from billing.models import Invoice


@dataclass(frozen=True)
class UpiRequest:
    upi_id: str
    uri: str
    qr_data_uri: str


def build_upi_request(boutique: Boutique, amount: Decimal, note: str) -> UpiRequest | None:
    """Return None if boutique has no UPI id or amount is not positive."""
    if not boutique.upi_id or amount <= 0:
        return None
    parameters = {"pa": boutique.upi_id, "pn": boutique.name, "am": f"{amount:.2f}", "cu": "INR", "tn": note}
    # UPI apps expect a literal "@" in pa, and do not decode "+" as a space.
    uri = f"upi://pay?{urlencode(parameters, safe='@', quote_via=quote)}"
    return UpiRequest(boutique.upi_id, uri, segno.make_qr(uri).png_data_uri(scale=8))


def build_invoice_upi_request(invoice: Invoice) -> UpiRequest | None:
    return build_upi_request(invoice.boutique, invoice.balance, f"Invoice {invoice.number}")
