from datetime import timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import get_random_string

from accounts.emails import send_invite_email
from accounts.models import Invite, Member
from core.changes import log_changes
from core.errors import FieldError

INVITE_LIFETIME = timedelta(days=7)
INVITE_CODE_LENGTH = 8
# Omits characters that are misread as one another: 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V.
INVITE_CODE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY"


def create_invite(member: Member, fields: dict[str, Any]) -> Invite:
    same_recipient = {"boutique_id": member.boutique_id, "email": fields["email"]}
    if Member.objects.filter(user__isnull=False, **same_recipient).exists():
        raise FieldError("email", "already_member", "email belongs to an active member of the boutique")
    for earlier_invite in Invite.objects.filter(**same_recipient):
        delete_invite(earlier_invite)
    invite = Invite.objects.create(
        boutique_id=member.boutique_id,
        code=get_random_string(INVITE_CODE_LENGTH, INVITE_CODE_ALPHABET),
        expires_at=timezone.now() + INVITE_LIFETIME,
        **fields,
    )
    log_changes(invite)
    transaction.on_commit(lambda: send_invite_email(invite, member))
    return invite


def delete_invite(invite: Invite) -> None:
    log_changes(invite)
    invite.delete()


def get_valid_invite(email: str, code: str) -> Invite:
    invite = Invite.objects.filter(email=email, code=code).first()
    if invite is None:
        raise FieldError("inviteCode", "invalid_invite", "inviteCode matches no pending invite for this email")
    if invite.expires_at <= timezone.now():
        raise FieldError("inviteCode", "invite_expired", f"the invite expired at {invite.expires_at.isoformat()}")
    return invite
