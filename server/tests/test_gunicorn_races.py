"""32 clients compete for one resource, through four gunicorn workers that share the database file."""

from collections import Counter
from functools import partial

import pytest

from appointments.tests.factories import build_appointment
from billing.tests.factories import build_payment
from clients.tests.factories import create_client
from inventory.tests.factories import create_item, get_stock
from orders.tests.factories import build_item_line, create_confirmed_order, create_order
from tests.api_client import build_idempotency_header, create_authorization_header
from tests.concurrency import run_concurrently
from tests.processes import post_json, start_gunicorn

pytestmark = pytest.mark.django_db(transaction=True)

CLIENT_COUNT = 32


@pytest.fixture
def post_concurrently(owner):
    """Return a function that sends (path, body) requests at once, and counts their statuses."""
    authorization = create_authorization_header(owner.member)
    with start_gunicorn(worker_count=4) as (_, port):

        def post_all(requests, headers=None):
            calls = [partial(post_json, port, path, body, authorization | (headers or {})) for path, body in requests]
            return Counter(status for status, _ in run_concurrently(*calls))

        yield post_all


def test_one_of_many_bookings_gets_the_slot(owner, post_concurrently):
    statuses = post_concurrently([("/appointments", build_appointment(owner))] * CLIENT_COUNT)

    assert statuses == {201: 1, 409: 31}


def test_confirmations_reserve_no_more_than_is_on_hand(owner, post_concurrently):
    client, item = create_client(owner), create_item(owner, openingQty="10")
    orders = [create_order(owner, client, lines=[build_item_line(item, "3")]) for _ in range(CLIENT_COUNT)]

    statuses = post_concurrently([(f"/orders/{order['id']}/confirm", {}) for order in orders])

    assert (statuses, get_stock(owner, item)) == ({200: 3, 409: 29}, ("10.000", "9.000", "1.000"))


def test_payments_never_exceed_the_total(owner, post_concurrently):
    order = create_confirmed_order(owner)

    statuses = post_concurrently([("/payments", build_payment(order, 100))] * CLIENT_COUNT)

    assert (statuses, owner.get(f"/orders/{order['id']}").json()["balance"]) == ({201: 10, 409: 22}, "50.00")


def test_retries_with_one_key_record_one_payment(owner, post_concurrently):
    order = create_confirmed_order(owner)

    statuses = post_concurrently([("/payments", build_payment(order, 10))] * CLIENT_COUNT, build_idempotency_header())

    assert (statuses, owner.get(f"/orders/{order['id']}").json()["paidTotal"]) == ({201: 32}, "10.00")


def test_invoice_numbers_are_neither_repeated_nor_skipped(owner, post_concurrently):
    client = create_client(owner)
    orders = [create_confirmed_order(owner, client) for _ in range(CLIENT_COUNT // 2)]

    statuses = post_concurrently([("/invoices", {"orderId": order["id"]}) for order in orders] * 2)

    sequences = sorted(int(invoice["number"][-4:]) for invoice in owner.get("/invoices").json()["results"])
    assert (statuses, sequences) == ({201: 16, 409: 16}, list(range(1, 17)))
