"""Access and refresh tokens. Both are signed references to a Session row."""

from dataclasses import dataclass
from datetime import timedelta

from django.core import signing
from django.db import transaction
from django.utils import timezone

from accounts.models import Session, User

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SESSION_IDLE_TIMEOUT = timedelta(days=180)

_ACCESS_SALT = "taanka.access"
_REFRESH_SALT = "taanka.refresh"


@dataclass(frozen=True)
class Tokens:
    access_token: str
    refresh_token: str


def create_session(user: User) -> Tokens:
    return _sign_tokens(Session.objects.create(user=user))


def find_session(access_token: str) -> Session | None:
    """Return the token's session with its user, membership and boutique, loaded in one query."""
    try:
        session_id = signing.TimestampSigner(salt=_ACCESS_SALT).unsign(access_token, ACCESS_TOKEN_LIFETIME)
        return Session.objects.select_related("user__member__boutique").get(id=session_id)
    except (signing.BadSignature, Session.DoesNotExist):
        return None


@transaction.atomic
def rotate_tokens(refresh_token: str) -> Tokens | None:
    """Exchange refresh_token for its successor, or return None if it is invalid.

    The previous token returns the same successor until that successor is used, so a lost response ends no session.
    """
    session, token_count = _read_refresh_token(refresh_token)
    if session is None or session.refreshed_at < timezone.now() - SESSION_IDLE_TIMEOUT:
        return None
    if token_count not in (session.refresh_count, session.refresh_count - 1):
        return None
    session.refresh_count = token_count + 1
    session.refreshed_at = timezone.now()
    session.save()
    return _sign_tokens(session)


def delete_session(refresh_token: str) -> None:
    session, _ = _read_refresh_token(refresh_token)
    if session is not None:
        session.delete()


def _read_refresh_token(refresh_token: str) -> tuple[Session | None, int]:
    try:
        session_id, token_count = signing.Signer(salt=_REFRESH_SALT).unsign_object(refresh_token)
    except signing.BadSignature:
        return None, 0
    return Session.objects.filter(id=session_id).first(), token_count


def _sign_tokens(session: Session) -> Tokens:
    return Tokens(
        access_token=signing.TimestampSigner(salt=_ACCESS_SALT).sign(session.id.hex),
        refresh_token=signing.Signer(salt=_REFRESH_SALT).sign_object([session.id.hex, session.refresh_count]),
    )
