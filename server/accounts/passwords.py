"""Password checks, changes and resets. Hashing is slow, so it runs before each transaction."""

from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import get_random_string, salted_hmac

from accounts.emails import send_reset_code_email
from accounts.models import PasswordResetCode, Session, User
from accounts.throttles import PasswordThrottle, ResetCodeThrottle, ResetEmailThrottle
from core.errors import FieldError, UnauthorizedError

RESET_CODE_LENGTH = 6
RESET_CODE_LIFETIME = timedelta(minutes=15)


def authenticate_user(email: str, password: str) -> User:
    with PasswordThrottle(email).count_failure():
        user = User.objects.filter(email=email).first()
        # check_password() hashes a dummy value for a user without a password, which equalizes the response time.
        is_correct = (user or User()).check_password(password)
        if user is None or not is_correct:
            raise UnauthorizedError("invalid_credentials", "email and password do not match an account")
    return user


def confirm_password(user: User, password: str, field_path: str) -> None:
    """Check a signed-in user's password. A mismatch is a 422, because the app treats a 401 as an expired token."""
    with PasswordThrottle(user.email).count_failure():
        if not user.check_password(password):
            raise FieldError(field_path, "wrong_password", f"{field_path} does not match the account's password")


def change_password(session: Session, current_password: str, password: str) -> None:
    confirm_password(session.user, current_password, "currentPassword")
    password_hash = make_password(password)
    with transaction.atomic():
        _save_password_hash(session.user, password_hash)
        session.user.sessions.exclude(id=session.id).delete()


def request_password_reset(email: str) -> None:
    ResetEmailThrottle(email).record_attempt()
    user = User.objects.filter(email=email).first()
    if user is None:
        return
    code = get_random_string(RESET_CODE_LENGTH, "0123456789")
    fields = {"code_hash": _hash_reset_code(email, code), "expires_at": timezone.now() + RESET_CODE_LIFETIME}
    PasswordResetCode.objects.update_or_create(user=user, defaults=fields)
    send_reset_code_email(user, code, RESET_CODE_LIFETIME)


def reset_password(email: str, code: str, password: str) -> User:
    with ResetCodeThrottle(email).count_failure():
        password_hash = make_password(password)
        with transaction.atomic():
            user = _get_reset_code(email, code).user
            _save_password_hash(user, password_hash)
            user.sessions.all().delete()
    PasswordThrottle(email).clear_attempts()
    return user


def _get_reset_code(email: str, code: str) -> PasswordResetCode:
    reset_code = PasswordResetCode.objects.filter(user__email=email, code_hash=_hash_reset_code(email, code)).first()
    if reset_code is None:
        raise FieldError("code", "invalid_reset_code", "code is not the latest unused code for this email")
    if reset_code.expires_at <= timezone.now():
        raise FieldError("code", "reset_code_expired", f"code expired at {reset_code.expires_at.isoformat()}")
    return reset_code


def _hash_reset_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY, because an unkeyed hash of six digits can be reversed by enumeration.
    return salted_hmac("taanka.reset_code", f"{email}:{code}", algorithm="sha256").hexdigest()


def _save_password_hash(user: User, password_hash: str) -> None:
    User.objects.filter(id=user.id).update(password=password_hash)
    PasswordResetCode.objects.filter(user=user).delete()
