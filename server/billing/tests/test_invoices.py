from uuid import uuid4

import pytest

from accounts.models import Boutique
from billing.tests.factories import issue_invoice, record_payment, void_invoice
from clients.tests.factories import create_client
from orders.tests.factories import build_line, create_confirmed_order, create_order
from tests.api_client import get_error_codes, get_status_and_code
from tests.clock import freeze_clock
from tests.concurrency import run_concurrently


def get_figures(invoice):
    return tuple(invoice[key] for key in ("taxable", "cgst", "sgst", "igst", "roundOff", "total"))


def post_invoice(api, order, **fields):
    return api.post("/invoices", {"orderId": order["id"], **fields})


@pytest.mark.parametrize(
    ("client_state", "unit_price", "prices_include_gst", "expected_figures"),
    [
        ("27", "1000", False, ("1000.00", "25.00", "25.00", "0.00", "0.00", "1050.00")),
        ("29", "1000", False, ("1000.00", "0.00", "0.00", "50.00", "0.00", "1050.00")),
        (None, "101", False, ("101.00", "2.53", "2.53", "0.00", "-0.06", "106.00")),
        ("29", "101", False, ("101.00", "0.00", "0.00", "5.05", "-0.05", "106.00")),
        (None, "1010", False, ("1010.00", "25.25", "25.25", "0.00", "0.50", "1061.00")),
        (None, "1500", True, ("1428.57", "35.71", "35.71", "0.00", "0.01", "1500.00")),
    ],
)
def test_issue_invoice_calculates_tax(owner, client_state, unit_price, prices_include_gst, expected_figures):
    client = create_client(owner, stateCode=client_state)
    lines = [build_line(unitPrice=unit_price)]
    order = create_confirmed_order(owner, client, lines=lines, pricesIncludeGst=prices_include_gst)

    assert get_figures(issue_invoice(owner, order)) == expected_figures


def test_place_of_supply_override_sets_order_total_to_invoice_total(owner):
    order = create_confirmed_order(owner, lines=[build_line(unitPrice="101.42")])

    invoice = issue_invoice(owner, order, placeOfSupplyState="29")

    assert (order["total"], invoice["igst"], invoice["total"]) == ("107.00", "5.07", "106.00")
    assert owner.get(f"/orders/{order['id']}").json()["total"] == "106.00"


def test_void_restores_order_total_after_place_of_supply_override(owner):
    order = create_confirmed_order(owner, lines=[build_line(unitPrice="101.42")])

    void_invoice(owner, issue_invoice(owner, order, placeOfSupplyState="29"))

    assert owner.get(f"/orders/{order['id']}").json()["total"] == "107.00"


def test_invoice_omits_client_supplied_line(owner):
    lines = [build_line(description="Her own silk", clientSupplied=True), build_line(unitPrice="3000")]

    invoice = issue_invoice(owner, create_confirmed_order(owner, lines=lines, discount="200"))

    assert [(line["description"], line["taxable"]) for line in invoice["lines"]] == [("Blouse stitching", "2800.00")]


def test_invoice_allocates_discount_by_line_value(owner):
    lines = [build_line(unitPrice="3000"), build_line(unitPrice="1000", gstRate=12)]

    invoice = issue_invoice(owner, create_confirmed_order(owner, lines=lines, discount="200"))

    assert [line["taxable"] for line in invoice["lines"]] == ["2850.00", "950.00"]
    assert [(tax["gstRate"], tax["cgst"]) for tax in invoice["taxes"]] == [(5, "71.25"), (12, "57.00")]


def test_invoice_keeps_parties_after_they_are_edited(owner):
    invoice = issue_invoice(owner, create_confirmed_order(owner))

    owner.patch_ok(f"/clients/{invoice['clientId']}", {"name": "Ananya Iyer"})
    owner.patch_ok("/boutique", {"name": "Saanjh Couture"})

    stored = owner.get(f"/invoices/{invoice['id']}").json()
    assert (stored["seller"]["name"], stored["buyer"]["name"]) == ("Saanjh Boutique", "Ananya Rao")


def test_issue_invoice_links_earlier_advance(owner):
    order = create_confirmed_order(owner)
    advance = record_payment(owner, order, 500)

    invoice = issue_invoice(owner, order)

    assert (invoice["status"], invoice["balance"]) == ("partial", "550.00")
    assert owner.get(f"/payments/{advance['id']}").json()["invoiceId"] == invoice["id"]


class TestFinancialYearChange:
    @pytest.fixture
    def invoices(self, owner):
        """Issued one second before 1 April 2027 in India time, and at its start."""
        Boutique.objects.update(next_invoice_no=213)
        with freeze_clock(owner, "2027-03-31 23:59:59") as api:
            march_invoice = issue_invoice(api, create_confirmed_order(api))
        with freeze_clock(owner, "2027-04-01 00:00:00") as api:
            return march_invoice, issue_invoice(api, create_confirmed_order(api))

    def test_sequence_continues(self, invoices):
        assert [invoice["number"] for invoice in invoices] == ["SB/26-27/0213", "SB/27-28/0214"]

    def test_date_filter_uses_india_time(self, owner, invoices):
        march_invoice, april_invoice = invoices

        assert owner.list_ids("/invoices", {"from": "2027-03-01", "to": "2027-03-31"}) == [march_invoice["id"]]
        assert owner.list_ids("/invoices", {"from": "2027-04-01"}) == [april_invoice["id"]]


def test_longest_prefix_accepts_five_digit_sequence(owner):
    Boutique.objects.update(invoice_prefix="RANI", next_invoice_no=99_999)

    with freeze_clock(owner, "2026-06-10 12:00") as api:
        assert issue_invoice(api, create_confirmed_order(api))["number"] == "RANI/26-27/99999"


def test_longest_prefix_refuses_six_digit_sequence(owner):
    Boutique.objects.update(invoice_prefix="RANI", next_invoice_no=100_000)

    assert get_status_and_code(post_invoice(owner, create_confirmed_order(owner))) == (409, "invoice_number_too_long")


@pytest.mark.django_db(transaction=True)
def test_concurrent_issues_for_one_order_use_one_number(owner, manager):
    order = create_confirmed_order(owner)

    responses = run_concurrently(lambda: post_invoice(owner, order), lambda: post_invoice(manager, order))

    assert sorted(response.json().get("code", "created") for response in responses) == ["created", "invoice_exists"]
    assert owner.get("/boutique").json()["nextInvoiceNo"] == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_issues_for_two_orders_use_consecutive_numbers(owner, manager):
    first, second = create_confirmed_order(owner), create_confirmed_order(owner)

    invoices = run_concurrently(lambda: issue_invoice(owner, first), lambda: issue_invoice(manager, second))

    assert sorted(invoice["number"][-4:] for invoice in invoices) == ["0001", "0002"]


def test_issue_invoice_uses_supplied_id(owner):
    invoice_id = str(uuid4())

    assert issue_invoice(owner, create_confirmed_order(owner), id=invoice_id)["id"] == invoice_id


def test_issue_invoice_refuses_draft(owner):
    assert get_status_and_code(post_invoice(owner, create_order(owner))) == (409, "invalid_status")


def test_issue_invoice_refuses_cancelled_order(owner):
    order = create_confirmed_order(owner)
    owner.post_ok(f"/orders/{order['id']}/cancel")

    assert get_status_and_code(post_invoice(owner, order)) == (409, "invalid_status")


def test_issue_invoice_refuses_order_without_charged_line(owner):
    order = create_confirmed_order(owner, lines=[build_line(clientSupplied=True)])

    assert get_status_and_code(post_invoice(owner, order)) == (409, "no_charged_lines")


def test_issue_invoice_is_refused_while_invoicing_is_held(owner):
    Boutique.objects.update(is_invoicing_held=True)

    assert get_status_and_code(post_invoice(owner, create_confirmed_order(owner))) == (409, "invoicing_held")


def test_issue_invoice_refuses_order_of_deleted_client(owner):
    order = create_confirmed_order(owner)
    owner.post_ok(f"/orders/{order['id']}/deliver")
    owner.delete_ok(f"/clients/{order['clientId']}")

    assert get_status_and_code(post_invoice(owner, order)) == (409, "client_deleted")


def test_issue_invoice_refuses_order_of_other_boutique(owner, other_owner):
    assert get_error_codes(post_invoice(owner, create_confirmed_order(other_owner))) == {"orderId": "does_not_exist"}


def test_sync_contains_every_record_that_issuing_changes(owner):
    order = create_confirmed_order(owner)
    record_payment(owner, order, 500)
    cursor = owner.get("/sync").json()["cursor"]

    invoice = issue_invoice(owner, order)

    records = owner.get("/sync", {"since": cursor}).json()["records"]
    assert records["invoices"] == [invoice]
    assert records["boutiques"][0]["nextInvoiceNo"] == 2
    assert records["orders"][0]["invoiceId"] == records["payments"][0]["invoiceId"] == invoice["id"]


def test_void_invoice_records_author_and_reason(owner, accountant):
    invoice = issue_invoice(owner, create_confirmed_order(owner))

    voided = accountant.post_ok(f"/invoices/{invoice['id']}/void", {"reason": "Wrong rate"})

    assert (voided["status"], voided["balance"], voided["voidReason"]) == ("void", "0.00", "Wrong rate")
    assert voided["voidedBy"] == str(accountant.member.id)


def test_void_invoice_requires_reason(owner):
    invoice = issue_invoice(owner, create_confirmed_order(owner))

    assert get_error_codes(owner.post(f"/invoices/{invoice['id']}/void", {"reason": " "})) == {"reason": "blank"}


def test_reissued_invoice_has_new_number_and_earlier_payments(owner):
    order = create_confirmed_order(owner)
    first = issue_invoice(owner, order)
    record_payment(owner, order, 500)
    owner.post_ok(f"/invoices/{first['id']}/void", {"reason": "Wrong rate"})

    second = issue_invoice(owner, order)

    assert (second["number"][-4:], second["balance"], second["status"]) == ("0002", "550.00", "partial")


def test_repeated_void_leaves_reason_and_next_invoice_unchanged(owner):
    order = create_confirmed_order(owner)
    payment = record_payment(owner, order, 500)
    void_path = f"/invoices/{issue_invoice(owner, order)['id']}/void"
    owner.post_ok(void_path, {"reason": "Wrong rate"})
    second = issue_invoice(owner, order)

    assert owner.post_ok(void_path, {"reason": "Again"})["voidReason"] == "Wrong rate"
    assert owner.get(f"/payments/{payment['id']}").json()["invoiceId"] == second["id"]


class TestList:
    @pytest.fixture
    def invoices(self, owner):
        """SB/26-27/0001 is unpaid and SB/26-27/0002 is paid."""
        with freeze_clock(owner, "2026-06-10 12:00") as api:
            unpaid = issue_invoice(api, create_confirmed_order(api))
            paid_order = create_confirmed_order(api)
            record_payment(api, paid_order, 1050)
            return {"unpaid": unpaid, "paid": issue_invoice(api, paid_order)}

    @pytest.mark.parametrize(
        ("query", "expected_names"),
        [
            ({}, ["paid", "unpaid"]),
            ({"status": "unpaid,partial"}, ["unpaid"]),
            ({"search": "0002"}, ["paid"]),
            ({"search": "sb/26-27/0001"}, ["unpaid"]),
        ],
    )
    def test_list_filters_and_sorts(self, owner, invoices, query, expected_names):
        assert owner.list_ids("/invoices", query) == [invoices[name]["id"] for name in expected_names]

    @pytest.mark.parametrize("key", ["orderId", "clientId"])
    def test_list_filters_by_reference(self, owner, invoices, key):
        assert owner.list_ids("/invoices", {key: invoices["paid"][key]}) == [invoices["paid"]["id"]]

    def test_list_refuses_unknown_status(self, owner):
        assert get_error_codes(owner.get("/invoices?status=paid,late")) == {"status": "invalid_choice"}
