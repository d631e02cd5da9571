import pytest

from orders.tests.factories import create_confirmed_order, get_tasks
from tests.api_client import get_error_codes, get_status_and_code


@pytest.fixture
def order(owner):
    return create_confirmed_order(owner)


@pytest.fixture
def task_paths(owner, order):
    return {stage: f"/tasks/{task['id']}" for stage, task in get_tasks(owner, order).items()}


def get_progress(api, order):
    """Return the order's (status, currentStage, whether readyAt is set)."""
    current = api.get(f"/orders/{order['id']}").json()
    return current["status"], current["currentStage"], current["readyAt"] is not None


@pytest.mark.parametrize(
    ("steps", "expected_progress"),
    [
        (["cutting start"], ("in_production", "cutting", False)),
        (["cutting complete"], ("in_production", "stitching", False)),
        (["embroidery skip"], ("confirmed", "sourcing", False)),
        (["sourcing skip"], ("confirmed", "cutting", False)),
        (["embroidery skip", "stitching complete"], ("in_production", "finishing", False)),
        (["finishing complete"], ("ready", None, True)),
        (["finishing complete", "cutting start"], ("ready", None, True)),
        (["finishing complete", "finishing start"], ("ready", None, True)),
        (["finishing complete", "finishing reopen"], ("in_production", "sourcing", False)),
        (["cutting complete", "finishing complete", "stitching reopen"], ("in_production", "stitching", False)),
    ],
)
def test_task_changes_update_order_progress(manager, order, task_paths, steps, expected_progress):
    for stage, action in map(str.split, steps):
        manager.post_ok(f"{task_paths[stage]}/{action}")

    assert get_progress(manager, order) == expected_progress


def test_manager_assigns_task_and_due_date(manager, tailor, task_paths):
    task = manager.patch(task_paths["cutting"], {"assigneeId": tailor.member.id, "dueDate": "2030-01-05"}).json()

    assert (task["assigneeId"], task["dueDate"]) == (str(tailor.member.id), "2030-01-05")


def test_patch_returns_422_for_removed_assignee(owner, tailor, task_paths):
    owner.delete_ok(f"/members/{tailor.member.id}")

    response = owner.patch(task_paths["cutting"], {"assigneeId": tailor.member.id})

    assert get_error_codes(response) == {"assigneeId": "does_not_exist"}


def test_patch_returns_422_for_assignee_of_other_boutique(manager, other_owner, task_paths):
    response = manager.patch(task_paths["cutting"], {"assigneeId": other_owner.member.id})

    assert get_error_codes(response) == {"assigneeId": "does_not_exist"}


@pytest.mark.parametrize("action", ["start", "complete"])
def test_tailor_becomes_assignee_of_unassigned_task(tailor, task_paths, action):
    assert tailor.post_ok(f"{task_paths['cutting']}/{action}")["assigneeId"] == str(tailor.member.id)


def test_manager_does_not_become_assignee(manager, task_paths):
    assert manager.post_ok(f"{task_paths['cutting']}/start")["assigneeId"] is None


@pytest.mark.parametrize("action", ["start", "complete", "reopen"])
def test_tailor_cannot_move_task_of_other_member(manager, tailor, task_paths, action):
    manager.patch_ok(task_paths["cutting"], {"assigneeId": manager.member.id})

    response = tailor.post(f"{task_paths['cutting']}/{action}")

    assert get_status_and_code(response) == (403, "task_assigned_to_other")


@pytest.mark.parametrize("action", ["start", "complete", "skip"])
def test_delayed_action_leaves_done_task_unchanged(manager, task_paths, action):
    done_task = manager.post_ok(f"{task_paths['cutting']}/complete")

    assert manager.post_ok(f"{task_paths['cutting']}/{action}") == done_task


def test_skip_returns_409_for_finishing(manager, task_paths):
    response = manager.post(f"{task_paths['finishing']}/skip")

    assert get_status_and_code(response) == (409, "finishing_not_skippable")


def test_reopen_undoes_skip(manager, task_paths):
    tasks = [manager.post_ok(f"{task_paths['embroidery']}/{action}") for action in ("skip", "reopen")]

    assert [(task["status"], task["isSkipped"]) for task in tasks] == [("done", True), ("todo", False)]


def test_alteration_reopens_stage_with_note_and_finishing(manager, tailor, order, task_paths):
    for path in task_paths.values():
        manager.post_ok(f"{path}/complete")

    manager.post_ok(f"{task_paths['stitching']}/reopen", {"note": "The sleeve is tight"})

    open_notes = {stage: task["note"] for stage, task in get_tasks(tailor, order).items() if task["status"] == "todo"}
    assert open_notes == {"stitching": "The sleeve is tight", "finishing": ""}


def test_tailor_undoes_own_completion_and_keeps_note(manager, tailor, task_paths):
    manager.post_ok(f"{task_paths['stitching']}/reopen", {"note": "The sleeve is tight"})
    tailor.post_ok(f"{task_paths['stitching']}/complete")

    task = tailor.post_ok(f"{task_paths['stitching']}/reopen")

    assert (task["status"], task["note"]) == ("todo", "The sleeve is tight")


@pytest.mark.parametrize("closing_action", ["deliver", "cancel"])
def test_tasks_of_closed_order_are_read_only(manager, order, task_paths, closing_action):
    manager.post_ok(f"/orders/{order['id']}/{closing_action}")

    responses = [manager.post(f"{task_paths['cutting']}/{name}") for name in ("start", "complete", "skip", "reopen")]
    responses.append(manager.patch(task_paths["cutting"], {"dueDate": None}))

    assert {get_status_and_code(response) for response in responses} == {(409, "invalid_status")}
