from datetime import timedelta

import pytest

from accounts.tests.factories import create_invite, post_login, post_signup
from tests.api_client import ApiClient, get_status_and_code
from tests.concurrency import run_concurrently
from tests.database import find_tables_containing


def fail_logins(email, attempt_count):
    return [post_login(email, "wrong-password").status_code for _ in range(attempt_count)]


def request_password_resets(email, attempt_count):
    return [ApiClient().post("/auth/forgot-password", {"email": email}).status_code for _ in range(attempt_count)]


def test_correct_password_is_throttled_after_10_failures(owner, time_machine):
    time_machine.move_to(timedelta(0), tick=False)
    assert fail_logins(owner.member.email, 10) == [401] * 10
    time_machine.shift(timedelta(minutes=5))

    response = post_login(owner.member.email)

    assert (*get_status_and_code(response), response["Retry-After"]) == (429, "throttled", "600")


def test_throttle_ends_after_15_minutes(owner, time_machine):
    fail_logins(owner.member.email, 11)
    time_machine.move_to(timedelta(minutes=15, seconds=1))

    assert post_login(owner.member.email).status_code == 200


def test_successful_logins_are_not_counted(owner):
    assert [post_login(owner.member.email).status_code for _ in range(12)] == [200] * 12


def test_throttle_ignores_forwarded_address_and_email_case(owner):
    fail_logins(owner.member.email, 10)

    assert post_login(owner.member.email.upper(), headers={"X-Forwarded-For": "203.0.113.7"}).status_code == 429


def test_throttle_does_not_affect_colleague_on_same_ip_address(owner, tailor):
    fail_logins(tailor.member.email, 11)

    assert post_login(owner.member.email).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_concurrent_failures_cannot_exceed_limit(owner):
    fail_logins(owner.member.email, 8)

    responses = run_concurrently(*[lambda: post_login(owner.member.email, "wrong-password")] * 6)

    assert sorted(response.status_code for response in responses) == [401, 401, 429, 429, 429, 429]


def test_password_confirmation_shares_login_limit(tailor):
    fail_logins(tailor.member.email, 10)

    assert tailor.post("/me/delete", {"password": "wrong-password"}).status_code == 429


def test_correct_invite_code_is_throttled_after_10_failures(owner):
    invite = create_invite(owner)

    assert [post_signup(inviteCode="WRONG").status_code for _ in range(10)] == [422] * 10
    assert post_signup(inviteCode=invite["code"]).status_code == 429


def test_forgot_password_sends_at_most_5_emails(owner, mailoutbox):
    assert request_password_resets(owner.member.email, 6) == [204, 204, 204, 204, 204, 429]
    assert len(mailoutbox) == 5


def test_forgot_password_throttles_unknown_email_like_an_account(db):
    assert request_password_resets("nobody@example.com", 6) == [204, 204, 204, 204, 204, 429]


def test_throttle_stores_no_email_address(db):
    fail_logins("nobody@example.com", 1)

    assert find_tables_containing("nobody@example.com") == set()
