from accounts.tests.factories import delete_account, post_login
from clients.tests.factories import create_client
from notifications.tests.factories import create_notification
from tests.api_client import ApiClient, get_error_codes
from tests.database import find_tables_containing
from tests.factories import create_member


def test_account_deletion_revokes_session_and_login(manager):
    assert delete_account(manager).status_code == 204

    assert (manager.get("/me").status_code, post_login(manager.member.email).status_code) == (401, 401)


def test_account_deletion_erases_name_and_email_from_every_table(boutique, owner):
    manager = ApiClient(create_member(boutique, "manager", name="Farida Qureshi"))
    create_client(manager)
    create_notification(owner, manager, title="For Farida")

    assert delete_account(manager).status_code == 204

    assert find_tables_containing("Farida") | find_tables_containing(manager.member.email) == set()


def test_account_deletion_keeps_records_that_the_member_created(owner, manager):
    client = create_client(manager)

    assert delete_account(manager).status_code == 204

    assert owner.get(f"/clients/{client['id']}").json() == client


def test_account_deletion_erases_earlier_membership(owner, tailor):
    owner.delete_ok(f"/members/{tailor.member.id}")

    assert delete_account(tailor).status_code == 204
    member = owner.get(f"/members/{tailor.member.id}").json()
    assert (member["name"], member["email"]) == ("Former member", "")


def test_account_deletion_returns_field_error_for_wrong_password(tailor):
    assert get_error_codes(delete_account(tailor, "wrong-password")) == {"password": "wrong_password"}
    assert tailor.get("/me").json()["member"]["active"]
