"""Order.invoice_id repeats a fact of the invoices table."""

import pytest
from django.core.management import call_command

from billing.tests.factories import issue_invoice, void_invoice
from orders.tests.factories import create_confirmed_order
from tests.query_plans import capture_queries, explain_query


def list_invoice_ids(api):
    return [order["invoiceId"] for order in api.get("/orders").json()["results"]]


def test_order_with_void_invoice_is_listed_as_not_invoiced(owner):
    order = create_confirmed_order(owner)

    void_invoice(owner, issue_invoice(owner, order))

    assert owner.list_ids("/orders?hasInvoice=false") == [order["id"]]


def test_list_of_delivered_orders_without_invoice_uses_partial_index(owner):
    queries = capture_queries(owner, "/orders?status=delivered&hasInvoice=false&newestFirst=true")

    assert "order_not_invoiced" in explain_query(queries[-1])


@pytest.mark.django_db(transaction=True)
def test_migration_copies_id_of_invoice_that_is_not_void(owner):
    _, voided_order, reissued_order = (create_confirmed_order(owner) for _ in range(3))
    for order in (voided_order, reissued_order):
        void_invoice(owner, issue_invoice(owner, order))
    invoice = issue_invoice(owner, reissued_order)
    call_command("migrate", "orders", "0001", verbosity=0)

    call_command("migrate", verbosity=0)

    assert list_invoice_ids(owner) == [None, None, invoice["id"]]
