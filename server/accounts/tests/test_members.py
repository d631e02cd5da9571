import pytest

from accounts.models import Member
from accounts.tests.factories import delete_account
from orders.tests.factories import create_confirmed_order, get_tasks, move_task
from tests.api_client import ApiClient, get_status_and_code
from tests.concurrency import run_concurrently
from tests.factories import create_member


def patch_role(api, target, role):
    return api.patch(f"/members/{target.member.id}", {"role": role})


def delete_member(api, target):
    return api.delete(f"/members/{target.member.id}")


def test_role_change_applies_to_next_request(owner, manager):
    assert manager.get("/invoices").status_code == 200

    assert patch_role(owner, manager, "tailor").json()["role"] == "tailor"
    assert manager.get("/invoices").status_code == 403


def test_removal_applies_to_next_request(owner, manager):
    assert delete_member(owner, manager).status_code == 204

    response = manager.get("/clients")
    assert get_status_and_code(response) == (403, "no_membership")


def test_repeated_removal_succeeds(owner, manager):
    delete_member(owner, manager)

    assert delete_member(owner, manager).status_code == 204


def test_role_change_of_removed_member_returns_409(owner, manager):
    delete_member(owner, manager)

    assert get_status_and_code(patch_role(owner, manager, "owner")) == (409, "invalid_status")


def test_removal_syncs_inactive_member_and_unassigned_open_task(owner, tailor):
    move_task(tailor, create_confirmed_order(owner), "stitching", "start")
    cursor = owner.get("/sync").json()["cursor"]

    delete_member(owner, tailor)

    records = owner.get("/sync", {"since": cursor}).json()["records"]
    assert [(task["stage"], task["assigneeId"]) for task in records["tasks"]] == [("stitching", None)]
    assert [member["active"] for member in records["members"]] == [False]


def test_removal_unassigns_only_unfinished_tasks(owner, tailor):
    order = create_confirmed_order(owner)
    owner.patch_ok(f"/tasks/{get_tasks(owner, order)['stitching']['id']}", {"assigneeId": str(tailor.member.id)})
    move_task(tailor, order, "cutting", "complete")

    delete_member(owner, tailor)

    tasks = get_tasks(owner, order)
    assert (tasks["stitching"]["assigneeId"], tasks["cutting"]["assigneeId"]) == (None, str(tailor.member.id))


@pytest.mark.parametrize(
    "send_request",
    [lambda api: patch_role(api, api, "manager"), lambda api: delete_member(api, api), delete_account],
    ids=["demotion", "removal", "account_deletion"],
)
def test_last_active_owner_cannot_leave(boutique, owner, other_owner, send_request):
    delete_member(owner, ApiClient(create_member(boutique, "owner")))

    response = send_request(owner)

    assert get_status_and_code(response) == (409, "last_owner")


def test_owner_can_leave_after_promoting_colleague(owner, manager):
    patch_role(owner, manager, "owner")

    assert delete_member(owner, owner).status_code == 204


@pytest.mark.django_db(transaction=True)
def test_concurrent_self_demotions_leave_one_owner(boutique, owner):
    second_owner = ApiClient(create_member(boutique, "owner"))

    responses = run_concurrently(
        lambda: patch_role(owner, owner, "manager"), lambda: patch_role(second_owner, second_owner, "manager")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert Member.objects.filter(role="owner").count() == 1
