import re
from datetime import timedelta

import pytest
from django.core import mail

from accounts.models import PasswordResetCode
from accounts.tests.factories import build_api_client, post_login
from tests.api_client import ApiClient, get_error_codes
from tests.factories import PASSWORD

NEW_PASSWORD = "marigold-and-zari"


def request_reset_code(email):
    assert ApiClient().post("/auth/forgot-password", {"email": email}).status_code == 204
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body)[0]


def post_reset(email, code, password=NEW_PASSWORD):
    return ApiClient().post("/auth/reset-password", {"email": email, "code": code, "password": password})


@pytest.fixture
def email(owner):
    return owner.member.email


def test_reset_sets_password_and_ends_other_sessions(owner, email):
    result = post_reset(email, request_reset_code(email)).json()

    assert build_api_client(result).get("/me").status_code == 200
    assert owner.get("/me").status_code == 401
    assert (post_login(email).status_code, post_login(email, NEW_PASSWORD).status_code) == (401, 200)


def test_reset_email_has_code_in_html_part(email, mailoutbox):
    code = request_reset_code(email)

    assert mailoutbox[0].to == [email]
    assert f">{code}<" in mailoutbox[0].alternatives[0].content


def test_reset_code_is_stored_hashed(email):
    request_reset_code(email)

    assert re.fullmatch(r"[0-9a-f]{64}", PasswordResetCode.objects.get().code_hash)


def test_forgot_password_returns_204_without_email_for_unknown_account(anonymous, mailoutbox):
    assert anonymous.post("/auth/forgot-password", {"email": "nobody@example.com"}).status_code == 204
    assert mailoutbox == []


def test_reset_code_accepts_spaces_and_devanagari_digits(email):
    code = request_reset_code(email).translate(str.maketrans("0123456789", "०१२३४५६७८९"))

    assert post_reset(email, f"{code[:3]} {code[3:]}").status_code == 200


def test_reset_code_is_single_use(email):
    code = request_reset_code(email)
    post_reset(email, code)

    assert get_error_codes(post_reset(email, code)) == {"code": "invalid_reset_code"}


def test_reset_code_expires_after_15_minutes(email, time_machine):
    code = request_reset_code(email)
    time_machine.move_to(timedelta(minutes=16))

    assert get_error_codes(post_reset(email, code)) == {"code": "reset_code_expired"}


def test_reset_code_is_bound_to_its_account(email, tailor):
    assert get_error_codes(post_reset(tailor.member.email, request_reset_code(email))) == {"code": "invalid_reset_code"}


def test_new_reset_code_replaces_earlier_one(email, monkeypatch):
    codes = iter(["111111", "222222"])
    monkeypatch.setattr("accounts.passwords.get_random_string", lambda *arguments: next(codes))
    request_reset_code(email)
    request_reset_code(email)

    assert (post_reset(email, "111111").status_code, post_reset(email, "222222").status_code) == (422, 200)


def test_rejected_password_leaves_reset_code_usable(email):
    code = request_reset_code(email)

    assert get_error_codes(post_reset(email, code, "zari1")) == {"password": "password_too_short"}
    assert post_reset(email, code).status_code == 200


def test_reset_clears_login_throttle(email):
    for _ in range(10):
        post_login(email, "wrong-password")

    post_reset(email, request_reset_code(email))

    assert post_login(email, NEW_PASSWORD).status_code == 200


def test_correct_reset_code_is_throttled_after_10_failures(email):
    code = request_reset_code(email)

    assert [post_reset(email, "0").status_code for _ in range(10)] == [422] * 10
    assert post_reset(email, code).status_code == 429


def test_change_password_keeps_own_session_and_ends_others(owner, email):
    other_session = ApiClient(owner.member)

    response = owner.post("/me/password", {"currentPassword": PASSWORD, "password": NEW_PASSWORD})

    assert response.status_code == 204
    assert (owner.get("/me").status_code, other_session.get("/me").status_code) == (200, 401)
    assert post_login(email, NEW_PASSWORD).status_code == 200


def test_change_password_returns_field_error_for_wrong_current_password(owner, email):
    response = owner.post("/me/password", {"currentPassword": "wrong-password", "password": NEW_PASSWORD})

    assert get_error_codes(response) == {"currentPassword": "wrong_password"}
    assert post_login(email).status_code == 200


def test_change_password_revokes_pending_reset_code(owner, email):
    code = request_reset_code(email)
    owner.post("/me/password", {"currentPassword": PASSWORD, "password": NEW_PASSWORD})

    assert get_error_codes(post_reset(email, code)) == {"code": "invalid_reset_code"}
