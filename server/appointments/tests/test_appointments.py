import pytest

from accounts.models import Member
from appointments.models import Appointment
from appointments.tests.factories import build_appointment, create_appointment
from clients.tests.factories import create_client
from orders.tests.factories import create_order
from tests.api_client import build_idempotency_header, get_error_codes
from tests.clock import freeze_clock
from tests.concurrency import run_concurrently


def format_start(clock_time, day=14):
    return f"2027-01-{day}T{clock_time}:00+05:30"


def post_appointment(api, clock_time, **fields):
    return api.post("/appointments", build_appointment(api, start=format_start(clock_time), **fields))


def patch_appointment(api, appointment, **changes):
    return api.patch(f"/appointments/{appointment['id']}", changes)


def deactivate_member(member):
    Member.objects.filter(id=member.id).update(user=None)


class TestBooking:
    def test_create_returns_scheduled_appointment_in_india_time(self, frontdesk):
        appointment = create_appointment(frontdesk, start="2027-01-14T00:30:00-05:00", notes="Bring the dupatta")

        assert appointment["start"] == "2027-01-14T11:00:00+05:30"
        assert appointment["status"] == "scheduled"
        assert appointment["notes"] == "Bring the dupatta"
        assert appointment["reminderSentAt"] is None

    @pytest.mark.parametrize(("duration_min", "expected_code"), [(14, "min_value"), (241, "max_value")])
    def test_create_rejects_duration_outside_limits(self, frontdesk, duration_min, expected_code):
        response = post_appointment(frontdesk, "11:00", durationMin=duration_min)

        assert get_error_codes(response) == {"durationMin": expected_code}

    def test_create_rejects_staff_of_another_boutique(self, frontdesk, other_owner):
        response = post_appointment(frontdesk, "11:00", staffId=str(other_owner.member.id))

        assert get_error_codes(response) == {"staffId": "does_not_exist"}

    def test_create_rejects_removed_staff(self, frontdesk, tailor):
        deactivate_member(tailor.member)

        response = post_appointment(frontdesk, "11:00", staffId=str(tailor.member.id))

        assert get_error_codes(response) == {"staffId": "inactive_member"}

    def test_create_rejects_order_of_another_client(self, frontdesk):
        response = post_appointment(frontdesk, "11:00", orderId=create_order(frontdesk)["id"])

        assert get_error_codes(response) == {"orderId": "client_mismatch"}

    def test_replayed_create_returns_the_appointment_instead_of_a_conflict(self, frontdesk):
        body, headers = build_appointment(frontdesk), build_idempotency_header()
        appointment = frontdesk.post_ok("/appointments", body, headers=headers)

        assert frontdesk.post_ok("/appointments", body, headers=headers) == appointment


class TestOverlap:
    @pytest.mark.parametrize(
        ("clock_time", "duration_min"), [("10:15", 30), ("09:45", 16), ("10:29", 15), ("10:05", 15), ("09:00", 240)]
    )
    def test_overlap_returns_409_with_the_conflict(self, frontdesk, clock_time, duration_min):
        existing = create_appointment(frontdesk, start=format_start("10:00"))

        response = post_appointment(frontdesk, clock_time, durationMin=duration_min)

        assert response.status_code == 409
        assert response.json()["code"] == "appointment_conflict"
        assert response.json()["conflict"] == existing

    @pytest.mark.parametrize("clock_time", ["09:30", "10:30"])
    def test_adjacent_appointment_is_accepted(self, frontdesk, clock_time):
        create_appointment(frontdesk, start=format_start("10:00"))

        assert post_appointment(frontdesk, clock_time).status_code == 201

    def test_same_client_and_time_with_other_staff_is_accepted(self, frontdesk, tailor):
        client = create_client(frontdesk)
        create_appointment(frontdesk, client, start=format_start("10:00"))

        assert post_appointment(frontdesk, "10:00", client=client, staffId=str(tailor.member.id)).status_code == 201

    @pytest.mark.parametrize("status", ["cancelled", "no_show", "completed"])
    def test_only_scheduled_appointments_block_a_slot(self, frontdesk, status):
        patch_appointment(frontdesk, create_appointment(frontdesk, start=format_start("10:00")), status=status)

        assert post_appointment(frontdesk, "10:00").status_code == 201

    def test_appointment_that_crosses_midnight_blocks_the_next_day(self, frontdesk):
        create_appointment(frontdesk, start=format_start("23:00", day=13), durationMin=240)

        assert post_appointment(frontdesk, "02:59").status_code == 409
        assert post_appointment(frontdesk, "03:00").status_code == 201

    @pytest.mark.django_db(transaction=True)
    def test_concurrent_overlapping_bookings_save_one(self, frontdesk, manager):
        first_body = build_appointment(frontdesk, start=format_start("11:00"))
        second_body = build_appointment(frontdesk, start=format_start("11:15"))

        responses = run_concurrently(
            lambda: frontdesk.post("/appointments", first_body), lambda: manager.post("/appointments", second_body)
        )

        assert sorted(response.status_code for response in responses) == [201, 409]
        saved_end = Appointment.objects.get().end.isoformat()
        assert frontdesk.post("/appointments", {**first_body, "start": saved_end}).status_code == 201


class TestEditing:
    def test_appointment_does_not_conflict_with_itself(self, frontdesk):
        appointment = create_appointment(frontdesk, start=format_start("10:00"))

        response = patch_appointment(frontdesk, appointment, start=format_start("10:15"))

        assert response.json()["start"] == "2027-01-14T10:15:00+05:30"

    @pytest.mark.parametrize("changes", [{"start": format_start("10:45")}, {"durationMin": 61}])
    def test_overlapping_change_returns_409_and_saves_nothing(self, frontdesk, changes):
        appointment = create_appointment(frontdesk, start=format_start("10:00"))
        create_appointment(frontdesk, start=format_start("11:00"))

        response = patch_appointment(frontdesk, appointment, notes="Moved", **changes)

        assert response.status_code == 409
        assert frontdesk.get(f"/appointments/{appointment['id']}").json() == appointment

    def test_change_to_busy_staff_returns_409(self, frontdesk, manager):
        appointment = create_appointment(frontdesk, start=format_start("10:00"))
        create_appointment(manager, start=format_start("10:00"))

        assert patch_appointment(frontdesk, appointment, staffId=str(manager.member.id)).status_code == 409

    def test_return_to_scheduled_returns_409_when_the_slot_was_taken(self, frontdesk):
        appointment = create_appointment(frontdesk, start=format_start("10:00"))
        patch_appointment(frontdesk, appointment, status="cancelled")
        create_appointment(frontdesk, start=format_start("10:00"))

        assert patch_appointment(frontdesk, appointment, status="scheduled").status_code == 409

    def test_appointment_of_removed_staff_can_be_cancelled(self, frontdesk, manager):
        appointment = create_appointment(manager)
        deactivate_member(manager.member)

        response = patch_appointment(frontdesk, appointment, staffId=appointment["staffId"], status="cancelled")

        assert response.json()["status"] == "cancelled"

    def test_client_change_rejects_the_previous_clients_order(self, frontdesk):
        client = create_client(frontdesk)
        appointment = create_appointment(frontdesk, client, orderId=create_order(frontdesk, client)["id"])

        response = patch_appointment(frontdesk, appointment, clientId=create_client(frontdesk)["id"])

        assert get_error_codes(response) == {"orderId": "client_mismatch"}

    def test_repeated_mark_reminded_keeps_the_first_time(self, frontdesk):
        path = f"/appointments/{create_appointment(frontdesk)['id']}/mark-reminded"
        with freeze_clock(frontdesk, "2020-01-10 09:00") as api:
            api.post_ok(path)

        assert frontdesk.post_ok(path)["reminderSentAt"] == "2020-01-10T09:00:00+05:30"


class TestFilters:
    def test_date_range_covers_india_days_and_an_appointment_that_crosses_midnight(self, frontdesk, manager):
        create_appointment(manager, start=format_start("23:30", day=13))
        crossing = create_appointment(frontdesk, start=format_start("23:45", day=13))
        last = create_appointment(frontdesk, start=format_start("23:59"))
        create_appointment(manager, start=format_start("00:00", day=15))

        assert frontdesk.list_ids("/appointments", {"from": "2027-01-14", "to": "2027-01-14"}) == [
            crossing["id"],
            last["id"],
        ]

    def test_datetime_range_selects_overlapping_appointments(self, frontdesk):
        _, second, _ = (create_appointment(frontdesk, start=format_start(time)) for time in ("10:00", "10:30", "11:00"))

        assert frontdesk.list_ids("/appointments", {"from": "2027-01-14T05:00:00Z", "to": format_start("11:00")}) == [
            second["id"]
        ]

    def test_client_filter_returns_only_that_client(self, frontdesk):
        appointment = create_appointment(frontdesk, start=format_start("10:00"))
        create_appointment(frontdesk, start=format_start("11:00"))

        assert frontdesk.list_ids("/appointments", {"clientId": appointment["clientId"]}) == [appointment["id"]]

    @pytest.mark.parametrize(
        ("query", "expected_codes"),
        [
            ({"from": "tomorrow"}, {"from": "invalid"}),
            ({"from": "0001-01-01T00:00:00Z"}, {"from": "out_of_range"}),
            ({"to": "9999-12-31"}, {"to": "out_of_range"}),
            ({"from": "2027-01-15", "to": "2027-01-14"}, {"to": "invalid_range"}),
        ],
    )
    def test_invalid_range_returns_422(self, frontdesk, query, expected_codes):
        assert get_error_codes(frontdesk.get("/appointments", query)) == expected_codes
