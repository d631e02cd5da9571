import pytest
import segno

from accounts.models import Boutique
from billing.tests.factories import issue_invoice, record_payment
from orders.tests.factories import create_confirmed_order
from tests.api_client import get_status_and_code
from tests.clock import freeze_clock


@pytest.fixture
def order(owner):
    Boutique.objects.update(name="Silk & Co", upi_id="silk@okhdfc")
    return create_confirmed_order(owner)


def test_upi_qr_encodes_balance_and_escaped_name(owner, order):
    record_payment(owner, order, 500)
    with freeze_clock(owner, "2027-01-10 11:30") as api:
        invoice = issue_invoice(api, order)

    upi = owner.get(f"/invoices/{invoice['id']}/upi-qr").json()

    expected_uri = "upi://pay?pa=silk@okhdfc&pn=Silk%20%26%20Co&am=550.00&cu=INR&tn=Invoice%20SB%2F26-27%2F0001"
    assert (upi["upiId"], upi["uri"]) == ("silk@okhdfc", expected_uri)
    assert upi["qrDataUri"] == segno.make_qr(expected_uri).png_data_uri(scale=8)


def test_upi_qr_returns_404_without_upi_id(owner):
    invoice = issue_invoice(owner, create_confirmed_order(owner))

    assert get_status_and_code(owner.get(f"/invoices/{invoice['id']}/upi-qr")) == (404, "no_upi_id")


def test_upi_qr_returns_409_for_paid_invoice(owner, order):
    record_payment(owner, order, 1050)

    assert get_status_and_code(owner.get(f"/invoices/{issue_invoice(owner, order)['id']}/upi-qr")) == (
        409,
        "nothing_due",
    )


def test_upi_qr_returns_409_for_void_invoice(owner, order):
    invoice = owner.post_ok(f"/invoices/{issue_invoice(owner, order)['id']}/void", {"reason": "Wrong rate"})

    assert get_status_and_code(owner.get(f"/invoices/{invoice['id']}/upi-qr")) == (409, "nothing_due")
