"""An account's life cycle: sign-up, creating or joining a boutique, and deletion."""

from typing import Any

from django.contrib.auth.hashers import make_password
from django.db import transaction

from accounts.invites import delete_invite, get_valid_invite
from accounts.members import remove_member
from accounts.models import Boutique, Member, User
from accounts.passwords import confirm_password
from accounts.throttles import InviteCodeThrottle
from core.changes import log_changes, update_record
from core.errors import ConflictError, FieldError
from core.roles import Role

DELETED_MEMBER_NAME = "Former member"


def create_user(fields: dict[str, Any]) -> User:
    # Checked first, so that repeating a sign-up reports the account and not its used invite.
    _check_email_available(fields["email"])
    _check_invite_code(fields["email"], fields)
    password_hash = make_password(fields["password"])
    with transaction.atomic():
        _check_email_available(fields["email"])
        user = User.objects.create(name=fields["name"], email=fields["email"], password=password_hash)
        _create_member(user, fields)
    return user


def create_membership(user: User, fields: dict[str, Any]) -> None:
    _check_no_membership(user)
    _check_invite_code(user.email, fields)
    with transaction.atomic():
        _check_no_membership(user)
        _create_member(user, fields)


def delete_user(user: User, password: str) -> None:
    confirm_password(user, password, "password")
    with transaction.atomic():
        # Matching by email includes memberships from which the user was removed earlier.
        for member in Member.objects.filter(email=user.email):
            remove_member(member)
            update_record(member, {"name": DELETED_MEMBER_NAME, "email": ""})
        user.delete()


def _check_email_available(email: str) -> None:
    if User.objects.filter(email=email).exists():
        raise FieldError("email", "email_taken", "an account with this email already exists")


def _check_no_membership(user: User) -> None:
    if Member.objects.filter(user=user).exists():
        raise ConflictError("already_member", f"user_id={user.id} already has an active membership")


def _check_invite_code(email: str, fields: dict[str, Any]) -> None:
    if "invite_code" in fields:
        with InviteCodeThrottle(email).count_failure():
            get_valid_invite(email, fields["invite_code"])


def _create_member(user: User, fields: dict[str, Any]) -> None:
    """Join the boutique of fields["invite_code"], or create fields["boutique"] with user as its owner."""
    if "invite_code" in fields:
        invite = get_valid_invite(user.email, fields["invite_code"])
        boutique, role = invite.boutique, invite.role
        delete_invite(invite)
    else:
        boutique, role = Boutique.objects.create(**fields["boutique"]), Role.OWNER
    log_changes(Member.objects.create(boutique=boutique, user=user, name=user.name, email=user.email, role=role))
