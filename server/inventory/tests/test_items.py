import pytest

from inventory.tests.factories import create_item, get_moves, get_stock
from tests.api_client import build_idempotency_header, get_error_codes, get_status_and_code


def adjust_stock(api, item, qty, note="Stock count", **options):
    return api.post(f"/items/{item['id']}/adjust", {"qty": qty, "note": note}, **options)


def test_create_item_records_opening_quantity_as_an_adjust_move(accountant):
    item = create_item(accountant, openingQty="12.5")

    assert get_stock(accountant, item) == ("12.500", "0.000", "12.500")
    assert get_moves(accountant, item) == [("adjust", "12.500")]


def test_create_item_without_opening_quantity_records_no_move(owner):
    item = create_item(owner)

    assert (item["onHand"], get_moves(owner, item)) == ("0.000", [])


def test_create_item_reports_every_invalid_field(owner):
    body = {"name": "", "category": "silk", "unit": "kg", "openingQty": "-1", "sellPrice": "1.005", "gstRate": 7}

    assert get_error_codes(owner.post("/items", body)) == {
        "name": "blank",
        "category": "invalid_choice",
        "unit": "invalid_choice",
        "openingQty": "min_value",
        "sellPrice": "max_decimal_places",
        "gstRate": "invalid_choice",
    }


def test_front_desk_reads_items_without_cost_price(owner, frontdesk):
    item = create_item(owner, costPrice="410", sellPrice="650")

    visible = frontdesk.get(f"/items/{item['id']}").json()

    assert {**visible, "costPrice": "410.00"} == item
    assert "costPrice" not in visible


def test_patch_item_cannot_set_quantities(owner):
    item = create_item(owner, openingQty="5")

    updated = owner.patch(f"/items/{item['id']}", {"lowStockAt": "2", "onHand": "99", "openingQty": "99"}).json()

    assert updated == {**item, "lowStockAt": "2.000"}


def test_patch_item_changes_the_unit_of_an_unused_item(owner):
    item = create_item(owner)

    assert owner.patch(f"/items/{item['id']}", {"unit": "pc"}).json()["unit"] == "pc"


def test_patch_item_refuses_another_unit_after_a_stock_move(owner):
    item = create_item(owner, openingQty="5")

    assert get_error_codes(owner.patch(f"/items/{item['id']}", {"unit": "pc"})) == {"unit": "unit_in_use"}


def test_patch_item_accepts_the_unchanged_unit_after_a_stock_move(owner):
    item = create_item(owner, openingQty="5")

    assert owner.patch(f"/items/{item['id']}", {"name": "Raw silk", "unit": "m"}).json()["name"] == "Raw silk"


def test_adjustments_are_listed_newest_first_with_note_and_author(owner, manager):
    item = create_item(owner, openingQty="5")
    create_item(owner, openingQty="9")
    adjust_stock(manager, item, "-1.25", "Water damage")

    moves = owner.get("/stock-moves", {"itemId": item["id"]}).json()["results"]

    assert [(move["qty"], move["note"], move["by"], move["orderNumber"]) for move in moves] == [
        ("-1.250", "Water damage", str(manager.member.id), None),
        ("5.000", "Opening stock", str(owner.member.id), None),
    ]


def test_adjustments_reach_exactly_zero_without_floating_point_error(owner):
    item = create_item(owner, openingQty="0.3")

    adjust_stock(owner, item, "-0.1")
    adjust_stock(owner, item, "-0.2")

    assert get_stock(owner, item) == ("0.000", "0.000", "0.000")


def test_adjustment_below_zero_returns_the_shortfall(owner):
    item = create_item(owner, openingQty="2")

    response = adjust_stock(owner, item, "-2.001")

    assert get_status_and_code(response) == (409, "stock_shortfall")
    assert response.json()["shortfalls"] == [{"itemId": item["id"], "requiredQty": "2.001", "availableQty": "2.000"}]
    assert get_stock(owner, item) == ("2.000", "0.000", "2.000")


@pytest.mark.parametrize(
    ("qty", "note", "expected_codes"),
    [
        ("0", "Stock count", {"qty": "zero_quantity"}),
        ("1", "  ", {"note": "blank"}),
        ("99995", "Stock count", {"qty": "stock_limit_exceeded"}),
    ],
)
def test_adjustment_refuses_invalid_input(owner, qty, note, expected_codes):
    item = create_item(owner, openingQty="5")

    assert get_error_codes(adjust_stock(owner, item, qty, note)) == expected_codes


def test_retried_adjustment_applies_once(owner):
    item = create_item(owner, openingQty="5")
    headers = build_idempotency_header()

    responses = [adjust_stock(owner, item, "-2", headers=headers) for _ in range(2)]

    assert [response.json()["onHand"] for response in responses] == ["3.000", "3.000"]


def test_adjustment_syncs_to_colleagues(owner, frontdesk):
    item = create_item(owner, openingQty="5")
    cursor = frontdesk.get("/sync").json()["cursor"]
    adjust_stock(owner, item, "-2")

    records = frontdesk.get("/sync", {"since": cursor}).json()["records"]

    assert [synced["available"] for synced in records["items"]] == ["3.000"]
