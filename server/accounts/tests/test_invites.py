from datetime import timedelta

import pytest

from accounts.models import User
from accounts.tests.factories import create_invite, post_signup
from tests.api_client import build_idempotency_header, get_error_codes, get_status_and_code

# Emails are sent on commit.
pytestmark = pytest.mark.django_db(transaction=True)


def test_signup_with_invite_joins_boutique_in_invited_role(owner):
    result = post_signup(inviteCode=create_invite(owner, email="MEERA@example.com")["code"]).json()

    assert (result["member"]["role"], result["boutique"]["name"]) == ("tailor", "Saanjh Boutique")


def test_signup_response_applies_field_allowlist_of_invited_tailor(owner):
    assert "nextInvoiceNo" not in post_signup(inviteCode=create_invite(owner)["code"]).json()["boutique"]


def test_invite_code_ignores_case_spaces_and_hyphen(owner):
    code = create_invite(owner)["code"].lower()

    assert post_signup(inviteCode=f" {code[:4]} - {code[4:]} ").status_code == 201


def test_invite_is_bound_to_its_email(owner):
    response = post_signup(email="other@example.com", inviteCode=create_invite(owner)["code"])

    assert get_error_codes(response) == {"inviteCode": "invalid_invite"}
    assert not User.objects.filter(email="other@example.com").exists()


def test_invite_is_valid_for_7_days(owner, time_machine):
    invite = create_invite(owner)
    time_machine.move_to(timedelta(hours=167))

    assert post_signup(inviteCode=invite["code"]).status_code == 201


def test_invite_expires_after_7_days(owner, time_machine):
    invite = create_invite(owner)
    time_machine.move_to(timedelta(hours=169))

    assert get_error_codes(post_signup(inviteCode=invite["code"])) == {"inviteCode": "invite_expired"}


def test_removed_member_rejoins_in_invited_role(owner, tailor):
    owner.delete_ok(f"/members/{tailor.member.id}")
    invite = create_invite(owner, email=tailor.member.email, role="manager")

    assert tailor.post_ok("/me/membership", {"inviteCode": invite["code"]})["member"]["role"] == "manager"


def test_invite_is_single_use(owner, tailor):
    owner.delete_ok(f"/members/{tailor.member.id}")
    body = {"inviteCode": create_invite(owner, email=tailor.member.email)["code"]}
    member = tailor.post_ok("/me/membership", body)["member"]
    owner.delete_ok(f"/members/{member['id']}")

    assert get_error_codes(tailor.post("/me/membership", body)) == {"inviteCode": "invalid_invite"}


def test_member_of_another_boutique_cannot_use_invite(owner, other_owner):
    invite = create_invite(owner, email=other_owner.member.email)

    response = other_owner.post("/me/membership", {"inviteCode": invite["code"]})

    assert get_status_and_code(response) == (409, "already_member")
    assert owner.get(f"/invites/{invite['id']}").status_code == 200


def test_revoked_invite_is_refused(owner):
    invite = create_invite(owner)

    assert owner.delete(f"/invites/{invite['id']}").status_code == 204
    assert get_error_codes(post_signup(inviteCode=invite["code"])) == {"inviteCode": "invalid_invite"}


def test_repeated_invite_replaces_earlier_one_in_sync(owner):
    earlier = create_invite(owner)
    cursor = owner.get("/sync").json()["cursor"]

    later = create_invite(owner, role="manager")

    page = owner.get("/sync", {"since": cursor}).json()
    assert (page["records"]["invites"], page["deleted"]["invites"]) == ([later], [earlier["id"]])


def test_invite_to_active_member_returns_field_error(owner, tailor):
    response = owner.post("/invites", {"email": tailor.member.email, "role": "manager"})

    assert get_error_codes(response) == {"email": "already_member"}


def test_invite_email_has_code_in_both_parts(owner, mailoutbox):
    code = create_invite(owner)["code"]

    (message,) = mailoutbox
    assert message.to == ["meera@example.com"]
    assert code in message.body
    assert code in message.alternatives[0].content


def test_invite_email_escapes_boutique_name_only_in_html(owner, mailoutbox):
    owner.patch_ok("/boutique", {"name": "सिलाई & <Co>"})

    create_invite(owner)

    (message,) = mailoutbox
    assert message.subject == "Join सिलाई & <Co> on Taanka"
    assert "सिलाई & <Co>" in message.body
    assert "सिलाई &amp; &lt;Co&gt;" in message.alternatives[0].content


def test_replayed_invite_sends_one_email(owner, mailoutbox):
    body, headers = {"email": "meera@example.com", "role": "tailor"}, build_idempotency_header()

    assert owner.post_ok("/invites", body, headers=headers) == owner.post_ok("/invites", body, headers=headers)
    assert len(mailoutbox) == 1


def test_smtp_failure_keeps_invite_valid(owner, smtp_sink):
    smtp_sink.replies_by_recipient["meera@example.com"] = "550 No such user"

    invite = create_invite(owner)

    assert (smtp_sink.attempted_recipients, smtp_sink.messages) == (["meera@example.com"], [])
    assert post_signup(inviteCode=invite["code"]).status_code == 201


def test_smtp_failure_is_logged_without_address(owner, smtp_sink, caplog):
    smtp_sink.replies_by_recipient["meera@example.com"] = "550 No such user"

    with caplog.at_level("ERROR"):
        create_invite(owner)

    assert "SMTPRecipientsRefused" in caplog.text
    assert "meera" not in caplog.text
