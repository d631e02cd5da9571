"""Boutiques with a record of every kind, for the tests that cover every route or every table."""

from collections import defaultdict
from datetime import timedelta

from django.utils import timezone

from accounts.tests.factories import create_invite
from appointments.tests.factories import create_appointment
from billing.tests.factories import issue_invoice, record_payment
from clients.tests.factories import create_client, create_measurement_set
from core.roles import Role
from inventory.tests.factories import create_item
from notifications.tests.factories import create_notification
from orders.tests.factories import (
    build_item_line,
    build_line,
    create_confirmed_order,
    create_order,
    get_tasks,
    upload_sketch,
)
from purchases.tests.factories import build_purchase_line, create_purchase, create_vendor
from tests.api_client import ApiClient, build_idempotency_header
from tests.factories import create_boutique, create_member

# Amounts have five rupee digits, which no id, date or quantity in a response has.
SERVICE_PRICE = "73193.37"
SELL_PRICE = "62839.91"
COST_PRICE = "41275.53"
DISCOUNT = "12113.13"
ADVANCE = "17779.19"
CLIENT_PHONE = "9867453120"
VENDOR_PHONE = "9753186420"
CLIENT_EMAIL = "private.client@example.com"
CLIENT_ADDRESS = "Gulmohar Cross Road"


class PopulatedBoutique:
    def __init__(self):
        self.boutique = create_boutique(gstin="27AAPFU0939F1ZV", upi_id="saanjh@okbank")
        other_boutique = create_boutique(name="Other Boutique", invoice_prefix="OB")
        self.callers = {role: ApiClient(create_member(self.boutique, role)) for role in Role.values}
        self.callers |= {"anonymous": ApiClient(), "other_owner": ApiClient(create_member(other_boutique, "owner"))}
        self.owner, self.tailor = self.callers["owner"], self.callers["tailor"]
        # The owner's view of each record, by the first segment of its path and then by label.
        self.records = defaultdict(dict)
        self.add_records()

    def add_records(self, batch_index=0):
        """Add a record of every kind. A call with another batch_index adds a further batch and relabels records."""
        self.records["members"]["default"] = {"id": str(create_member(self.boutique, "owner").id)}
        self.records["invites"]["default"] = create_invite(self.owner, email=f"invitee{batch_index}@example.com")
        for recipient in (self.tailor, self.owner):
            self.records["notifications"]["default"] = create_notification(self.owner, recipient)
        self._add_clients()
        self._add_stock()
        self._add_orders()
        self.records["appointments"]["default"] = create_appointment(
            self.owner,
            self.get_record("clients"),
            orderId=self.get_record("orders")["id"],
            staffId=str(self.tailor.member.id),
            start=(timezone.now() + timedelta(days=2, hours=batch_index)).isoformat(),
        )

    def get_record(self, resource, label="default"):
        return self.records[resource][label]

    def _add_clients(self):
        contact = {"phone": CLIENT_PHONE, "email": CLIENT_EMAIL, "address": CLIENT_ADDRESS}
        # The names differ, because a page cursor between equal rows holds an offset instead of a column value.
        for label, name in (("default", "Ananya Rao"), ("without_orders", "Zoya Khan")):
            self.records["clients"][label] = create_client(self.owner, name=name, **contact)
        self.records["measurement-sets"]["default"] = create_measurement_set(self.owner, self.get_record("clients"))

    def _add_stock(self):
        item = self.records["items"]["default"] = create_item(self.owner, openingQty="50", sellPrice=SELL_PRICE)
        vendor = self.records["vendors"]["default"] = create_vendor(self.owner, phone=VENDOR_PHONE)
        lines = [build_purchase_line(item, qty="2", unitCost=COST_PRICE)]
        self.records["purchases"]["default"] = create_purchase(self.owner, vendor, lines=lines)
        self.records["stock-moves"]["default"] = self.owner.get("/stock-moves").json()["results"][0]

    def _add_orders(self):
        owner, client, orders = self.owner, self.get_record("clients"), self.records["orders"]
        item_line = build_item_line(self.get_record("items"), "1", unitPrice=SELL_PRICE)
        fields = {
            "lines": [build_line(unitPrice=SERVICE_PRICE), item_line],
            "discount": DISCOUNT,
            "measurementSetId": self.get_record("measurement-sets")["id"],
        }
        orders["draft"] = create_order(owner, client, **fields)
        for label in ("default", "invoiced", "delivered", "cancelled"):
            orders[label] = create_confirmed_order(owner, client, **fields)
            self.records["payments"][label] = record_payment(owner, orders[label], ADVANCE)
            self.records["tasks"][label] = get_tasks(owner, orders[label])["cutting"]

        self.records["invoices"]["default"] = issue_invoice(owner, orders["invoiced"])
        orders["delivered"] = owner.post_ok(f"/orders/{orders['delivered']['id']}/deliver")
        orders["cancelled"] = owner.post_ok(f"/orders/{orders['cancelled']['id']}/cancel")
        orders["default"] = upload_sketch(owner, orders["default"]).json()
        for label, assignee in (("default", self.tailor), ("invoiced", owner)):
            owner.patch_ok(f"/tasks/{self.get_record('tasks', label)['id']}", {"assigneeId": str(assignee.member.id)})


def create_record_of_each_model(api):
    """Fill api's boutique with the fewest records that leave no table empty. Return the order and the invite."""
    client = create_client(api)
    lines = [build_item_line(create_item(api, openingQty="5"), "2")]
    order = create_confirmed_order(api, client, lines=lines, measurementSetId=create_measurement_set(api, client)["id"])
    upload_sketch(api, order, headers=build_idempotency_header())
    issue_invoice(api, order)
    record_payment(api, order, 500)
    create_appointment(api, client, orderId=order["id"])
    create_purchase(api)
    create_notification(api, api, data={"orderId": order["id"]})
    return {"order": order, "invite": create_invite(api)}
