import pytest

from billing.tests.factories import record_payment
from clients.tests.factories import create_client, create_measurement_set
from orders.tests.factories import create_confirmed_order, create_order, get_tasks, move_task, upload_sketch
from sync.tests.polling import collect_values, count_records, read_latest_cursor, read_pages
from tests.query_plans import capture_queries, explain_query


def test_changes_are_paged_in_log_order(owner, monkeypatch):
    monkeypatch.setattr("sync.services.CHANGE_PAGE_SIZE", 2)
    cursor = read_latest_cursor(owner)
    for name in "ABCDE":
        create_client(owner, name=name)

    pages = read_pages(owner, cursor)

    assert [collect_values([page], "clients", "name") for page in pages] == [["A", "B"], ["C", "D"], ["E"]]


def test_deleted_client_is_reported_under_deleted(owner):
    client = create_client(owner)
    cursor = read_latest_cursor(owner)

    owner.delete_ok(f"/clients/{client['id']}")

    [page] = read_pages(owner, cursor)
    assert (page["deleted"], page["records"]["clients"]) == ({"clients": [client["id"]]}, [])


def test_task_change_sends_only_task_and_its_order(owner):
    order = create_confirmed_order(owner)
    record_payment(owner, order, 500)
    cursor = read_latest_cursor(owner)

    move_task(owner, order, "cutting", "start")

    [page] = read_pages(owner, cursor)
    assert {name: len(records) for name, records in page["records"].items()} == {"orders": 1, "tasks": 1}


def test_draft_confirmed_after_first_sync_reaches_tailor_with_tasks_and_measurements(owner, tailor):
    client = create_client(owner)
    order = create_order(owner, client, measurementSetId=create_measurement_set(owner, client)["id"])
    cursor = read_latest_cursor(tailor)

    owner.post_ok(f"/orders/{order['id']}/confirm")

    [page] = read_pages(tailor, cursor)
    assert count_records(page, "orders", "tasks", "measurementSets") == [1, 5, 1]


def test_draft_and_its_measurements_do_not_reach_tailor(owner, tailor):
    cursor = read_latest_cursor(tailor)
    client = create_client(owner)

    create_order(owner, client, measurementSetId=create_measurement_set(owner, client)["id"])

    pages = [*read_pages(tailor, cursor), *read_pages(tailor)]
    assert [count_records(page, "orders", "measurementSets") for page in pages] == [[0, 0], [0, 0]]


def test_tailor_can_download_sketch_of_synced_order(owner, tailor):
    order = create_confirmed_order(owner)
    cursor = read_latest_cursor(tailor)
    upload_sketch(owner, order)

    [synced_order] = read_pages(tailor, cursor)[0]["records"]["orders"]

    assert tailor.get(synced_order["sketchUrls"][0]).getvalue().startswith(b"\xff\xd8")


def test_replacing_measurement_set_replaces_it_for_tailor(owner, tailor):
    client = create_client(owner)
    previous_id, new_id = (create_measurement_set(owner, client)["id"] for _ in range(2))
    order = create_confirmed_order(owner, client, measurementSetId=previous_id)
    cursor = read_latest_cursor(tailor)

    owner.patch_ok(f"/orders/{order['id']}", {"measurementSetId": new_id})

    [page] = read_pages(tailor, cursor)
    assert page["deleted"] == {"measurementSets": [previous_id]}
    assert collect_values([page], "measurementSets") == [new_id]


def test_task_poll_returns_same_page_as_sync(manager, tailor):
    task = get_tasks(manager, create_confirmed_order(manager))["cutting"]
    query = {"since": read_latest_cursor(manager)}
    tailor.post_ok(f"/tasks/{task['id']}/start")

    page = manager.get("/tasks", query).json()

    assert page == manager.get("/sync", query).json()
    assert collect_values([page], "orders", "currentStage") == ["cutting"]


def test_write_in_other_boutique_leaves_poll_empty_and_cursor_unchanged(owner, other_owner):
    cursor = read_latest_cursor(owner)
    create_confirmed_order(other_owner)

    [page] = read_pages(owner, cursor)

    assert (page["records"], page["deleted"], page["cursor"], page["reset"]) == ({}, {}, cursor, False)


@pytest.mark.parametrize("path", ["/sync", "/tasks"])
def test_empty_poll_runs_2_queries(owner, path):
    create_confirmed_order(owner)

    assert len(capture_queries(owner, f"{path}?since={read_latest_cursor(owner)}")) == 2


def test_change_page_never_scans_all_rows_of_boutique(owner):
    cursor = read_latest_cursor(owner)
    for _ in range(10):
        create_confirmed_order(owner)

    plans = [explain_query(sql) for sql in capture_queries(owner, f"/sync?since={cursor}")]

    assert [plan for plan in plans if plan.startswith("SCAN") or plan.endswith("(boutique_id=?)")] == []
