from decimal import Decimal

import pytest

from billing.tests.factories import record_payment
from orders.tests.factories import build_line, create_confirmed_order
from reports.tests.helpers import JUNE, get_report
from tests.clock import freeze_clock


def get_balances(api, to):
    rows = get_report(api, "pending-payments", {"from": to, "to": to})["rows"]
    return {order["garmentType"]: (order["balance"], order["isInvoiced"]) for row in rows for order in row["orders"]}


def test_rows_group_orders_by_client_with_invoiced_and_uninvoiced_parts(accountant, ledger):
    report = get_report(accountant, "pending-payments", JUNE)

    assert (report["total"], report["invoicedTotal"], report["uninvoicedTotal"]) == ("2250.00", "650.00", "1600.00")
    kurti = {"id": ledger["kurti"]["id"], "number": 2, "garmentType": "Kurti"}
    blouse = {"id": ledger["blouse"]["id"], "number": 1, "garmentType": "Blouse"}
    assert report["rows"] == [
        {
            "clientId": ledger["meera"]["id"],
            "name": "Meera Shah",
            "total": "1600.00",
            "invoicedTotal": "0.00",
            "uninvoicedTotal": "1600.00",
            "orders": [{**kurti, "balance": "1600.00", "isInvoiced": False}],
        },
        {
            "clientId": ledger["ananya"]["id"],
            "name": "Ananya Rao",
            "total": "650.00",
            "invoicedTotal": "650.00",
            "uninvoicedTotal": "0.00",
            "orders": [{**blouse, "balance": "650.00", "isInvoiced": True}],
        },
    ]


@pytest.mark.usefixtures("ledger")
@pytest.mark.parametrize(
    ("to", "expected_balances"),
    [
        ("2026-05-19", {}),
        ("2026-05-31", {"Blouse": ("650.00", False), "Kurti": ("2100.00", False), "Gown": ("3200.00", False)}),
        ("2026-06-14", {"Blouse": ("650.00", True), "Kurti": ("1600.00", False), "Gown": ("3200.00", False)}),
        ("2026-06-15", {"Blouse": ("650.00", True), "Kurti": ("1600.00", False)}),
        ("2026-07-05", {"Kurti": ("1600.00", True), "Salwar": ("525.00", False)}),
        ("2031-01-01", {"Kurti": ("1600.00", True), "Salwar": ("525.00", False)}),
    ],
)
def test_balances_ignore_events_after_the_last_day(owner, to, expected_balances):
    assert get_balances(owner, to) == expected_balances


def test_order_that_was_fully_paid_before_a_later_refund_is_not_listed(owner):
    with freeze_clock(owner, "2026-06-10 12:00") as api:
        order = create_confirmed_order(api)
        record_payment(api, order, 1050)
    with freeze_clock(owner, "2026-06-11 12:00") as api:
        record_payment(api, order, 200, kind="refund")

    assert get_balances(owner, "2026-06-10") == {}
    assert get_balances(owner, "2026-06-11") == {"Blouse": ("200.00", False)}


def test_total_for_today_sums_positive_balances_of_orders_neither_draft_nor_cancelled(owner, ledger):
    with freeze_clock(owner, "2026-07-20 12:00") as api:
        overpaid_order = create_confirmed_order(api, ledger["meera"])
        record_payment(api, overpaid_order, 1050)
        api.patch_ok(f"/orders/{overpaid_order['id']}", {"lines": [build_line(unitPrice="600")]})
        api.post_ok(f"/orders/{ledger['kurti']['id']}/deliver")

        orders = api.get("/orders").json()["results"]
        total = get_report(api, "pending-payments")["total"]

    balances = [Decimal(order["balance"]) for order in orders if order["status"] not in ("draft", "cancelled")]
    assert sorted(balances) == [-420, 0, 525, 1600]
    assert total == "2125.00"
