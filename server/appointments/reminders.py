"""Sends reminder emails. Jobs can run concurrently: each claims an appointment before it sends."""

import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from django.db import OperationalError, transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from accounts.models import ReminderChannel
from appointments.emails import build_reminder_email
from appointments.models import Appointment, AppointmentStatus
from appointments.services import build_duration_expression, mark_reminded
from core.changes import update_record
from core.error_responses import is_database_busy

# EMAIL_TIMEOUT applies to each of about ten SMTP round trips, and the lease must outlast them all.
CLAIM_LEASE = timedelta(minutes=5)

logger = logging.getLogger(__name__)


def get_due_appointments() -> QuerySet:
    now = timezone.now()
    lead_time = build_duration_expression("boutique__reminder_lead_hours", timedelta(hours=1))
    return Appointment.objects.filter(
        Q(reminder_claimed_until=None) | Q(reminder_claimed_until__lte=now),
        start__gt=now,
        start__lte=now + lead_time,
        status=AppointmentStatus.SCHEDULED,
        reminder_sent_at=None,
        is_reminder_rejected=False,
        client__email__isnull=False,
        boutique__reminder_channel=ReminderChannel.EMAIL,
    ).order_by("start")


def send_reminder(appointment_id: UUID) -> None:
    """Email the reminder, unless it is no longer due or another job holds the claim."""
    appointment = _claim_appointment(appointment_id)
    if appointment is None:
        return
    try:
        build_reminder_email(appointment).send()
    except Exception as error:
        # Any failure is confined to this appointment, so that the pass continues with the next one.
        logger.exception("sending the reminder for appointment_id=%s failed", appointment_id)
        _record_failure(appointment, error)
    else:
        _record_delivery(appointment_id)


@transaction.atomic
def _claim_appointment(appointment_id: UUID) -> Appointment | None:
    if not get_due_appointments().filter(id=appointment_id).update(reminder_claimed_until=timezone.now() + CLAIM_LEASE):
        return None
    return Appointment.objects.select_related("boutique", "client", "order").get(id=appointment_id)


@transaction.atomic
def _record_failure(appointment: Appointment, error: Exception) -> None:
    current_row = Appointment.objects.filter(id=appointment.id)
    current_row.update(reminder_claimed_until=None)
    # The address may have been corrected during the attempt.
    if _is_permanent_rejection(error) and current_row.filter(client__email=appointment.client.email).exists():
        update_record(appointment, {"is_reminder_rejected": True})


def _is_permanent_rejection(error: Exception) -> bool:
    return isinstance(error, SMTPRecipientsRefused) and all(code >= 500 for code, _ in error.recipients.values())


def _record_delivery(appointment_id: UUID) -> None:
    """Retry while the database is busy: without this write, the email repeats when the lease expires."""
    while True:
        try:
            with transaction.atomic():
                # The appointment is deleted with its client, which can happen during the attempt.
                if appointment := Appointment.objects.filter(id=appointment_id).first():
                    mark_reminded(appointment)
            break
        except OperationalError as error:
            if not is_database_busy(error):
                raise
            logger.warning("the database is busy; retrying reminder_sent_at for appointment_id=%s", appointment_id)
    logger.info("sent the reminder for appointment_id=%s", appointment_id)
