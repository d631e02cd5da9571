from functools import partial

import pytest

from inventory.tests.factories import create_item, get_moves, get_stock
from orders.tests.factories import build_item_line, create_confirmed_order, create_order
from purchases.tests.factories import build_purchase_line, create_purchase
from tests.api_client import ApiClient, get_error_codes
from tests.concurrency import run_concurrently


def reserve_stock(api, item, qty, **line_fields):
    return create_confirmed_order(api, lines=[build_item_line(item, qty, **line_fields)])


def confirm_concurrently(api, item, qty, order_count):
    orders = [create_order(api, lines=[build_item_line(item, qty)]) for _ in range(order_count)]
    calls = [partial(ApiClient(api.member).post, f"/orders/{order['id']}/confirm", {}) for order in orders]
    return sorted(run_concurrently(*calls), key=lambda response: response.status_code)


def test_confirming_the_exact_remainder_leaves_zero_available(owner):
    item = create_item(owner, openingQty="3.3")
    reserve_stock(owner, item, "1.1")

    reserve_stock(owner, item, "2.2")

    assert get_stock(owner, item) == ("3.300", "3.300", "0.000")


@pytest.mark.django_db(transaction=True)
def test_second_of_two_concurrent_confirmations_gets_the_shortfall(owner):
    item = create_item(owner, openingQty="5")

    accepted, refused = confirm_concurrently(owner, item, "3", order_count=2)

    assert (accepted.status_code, refused.status_code) == (200, 409)
    assert refused.json()["shortfalls"] == [{"itemId": item["id"], "requiredQty": "3.000", "availableQty": "2.000"}]
    assert get_stock(owner, item) == ("5.000", "3.000", "2.000")


@pytest.mark.django_db(transaction=True)
def test_many_concurrent_confirmations_never_over_reserve(owner):
    item = create_item(owner, openingQty="5")

    responses = confirm_concurrently(owner, item, "1.5", order_count=8)

    assert [response.status_code for response in responses] == [200] * 3 + [409] * 5
    assert get_stock(owner, item) == ("5.000", "4.500", "0.500")


def test_shortfall_of_an_edit_counts_the_orders_own_reservation_as_available(owner):
    item = create_item(owner, openingQty="5")
    order = reserve_stock(owner, item, "3")
    reserve_stock(owner, item, "1")

    response = owner.patch(f"/orders/{order['id']}", {"lines": [build_item_line(item, "4.5")]})

    assert response.json()["shortfalls"] == [{"itemId": item["id"], "requiredQty": "4.500", "availableQty": "4.000"}]


def test_order_appends_one_move_per_edit_and_consumes_once(owner):
    item = create_item(owner, openingQty="5")
    order = reserve_stock(owner, item, "3")
    for qty in ("2", "2"):
        owner.patch_ok(f"/orders/{order['id']}", {"lines": [build_item_line(item, qty)]})
    for _ in range(2):
        owner.post(f"/orders/{order['id']}/deliver", {})

    assert get_moves(owner, item) == [
        ("adjust", "5.000"),
        ("reserve", "3.000"),
        ("release", "-1.000"),
        ("consume", "-2.000"),
    ]
    assert get_stock(owner, item) == ("3.000", "0.000", "3.000")


def test_order_move_names_its_order(owner):
    item = create_item(owner, openingQty="5")
    create_order(owner)
    order = reserve_stock(owner, item, "3")

    move = owner.get("/stock-moves", {"itemId": item["id"]}).json()["results"][0]

    assert (move["refId"], move["orderNumber"]) == (order["id"], 2)


def test_refused_adjustment_names_only_the_orders_that_hold_the_stock(owner):
    item = create_item(owner, openingQty="5")
    create_confirmed_order(owner, lines=[build_item_line(item, "1"), build_item_line(item, "1")])
    create_order(owner, lines=[build_item_line(item, "1")])
    reserve_stock(owner, item, "1", clientSupplied=True)
    owner.post_ok(f"/orders/{reserve_stock(owner, item, '1')['id']}/cancel")
    reserve_stock(owner, item, "2")

    response = owner.post(f"/items/{item['id']}/adjust", {"qty": "-2", "note": "Water damage"})

    assert (response.status_code, response.json()["orderNumbers"]) == (409, [1, 5])


def test_void_purchase_is_refused_while_an_order_holds_its_stock(owner):
    item = create_item(owner)
    purchase = create_purchase(owner, lines=[build_purchase_line(item, qty="10")])
    reserve_stock(owner, item, "0.5")

    response = owner.post(f"/purchases/{purchase['id']}/void", {"reason": "Entered twice"})

    assert (response.json()["code"], response.json()["orderNumbers"]) == ("stock_shortfall", [1])


def test_patch_item_refuses_another_unit_while_a_draft_has_a_line_for_it(owner):
    item = create_item(owner)
    create_order(owner, lines=[build_item_line(item, "1")])

    assert get_error_codes(owner.patch(f"/items/{item['id']}", {"unit": "pc"})) == {"unit": "unit_in_use"}
