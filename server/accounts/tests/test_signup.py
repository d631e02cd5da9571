import pytest

from accounts.models import Boutique, User
from accounts.tests.factories import BOUTIQUE_FIELDS, build_api_client, post_login, post_signup
from tests.api_client import get_error_codes, get_status_and_code
from tests.concurrency import run_concurrently
from tests.factories import PASSWORD

pytestmark = pytest.mark.django_db


def test_signup_creates_owner_with_boutique_and_session():
    response = post_signup(email=" Meera@Example.com ")

    assert response.status_code == 201
    result = response.json()
    assert result["user"]["email"] == "meera@example.com"
    assert result["member"]["role"] == "owner"
    assert result["boutique"]["name"] == "Rangoli Studio"
    assert build_api_client(result).get("/me").json() == {key: result[key] for key in ("user", "member", "boutique")}


def test_signup_rejects_email_that_differs_only_in_case():
    post_signup()

    assert get_error_codes(post_signup(email="MEERA@example.com")) == {"email": "email_taken"}
    assert Boutique.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_signups_with_one_email_create_one_account():
    responses = run_concurrently(post_signup, post_signup)

    assert sorted(response.status_code for response in responses) == [201, 422]
    assert (User.objects.count(), Boutique.objects.count()) == (1, 1)


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [
        ("zari1", "password_too_short"),
        ("password123", "password_too_common"),
        ("9820012345", "password_entirely_numeric"),
        ("zari" * 33, "max_length"),
    ],
)
def test_signup_rejects_invalid_password(password, expected_code):
    assert get_error_codes(post_signup(password=password)) == {"password": expected_code}


@pytest.mark.parametrize("prefix", ["RANI", " rani "])
def test_signup_accepts_four_letter_prefix(prefix):
    response = post_signup(boutique={**BOUTIQUE_FIELDS, "invoicePrefix": prefix})

    assert response.json()["boutique"]["invoicePrefix"] == "RANI"


@pytest.mark.parametrize("prefix", ["RANGOLI", "R&B", "रानी"])
def test_signup_rejects_invalid_prefix(prefix):
    response = post_signup(boutique={**BOUTIQUE_FIELDS, "invoicePrefix": prefix})

    assert get_error_codes(response) == {"boutique.invoicePrefix": "invalid_invoice_prefix"}


@pytest.mark.parametrize("membership", [{}, {"boutique": BOUTIQUE_FIELDS, "inviteCode": "ACDE3467"}])
def test_signup_requires_exactly_one_of_boutique_and_invite_code(anonymous, membership):
    body = {"name": "Meera", "email": "meera@example.com", "password": PASSWORD, **membership}

    assert get_error_codes(anonymous.post("/auth/signup", body)) == {"boutique": "boutique_or_invite_required"}


def test_password_is_not_trimmed():
    post_signup(password=" silk and zari ")

    assert post_login("meera@example.com", "silk and zari").status_code == 401
    assert post_login("meera@example.com", " silk and zari ").status_code == 200


def test_user_without_membership_creates_boutique(owner, tailor):
    owner.delete_ok(f"/members/{tailor.member.id}")

    account = tailor.post_ok("/me/membership", {"boutique": BOUTIQUE_FIELDS})

    assert account["member"]["role"] == "owner"
    assert tailor.get("/boutique").json()["invoicePrefix"] == "RS"


def test_member_cannot_create_second_membership(owner):
    response = owner.post("/me/membership", {"boutique": BOUTIQUE_FIELDS})

    assert get_status_and_code(response) == (409, "already_member")
    assert Boutique.objects.count() == 1
