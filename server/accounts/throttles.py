"""Rate limits per email address.

The IP address is not part of the key: X-Forwarded-For can be spoofed, and a shop's staff share one address.
"""

from collections.abc import Iterator
from contextlib import contextmanager

from django.db import transaction
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.throttling import SimpleRateThrottle


class EmailThrottle(SimpleRateThrottle):
    # Attempt count / window in seconds. DRF's own format has no 15-minute window.
    rate = "10/900"

    def __init__(self, email: str) -> None:
        super().__init__()
        # Hashed, so that the cache table holds no addresses.
        self.key = f"{self.scope}:{salted_hmac(self.scope, email, algorithm='sha256').hexdigest()}"

    def parse_rate(self, rate: str) -> tuple[int, ...]:
        return tuple(int(part) for part in rate.split("/"))

    def get_cache_key(self, request: None, view: None) -> str:
        return self.key

    def record_attempt(self) -> None:
        """Count one attempt, or raise Throttled. Call it outside a transaction, whose rollback would undo the count."""
        # The write lock makes DRF's read-modify-write of the counter atomic across processes.
        with transaction.atomic():
            if not self.allow_request(None, None):
                raise Throttled(self.wait())

    def clear_attempts(self) -> None:
        self.cache.delete(self.key)

    @contextmanager
    def count_failure(self) -> Iterator[None]:
        """Count the block as a failure unless it completes. Counting first also bounds concurrent attempts."""
        self.record_attempt()
        yield
        self.clear_attempts()


class PasswordThrottle(EmailThrottle):
    scope = "password"


class ResetCodeThrottle(EmailThrottle):
    scope = "reset_code"


class InviteCodeThrottle(EmailThrottle):
    scope = "invite_code"


class ResetEmailThrottle(EmailThrottle):
    scope = "reset_email"
    rate = "5/900"
