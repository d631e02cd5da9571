"""The /auth routes, which need no access token, and the /me routes, which need no membership."""

from dataclasses import asdict

from rest_framework.request import Request
from rest_framework.response import Response

from accounts import auth_serializers as serializers
from accounts import passwords, sessions, users
from accounts.models import User
from core.endpoints import Access, Endpoint
from core.errors import UnauthorizedError
from core.views import ApiView


class AccountView(ApiView):
    def build_account_response(self, user: User, **token_fields: str) -> Response:
        member = user.get_member()
        account = {"user": user, "member": member, "boutique": member and member.boutique}
        serializer = self.get_response_serializer_class()({**account, **token_fields}, context={"member": member})
        return Response(serializer.data, self.endpoint.status)


class AuthView(AccountView):
    # A stale Authorization header must not block signing in.
    authentication_classes = ()

    def start_session(self, user: User) -> Response:
        return self.build_account_response(user, **asdict(sessions.create_session(user)))


class SignupView(AuthView):
    @Endpoint(
        Access.PUBLIC, request=serializers.SignupSerializer, response=serializers.AuthResultSerializer, status=201
    )
    def post(self, request: Request) -> Response:
        """Create an account that owns a new boutique or joins one by invite."""
        return self.start_session(users.create_user(self.parse_body()))


class LoginView(AuthView):
    @Endpoint(Access.PUBLIC, request=serializers.LoginSerializer, response=serializers.AuthResultSerializer)
    def post(self, request: Request) -> Response:
        return self.start_session(passwords.authenticate_user(**self.parse_body()))


class RefreshView(AuthView):
    @Endpoint(Access.PUBLIC, request=serializers.RefreshTokenSerializer, response=serializers.TokensSerializer)
    def post(self, request: Request) -> Response:
        """Rotate the tokens. The previous refresh token returns the same successor until that successor is used."""
        tokens = sessions.rotate_tokens(**self.parse_body())
        if tokens is None:
            raise UnauthorizedError("invalid_refresh_token", "refreshToken is invalid, expired or revoked")
        return self.build_response(tokens)


class LogoutView(AuthView):
    @Endpoint(Access.PUBLIC, request=serializers.RefreshTokenSerializer, status=204)
    def post(self, request: Request) -> Response:
        """Revoke the session's access and refresh tokens."""
        sessions.delete_session(**self.parse_body())
        return Response(status=204)


class ForgotPasswordView(AuthView):
    @Endpoint(Access.PUBLIC, request=serializers.ForgotPasswordSerializer, status=204)
    def post(self, request: Request) -> Response:
        """Email a reset code. The response is the same whether or not the account exists."""
        passwords.request_password_reset(**self.parse_body())
        return Response(status=204)


class ResetPasswordView(AuthView):
    @Endpoint(Access.PUBLIC, request=serializers.ResetPasswordSerializer, response=serializers.AuthResultSerializer)
    def post(self, request: Request) -> Response:
        """Set a password with an emailed code, end the user's sessions and start a new one."""
        return self.start_session(passwords.reset_password(**self.parse_body()))


class MeView(AccountView):
    @Endpoint(Access.USER, response=serializers.AccountSerializer)
    def get(self, request: Request) -> Response:
        return self.build_account_response(request.user)


class MembershipView(AccountView):
    @Endpoint(Access.USER, request=serializers.MembershipInputSerializer, response=serializers.AccountSerializer)
    def post(self, request: Request) -> Response:
        """Create or join a boutique, for a user who has no membership."""
        users.create_membership(request.user, self.parse_body())
        return self.build_account_response(request.user)


class ChangePasswordView(ApiView):
    @Endpoint(Access.USER, request=serializers.ChangePasswordSerializer, status=204)
    def post(self, request: Request) -> Response:
        """Change the password and end the user's other sessions."""
        passwords.change_password(request.auth, **self.parse_body())
        return Response(status=204)


class AccountDeleteView(ApiView):
    @Endpoint(Access.USER, request=serializers.AccountDeleteSerializer, status=204)
    def post(self, request: Request) -> Response:
        """Delete the login and erase the member's name and email. The boutique's records stay."""
        users.delete_user(request.user, **self.parse_body())
        return Response(status=204)
