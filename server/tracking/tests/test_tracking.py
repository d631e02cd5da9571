import re
from datetime import UTC, datetime

import pytest
import time_machine

from accounts.models import Boutique
from appointments.tests.factories import create_appointment
from billing.tests.factories import issue_invoice, record_payment
from clients.tests.factories import create_client, create_measurement_set
from documents.tests.pages import get_page_text
from orders.tests.factories import build_line, create_confirmed_order, create_order, move_task


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2027, 1, 10, 6, 0, tzinfo=UTC), tick=False) as frozen_clock:
        yield frozen_clock


@pytest.fixture
def order(owner):
    Boutique.objects.update(upi_id="saanjh@okhdfc")
    return create_confirmed_order(owner, deadline="2027-01-23")


def test_page_shows_boutique_garment_deadline_and_balance(owner, anonymous, order):
    record_payment(owner, order, 500)

    text = get_page_text(anonymous, order["trackingUrl"])

    assert text.startswith("Saanjh Boutique Blouse For Ananya Rao · Order #1 Confirmed Ready by Saturday, 23 January")
    assert "Balance due ₹550 ₹500 paid of ₹1,050" in text


def test_page_links_to_upi_payment_of_balance(owner, anonymous, order):
    record_payment(owner, order, 500)

    expected_uri = "upi://pay?pa=saanjh@okhdfc&amp;pn=Saanjh%20Boutique&amp;am=550.00&amp;cu=INR&amp;tn=Order%201"
    assert f'href="{expected_uri}"' in anonymous.get(order["trackingUrl"]).text


def test_page_shows_stage_progress_without_skipped_stage(owner, anonymous, order):
    for stage, action in (("sourcing", "complete"), ("cutting", "start"), ("embroidery", "skip")):
        move_task(owner, order, stage, action)

    assert (
        "Sourcing Gathering fabric and trims Done Cutting Cutting to your size Now "
        "Stitching Sewing it together To come Finishing"
    ) in get_page_text(anonymous, order["trackingUrl"])


def test_ready_order_shows_every_stage_as_done(owner, anonymous, order):
    move_task(owner, order, "finishing", "complete")

    text = get_page_text(anonymous, order["trackingUrl"])

    assert "Ready to collect" in text
    assert text.count("Done") == 5


def test_order_is_shown_as_late_from_india_midnight_after_its_deadline(anonymous, order, clock):
    clock.move_to(datetime(2027, 1, 23, 18, 30, tzinfo=UTC))

    assert "It was due on Sat, 23 Jan." in get_page_text(anonymous, order["trackingUrl"])


def test_page_shows_earliest_future_scheduled_appointment_in_india_time(owner, anonymous, order, clock):
    appointments = [
        create_appointment(owner, {"id": order["clientId"]}, orderId=order["id"], start=f"2027-01-{day}T06:00:00Z")
        for day in (11, 13, 18, 14)
    ]
    owner.patch_ok(f"/appointments/{appointments[1]['id']}", {"status": "cancelled"})
    clock.move_to(datetime(2027, 1, 12, tzinfo=UTC))

    assert "Trial at 11:30 am Thursday, 14 January" in get_page_text(anonymous, order["trackingUrl"])


def test_page_holds_no_measurement_note_or_staff_name(owner, anonymous, tailor):
    client = create_client(owner, notes="Private note")
    measurement_set = create_measurement_set(owner, client, values={"armhole": 16}, notes="Private note")
    order = create_confirmed_order(owner, client, measurementSetId=measurement_set["id"], designNotes="Private note")
    create_appointment(owner, client, orderId=order["id"], notes="Private note")
    move_task(tailor, order, "cutting", "start")

    html = anonymous.get(order["trackingUrl"]).text.lower()

    assert "next appointment" in html
    assert [value for value in ("private note", "armhole", "test owner", "test tailor") if value in html] == []


def test_devanagari_and_markup_appear_as_typed(owner, anonymous):
    client = create_client(owner, name="प्रिया त्रिवेदी")
    lines = [build_line(description="ब्लाउज़ सिलाई & फ़ॉल <2>")]
    order = create_confirmed_order(owner, client, garmentType="<i>Blouse</i>", lines=lines)

    text = get_page_text(anonymous, order["trackingUrl"])

    assert "<i>Blouse</i> For प्रिया त्रिवेदी" in text
    assert "ब्लाउज़ सिलाई & फ़ॉल <2>" in text


@pytest.mark.usefixtures("order")
def test_draft_shows_estimate_and_requests_no_payment(owner, anonymous):
    text = get_page_text(anonymous, create_order(owner)["trackingUrl"])

    assert "Estimated total ₹1,050" in text
    assert "UPI" not in text


def test_cancelled_order_requests_no_payment(owner, anonymous, order):
    record_payment(owner, order, 500)
    owner.post_ok(f"/orders/{order['id']}/cancel")

    text = get_page_text(anonymous, order["trackingUrl"])

    assert "You paid ₹500 Nothing more is due." in text
    assert "UPI" not in text


def test_cancelled_order_confirms_full_refund(owner, anonymous, order):
    record_payment(owner, order, 500)
    owner.post_ok(f"/orders/{order['id']}/cancel")
    record_payment(owner, order, 500, kind="refund")

    assert "Your payment has been refunded" in get_page_text(anonymous, order["trackingUrl"])


def test_overpaid_order_shows_refund_due(owner, anonymous, order):
    record_payment(owner, order, 1050)
    owner.patch_ok(f"/orders/{order['id']}", {"discount": "200"})

    assert "Refund due to you ₹210" in get_page_text(anonymous, order["trackingUrl"])


def test_page_links_to_phone_and_whatsapp_of_boutique(owner, anonymous, order):
    owner.patch_ok("/boutique", {"phone": "98200 54321"})

    html = anonymous.get(order["trackingUrl"]).text

    assert 'href="tel:+919820054321"' in html
    assert 'href="https://wa.me/919820054321"' in html


def test_delivered_and_paid_order_shows_no_stages_or_balance(owner, anonymous, order):
    record_payment(owner, order, 1050)
    owner.post_ok(f"/orders/{order['id']}/deliver")

    text = get_page_text(anonymous, order["trackingUrl"])

    assert "Delivered on 10 Jan 2027" in text
    assert "Paid in full" in text
    assert [value for value in ("Cutting", "UPI") if value in text] == []


def test_page_links_to_live_invoice(owner, anonymous, order):
    issue_invoice(owner, order)
    invoice_url = f"{order['trackingUrl']}/invoice"

    assert f'href="{invoice_url}"' in anonymous.get(order["trackingUrl"]).text
    assert "Invoice SB/26-27/0001" in get_page_text(anonymous, invoice_url)


def test_void_invoice_is_not_served(owner, anonymous, order):
    owner.post_ok(f"/invoices/{issue_invoice(owner, order)['id']}/void", {"reason": "Wrong rate"})

    assert "No invoice yet" in get_page_text(anonymous, f"{order['trackingUrl']}/invoice", 404)


@pytest.mark.parametrize("suffix", ["", "/invoice"])
def test_replaced_link_returns_html_404(owner, anonymous, order, suffix):
    issue_invoice(owner, order)
    owner.post_ok(f"/orders/{order['id']}/replace-link")

    assert "Ask your boutique for a new link" in get_page_text(anonymous, order["trackingUrl"] + suffix, 404)


@pytest.mark.parametrize("suffix", ["", "/invoice", "-unknown"])
def test_page_allows_only_its_own_style(owner, anonymous, order, suffix):
    issue_invoice(owner, order)

    response = anonymous.get(order["trackingUrl"] + suffix)

    nonce = re.search(r'<style nonce="([\w-]+)">', response.text)[1]
    assert response["Content-Security-Policy"].startswith(f"default-src 'none'; style-src 'nonce-{nonce}';")


@pytest.mark.parametrize("suffix", ["", "/invoice", "-unknown"])
def test_page_is_not_cached_indexed_or_sent_as_referrer(owner, anonymous, order, suffix):
    issue_invoice(owner, order)

    response = anonymous.get(order["trackingUrl"] + suffix)

    assert response["Cache-Control"] == "no-store"
    assert response["Referrer-Policy"] == "no-referrer"
    assert response["X-Robots-Tag"] == "noindex, nofollow"
