from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from django.utils import timezone

from billing.tests.factories import issue_invoice, record_payment
from clients.tests.factories import create_client
from orders.models import Order
from orders.tests.factories import create_confirmed_order, create_order
from sync.tests.polling import collect_values, get_latest_cursor, read_pages


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr("sync.services.SNAPSHOT_PAGE_SIZE", 3)


def age_orders(day_count):
    Order.objects.update(updated_at=timezone.now() - timedelta(days=day_count))


def create_closed_order(api, action, paid_amount=0):
    order = create_confirmed_order(api)
    if paid_amount:
        record_payment(api, order, paid_amount)
    return api.post_ok(f"/orders/{order['id']}/{action}")


@pytest.mark.usefixtures("small_pages")
def test_paged_snapshot_sends_each_record_once(owner):
    client_ids = sorted(create_client(owner)["id"] for _ in range(4))
    create_confirmed_order(owner, {"id": client_ids[0]})

    pages = read_pages(owner)

    assert [sum(map(len, page["records"].values())) for page in pages] == [3, 3, 3, 3, 0]
    assert collect_values(pages, "clients") == client_ids
    assert collect_values(pages, "tasks", "stage") == ["cutting", "embroidery", "finishing", "sourcing", "stitching"]


@pytest.mark.usefixtures("small_pages")
def test_only_first_snapshot_page_has_reset_and_size(owner):
    create_order(owner)

    assert [(page["reset"], page["snapshotSize"]) for page in read_pages(owner)] == [(True, 4), (False, None)]


@pytest.mark.usefixtures("small_pages")
def test_writes_during_snapshot_arrive_as_changes(owner):
    sent_client = create_client(owner, id=UUID(int=2))
    first_page = owner.get("/sync").json()
    create_client(owner, id=UUID(int=1), name="Created")
    owner.patch(f"/clients/{sent_client['id']}", {"name": "Renamed"})

    last_page = read_pages(owner, first_page["cursor"])[-1]

    assert collect_values(read_pages(owner, last_page["cursor"]), "clients", "name") == ["Created", "Renamed"]


def test_snapshot_excludes_other_boutique(owner, other_owner):
    create_confirmed_order(other_owner)

    assert [name for name, records in read_pages(owner)[0]["records"].items() if records] == ["boutiques", "members"]


@pytest.mark.parametrize(("day_count", "expected_counts"), [(59, [1, 5, 1, 1]), (61, [0, 0, 0, 0])])
def test_settled_order_leaves_working_set_after_60_days(owner, day_count, expected_counts):
    issue_invoice(owner, create_closed_order(owner, "deliver", 1050))
    age_orders(day_count)

    [page] = read_pages(owner)

    assert [len(page["records"][name]) for name in ("orders", "tasks", "invoices", "payments")] == expected_counts


def test_working_set_keeps_old_orders_that_are_open_or_unsettled(owner, tailor):
    create_confirmed_order(owner)
    create_closed_order(owner, "deliver", 500)
    create_closed_order(owner, "cancel", 500)
    create_closed_order(owner, "cancel")
    age_orders(400)

    assert collect_values(read_pages(owner), "orders", "number") == [1, 2, 3]
    # Membership of a tailor's working set would otherwise disclose which orders are unpaid.
    assert collect_values(read_pages(tailor), "orders", "number") == [1]


def test_changed_order_reenters_working_set_with_related_records(owner):
    order = create_closed_order(owner, "deliver", 1050)
    age_orders(400)
    cursor = get_latest_cursor(owner)

    owner.post_ok(f"/orders/{order['id']}/replace-link")

    [page] = read_pages(owner, cursor)
    assert [len(page["records"][name]) for name in ("orders", "clients", "tasks", "payments")] == [1, 1, 5, 1]


def test_role_change_resets_to_snapshot_of_new_role(manager):
    create_order(manager)
    cursor = get_latest_cursor(manager)
    manager.member.role = "tailor"
    manager.member.save()

    [page] = read_pages(manager, cursor)

    assert (page["reset"], page["records"]["orders"]) == (True, [])
    assert "payments" not in page["records"]


def test_generation_change_resets(owner, boutique):
    cursor = get_latest_cursor(owner)
    boutique.sync_generation = uuid4()
    boutique.save()

    assert read_pages(owner, cursor)[0]["reset"] is True


def test_cursor_of_other_member_resets(owner, other_owner):
    assert read_pages(owner, get_latest_cursor(other_owner))[0]["reset"] is True


@pytest.mark.parametrize("cursor", ["garbage", "0", "a:b", "2027-01-01T00:00:00Z", "कर्सर:१"])
def test_malformed_cursor_resets(owner, cursor):
    assert read_pages(owner, cursor)[0]["reset"] is True
