import pytest

from clients.tests.factories import create_client, create_measurement_set
from orders.tests.factories import create_confirmed_order, create_order, get_tasks, upload_sketch
from sync.tests.polling import collect_values, get_latest_cursor, read_pages
from tests.query_plans import capture_queries, explain_query


def test_changes_are_paged_in_log_order(owner, monkeypatch):
    monkeypatch.setattr("sync.services.CHANGE_PAGE_SIZE", 2)
    cursor = get_latest_cursor(owner)
    for name in "ABCDE":
        create_client(owner, name=name)

    pages = read_pages(owner, cursor)

    assert [collect_values([page], "clients", "name") for page in pages] == [["A", "B"], ["C", "D"], ["E"]]
    assert not any(page["reset"] for page in pages)


def test_deleted_client_is_reported_under_deleted(owner):
    client = create_client(owner)
    cursor = get_latest_cursor(owner)

    owner.delete(f"/clients/{client['id']}")

    [page] = read_pages(owner, cursor)
    assert (page["deleted"], page["records"]["clients"]) == ({"clients": [client["id"]]}, [])


def test_draft_confirmed_after_first_sync_reaches_tailor_with_measurements_and_sketches(owner, tailor):
    client = create_client(owner)
    order = create_order(owner, client, measurementSetId=create_measurement_set(owner, client)["id"])
    upload_sketch(owner, order)
    [snapshot] = read_pages(tailor)

    owner.post_ok(f"/orders/{order['id']}/confirm")

    records = read_pages(tailor, snapshot["cursor"])[0]["records"]
    assert (snapshot["records"]["orders"], snapshot["records"]["measurementSets"]) == ([], [])
    assert records["measurementSets"][0]["values"] == {"bust": 36.5, "waist": 30}
    assert tailor.get(records["orders"][0]["sketchUrls"][0]).getvalue().startswith(b"\xff\xd8")
    assert len(records["tasks"]) == 5


def test_replaced_measurement_set_is_deleted_for_tailor(owner, tailor):
    client = create_client(owner)
    previous_id, new_id = (create_measurement_set(owner, client)["id"] for _ in range(2))
    order = create_confirmed_order(owner, client, measurementSetId=previous_id)
    cursor = get_latest_cursor(tailor)

    owner.patch(f"/orders/{order['id']}", {"measurementSetId": new_id})

    [page] = read_pages(tailor, cursor)
    assert page["deleted"] == {"measurementSets": [previous_id]}
    assert collect_values([page], "measurementSets") == [new_id]


def test_task_poll_returns_same_page_as_sync(manager, tailor):
    task = get_tasks(manager, create_confirmed_order(manager))["cutting"]
    query = {"since": get_latest_cursor(manager)}
    tailor.post_ok(f"/tasks/{task['id']}/start")

    page = manager.get("/tasks", query).json()

    assert page == manager.get("/sync", query).json()
    assert collect_values([page], "orders", "currentStage") == ["cutting"]


@pytest.mark.parametrize("path", ["/sync", "/tasks"])
def test_empty_poll_keeps_cursor_and_runs_at_most_3_queries(owner, other_owner, path, django_assert_max_num_queries):
    create_confirmed_order(owner)
    cursor = get_latest_cursor(owner)
    create_confirmed_order(other_owner)

    with django_assert_max_num_queries(3):
        page = owner.get(path, {"since": cursor}).json()

    assert (page["records"], page["deleted"], page["cursor"], page["hasMore"]) == ({}, {}, cursor, False)


def test_change_page_never_scans_all_rows_of_boutique(owner):
    cursor = get_latest_cursor(owner)
    for _ in range(10):
        create_confirmed_order(owner)

    plans = [explain_query(sql) for sql in capture_queries(owner, f"/sync?since={cursor}")]

    assert [plan for plan in plans if plan.startswith("SCAN") or plan.endswith("(boutique_id=?)")] == []
