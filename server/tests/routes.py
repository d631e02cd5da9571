"""The routes of openapi.yaml, and a valid request to each of them on a PopulatedBoutique."""

from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from accounts.sessions import create_session
from accounts.tests.factories import BOUTIQUE_FIELDS
from appointments.tests.factories import build_appointment
from billing.tests.factories import build_payment
from notifications.tests.factories import build_notification
from orders.tests.factories import build_item_line, build_order_body, upload_sketch
from purchases.tests.factories import build_purchase, build_purchase_line
from tests.api_client import OPENAPI
from tests.database import roll_back_changes
from tests.factories import PASSWORD

SKETCH_UPLOAD = "POST /orders/{id}/sketches"
# The routes that the default record of their resource does not suit.
RECORD_LABELS = {"DELETE /clients/{id}": "without_orders", "POST /orders/{id}/confirm": "draft"}


@dataclass(frozen=True)
class Route:
    method: str
    template: str

    def __str__(self):
        return f"{self.method} {self.template}"

    @property
    def operation(self):
        return OPENAPI["paths"][self.template][self.method.lower()]

    @property
    def resource(self):
        return self.template.split("/")[1]

    @property
    def is_public(self):
        return self.operation.get("security") == []

    @property
    def query_schemas(self):
        return {item["name"]: item["schema"] for item in self.operation["parameters"] if item["in"] == "query"}

    @property
    def body_schema(self):
        return self.operation.get("requestBody", {}).get("content", {}).get("application/json", {}).get("schema")


ROUTES = [Route(method.upper(), template) for template, methods in OPENAPI["paths"].items() for method in methods]


def build_path(populated, route, label=None):
    record = populated.records[route.resource].get(label or RECORD_LABELS.get(str(route), "default"))
    assert record or "{id}" not in route.template, f"PopulatedBoutique has no record for {route}"
    return route.template.format(
        id=record and record["id"],
        sketchId=populated.get_record("orders")["sketchUrls"][0].rsplit("/", 1)[1],
        token=populated.get_record("orders", "invoiced")["trackingUrl"].rsplit("/", 1)[1],
    )


def build_bodies(populated):
    """Return a request body by route. Routes without an entry accept an empty object."""
    owner = populated.owner
    client, item, order, vendor = map(populated.get_record, ("clients", "items", "orders", "vendors"))
    email = owner.member.email
    tokens = {"refreshToken": create_session(owner.member.user).refresh_token}
    reason = {"reason": "Entered twice"}
    start = (timezone.now() + timedelta(days=5)).isoformat()
    return {
        "POST /appointments": build_appointment(owner, client, start=start),
        "POST /auth/forgot-password": {"email": email},
        "POST /auth/login": {"email": email, "password": PASSWORD},
        "POST /auth/logout": tokens,
        "POST /auth/refresh": tokens,
        "POST /auth/reset-password": {"email": email, "code": "never-issued", "password": PASSWORD},
        "POST /auth/signup": {
            "name": "Meera Shah",
            "email": "meera@example.com",
            "password": PASSWORD,
            "boutique": BOUTIQUE_FIELDS,
        },
        "POST /boutique/delete": {"name": populated.boutique.name},
        "POST /clients": {"name": "Kavya Nair", "phone": "9123456780"},
        "POST /invites": {"email": "meera@example.com", "role": "tailor"},
        "POST /invoices": {"orderId": order["id"]},
        "POST /invoices/{id}/void": reason,
        "POST /items": {"name": "Pearl button", "category": "trim", "unit": "pc"},
        "POST /items/{id}/adjust": {"qty": "-1", "note": "Stock count"},
        "POST /me/delete": {"password": PASSWORD},
        "POST /me/membership": {"boutique": BOUTIQUE_FIELDS},
        "POST /me/password": {"currentPassword": PASSWORD, "password": "thimble-and-chalk"},
        "POST /measurement-sets": {"clientId": client["id"], "unit": "in", "values": {"bust": 36}},
        "PATCH /members/{id}": {"role": "manager"},
        "POST /notifications": build_notification(populated.tailor),
        "POST /orders": build_order_body(client, lines=[build_item_line(item, "1")]),
        "PATCH /orders/{id}": {"lines": [build_item_line(item, "2")], "discount": "0"},
        "POST /payments": build_payment(order, "500"),
        "POST /payments/{id}/void": reason,
        "POST /purchases": build_purchase(owner, vendor, lines=[build_purchase_line(item)]),
        "POST /purchases/{id}/void": reason,
        "POST /vendors": {"name": "Hindmata Silks"},
    }


def send_request(populated, api, route, label=None):
    """Send the route's valid request as api, and roll back what it wrote."""
    path = build_path(populated, route, label)
    with roll_back_changes():
        if route.method == "GET":
            return get_buffered(api, path)
        if str(route) == SKETCH_UPLOAD:
            return upload_sketch(api, populated.get_record("orders", label or "default"))
        return getattr(api, route.method.lower())(path, build_bodies(populated).get(str(route), {}))


def get_buffered(api, url):
    """GET url and set the response's body attribute, which also consumes and closes a streaming response."""
    response = api.get(url)
    response.body = response.getvalue()
    return response
