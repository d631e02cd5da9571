import re
from base64 import b64decode

import pytest

from clients.tests.factories import create_client, create_measurement_set
from documents.tests.pages import get_page_text
from orders.tests.factories import build_line, create_confirmed_order, create_order, move_task, upload_sketch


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


def test_job_card_shows_design_notes(owner):
    order = create_confirmed_order(owner, designNotes="Boat neck")

    assert "Design notes Boat neck" in get_page_text(owner, f"/orders/{order['id']}/job-card")


def test_job_card_shows_open_alteration(owner):
    order = create_confirmed_order(owner)
    move_task(owner, order, "stitching", "complete")
    move_task(owner, order, "stitching", "reopen", note="The sleeve is tight")

    assert "Alteration, stitching: The sleeve is tight" in get_page_text(owner, f"/orders/{order['id']}/job-card")


def test_job_card_lists_stages_in_sequence(owner):
    text = get_page_text(owner, f"/orders/{create_confirmed_order(owner)['id']}/job-card")

    assert re.search("Sourcing.*Cutting.*Stitching.*Embroidery.*Finishing", text)


def test_job_card_shows_devanagari_and_markup_as_typed(owner):
    client = create_client(owner, name="प्रिया त्रिवेदी")
    measurement_set = create_measurement_set(owner, client, values={"छाती <i>": 36}, notes="<u>Loose</u>")
    order = create_order(owner, client, measurementSetId=measurement_set["id"], designNotes="<b>Boat</b> & फ़ॉल")

    text = get_page_text(owner, f"/orders/{order['id']}/job-card")

    expected_passages = ["प्रिया त्रिवेदी", "छाती <i> 36", "<u>Loose</u>", "<b>Boat</b> & फ़ॉल"]
    assert [passage for passage in expected_passages if passage not in text] == []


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
