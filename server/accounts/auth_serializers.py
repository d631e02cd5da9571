"""Bodies of the /auth and /me routes."""

import unicodedata
from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from accounts.serializers import BoutiqueInputSerializer, BoutiqueSerializer, MemberSerializer
from core.limits import MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH
from core.serializers import ApiSerializer, EmailAddressField, NameField


class PasswordField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class NewPasswordField(PasswordField):
    default_validators = [validate_password]


class CodeField(serializers.CharField):
    """An emailed code. Ignores case, spaces and punctuation, and reads digits of any script."""

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_NAME_LENGTH, **options)

    def to_internal_value(self, data: Any) -> str:
        characters = filter(str.isalnum, super().to_internal_value(data).upper())
        return "".join(str(unicodedata.decimal(character, character)) for character in characters)


class UserSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    email = serializers.CharField()


class AccountSerializer(ApiSerializer):
    user = UserSerializer()
    member = MemberSerializer(allow_null=True)
    boutique = BoutiqueSerializer(allow_null=True)


class TokensSerializer(ApiSerializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class AuthResultSerializer(TokensSerializer, AccountSerializer):
    pass


class MembershipInputSerializer(ApiSerializer):
    boutique = BoutiqueInputSerializer(required=False, help_text="Creates a boutique. Excludes inviteCode.")
    invite_code = CodeField(required=False, help_text="Joins a boutique. Excludes boutique.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("boutique" in attrs) == ("invite_code" in attrs):
            message = "exactly one of boutique and inviteCode is required"
            raise serializers.ValidationError({"boutique": message}, "boutique_or_invite_required")
        return attrs


class SignupSerializer(MembershipInputSerializer):
    name = NameField()
    email = EmailAddressField()
    password = NewPasswordField()


class LoginSerializer(ApiSerializer):
    email = EmailAddressField()
    password = PasswordField()


class RefreshTokenSerializer(ApiSerializer):
    refresh_token = serializers.CharField()


class ForgotPasswordSerializer(ApiSerializer):
    email = EmailAddressField()


class ResetPasswordSerializer(ApiSerializer):
    email = EmailAddressField()
    code = CodeField()
    password = NewPasswordField()


class ChangePasswordSerializer(ApiSerializer):
    current_password = PasswordField()
    password = NewPasswordField()


class AccountDeleteSerializer(ApiSerializer):
    password = PasswordField()
