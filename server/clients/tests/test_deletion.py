import pytest

from appointments.tests.factories import create_appointment
from billing.tests.factories import issue_invoice, record_payment
from clients.tests.factories import create_client, create_measurement_set
from notifications.tests.factories import build_notification, create_notification
from orders.tests.factories import (
    build_order_body,
    create_confirmed_order,
    create_order,
    move_task,
    upload_sketch,
)
from tests.api_client import get_error_codes
from tests.database import find_tables_containing

# Files are deleted on commit.
pytestmark = pytest.mark.django_db(transaction=True)

CONTACT_DETAILS = {
    "name": "Zubeida Merchant",
    "phone": "+919123456780",
    "email": "private@example.org",
    "address": "7 Carmichael Road",
    "gstin": "27AAPFU0939F1ZV",
}
PRIVATE_NOTE = "Allergic to nickel"


def create_client_history(api, client):
    """Create one record of each kind that holds personal data, and deliver the order. Return them by resource."""
    measurement_set = create_measurement_set(api, client, notes=PRIVATE_NOTE)
    order = create_confirmed_order(api, client, measurementSetId=measurement_set["id"], designNotes=PRIVATE_NOTE)
    upload_sketch(api, order)
    move_task(api, order, "cutting", "complete")
    move_task(api, order, "cutting", "reopen", note=PRIVATE_NOTE)
    return {
        "measurementSets": measurement_set,
        "appointments": create_appointment(api, client, orderId=order["id"], notes=PRIVATE_NOTE),
        "notifications": create_notification(api, api, title=client["name"], data={"orderId": order["id"]}),
        "invoices": issue_invoice(api, order),
        "payments": record_payment(api, order, 500),
        "orders": api.post_ok(f"/orders/{order['id']}/deliver"),
    }


def delete_client(api, client):
    api.delete_ok(f"/clients/{client['id']}")


@pytest.fixture
def client_record(owner):
    return create_client(owner, **CONTACT_DETAILS, notes=PRIVATE_NOTE, preferences=PRIVATE_NOTE)


@pytest.fixture
def history(owner, client_record):
    return create_client_history(owner, client_record)


def test_deletion_returns_409_with_numbers_of_open_orders(owner, client_record, history):
    create_order(owner, client_record)
    create_confirmed_order(owner, client_record)

    response = owner.delete(f"/clients/{client_record['id']}")

    assert response.status_code == 409
    assert (response.json()["code"], response.json()["orderNumbers"]) == ("client_has_open_orders", [2, 3])
    assert owner.get(f"/clients/{client_record['id']}").json() == client_record


def test_personal_data_remains_only_on_invoices(owner, client_record, history):
    delete_client(owner, client_record)

    contact_tables = [find_tables_containing(text) for text in (*CONTACT_DETAILS.values(), "zubeida")]
    assert set().union(*contact_tables) == {"billing_invoice"}
    assert find_tables_containing(PRIVATE_NOTE) == set()


def test_deletion_keeps_invoice_and_payment_unchanged(owner, client_record, history):
    paths = [f"/{resource}/{history[resource]['id']}" for resource in ("invoices", "payments")]
    expected_records = [owner.get(path).json() for path in paths]

    delete_client(owner, client_record)

    assert [owner.get(path).json() for path in paths] == expected_records


def test_deletion_removes_sketch_files(owner, client_record, history, media_root):
    assert len(list(media_root.rglob("*.jpg"))) == 1

    delete_client(owner, client_record)

    assert list(media_root.rglob("*.jpg")) == []


def test_deletion_revokes_customer_link(owner, anonymous, client_record, history):
    assert anonymous.get(history["orders"]["trackingUrl"]).status_code == 200

    delete_client(owner, client_record)

    assert anonymous.get(history["orders"]["trackingUrl"]).status_code == 404


def test_sync_drops_deleted_records_and_sends_erased_order(owner, client_record, history):
    cursor = owner.get("/sync").json()["cursor"]

    delete_client(owner, client_record)

    page = owner.get("/sync", {"since": cursor}).json()
    deleted_ids = {name: [history[name]["id"]] for name in ("measurementSets", "appointments", "notifications")}
    assert page["deleted"] == {"clients": [client_record["id"]], **deleted_ids}
    (order,) = page["records"]["orders"]
    assert order.items() >= {"designNotes": "", "sketchUrls": [], "measurementSetId": None, "trackingUrl": None}.items()
    assert {task["note"] for task in page["records"]["tasks"]} == {""}


def test_deletion_leaves_other_client_unchanged(owner, history, media_root):
    expected_records = owner.get("/sync").json()["records"]
    other_client = create_client(owner)

    delete_client(owner, other_client)

    assert owner.get("/sync").json()["records"] == expected_records
    assert len(list(media_root.rglob("*.jpg"))) == 1


def test_writes_to_deleted_client_are_refused(owner, client_record, history):
    delete_client(owner, client_record)

    notification = build_notification(owner, data={"orderId": history["orders"]["id"]})
    assert owner.patch(f"/clients/{client_record['id']}", {"notes": PRIVATE_NOTE}).status_code == 404
    assert get_error_codes(owner.post("/orders", build_order_body(client_record))) == {"clientId": "does_not_exist"}
    assert get_error_codes(owner.post("/notifications", notification)) == {"data.orderId": "does_not_exist"}
