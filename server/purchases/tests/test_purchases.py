from uuid import uuid4

import pytest
from django.core.management import call_command

from inventory.tests.factories import create_item, get_moves, get_stock
from purchases.tests.factories import build_purchase, build_purchase_line, create_purchase, create_vendor
from tests.api_client import build_idempotency_header, get_error_codes


@pytest.fixture
def item(owner):
    return create_item(owner, costPrice="90")


def void_purchase(api, purchase, reason="Entered twice"):
    return api.post(f"/purchases/{purchase['id']}/void", {"reason": reason})


def get_cost_price(api, item):
    return api.get(f"/items/{item['id']}").json()["costPrice"]


def test_purchase_adds_stock(accountant, item):
    create_purchase(accountant, lines=[build_purchase_line(item)])

    assert get_stock(accountant, item) == ("10.000", "0.000", "10.000")


def test_purchase_stores_bill_number(accountant):
    assert create_purchase(accountant, billNumber="MT/482")["billNumber"] == "MT/482"


def test_purchase_line_defaults_to_zero_gst(accountant):
    purchase = create_purchase(accountant)

    assert (purchase["lines"][0]["gstRate"], purchase["total"]) == (0, "1000.00")


def test_purchase_rounds_each_line_and_its_gst_to_paise(owner, item):
    line = build_purchase_line(item, qty="0.5", unitCost="20.19", gstRate=5)

    purchase = create_purchase(owner, lines=[line, line])

    assert (purchase["cost"], purchase["total"]) == ("20.20", "21.22")


def test_purchase_sums_lines_of_the_same_item_into_one_move(owner, item):
    create_purchase(owner, lines=[build_purchase_line(item, qty="1.1"), build_purchase_line(item, qty="2.2")])

    assert get_stock(owner, item) == ("3.300", "0.000", "3.300")
    assert get_moves(owner, item) == [("purchase", "3.300")]


def test_purchase_sets_cost_price_to_the_latest_unit_cost(owner, item):
    create_purchase(owner, lines=[build_purchase_line(item, unitCost="100")], date="2026-05-01")
    create_purchase(owner, lines=[build_purchase_line(item, unitCost="120")], date="2026-05-01")

    assert get_cost_price(owner, item) == "120.00"


def test_backdated_purchase_keeps_the_newer_cost_price(owner, item):
    create_purchase(owner, lines=[build_purchase_line(item, unitCost="120")], date="2026-05-01")
    create_purchase(owner, lines=[build_purchase_line(item, unitCost="100")], date="2026-04-30")

    assert get_cost_price(owner, item) == "120.00"


def test_retried_purchase_adds_stock_once(owner, item):
    body = build_purchase(owner, id=str(uuid4()), lines=[build_purchase_line(item)])
    headers = build_idempotency_header()

    for _ in range(2):
        owner.post_ok("/purchases", body, headers=headers)

    assert get_moves(owner, item) == [("purchase", "10.000")]


@pytest.mark.parametrize(
    ("line_fields", "line_count", "expected_codes"),
    [
        ({}, 0, {"lines": "empty"}),
        ({}, 101, {"lines": "max_length"}),
        ({"qty": "0"}, 1, {"lines.0.qty": "min_value"}),
        ({"unitCost": "-1"}, 1, {"lines.0.unitCost": "min_value"}),
        ({"qty": "50000"}, 2, {"lines.0.qty": "stock_limit_exceeded"}),
        ({"qty": "99999", "unitCost": "999999999.99"}, 1, {"lines": "total_too_large"}),
    ],
)
def test_invalid_purchase_is_refused_and_adds_no_stock(owner, item, line_fields, line_count, expected_codes):
    body = build_purchase(owner, lines=[build_purchase_line(item, **line_fields)] * line_count)

    assert get_error_codes(owner.post("/purchases", body)) == expected_codes
    assert get_moves(owner, item) == []


def test_purchase_refuses_a_future_date(owner):
    response = owner.post("/purchases", build_purchase(owner, date="2099-01-10"))

    assert get_error_codes(response) == {"date": "future_date"}


def test_purchase_refuses_vendor_and_item_of_another_boutique(owner, other_owner):
    response = owner.post("/purchases", build_purchase(other_owner))

    assert get_error_codes(response) == {"vendorId": "does_not_exist", "lines.0.itemId": "does_not_exist"}


def test_list_purchases_filters_by_vendor_and_inclusive_dates(owner):
    vendor = create_vendor(owner)
    for date in ("2026-03-31", "2026-04-01", "2026-04-30", "2026-05-01"):
        create_purchase(owner, vendor, date=date)
    create_purchase(owner, date="2026-04-15")

    page = owner.get("/purchases", {"vendorId": vendor["id"], "from": "2026-04-01", "to": "2026-04-30"}).json()

    assert [purchase["date"] for purchase in page["results"]] == ["2026-04-30", "2026-04-01"]


def test_repeated_void_reverses_stock_once(owner, item):
    purchase = create_purchase(owner, lines=[build_purchase_line(item)])

    statuses = [void_purchase(owner, purchase).status_code for _ in range(2)]

    assert statuses == [200, 200]
    assert get_moves(owner, item) == [("purchase", "10.000"), ("purchase", "-10.000")]
    assert get_stock(owner, item) == ("0.000", "0.000", "0.000")


def test_repeated_void_keeps_the_first_author_and_reason(owner, accountant):
    purchase = create_purchase(owner)
    void_purchase(accountant, purchase, "Wrong vendor")

    voided = void_purchase(owner, purchase, "Entered twice").json()

    assert (voided["voidReason"], voided["voidedBy"]) == ("Wrong vendor", str(accountant.member.id))


def test_void_purchase_restores_the_previous_cost_price(owner, item):
    create_purchase(owner, lines=[build_purchase_line(item, unitCost="100")])
    latest_purchase = create_purchase(owner, lines=[build_purchase_line(item, unitCost="1000")])

    void_purchase(owner, latest_purchase)

    assert get_cost_price(owner, item) == "100.00"


def test_voiding_the_only_purchase_restores_the_cost_price_from_creation(owner, item):
    purchase = create_purchase(owner, lines=[build_purchase_line(item, unitCost="9000")])

    void_purchase(owner, purchase)

    assert get_cost_price(owner, item) == "90.00"


def test_voiding_the_only_purchase_keeps_an_edited_cost_price(owner, item):
    purchase = create_purchase(owner, lines=[build_purchase_line(item, unitCost="9000")])
    owner.patch_ok(f"/items/{item['id']}", {"costPrice": "95"})

    void_purchase(owner, purchase)

    assert get_cost_price(owner, item) == "95.00"


@pytest.mark.django_db(transaction=True)
def test_cost_price_stored_before_the_entered_cost_price_migration_survives_a_void(owner, item):
    call_command("migrate", "inventory", "0001", verbosity=0)
    call_command("migrate", verbosity=0)

    void_purchase(owner, create_purchase(owner, lines=[build_purchase_line(item, unitCost="9000")]))

    assert get_cost_price(owner, item) == "90.00"


def test_void_purchase_needs_a_reason(owner):
    assert get_error_codes(void_purchase(owner, create_purchase(owner), " ")) == {"reason": "blank"}


def test_void_purchase_reverses_nothing_when_one_item_is_short(owner, item):
    lining = create_item(owner, name="Cotton lining")
    purchase = create_purchase(owner, lines=[build_purchase_line(lining), build_purchase_line(item)])
    owner.post_ok(f"/items/{item['id']}/adjust", {"qty": "-4", "note": "Sold loose"})

    response = void_purchase(owner, purchase)

    assert response.json()["shortfalls"] == [{"itemId": item["id"], "requiredQty": "10.000", "availableQty": "6.000"}]
    assert get_stock(owner, lining) == ("10.000", "0.000", "10.000")
    assert owner.get(f"/purchases/{purchase['id']}").json()["voidedAt"] is None


def test_purchase_syncs_its_vendor_and_items(owner, item):
    vendor = create_vendor(owner)
    cursor = owner.get("/sync").json()["cursor"]
    create_purchase(owner, vendor, lines=[build_purchase_line(item)])

    records = owner.get("/sync", {"since": cursor}).json()["records"]

    assert [synced["total"] for synced in records["purchases"]] == ["1000.00"]
    assert [synced["totalSpent"] for synced in records["vendors"]] == ["1000.00"]
    assert [(synced["onHand"], synced["costPrice"]) for synced in records["items"]] == [("10.000", "100.00")]
