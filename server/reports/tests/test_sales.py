import pytest

from billing.tests.factories import issue_invoice, record_payment
from orders.tests.factories import create_confirmed_order
from reports.tests.helpers import JUNE, get_report
from tests.clock import freeze_clock


@pytest.mark.usefixtures("ledger")
def test_totals_exclude_void_entries_and_subtract_refunds(accountant):
    report = get_report(accountant, "sales", JUNE)

    assert (report["invoicedTotal"], report["invoiceCount"], report["taxTotal"]) == ("1050.00", 1, "50.00")
    assert report["collectedTotal"] == "200.00"


@pytest.mark.usefixtures("ledger")
def test_month_with_only_advances_has_collections_and_no_sales(owner):
    report = get_report(owner, "sales", {"from": "2026-05-01", "to": "2026-05-31"})

    assert (report["invoicedTotal"], report["collectedTotal"]) == ("0.00", "1450.00")


@pytest.mark.usefixtures("ledger")
def test_tax_total_includes_igst(owner):
    assert get_report(owner, "sales", {"from": "2026-06-01", "to": "2026-07-31"})["taxTotal"] == "150.00"


@pytest.mark.usefixtures("ledger")
def test_collected_by_method_lists_every_method_largest_first(owner):
    assert get_report(owner, "sales", JUNE)["collectedByMethod"] == [
        {"method": "bank", "amount": "500.00"},
        {"method": "upi", "amount": "0.00"},
        {"method": "card", "amount": "0.00"},
        {"method": "cash", "amount": "-300.00"},
    ]


@pytest.mark.usefixtures("ledger")
def test_short_range_has_a_point_for_every_day(owner):
    assert get_report(owner, "sales", {"from": "2026-05-31", "to": "2026-06-02"})["series"] == [
        {"date": "2026-05-31", "invoiced": "0.00", "collected": "0.00"},
        {"date": "2026-06-01", "invoiced": "1050.00", "collected": "0.00"},
        {"date": "2026-06-02", "invoiced": "0.00", "collected": "0.00"},
    ]


@pytest.mark.usefixtures("ledger")
def test_long_range_has_a_point_for_every_month(owner):
    assert get_report(owner, "sales", {"from": "2026-04-15", "to": "2026-07-05"})["series"] == [
        {"date": "2026-04-01", "invoiced": "0.00", "collected": "0.00"},
        {"date": "2026-05-01", "invoiced": "0.00", "collected": "1450.00"},
        {"date": "2026-06-01", "invoiced": "1050.00", "collected": "200.00"},
        {"date": "2026-07-01", "invoiced": "2100.00", "collected": "650.00"},
    ]


@pytest.mark.parametrize(("to", "expected_interval"), [("2026-07-31", "day"), ("2026-08-01", "month")])
def test_interval_becomes_month_after_31_days(owner, to, expected_interval):
    assert get_report(owner, "sales", {"from": "2026-07-01", "to": to})["interval"] == expected_interval


def test_invoice_issued_at_india_midnight_belongs_to_the_next_month(owner):
    with freeze_clock(owner, "2027-03-31 23:59:59") as api:
        issue_invoice(api, create_confirmed_order(api))
    with freeze_clock(owner, "2027-04-01 00:00:00") as api:
        issue_invoice(api, create_confirmed_order(api))

    march = get_report(owner, "sales", {"from": "2027-03-01", "to": "2027-03-31"})
    april = get_report(owner, "sales", {"from": "2027-04-01", "to": "2027-04-30"})
    assert (march["invoiceCount"], april["invoiceCount"]) == (1, 1)


def test_collected_total_is_exact_to_the_paisa(owner):
    with freeze_clock(owner, "2026-06-10 12:00") as api:
        order = create_confirmed_order(api)
        for amount in ("0.10", "0.20", "999.35"):
            record_payment(api, order, amount)

    assert get_report(owner, "sales", JUNE)["collectedTotal"] == "999.65"
