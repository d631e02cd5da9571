from datetime import timedelta
from uuid import UUID

import pytest
from django.utils import timezone

from billing.tests.factories import issue_invoice, record_payment
from clients.tests.factories import create_client, create_measurement_set
from orders.models import Order
from orders.tests.factories import create_confirmed_order, create_order
from sync.tests.polling import collect_values, count_records, read_latest_cursor, read_pages


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr("sync.services.SNAPSHOT_PAGE_SIZE", 3)


def backdate_orders(day_count):
    timestamp = timezone.now() - timedelta(days=day_count)
    Order.objects.update(created_at=timestamp, updated_at=timestamp)


def create_closed_order(api, action, paid_amount=0):
    order = create_confirmed_order(api)
    if paid_amount:
        record_payment(api, order, paid_amount)
    return api.post_ok(f"/orders/{order['id']}/{action}")


@pytest.mark.usefixtures("small_pages")
def test_paged_snapshot_sends_each_client_once(owner):
    for name in "ABCDE":
        create_client(owner, name=name)

    assert collect_values(read_pages(owner), "clients", "name") == ["A", "B", "C", "D", "E"]


@pytest.mark.usefixtures("small_pages")
def test_paged_snapshot_sends_each_order_once_beyond_one_digit_numbers(owner):
    client = create_client(owner)
    for _ in range(11):
        create_order(owner, client)

    assert collect_values(read_pages(owner), "orders", "number") == [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]


@pytest.mark.usefixtures("small_pages")
def test_snapshot_page_holds_children_of_its_orders(owner):
    record_payment(owner, create_confirmed_order(owner), 500)
    issue_invoice(owner, create_confirmed_order(owner))

    pages = [page for page in read_pages(owner) if page["records"].get("orders")]

    assert [count_records(page, "orders", "tasks", "invoices", "payments") for page in pages] == [
        [1, 5, 0, 1],
        [1, 5, 1, 0],
    ]


@pytest.mark.usefixtures("small_pages")
def test_snapshot_page_holds_measurement_sets_of_its_clients(owner):
    first_client, second_client = (create_client(owner, id=UUID(int=index)) for index in (1, 2))
    for client in (first_client, first_client, second_client):
        create_measurement_set(owner, client)

    pages = [page for page in read_pages(owner) if page["records"].get("clients")]

    assert [count_records(page, "clients", "measurementSets") for page in pages] == [[1, 2], [1, 1]]


@pytest.mark.usefixtures("small_pages")
def test_only_first_snapshot_page_has_reset_and_size(owner):
    create_confirmed_order(owner)

    pages = read_pages(owner)

    # The boutique, the owner, a client, an order and five tasks.
    assert [(page["reset"], page["snapshotSize"]) for page in pages] == [(True, 9), (False, None), (False, None)]


@pytest.mark.usefixtures("small_pages")
def test_writes_during_snapshot_arrive_as_changes(owner):
    sent_client = create_client(owner, id=UUID(int=2))
    first_page = owner.get("/sync").json()
    create_client(owner, id=UUID(int=1), name="Created")
    owner.patch_ok(f"/clients/{sent_client['id']}", {"name": "Renamed"})

    last_page = read_pages(owner, first_page["cursor"])[-1]

    assert collect_values(read_pages(owner, last_page["cursor"]), "clients", "name") == ["Created", "Renamed"]


def test_snapshot_excludes_other_boutique(owner, other_owner):
    create_confirmed_order(other_owner)

    assert [name for name, records in read_pages(owner)[0]["records"].items() if records] == ["boutiques", "members"]


@pytest.mark.parametrize(("day_count", "expected_counts"), [(59, [1, 5, 1, 1]), (61, [0, 0, 0, 0])])
def test_settled_order_leaves_working_set_after_60_days(owner, day_count, expected_counts):
    issue_invoice(owner, create_closed_order(owner, "deliver", 1050))
    backdate_orders(day_count)

    [page] = read_pages(owner)

    assert count_records(page, "orders", "tasks", "invoices", "payments") == expected_counts


@pytest.mark.parametrize(
    ("role", "expected_numbers"),
    # A tailor's working set would otherwise disclose which orders are unpaid.
    [("manager", [1, 2, 3]), ("tailor", [1])],
)
def test_working_set_keeps_old_orders_that_are_open_or_visibly_unsettled(request, owner, role, expected_numbers):
    create_confirmed_order(owner)
    create_closed_order(owner, "deliver", 500)
    create_closed_order(owner, "cancel", 500)
    create_closed_order(owner, "cancel")
    backdate_orders(400)

    assert collect_values(read_pages(request.getfixturevalue(role)), "orders", "number") == expected_numbers


def test_changed_order_reenters_working_set_with_its_children(owner):
    order = create_closed_order(owner, "deliver", 1050)
    issue_invoice(owner, order)
    backdate_orders(61)
    cursor = read_latest_cursor(owner)

    owner.post_ok(f"/orders/{order['id']}/replace-link")

    [page] = read_pages(owner, cursor)
    assert count_records(page, "orders", "tasks", "invoices", "payments") == [1, 5, 1, 1]


def test_changed_child_of_reentering_order_is_sent_once(owner):
    order = create_closed_order(owner, "deliver", 1050)
    backdate_orders(61)
    cursor = read_latest_cursor(owner)

    issue_invoice(owner, order)

    [page] = read_pages(owner, cursor)
    assert count_records(page, "invoices", "payments") == [1, 1]


def test_reentering_order_reaches_tailor_without_invoice_or_payment(owner, tailor):
    order = create_closed_order(owner, "deliver", 1050)
    backdate_orders(61)
    cursor = read_latest_cursor(tailor)

    issue_invoice(owner, order)

    [page] = read_pages(tailor, cursor)
    assert sorted(page["records"]) == ["boutiques", "orders", "tasks"]
