from dataclasses import astuple, dataclass

from django.core import signing

from accounts.models import Member


@dataclass(frozen=True)
class Cursor:
    log_position: int
    # Set while a snapshot is incomplete: the index in SYNCED_RESOURCES to continue at, and the last id sent of it.
    resource_index: int | None = None
    after_id: str | None = None


def encode_cursor(member: Member, cursor: Cursor) -> str:
    return _build_signer(member).sign_object(astuple(cursor))


def decode_cursor(member: Member, text: str) -> Cursor | None:
    """Return None unless text was issued to this member, in this role, by this generation of the database."""
    try:
        return Cursor(*_build_signer(member).unsign_object(text))
    except signing.BadSignature:
        return None


def _build_signer(member: Member) -> signing.Signer:
    return signing.Signer(salt=f"taanka.sync:{member.id}:{member.role}:{member.boutique.sync_generation}")
