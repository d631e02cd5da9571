from datetime import datetime, timedelta
from typing import Any

from django.db.models import DurationField, ExpressionWrapper, F, IntegerField, QuerySet
from django.db.models.functions import Cast
from django.utils import timezone

from accounts.models import Member
from appointments.models import MAX_DURATION_MIN, Appointment, AppointmentStatus
from clients.models import Client
from core.changes import log_changes, update_record
from core.errors import FieldError

_SLOT_FIELDS = {"start", "duration_min", "staff", "status"}


class OverlapError(Exception):
    """The staff member has another scheduled appointment in the requested interval."""

    def __init__(self, conflict: Appointment) -> None:
        super().__init__(f"the interval overlaps appointment_id={conflict.id} of staff_id={conflict.staff_id}")
        self.conflict = conflict


def create_appointment(member: Member, fields: dict[str, Any]) -> Appointment:
    appointment = Appointment(boutique_id=member.boutique_id, **fields)
    _validate_fields(appointment, set(fields))
    appointment.save(force_insert=True)
    log_changes(appointment)
    return appointment


def update_appointment(appointment: Appointment, fields: dict[str, Any]) -> Appointment:
    changes = {name: value for name, value in fields.items() if getattr(appointment, name) != value}
    if "client" in changes:
        changes["is_reminder_rejected"] = False
    # A validation error rolls back the write's transaction, and this update with it.
    update_record(appointment, changes)
    _validate_fields(appointment, set(changes))
    return appointment


def mark_reminded(appointment: Appointment) -> Appointment:
    if appointment.reminder_sent_at is None:
        update_record(appointment, {"reminder_sent_at": timezone.now()})
    return appointment


def clear_reminder_rejections(client: Client) -> None:
    """Let the reminder job try again after client.email has changed."""
    for appointment in client.appointments.filter(is_reminder_rejected=True):
        update_record(appointment, {"is_reminder_rejected": False})


def build_duration_expression(field_name: str, unit: timedelta) -> ExpressionWrapper:
    # Django's SQLite backend multiplies a duration by an IntegerField, but not by its subclasses.
    return ExpressionWrapper(Cast(field_name, IntegerField()) * unit, DurationField())


def filter_ending_after(appointments: QuerySet, instant: datetime) -> QuerySet:
    end = F("start") + build_duration_expression("duration_min", timedelta(minutes=1))
    # The bound on start lets an index narrow the rows whose end is calculated.
    earliest_start = instant - timedelta(minutes=MAX_DURATION_MIN)
    return appointments.alias(end=end).filter(start__gt=earliest_start, end__gt=instant)


def _validate_fields(appointment: Appointment, changed_fields: set[str]) -> None:
    order = appointment.order
    if changed_fields & {"client", "order"} and order and order.client_id != appointment.client_id:
        message = f"order_id={order.id} does not belong to client_id={appointment.client_id}"
        raise FieldError("orderId", "client_mismatch", message)

    takes_new_slot = appointment.status == AppointmentStatus.SCHEDULED and changed_fields & _SLOT_FIELDS
    if (takes_new_slot or "staff" in changed_fields) and not appointment.staff.active:
        raise FieldError("staffId", "inactive_member", f"staff_id={appointment.staff_id} is not an active member")
    if takes_new_slot and (conflict := _find_conflict(appointment)):
        raise OverlapError(conflict)


def _find_conflict(appointment: Appointment) -> Appointment | None:
    candidates = Appointment.objects.filter(
        staff_id=appointment.staff_id, status=AppointmentStatus.SCHEDULED, start__lt=appointment.end
    ).exclude(id=appointment.id)
    return filter_ending_after(candidates, appointment.start).order_by("start").first()
