from dataclasses import dataclass, field
from typing import Any

from rest_framework.test import APIClient

from accounts.models import User
from devserver.demo.logins import ACCOUNTS
from devserver.demo.timeline import Timeline

# A JSON object of the API.
type Record = dict[str, Any]


@dataclass
class DemoContext:
    """Calls the real routes, so the demo data obeys every rule, and holds the ids that scenarios share."""

    timeline: Timeline = field(default_factory=Timeline)
    http_client: APIClient = field(default_factory=APIClient)
    # By account key.
    members: dict[str, Record] = field(default_factory=dict)
    # By name.
    client_ids: dict[str, str] = field(default_factory=dict)
    item_ids: dict[str, str] = field(default_factory=dict)
    # Each client's latest order, by her name.
    orders: dict[str, Record] = field(default_factory=dict)

    def get(self, account_key: str, path: str) -> Record:
        return self._send_request("get", account_key, path)

    def post(self, account_key: str | None, path: str, body: Record | None = None, format: str = "json") -> Record:
        return self._send_request("post", account_key, path, data=body or {}, format=format)

    def patch(self, account_key: str, path: str, body: Record) -> Record:
        return self._send_request("patch", account_key, path, data=body, format="json")

    def _send_request(self, method: str, account_key: str | None, path: str, **options: object) -> Record:
        # An access token would expire at every jump of the simulated clock.
        if account_key:
            users = User.objects.select_related("member__boutique")
            self.http_client.force_authenticate(users.get(email=ACCOUNTS[account_key].email))
        response = getattr(self.http_client if account_key else APIClient(), method)(path, **options)
        if response.status_code >= 400:
            raise RuntimeError(f"{method.upper()} {path} returned {response.status_code}: {response.content.decode()}")
        return response.json()
