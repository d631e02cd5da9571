import pytest

from accounts.models import Member
from accounts.tests.factories import post_login
from clients.tests.factories import create_client
from notifications.tests.factories import create_notification
from orders.tests.factories import create_confirmed_order, get_tasks
from tests.api_client import ApiClient, get_error_codes, get_status_and_code
from tests.concurrency import run_concurrently
from tests.database import find_tables_containing
from tests.factories import PASSWORD, create_member


def patch_role(api, target, role):
    return api.patch(f"/members/{target.member.id}", {"role": role})


def delete_member(api, target):
    return api.delete(f"/members/{target.member.id}")


def delete_account(api, password=PASSWORD):
    return api.post("/me/delete", {"password": password})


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

    assert patch_role(owner, manager, "owner").json()["code"] == "invalid_status"


def test_removal_unassigns_open_tasks_in_sync_and_keeps_done_tasks(owner, tailor):
    order = create_confirmed_order(owner)
    tasks = get_tasks(owner, order)
    for stage in ("cutting", "stitching"):
        owner.patch_ok(f"/tasks/{tasks[stage]['id']}", {"assigneeId": str(tailor.member.id)})
    tailor.post_ok(f"/tasks/{tasks['cutting']['id']}/complete")
    cursor = owner.get("/sync").json()["cursor"]

    delete_member(owner, tailor)

    records = owner.get("/sync", {"since": cursor}).json()["records"]
    assert [(task["stage"], task["assigneeId"]) for task in records["tasks"]] == [("stitching", None)]
    assert [member["active"] for member in records["members"]] == [False]
    assert get_tasks(owner, order)["cutting"]["assigneeId"] == str(tailor.member.id)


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
    partner = ApiClient(create_member(boutique, "owner"))

    responses = run_concurrently(
        lambda: patch_role(owner, owner, "manager"), lambda: patch_role(partner, partner, "manager")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert Member.objects.filter(role="owner").count() == 1


def test_account_deletion_erases_login_name_and_email_and_keeps_records(boutique, owner):
    manager = ApiClient(create_member(boutique, "manager", name="Farida Qureshi"))
    client = create_client(manager)
    create_notification(owner, manager, title="For Farida")

    assert delete_account(manager).status_code == 204

    assert (manager.get("/me").status_code, post_login(manager.member.email).status_code) == (401, 401)
    assert find_tables_containing("Farida") | find_tables_containing(manager.member.email) == set()
    assert owner.get(f"/clients/{client['id']}").status_code == 200


def test_account_deletion_erases_earlier_membership(owner, tailor):
    delete_member(owner, tailor)

    assert delete_account(tailor).status_code == 204
    member = owner.get(f"/members/{tailor.member.id}").json()
    assert (member["name"], member["email"]) == ("Former member", "")


def test_account_deletion_returns_field_error_for_wrong_password(tailor):
    assert get_error_codes(delete_account(tailor, "wrong-password")) == {"password": "wrong_password"}
    assert tailor.get("/me").json()["member"]["active"]
