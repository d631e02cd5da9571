from dataclasses import astuple, dataclass

from django.core import signing

from accounts.models import Member

# Raise it when a Cursor's meaning changes, as when TOP_LEVEL_RESOURCES is reordered. Phones then take a new snapshot.
FORMAT_VERSION = 2


@dataclass(frozen=True)
class Cursor:
    log_position: int
    # Set while a snapshot is incomplete: the index in TOP_LEVEL_RESOURCES to continue at, and the last page key sent.
    resource_index: int | None = None
    after_key: str | None = None


def encode_cursor(member: Member, cursor: Cursor) -> str:
    return _build_signer(member).sign_object(astuple(cursor))


def decode_cursor(member: Member, text: str) -> Cursor | None:
    """Return None unless text was issued to this member, in this role, by this generation of the database."""
    try:
        return Cursor(*_build_signer(member).unsign_object(text))
    except signing.BadSignature:
        return None


def _build_signer(member: Member) -> signing.Signer:
    salt = f"taanka.sync:{FORMAT_VERSION}:{member.id}:{member.role}:{member.boutique.sync_generation}"
    return signing.Signer(salt=salt)
