import pytest

from billing.tests.factories import record_payment
from documents.tests.pages import get_page_text
from orders.tests.factories import build_line, create_confirmed_order, create_order
from tests.clock import freeze_clock


def test_slip_shows_garment_deadline_advance_and_balance(owner):
    lines = [build_line(), build_line(description="Her own silk", clientSupplied=True)]
    with freeze_clock(owner, "2027-01-10 11:30") as api:
        order = create_confirmed_order(api, deadline="2027-01-23", lines=lines, discount="200")
        record_payment(api, order, 500)

    text = get_page_text(owner, f"/orders/{order['id']}/slip")

    assert "Garment Blouse Ready by Sat, 23 Jan 2027" in text
    assert "Her own silk 1 pc Supplied by you" in text
    assert "Discount −₹200.00 GST and round off ₹40.00 Total ₹840.00 Paid ₹500.00 Balance due ₹340.00" in text


def test_slip_of_draft_is_titled_estimate(owner):
    assert "Estimate #1" in get_page_text(owner, f"/orders/{create_order(owner)['id']}/slip")


@pytest.mark.parametrize(("gst_rate", "is_note_expected"), [(5, True), (0, False)])
def test_slip_states_that_rates_include_gst_only_when_gst_is_charged(owner, gst_rate, is_note_expected):
    order = create_order(owner, lines=[build_line(gstRate=gst_rate)], pricesIncludeGst=True)

    assert ("Rates include GST." in get_page_text(owner, f"/orders/{order['id']}/slip")) is is_note_expected


def test_slip_shows_refund_due_when_total_drops_below_advance(owner):
    order = create_confirmed_order(owner)
    record_payment(owner, order, 1050)
    owner.patch_ok(f"/orders/{order['id']}", {"discount": "200"})

    assert "Refund due ₹210.00" in get_page_text(owner, f"/orders/{order['id']}/slip")


def test_slip_of_cancelled_order_shows_no_balance(owner):
    order = owner.post_ok(f"/orders/{create_order(owner)['id']}/cancel")

    text = get_page_text(owner, f"/orders/{order['id']}/slip")

    assert "CANCELLED" in text
    assert "Balance due" not in text
