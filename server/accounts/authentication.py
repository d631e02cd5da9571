from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import Session, User
from accounts.sessions import find_session


class BearerAuthentication(BaseAuthentication):
    """Loads the session and membership on every request, so a removal or role change applies at once."""

    def authenticate(self, request: Request) -> tuple[User, Session] | None:
        scheme, _, access_token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = find_session(access_token)
        if session is None:
            raise AuthenticationFailed("the access token is invalid, expired or revoked")
        return session.user, session

    def authenticate_header(self, request: Request) -> str:
        # Without this header DRF answers 403 instead of 401.
        return "Bearer"
