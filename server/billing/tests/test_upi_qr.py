import pytest
import segno

from accounts.models import Boutique
from billing.tests.factories import issue_invoice, record_payment
from billing.tests.responses import get_failure
from orders.tests.factories import create_confirmed_order


@pytest.fixture
def order(boutique, owner):
    Boutique.objects.filter(id=boutique.id).update(name="Silk & Co", upi_id="silk@okhdfc")
    return create_confirmed_order(owner)


def test_upi_qr_encodes_balance_and_escaped_name(owner, order):
    record_payment(owner, order, 500)
    invoice = issue_invoice(owner, order)

    upi = owner.get(f"/invoices/{invoice['id']}/upi-qr").json()

    note = f"Invoice%20{invoice['number'].replace('/', '%2F')}"
    expected_uri = f"upi://pay?pa=silk@okhdfc&pn=Silk%20%26%20Co&am=550.00&cu=INR&tn={note}"
    assert (upi["upiId"], upi["uri"]) == ("silk@okhdfc", expected_uri)
    assert upi["qrDataUri"] == segno.make_qr(expected_uri).png_data_uri(scale=8)


def test_upi_qr_returns_404_without_upi_id(owner):
    invoice = issue_invoice(owner, create_confirmed_order(owner))

    assert get_failure(owner.get(f"/invoices/{invoice['id']}/upi-qr")) == (404, "no_upi_id")


def test_upi_qr_returns_409_for_paid_invoice(owner, order):
    record_payment(owner, order, 1050)

    assert get_failure(owner.get(f"/invoices/{issue_invoice(owner, order)['id']}/upi-qr")) == (409, "nothing_due")


def test_upi_qr_returns_409_for_void_invoice(owner, order):
    invoice = owner.post_ok(f"/invoices/{issue_invoice(owner, order)['id']}/void", {"reason": "Wrong rate"})

    assert get_failure(owner.get(f"/invoices/{invoice['id']}/upi-qr")) == (409, "nothing_due")
