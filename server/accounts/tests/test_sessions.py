from datetime import timedelta

import pytest

from accounts.tests.factories import build_api_client, post_login
from tests.api_client import ApiClient, get_status_and_code
from tests.concurrency import run_concurrently


@pytest.fixture
def tokens(owner):
    return post_login(owner.member.email).json()


def post_refresh(tokens):
    return ApiClient().post("/auth/refresh", {"refreshToken": tokens["refreshToken"]})


def get_me_status(tokens):
    return build_api_client(tokens).get("/me").status_code


def test_login_ignores_email_case_and_spaces(owner):
    response = post_login(f" {owner.member.email.upper()} ")

    assert response.json()["member"]["id"] == str(owner.member.id)


def test_login_gives_same_401_for_wrong_password_and_unknown_email(owner):
    wrong_password = post_login(owner.member.email, "wrong-password")
    unknown_email = post_login("nobody@example.com")

    assert get_status_and_code(wrong_password) == (401, "invalid_credentials")
    assert (unknown_email.status_code, unknown_email.json()) == (401, wrong_password.json())


def test_login_ignores_stale_authorization_header(owner):
    assert post_login(owner.member.email, headers={"Authorization": "Bearer stale"}).status_code == 200


def test_login_without_membership_returns_null_member_and_boutique(owner, tailor):
    owner.delete_ok(f"/members/{tailor.member.id}")

    result = post_login(tailor.member.email).json()

    assert (result["member"], result["boutique"]) == (None, None)


def test_refresh_returns_new_valid_tokens(tokens):
    successor = post_refresh(tokens).json()

    assert successor["refreshToken"] != tokens["refreshToken"]
    assert get_me_status(successor) == 200


def test_refresh_after_lost_response_returns_same_successor(tokens):
    first_tokens = post_refresh(tokens).json()

    retry_tokens = post_refresh(tokens).json()

    assert retry_tokens["refreshToken"] == first_tokens["refreshToken"]
    assert post_refresh(retry_tokens).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_concurrent_refreshes_return_one_successor(tokens):
    responses = run_concurrently(*[lambda: post_refresh(tokens)] * 4)

    assert len({response.json()["refreshToken"] for response in responses}) == 1


def test_refresh_refuses_token_whose_successor_was_used(tokens):
    latest_tokens = post_refresh(post_refresh(tokens).json()).json()

    response = post_refresh(tokens)

    assert get_status_and_code(response) == (401, "invalid_refresh_token")
    assert post_refresh(latest_tokens).status_code == 200


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (16, 401)])
def test_access_token_expires_after_15_minutes(tokens, time_machine, age_minutes, expected_status):
    time_machine.move_to(timedelta(minutes=age_minutes))

    assert get_me_status(tokens) == expected_status


def test_refresh_replaces_expired_access_token(tokens, time_machine):
    time_machine.move_to(timedelta(minutes=16))

    assert get_me_status(post_refresh(tokens).json()) == 200


@pytest.mark.parametrize(("idle_days", "expected_status"), [(179, 200), (181, 401)])
def test_refresh_token_expires_after_180_idle_days(tokens, time_machine, idle_days, expected_status):
    time_machine.move_to(timedelta(days=idle_days))

    assert post_refresh(tokens).status_code == expected_status


def test_access_and_refresh_tokens_are_not_interchangeable(tokens):
    swapped = {"accessToken": tokens["refreshToken"], "refreshToken": tokens["accessToken"]}

    assert (get_me_status(swapped), post_refresh(swapped).status_code) == (401, 401)


def test_logout_revokes_only_its_own_session(owner, anonymous, tokens):
    response = anonymous.post("/auth/logout", {"refreshToken": tokens["refreshToken"]})

    assert response.status_code == 204
    assert (get_me_status(tokens), post_refresh(tokens).status_code) == (401, 401)
    assert owner.get("/me").status_code == 200


def test_logout_succeeds_with_unknown_token(anonymous):
    assert anonymous.post("/auth/logout", {"refreshToken": "unknown"}).status_code == 204
