import pytest

from clients.tests.factories import create_client, create_measurement_set
from inventory.tests.factories import create_item
from orders.tests.factories import build_item_line, build_line, build_order_body, create_order
from tests.api_client import get_error_codes
from tests.clock import freeze_clock
from tests.concurrency import run_concurrently


def post_order(api, **fields):
    return api.post("/orders", build_order_body(create_client(api), **fields))


def test_create_returns_draft_with_total(frontdesk):
    order = create_order(frontdesk)

    assert (order["status"], order["currentStage"], order["version"]) == ("draft", None, 1)
    assert (order["total"], order["balance"]) == ("1050.00", "1050.00")


def test_create_numbers_orders_per_boutique(owner, other_owner):
    assert [create_order(api)["number"] for api in (owner, owner, other_owner)] == [1, 2, 1]


def test_refused_create_uses_no_number(owner):
    post_order(owner, discount="2000")

    assert create_order(owner)["number"] == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_creates_get_distinct_numbers(owner, manager):
    client = create_client(owner)

    orders = run_concurrently(lambda: create_order(owner, client), lambda: create_order(manager, client))

    assert sorted(order["number"] for order in orders) == [1, 2]


@pytest.mark.parametrize(
    ("fields", "expected_total"),
    [
        ({"lines": []}, "0.00"),
        ({"lines": [build_line(unitPrice="101")]}, "106.00"),
        ({"lines": [build_line(unitPrice="1010")]}, "1061.00"),
        ({"lines": [build_line(unitPrice="1500")], "pricesIncludeGst": True}, "1500.00"),
        ({"lines": [build_line(unitPrice="1500")], "pricesIncludeGst": True, "discount": "200"}, "1300.00"),
        ({"lines": [build_line(), build_line(kind="item", clientSupplied=True)]}, "1050.00"),
        ({"discount": "1000"}, "0.00"),
    ],
)
def test_create_calculates_total(owner, fields, expected_total):
    assert create_order(owner, **fields)["total"] == expected_total


@pytest.mark.parametrize(("state_code", "expected_total"), [(None, "107.00"), ("27", "107.00"), ("29", "106.00")])
def test_total_uses_state_of_client(owner, state_code, expected_total):
    client = create_client(owner, stateCode=state_code)

    # CGST and SGST round to 2.54 each, and IGST to 5.07, so the totals round to different rupees.
    assert create_order(owner, client, lines=[build_line(unitPrice="101.42")])["total"] == expected_total


@pytest.mark.parametrize(("fields", "expected_value"), [({}, True), ({"pricesIncludeGst": False}, False)])
def test_prices_include_gst_defaults_to_boutique_setting(owner, fields, expected_value):
    owner.patch_ok("/boutique", {"pricesIncludeGst": True})

    assert create_order(owner, **fields)["pricesIncludeGst"] is expected_value


def test_create_keeps_description_as_typed(owner):
    order = create_order(owner, lines=[build_line(description="ब्लाउज़ सिलाई & फ़ॉल <2>")])

    assert order["lines"][0]["description"] == "ब्लाउज़ सिलाई & फ़ॉल <2>"


def test_item_line_takes_unit_and_hsn_code_of_item(owner):
    line = build_item_line(create_item(owner, hsnSac="5007"), "2.5", unit="pc")

    [saved_line] = create_order(owner, lines=[line])["lines"]

    assert (saved_line["unit"], saved_line["hsnSac"]) == ("m", "5007")


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"discount": "1000.01"}, {"discount": "discount_exceeds_subtotal"}),
        ({"lines": [], "discount": "1"}, {"discount": "discount_exceeds_subtotal"}),
        ({"lines": [build_line(unitPrice="999999999")]}, {"lines": "total_too_large"}),
        ({"lines": [build_line(qty="99999.999", unitPrice="999999999.99")] * 100}, {"lines": "total_too_large"}),
        ({"lines": [build_line()] * 101}, {"lines": "max_length"}),
        ({"lines": [build_line(), build_line(qty="0")]}, {"lines.1.qty": "min_value"}),
        ({"lines": [build_line(kind="item")]}, {"lines.0.itemId": "required"}),
    ],
)
def test_create_returns_422_for_invalid_lines_or_discount(owner, fields, expected_errors):
    assert get_error_codes(post_order(owner, **fields)) == expected_errors


def test_create_returns_422_for_service_line_with_item(owner):
    response = post_order(owner, lines=[build_line(itemId=create_item(owner)["id"])])

    assert get_error_codes(response) == {"lines.0.itemId": "item_not_allowed"}


def test_create_returns_422_for_item_of_other_boutique(owner, other_owner):
    response = post_order(owner, lines=[build_item_line(create_item(other_owner), "1")])

    assert get_error_codes(response) == {"lines.0.itemId": "does_not_exist"}


def test_create_returns_422_for_measurement_set_of_other_client(owner):
    response = post_order(owner, measurementSetId=create_measurement_set(owner, create_client(owner))["id"])

    assert get_error_codes(response) == {"measurementSetId": "client_mismatch"}


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"deadline": "2027-03-11"}, 201),
        ({"deadline": "2027-03-10"}, 422),
        ({"deadline": "2027-03-09", "enteredOn": "2027-03-09"}, 201),
        ({"deadline": "2027-03-08", "enteredOn": "2027-03-09"}, 422),
        ({"deadline": "2027-03-11", "enteredOn": "2027-03-12"}, 201),
    ],
)
def test_create_checks_deadline_against_entry_date_in_india_time(owner, fields, expected_status):
    with freeze_clock(owner, "2027-03-11 00:00") as api:
        assert post_order(api, **fields).status_code == expected_status
