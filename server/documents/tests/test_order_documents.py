import re
from base64 import b64decode

import pytest

from billing.tests.factories import record_payment
from clients.tests.factories import create_client, create_measurement_set
from documents.tests.pages import get_page_text
from orders.tests.factories import build_line, create_confirmed_order, create_order, move_task, upload_sketch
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


@pytest.mark.parametrize(
    ("unit", "values", "expected_text"),
    [
        ("in", {"shoulder": 14.5, "dart": 0.75, "waist": 30, "neck": 7.3}, "Shoulder 14½ Dart ¾ Waist 30 Neck 7.3"),
        ("cm", {"shoulder": 36.5, "length": 100}, "Shoulder 36.5 Length 100"),
        ("in", {"items": 2}, "Items 2"),
    ],
)
def test_job_card_formats_measurements(owner, tailor, unit, values, expected_text):
    client = create_client(owner)
    measurement_set = create_measurement_set(owner, client, unit=unit, values=values)
    order = create_confirmed_order(owner, client, measurementSetId=measurement_set["id"])

    assert expected_text in get_page_text(tailor, f"/orders/{order['id']}/job-card")


def test_job_card_shows_notes_and_stages(owner):
    order = create_confirmed_order(owner, designNotes="Boat neck")
    move_task(owner, order, "stitching", "complete")
    move_task(owner, order, "stitching", "reopen", note="The sleeve is tight")

    text = get_page_text(owner, f"/orders/{order['id']}/job-card")

    assert "Design notes Boat neck" in text
    assert "Alteration, stitching: The sleeve is tight" in text
    assert re.search("Sourcing.*Cutting.*Stitching.*Embroidery.*Finishing", text)


def test_job_card_embeds_sketch(owner):
    order = create_confirmed_order(owner)
    sketch_url = upload_sketch(owner, order).json()["sketchUrls"][0]

    html = owner.get(f"/orders/{order['id']}/job-card").text

    assert b64decode(re.search(r'src="data:image/jpeg;base64,(.+?)"', html)[1]) == owner.get(sketch_url).getvalue()


def test_job_card_omits_and_logs_sketch_whose_file_is_missing(owner, media_root, caplog):
    order = create_confirmed_order(owner)
    upload_sketch(owner, order)
    next(media_root.rglob("*.jpg")).unlink()
    upload_sketch(owner, order)

    html = owner.get(f"/orders/{order['id']}/job-card").text

    assert html.count("data:image/jpeg") == 1
    assert "was left out of the job card" in caplog.text


def test_job_card_holds_no_price_or_contact_detail_even_for_owner(owner):
    client = create_client(owner, email="ananya@example.com", address="Sea Breeze")
    order = create_confirmed_order(owner, client, lines=[build_line(unitPrice="987")])

    html = owner.get(f"/orders/{order['id']}/job-card").text

    assert "Ananya Rao" in html
    assert [value for value in ("₹", "987", "98200", "ananya@", "Sea Breeze", "/track/") if value in html] == []


def test_job_card_of_draft_is_hidden_from_tailor(owner, tailor):
    assert tailor.get(f"/orders/{create_order(owner)['id']}/job-card").status_code == 404
