import pytest

from notifications.tests.factories import build_notification, create_notification
from orders.tests.factories import create_order
from tests.api_client import build_idempotency_header, get_error_codes
from tests.clock import freeze_clock


def test_notification_syncs_to_recipient_only(manager, tailor):
    cursor = tailor.get("/sync").json()["cursor"]

    notification = create_notification(manager, tailor, data={"orderId": create_order(manager)["id"]})

    assert tailor.get("/sync", {"since": cursor}).json()["records"]["notifications"] == [notification]
    assert manager.get("/notifications").json()["results"] == []


def test_replay_returns_201_with_same_notification(manager, tailor):
    headers = build_idempotency_header()
    notification = manager.post_ok("/notifications", build_notification(tailor), headers=headers)

    replay = manager.post("/notifications", build_notification(tailor), headers=headers)

    assert (replay.status_code, replay.json()) == (201, notification)
    assert tailor.get("/notifications").json()["results"] == [notification]


def test_recipient_of_another_boutique_is_refused(manager, other_owner):
    response = manager.post("/notifications", build_notification(other_owner))

    assert get_error_codes(response) == {"userId": "does_not_exist"}


def test_removed_recipient_is_refused(owner, tailor):
    owner.delete_ok(f"/members/{tailor.member.id}")

    assert get_error_codes(owner.post("/notifications", build_notification(tailor))) == {"userId": "does_not_exist"}


def test_order_of_another_boutique_is_refused(manager, tailor, other_owner):
    body = build_notification(tailor, data={"orderId": create_order(other_owner)["id"]})

    assert get_error_codes(manager.post("/notifications", body)) == {"data.orderId": "does_not_exist"}


@pytest.mark.parametrize(
    ("data", "expected_errors"),
    [
        ({"orderId": "142"}, {"data.orderId": "invalid"}),
        ({"order": {"number": 142}}, {"data.order": "invalid"}),
        ({str(index): "" for index in range(21)}, {"data": "max_length"}),
    ],
)
def test_invalid_data_is_refused(manager, tailor, data, expected_errors):
    assert get_error_codes(manager.post("/notifications", build_notification(tailor, data=data))) == expected_errors


def test_repeated_read_keeps_first_timestamp(manager, tailor):
    path = f"/notifications/{create_notification(manager, tailor)['id']}/read"
    with freeze_clock(tailor, "2026-06-10 12:00") as api:
        api.post_ok(path)

    assert tailor.post_ok(path)["readAt"] == "2026-06-10T12:00:00+05:30"


def test_sender_cannot_mark_notification_read(manager, tailor):
    notification = create_notification(manager, tailor)

    assert manager.post(f"/notifications/{notification['id']}/read").status_code == 404
