import pytest

from accounts.models import Boutique
from billing.tests.factories import issue_invoice, record_payment
from clients.tests.factories import create_client
from documents.tests.pages import get_page_text
from orders.tests.factories import build_line, create_confirmed_order
from tests.clock import freeze_clock


def get_invoice_text(api, order):
    return get_page_text(api, f"/invoices/{issue_invoice(api, order)['id']}/document")


def test_tax_invoice_shows_required_particulars(owner):
    Boutique.objects.update(gstin="27AAPFU0939F1ZV", address="14 Linking Road")
    client = create_client(owner, address="B-402 Sea Breeze", gstin="27AABCT3518Q1ZW")
    with freeze_clock(owner, "2027-01-15 00:30") as api:
        order = create_confirmed_order(api, client, lines=[build_line(hsnSac="998822", qty="2", unitPrice="50.50")])
        record_payment(api, order, 50, method="upi")
        text = get_invoice_text(api, order)

    expected_passages = [
        "Saanjh Boutique 14 Linking Road Maharashtra (27) GSTIN 27AAPFU0939F1ZV",
        "Tax Invoice SB/26-27/0001 15 January 2027",
        "Ananya Rao B-402 Sea Breeze +91 98200 12345 GSTIN 27AABCT3518Q1ZW",
        "Place of supply: Maharashtra (27) Reverse charge: No",
        "Blouse stitching 998822 2 pc ₹50.50 5% ₹101.00",
        "5% ₹101.00 ₹2.53 (2.5%) ₹2.53 (2.5%)",
        "CGST ₹2.53 SGST ₹2.53 Round off −₹0.06 Total ₹106.00 Paid ₹50.00 Balance due ₹56.00",
        "Rupees one hundred and six only",
        "15 Jan 2027 UPI · advance ₹50.00",
        "Authorised signatory",
    ]
    assert [passage for passage in expected_passages if passage not in text] == []


def test_invoice_without_gstin_is_not_titled_tax_invoice(owner):
    text = get_invoice_text(owner, create_confirmed_order(owner))

    assert "Tax Invoice" not in text
    assert "CGST ₹25.00 SGST ₹25.00" in text


@pytest.mark.parametrize(
    ("boutique_state", "client_state", "expected_taxes"),
    [("27", "29", "IGST ₹50.00"), ("04", "04", "CGST ₹25.00 UTGST ₹25.00")],
)
def test_tax_labels_follow_place_of_supply(owner, boutique_state, client_state, expected_taxes):
    Boutique.objects.update(state_code=boutique_state)

    text = get_invoice_text(owner, create_confirmed_order(owner, create_client(owner, stateCode=client_state)))

    assert f"Taxable value ₹1,000.00 {expected_taxes} Round off" in text


def test_total_uses_lakh_in_figures_and_words(owner):
    text = get_invoice_text(owner, create_confirmed_order(owner, lines=[build_line(unitPrice="125050", gstRate=0)]))

    assert "Total ₹1,25,050.00" in text
    assert "Rupees one lakh twenty-five thousand and fifty only" in text


def test_devanagari_and_markup_appear_as_typed(owner):
    client = create_client(owner, name="प्रिया त्रिवेदी")
    lines = [build_line(description="ब्लाउज़ सिलाई & फ़ॉल <2>"), build_line(description="<b>Lining</b>")]

    text = get_invoice_text(owner, create_confirmed_order(owner, client, lines=lines))

    assert "प्रिया त्रिवेदी" in text
    assert "ब्लाउज़ सिलाई & फ़ॉल <2>" in text
    assert "<b>Lining</b>" in text


def test_void_payment_is_omitted(owner):
    order = create_confirmed_order(owner)
    owner.post_ok(f"/payments/{record_payment(owner, order, 777)['id']}/void", {"reason": "Wrong order"})

    assert "₹777" not in get_invoice_text(owner, order)


def test_refund_is_listed_as_negative_amount(owner):
    order = create_confirmed_order(owner)
    record_payment(owner, order, 500)
    record_payment(owner, order, 100, kind="refund")

    assert "Cash · refund −₹100.00" in get_invoice_text(owner, order)


def test_unpaid_invoice_requests_balance_by_upi(owner):
    Boutique.objects.update(upi_id="saanjh@okhdfc")

    assert "pay ₹1,050.00 UPI ID saanjh@okhdfc" in get_invoice_text(owner, create_confirmed_order(owner))


def test_void_invoice_is_marked_and_requests_no_payment(owner):
    Boutique.objects.update(upi_id="saanjh@okhdfc")
    invoice = issue_invoice(owner, create_confirmed_order(owner))
    owner.post_ok(f"/invoices/{invoice['id']}/void", {"reason": "Wrong rate"})

    text = get_page_text(owner, f"/invoices/{invoice['id']}/document")

    assert "VOID" in text
    assert "Balance due" not in text
    assert "UPI" not in text
