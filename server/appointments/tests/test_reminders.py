import signal
from datetime import timedelta
from threading import Event

import pytest
import time_machine
from django.core.management import call_command
from django.utils import timezone

from accounts.models import Boutique
from appointments import reminders
from appointments.models import Appointment
from appointments.tests.factories import create_due_appointment
from tests.concurrency import run_concurrently
from tests.processes import TIMEOUT_SECONDS, start_process, wait_until


def run_pass():
    call_command("send_reminders", "--once")


def fetch_appointment(api, appointment):
    return api.get(f"/appointments/{appointment['id']}").json()


def start_job(smtp_sink):
    return start_process("manage.py", "send_reminders", EMAIL_URL=smtp_sink.url)


def pause_sink(smtp_sink):
    """Delay the sink's RCPT replies until the returned event is set."""
    resume_event = Event()
    smtp_sink.on_recipient = lambda: resume_event.wait(TIMEOUT_SECONDS)
    return resume_event


class TestSelection:
    def test_appointment_inside_the_lead_time_gets_one_email(self, frontdesk, smtp_sink):
        create_due_appointment(frontdesk)

        run_pass()
        with time_machine.travel(timezone.now() + timedelta(hours=1)):
            run_pass()

        assert [message["To"] for message in smtp_sink.messages] == ["ananya@example.com"]

    def test_sent_reminder_is_synced(self, frontdesk, smtp_sink):
        create_due_appointment(frontdesk)
        cursor = frontdesk.get("/sync").json()["cursor"]

        run_pass()

        (appointment,) = frontdesk.get("/sync", {"since": cursor}).json()["records"]["appointments"]
        assert appointment["reminderSentAt"] is not None

    @pytest.mark.parametrize(("offset_seconds", "expected_count"), [(-1, 0), (0, 1)])
    def test_reminder_is_due_at_start_minus_the_lead_time(self, frontdesk, smtp_sink, offset_seconds, expected_count):
        Boutique.objects.update(reminder_lead_hours=72)
        create_due_appointment(frontdesk, hours_ahead=100)
        due_at = Appointment.objects.get().start - timedelta(hours=72)

        with time_machine.travel(due_at + timedelta(seconds=offset_seconds), tick=False):
            run_pass()

        assert len(smtp_sink.messages) == expected_count

    def test_each_boutique_has_its_own_lead_time(self, frontdesk, other_owner, smtp_sink):
        Boutique.objects.filter(id=other_owner.member.boutique_id).update(reminder_lead_hours=1)
        create_due_appointment(frontdesk)
        create_due_appointment(other_owner, "meera@example.com")

        run_pass()

        assert smtp_sink.attempted_recipients == ["ananya@example.com"]

    @pytest.mark.parametrize("status", ["cancelled", "completed", "no_show"])
    def test_only_scheduled_appointments_get_a_reminder(self, frontdesk, smtp_sink, status):
        frontdesk.patch_ok(f"/appointments/{create_due_appointment(frontdesk)['id']}", {"status": status})

        run_pass()

        assert smtp_sink.attempted_recipients == []

    @pytest.mark.parametrize("fields", [{"hours_ahead": -0.1}, {"email": None}])
    def test_past_appointment_or_client_without_email_gets_no_reminder(self, frontdesk, smtp_sink, fields):
        appointment = create_due_appointment(frontdesk, **fields)

        run_pass()

        assert fetch_appointment(frontdesk, appointment)["reminderSentAt"] is None

    def test_whatsapp_channel_sends_no_email(self, frontdesk, smtp_sink):
        Boutique.objects.update(reminder_channel="whatsapp")
        create_due_appointment(frontdesk)

        run_pass()

        assert smtp_sink.attempted_recipients == []

    def test_appointment_marked_reminded_gets_no_email(self, frontdesk, smtp_sink):
        frontdesk.post_ok(f"/appointments/{create_due_appointment(frontdesk)['id']}/mark-reminded")

        run_pass()

        assert smtp_sink.attempted_recipients == []

    def test_rescheduled_appointment_gets_no_second_email(self, frontdesk, smtp_sink):
        appointment = create_due_appointment(frontdesk)
        run_pass()
        frontdesk.patch_ok(f"/appointments/{appointment['id']}", {"start": timezone.now() + timedelta(hours=5)})

        with time_machine.travel(timezone.now() + timedelta(hours=1)):
            run_pass()

        assert len(smtp_sink.messages) == 1

    @pytest.mark.django_db
    def test_due_query_reads_only_future_appointments(self):
        plan = reminders.get_due_appointments().values_list("id").explain()

        (appointment_step,) = (line for line in plan.splitlines() if " appointments_appointment " in line)
        assert "start>?" in appointment_step


class TestSmtpFailures:
    def test_reminder_is_sent_after_the_smtp_server_restarts(self, frontdesk, smtp_sink):
        appointment = create_due_appointment(frontdesk)
        smtp_sink.stop()
        run_pass()
        smtp_sink.start()
        assert fetch_appointment(frontdesk, appointment) == appointment

        run_pass()

        assert len(smtp_sink.messages) == 1

    def test_permanent_rejection_is_flagged_and_not_retried(self, frontdesk, smtp_sink):
        smtp_sink.replies_by_recipient["unknown@example.com"] = "550 No such user"
        appointment = create_due_appointment(frontdesk, "unknown@example.com")

        run_pass()
        run_pass()

        assert fetch_appointment(frontdesk, appointment) == {**appointment, "isReminderRejected": True}
        assert smtp_sink.attempted_recipients == ["unknown@example.com"]

    def test_pass_continues_after_a_rejection(self, frontdesk, smtp_sink):
        smtp_sink.replies_by_recipient["unknown@example.com"] = "550 No such user"
        create_due_appointment(frontdesk, "unknown@example.com", hours_ahead=1)
        create_due_appointment(frontdesk)

        run_pass()

        assert smtp_sink.attempted_recipients == ["unknown@example.com", "ananya@example.com"]

    def test_temporary_rejection_is_retried(self, frontdesk, smtp_sink):
        smtp_sink.replies_by_recipient["ananya@example.com"] = "450 Try again later"
        create_due_appointment(frontdesk)
        run_pass()
        smtp_sink.replies_by_recipient.clear()

        run_pass()

        assert len(smtp_sink.attempted_recipients) == 2
        assert len(smtp_sink.messages) == 1

    def test_corrected_address_gets_the_reminder(self, frontdesk, smtp_sink):
        smtp_sink.replies_by_recipient["unknown@example.com"] = "550 No such user"
        appointment = create_due_appointment(frontdesk, "unknown@example.com")
        run_pass()
        frontdesk.patch_ok(f"/clients/{appointment['clientId']}", {"email": "ananya@example.com"})

        run_pass()

        assert [message["To"] for message in smtp_sink.messages] == ["ananya@example.com"]


@pytest.mark.django_db(transaction=True)
class TestConcurrency:
    def test_two_concurrent_jobs_send_one_email(self, frontdesk, smtp_sink):
        create_due_appointment(frontdesk)
        cancelled = create_due_appointment(frontdesk, "meera@example.com", hours_ahead=3)
        frontdesk.patch_ok(f"/appointments/{cancelled['id']}", {"status": "cancelled"})
        resume_event = pause_sink(smtp_sink)

        def run_pass_then_resume_sink():
            # The job that holds the claim waits in SMTP until the other job's pass has ended.
            run_pass()
            resume_event.set()

        run_concurrently(run_pass_then_resume_sink, run_pass_then_resume_sink)

        assert smtp_sink.attempted_recipients == ["ananya@example.com"]

    def test_claim_of_a_killed_job_expires(self, frontdesk, smtp_sink):
        create_due_appointment(frontdesk)
        resume_event = pause_sink(smtp_sink)
        with start_job(smtp_sink) as job:
            wait_until(lambda: smtp_sink.attempted_recipients)
            job.popen.kill()
        resume_event.set()

        run_pass()
        assert smtp_sink.messages == []
        with time_machine.travel(timezone.now() + timedelta(minutes=5)):
            run_pass()
        assert len(smtp_sink.messages) == 1

    @pytest.mark.parametrize("stop_signal", [signal.SIGTERM, signal.SIGINT])
    def test_signal_stops_the_job_after_the_current_email(self, frontdesk, smtp_sink, stop_signal):
        first = create_due_appointment(frontdesk)
        create_due_appointment(frontdesk, "meera@example.com", hours_ahead=3)
        resume_event = pause_sink(smtp_sink)

        with start_job(smtp_sink) as job:
            wait_until(lambda: smtp_sink.attempted_recipients)
            job.popen.send_signal(stop_signal)
            resume_event.set()
            assert job.wait_for_exit() == 0

        assert smtp_sink.attempted_recipients == ["ananya@example.com"]
        assert fetch_appointment(frontdesk, first)["reminderSentAt"] is not None


@pytest.mark.django_db(transaction=True)
class TestBusyDatabase:
    def test_reminder_waits_for_the_next_pass(self, frontdesk, smtp_sink, other_connection):
        create_due_appointment(frontdesk)
        other_connection.execute("BEGIN IMMEDIATE")
        run_pass()
        other_connection.rollback()
        assert smtp_sink.messages == []

        run_pass()

        assert len(smtp_sink.messages) == 1

    def test_accepted_email_is_recorded_after_the_lock_is_released(
        self, frontdesk, smtp_sink, other_connection, monkeypatch
    ):
        appointment = create_due_appointment(frontdesk)
        smtp_sink.on_recipient = lambda: other_connection.execute("BEGIN IMMEDIATE")
        # The job logs a warning after its first failed attempt.
        monkeypatch.setattr(reminders.logger, "warning", lambda *arguments: other_connection.rollback())

        run_pass()

        assert not other_connection.in_transaction
        assert fetch_appointment(frontdesk, appointment)["reminderSentAt"] is not None
