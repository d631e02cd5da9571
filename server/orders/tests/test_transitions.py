import pytest

from billing.tests.factories import issue_invoice, record_payment
from clients.models import Client
from inventory.tests.factories import create_item, get_moves, get_stock
from orders.tests.factories import build_item_line, create_confirmed_order, create_order, get_tasks
from tests.api_client import get_error_codes, get_status_and_code
from tests.clock import freeze_clock


def post_action(api, order, action, **body):
    return api.post(f"/orders/{order['id']}/{action}", body)


@pytest.fixture
def item(owner):
    return create_item(owner, openingQty="5")


@pytest.fixture
def order_with_advance(owner):
    order = create_confirmed_order(owner)
    record_payment(owner, order, 500)
    return order


def test_confirm_creates_five_tasks_due_up_to_deadline(owner):
    with freeze_clock(owner, "2027-03-10 11:30") as api:
        order = create_confirmed_order(api, deadline="2027-03-20")
        tasks = get_tasks(api, order)

    assert (order["status"], order["currentStage"]) == ("confirmed", "sourcing")
    assert {stage: (task["status"], task["dueDate"]) for stage, task in tasks.items()} == {
        "sourcing": ("todo", "2027-03-12"),
        "cutting": ("todo", "2027-03-14"),
        "stitching": ("todo", "2027-03-16"),
        "embroidery": ("todo", "2027-03-18"),
        "finishing": ("todo", "2027-03-20"),
    }


def test_confirm_sums_lines_of_same_item_before_stock_check(owner, item):
    order = create_order(owner, lines=[build_item_line(item, "3"), build_item_line(item, "3")])

    response = post_action(owner, order, "confirm")

    assert response.json()["shortfalls"] == [{"itemId": item["id"], "requiredQty": "6.000", "availableQty": "5.000"}]
    assert owner.get(f"/orders/{order['id']}").json()["status"] == "draft"


def test_confirm_reserves_nothing_for_client_supplied_line(owner, item):
    create_confirmed_order(owner, lines=[build_item_line(item, "9", clientSupplied=True)])

    assert get_stock(owner, item) == ("5.000", "0.000", "5.000")


@pytest.mark.parametrize(
    ("action", "expected_status", "expected_moves"),
    [
        ("confirm", "confirmed", []),
        ("deliver", "delivered", [("consume", "-2.000")]),
        ("cancel", "cancelled", [("release", "-2.000")]),
    ],
)
def test_repeated_transition_moves_stock_once(owner, item, action, expected_status, expected_moves):
    order = create_confirmed_order(owner, lines=[build_item_line(item, "2")])

    first, second = (post_action(owner, order, action).json() for _ in range(2))

    assert first["status"] == expected_status
    assert second == first
    assert get_moves(owner, item) == [("adjust", "5.000"), ("reserve", "2.000"), *expected_moves]


@pytest.mark.parametrize("action", ["deliver", "cancel"])
def test_closing_order_clears_current_stage(owner, action):
    assert post_action(owner, create_confirmed_order(owner), action).json()["currentStage"] is None


@pytest.mark.parametrize(
    ("previous_actions", "action"),
    [([], "deliver"), (["cancel"], "confirm"), (["cancel"], "deliver"), (["confirm", "deliver"], "cancel")],
)
def test_transition_returns_409_from_wrong_status(owner, previous_actions, action):
    order = create_order(owner)
    for previous_action in previous_actions:
        owner.post_ok(f"/orders/{order['id']}/{previous_action}")

    response = post_action(owner, order, action)

    assert get_status_and_code(response) == (409, "invalid_status")


def test_cancel_returns_409_with_live_invoice(owner, order_with_advance):
    issue_invoice(owner, order_with_advance)

    response = post_action(owner, order_with_advance, "cancel")

    assert get_status_and_code(response) == (409, "invoice_exists")


def test_cancel_without_payments_has_no_advance_decision(owner):
    assert post_action(owner, create_order(owner), "cancel", advanceDecision="kept").json()["advanceDecision"] is None


def test_manager_keeps_advance_on_cancel(manager, order_with_advance):
    assert (
        post_action(manager, order_with_advance, "cancel", advanceDecision="kept").json()["advanceDecision"] == "kept"
    )


def test_frontdesk_cannot_keep_advance_on_cancel(frontdesk, order_with_advance):
    assert post_action(frontdesk, order_with_advance, "cancel", advanceDecision="kept").status_code == 403
    assert frontdesk.get(f"/orders/{order_with_advance['id']}").json()["status"] == "confirmed"


def test_pending_advance_is_kept_only_with_refund_permission(frontdesk, accountant, order_with_advance):
    path, body = f"/orders/{order_with_advance['id']}", {"advanceDecision": "kept"}

    assert post_action(frontdesk, order_with_advance, "cancel").json()["advanceDecision"] == "pending"
    assert frontdesk.patch(path, body).status_code == 403
    assert accountant.patch(path, body).json()["advanceDecision"] == "kept"


def test_keeping_advance_of_open_order_returns_409(owner, order_with_advance):
    response = owner.patch(f"/orders/{order_with_advance['id']}", {"advanceDecision": "kept"})

    assert get_status_and_code(response) == (409, "invalid_status")


def test_advance_decision_with_other_changes_returns_422(owner, order_with_advance):
    response = owner.patch(f"/orders/{order_with_advance['id']}", {"advanceDecision": "kept", "discount": "1"})

    assert get_error_codes(response) == {"advanceDecision": "not_combinable"}


def test_replace_link_revokes_previous_url(owner, anonymous):
    order = create_confirmed_order(owner)

    new_url = post_action(owner, order, "replace-link").json()["trackingUrl"]

    assert [anonymous.get(url).status_code for url in (order["trackingUrl"], new_url)] == [404, 200]


def test_replace_link_returns_409_for_deleted_client(owner):
    order = post_action(owner, create_order(owner), "cancel").json()
    Client.objects.update(is_deleted=True)

    response = post_action(owner, order, "replace-link")

    assert get_status_and_code(response) == (409, "client_deleted")
