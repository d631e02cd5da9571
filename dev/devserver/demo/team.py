"""The demo boutique and its members."""

from devserver.demo.context import DemoContext, Record
from devserver.demo.logins import ACCOUNTS, PASSWORD
from devserver.demo.timeline import Scenario

BOUTIQUE_NAME = "Saanjh Boutique"


def create_team(demo: DemoContext) -> Scenario:
    boutique = {"name": BOUTIQUE_NAME, "stateCode": "27", "invoicePrefix": "SB", "gstin": "27ABKFS4821M1ZO"}
    sign_up_member(demo, "owner", {"boutique": boutique})
    details = {"address": "12, Lane 6, Koregaon Park, Pune 411001", "phone": "+919822001100", "upiId": "saanjh@example"}
    demo.patch("owner", "/boutique", details)
    for account_key, account in ACCOUNTS.items():
        if account.role != "owner":
            invite = demo.post("owner", "/invites", {"email": account.email, "role": account.role})
            sign_up_member(demo, account_key, {"inviteCode": invite["code"]})

    yield -1
    demo.post("owner", "/invites", {"email": "salim@example.com", "role": "tailor"})


def sign_up_member(demo: DemoContext, account_key: str, membership_fields: Record) -> None:
    account = ACCOUNTS[account_key]
    body = {"name": account.name, "email": account.email, "password": PASSWORD, **membership_fields}
    demo.members[account_key] = demo.post(None, "/auth/signup", body)["member"]


def notify_tailor(demo: DemoContext) -> Scenario:
    yield 0
    order = demo.orders["Divya Reddy"]
    message = {
        "userId": demo.members["tailor"]["userId"],
        "title": f"Order #{order['number']} is late",
        "body": "Please finish stitching Divya's cotton kurti first today.",
        "data": {"orderId": order["id"]},
    }
    demo.post("owner", "/notifications", message)
