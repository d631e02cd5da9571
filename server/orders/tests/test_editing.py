from datetime import date

import pytest

from appointments.tests.factories import create_appointment
from billing.tests.factories import issue_invoice, record_payment
from clients.tests.factories import create_client, create_measurement_set
from inventory.tests.factories import create_item, get_moves, get_stock
from orders.models import Order
from orders.tests.factories import (
    build_item_line,
    build_line,
    create_confirmed_order,
    create_order,
    get_tasks,
    move_task,
)
from tests.api_client import get_error_codes, get_status_and_code


def patch_order(api, order, **changes):
    return api.patch(f"/orders/{order['id']}", changes)


@pytest.fixture
def delivered_order(owner):
    return owner.post_ok(f"/orders/{create_confirmed_order(owner)['id']}/deliver")


@pytest.mark.parametrize(
    ("changes", "expected_version", "expected_total"),
    [
        ({"designNotes": "Boat neck"}, 1, "1050.00"),
        ({"discount": "0"}, 2, "1050.00"),
        ({"pricesIncludeGst": True}, 2, "1000.00"),
        ({"lines": [build_line(qty="2")], "discount": "1200"}, 2, "840.00"),
    ],
)
def test_patch_increments_version_once_for_pricing_fields(owner, changes, expected_version, expected_total):
    order = patch_order(owner, create_order(owner), baseVersion=1, **changes).json()

    assert (order["version"], order["total"]) == (expected_version, expected_total)


def test_pricing_patch_returns_409_for_stale_version(owner):
    order = patch_order(owner, create_order(owner), discount="100").json()

    assert get_status_and_code(patch_order(owner, order, lines=[], baseVersion=1)) == (409, "stale_version")


def test_notes_patch_ignores_stale_version(owner):
    order = patch_order(owner, create_order(owner), discount="100").json()

    assert patch_order(owner, order, designNotes="Boat neck", baseVersion=1).json()["designNotes"] == "Boat neck"


def test_patch_changes_nothing_when_lines_drop_below_discount(owner):
    order = create_order(owner, discount="500")

    response = patch_order(owner, order, lines=[build_line(unitPrice="400")])

    assert get_error_codes(response) == {"discount": "discount_exceeds_subtotal"}
    assert owner.get(f"/orders/{order['id']}").json() == order


def test_balance_is_negative_when_total_drops_below_payments(owner):
    order = create_order(owner)
    record_payment(owner, order, 1000)

    assert patch_order(owner, order, discount="200").json()["balance"] == "-160.00"


def test_live_invoice_locks_only_pricing_fields(owner):
    order = create_confirmed_order(owner)
    issue_invoice(owner, order)

    assert get_status_and_code(patch_order(owner, order, discount="1")) == (409, "invoice_exists")
    assert patch_order(owner, order, designNotes="Boat neck").status_code == 200


def test_late_order_is_editable_until_deadline_changes(owner):
    order = create_order(owner)
    Order.objects.update(deadline=date(2020, 1, 1))

    assert patch_order(owner, order, deadline="2020-01-01", garmentType="Kurti").status_code == 200
    assert get_error_codes(patch_order(owner, order, deadline="2020-01-02")) == {"deadline": "deadline_in_past"}


def test_earlier_deadline_moves_due_dates_of_unfinished_tasks(owner):
    order = create_confirmed_order(owner)
    done_task = move_task(owner, order, "sourcing", "complete")

    patch_order(owner, order, deadline="2020-01-02", enteredOn="2020-01-01")

    tasks = get_tasks(owner, order)
    assert tasks.pop("sourcing")["dueDate"] == done_task["dueDate"]
    assert {task["dueDate"] for task in tasks.values()} == {"2020-01-02"}


def test_editing_lines_adjusts_reservation_of_confirmed_order(owner):
    item = create_item(owner, openingQty="5")
    order = create_confirmed_order(owner, lines=[build_item_line(item, "3")])

    patch_order(owner, order, lines=[build_item_line(item, "5")])

    assert get_stock(owner, item) == ("5.000", "5.000", "0.000")


def test_editing_lines_of_draft_reserves_nothing(owner):
    item = create_item(owner, openingQty="5")

    assert patch_order(owner, create_order(owner), lines=[build_item_line(item, "9")]).status_code == 200
    assert get_stock(owner, item) == ("5.000", "0.000", "5.000")


def test_shortfall_leaves_edited_order_unchanged(owner):
    item = create_item(owner, openingQty="5")
    order = create_confirmed_order(owner, lines=[build_item_line(item, "3")])

    assert get_status_and_code(patch_order(owner, order, lines=[build_item_line(item, "6")])) == (
        409,
        "stock_shortfall",
    )
    assert owner.get(f"/orders/{order['id']}").json() == order


def test_client_of_draft_can_change(owner):
    client = create_client(owner)

    assert patch_order(owner, create_order(owner), clientId=client["id"]).json()["clientId"] == client["id"]


@pytest.mark.parametrize(
    "lock_client",
    [
        lambda api, order: api.post_ok(f"/orders/{order['id']}/confirm"),
        lambda api, order: record_payment(api, order, 100),
        lambda api, order: create_appointment(api, {"id": order["clientId"]}, orderId=order["id"]),
    ],
    ids=["confirmation", "payment", "appointment"],
)
def test_client_change_returns_422_once_locked(owner, lock_client):
    order = create_order(owner)
    lock_client(owner, order)

    response = patch_order(owner, order, clientId=create_client(owner)["id"])

    assert get_error_codes(response) == {"clientId": "client_locked"}


def test_client_change_returns_422_when_measurement_set_stays(owner):
    client = create_client(owner)
    order = create_order(owner, client, measurementSetId=create_measurement_set(owner, client)["id"])

    response = patch_order(owner, order, clientId=create_client(owner)["id"])

    assert get_error_codes(response) == {"measurementSetId": "client_mismatch"}


def test_accountant_corrects_prices_of_delivered_order(accountant, delivered_order):
    line = build_line(unitPrice="900", gstRate=12, hsnSac="998822")

    assert patch_order(accountant, delivered_order, lines=[line], discount="100").json()["total"] == "896.00"


def test_price_correction_moves_no_stock(owner):
    item = create_item(owner, openingQty="5")
    order = create_confirmed_order(owner, lines=[build_item_line(item, "2")])
    owner.post_ok(f"/orders/{order['id']}/deliver")

    response = patch_order(owner, order, lines=[{**order["lines"][0], "unitPrice": "500"}])

    assert response.json()["total"] == "1050.00"
    assert get_moves(owner, item) == [("adjust", "5.000"), ("reserve", "2.000"), ("consume", "-2.000")]


@pytest.mark.parametrize(
    "changes",
    [{"designNotes": "Boat neck"}, {"lines": []}, {"lines": [build_line(qty="2")]}, {"lines": [build_line()] * 2}],
)
def test_delivered_order_refuses_other_changes(owner, delivered_order, changes):
    assert get_status_and_code(patch_order(owner, delivered_order, **changes)) == (409, "invalid_status")


def test_frontdesk_cannot_correct_delivered_order(frontdesk, delivered_order):
    assert get_status_and_code(patch_order(frontdesk, delivered_order, discount="1")) == (409, "invalid_status")


def test_accountant_cannot_edit_open_order(owner, accountant):
    assert patch_order(accountant, create_confirmed_order(owner), discount="1").status_code == 403


def test_cancelled_order_is_read_only(owner):
    order = owner.post_ok(f"/orders/{create_order(owner)['id']}/cancel")

    assert get_status_and_code(patch_order(owner, order, discount="1")) == (409, "invalid_status")
