"""Kills gunicorn and its workers with SIGKILL while clients write, 20 times over."""

import random
from concurrent.futures import ThreadPoolExecutor
from http.client import HTTPException
from uuid import uuid4

import pytest
from django.db import connection
from django.db.models import Count

from billing.models import Invoice, Payment
from billing.tests.factories import build_payment
from clients.tests.factories import create_client
from core.models import Change, IdempotencyKey
from inventory.models import Item
from inventory.tests.factories import create_item
from orders.models import Order
from orders.tests.factories import build_item_line, build_line, build_order_body
from tests.api_client import create_authorization_header
from tests.processes import post_json, start_gunicorn, wait_until

pytestmark = [pytest.mark.stress, pytest.mark.django_db(transaction=True)]

KILL_COUNT = 20
WRITER_COUNT = 8
MAX_ORDERS_PER_WRITER = 100


def write_orders(port, authorization, order_body, acknowledged_keys):
    """Create, confirm, pay and invoice orders until the server stops answering."""
    for _ in range(MAX_ORDERS_PER_WRITER):
        order = {"id": str(uuid4())}
        for path, body in (
            ("/orders", order_body | order),
            (f"/orders/{order['id']}/confirm", {}),
            ("/payments", build_payment(order, 500)),
            ("/invoices", {"orderId": order["id"]}),
        ):
            key = uuid4()
            try:
                status, response = post_json(port, path, body, authorization | {"Idempotency-Key": str(key)})
            except (OSError, HTTPException):
                return
            assert status in (200, 201), response
            acknowledged_keys.append(key)


def kill_server_during_writes(authorization, order_body, write_count):
    acknowledged_keys = []
    with start_gunicorn(worker_count=3) as (server, port), ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = [
            executor.submit(write_orders, port, authorization, order_body, acknowledged_keys)
            for _ in range(WRITER_COUNT)
        ]
        try:
            wait_until(lambda: len(acknowledged_keys) >= write_count)
        finally:
            server.kill_group()
        for writer in writers:
            writer.result()
    return acknowledged_keys


def count_keys(route_suffix):
    return IdempotencyKey.objects.filter(route__endswith=route_suffix).count()


def assert_no_partial_write(boutique):
    orders = Order.objects.annotate(line_count=Count("lines", distinct=True), task_count=Count("tasks", distinct=True))
    assert {(order.status, order.line_count, order.task_count, order.total) for order in orders} <= {
        ("draft", 2, 0, 2100),
        ("confirmed", 2, 5, 2100),
    }
    confirmed_count = Order.objects.filter(status="confirmed").count()
    item = Item.objects.get()
    assert (item.reserved, item.moves.filter(reason="reserve").count()) == (confirmed_count, confirmed_count)
    assert set(Payment.objects.values_list("order", flat=True)) == {order.id for order in orders if order.paid_total}

    boutique.refresh_from_db()
    assert sorted(Invoice.objects.values_list("sequence", flat=True)) == list(range(1, boutique.next_invoice_no))
    assert sorted(order.number for order in orders) == list(range(1, boutique.next_order_no))
    assert {order.id for order in orders} <= set(Change.objects.values_list("record_id", flat=True))
    # A key is committed with its write, so these counts tie each acknowledged key to a record.
    assert [count_keys(suffix) for suffix in ("/orders", "/confirm", "/payments", "/invoices")] == [
        len(orders),
        confirmed_count,
        Payment.objects.count(),
        Invoice.objects.count(),
    ]


def test_acknowledged_writes_are_durable_and_atomic_after_sigkill(owner, boutique):
    authorization = create_authorization_header(owner.member)
    lines = [build_line(), build_item_line(create_item(owner, openingQty="99999"), "1")]
    order_body = build_order_body(create_client(owner), lines=lines)
    generator = random.Random(1)

    for _ in range(KILL_COUNT):
        # With no connection left open, the next one has to recover the write-ahead log.
        connection.close()
        acknowledged_keys = kill_server_during_writes(authorization, order_body, generator.randint(20, 120))

        assert IdempotencyKey.objects.filter(key__in=acknowledged_keys).count() == len(acknowledged_keys)
        assert_no_partial_write(boutique)
        assert connection.cursor().execute("PRAGMA integrity_check").fetchall() == [("ok",)]
