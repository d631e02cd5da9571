from email.headerregistry import Address
from email.utils import parseaddr

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string
from django.utils import dateformat, timezone

from appointments.models import Appointment


def build_reminder_email(appointment: Appointment) -> EmailMultiAlternatives:
    boutique = appointment.boutique
    start = timezone.localtime(appointment.start)
    start_time = dateformat.format(start, "g:i A").lower()
    context = {
        "appointment": appointment,
        "boutique": boutique,
        "order": appointment.order,
        "start_time": start_time,
    }
    _, sender_address = parseaddr(settings.DEFAULT_FROM_EMAIL)
    email = EmailMultiAlternatives(
        subject=f"Your {appointment.type} at {boutique.name}: {dateformat.format(start, 'D, j M')}, {start_time}",
        body=render_to_string("appointments/reminder.txt", context),
        from_email=str(Address(boutique.name, addr_spec=sender_address)),
        to=[appointment.client.email],
        headers={"Auto-Submitted": "auto-generated"},
    )
    email.attach_alternative(render_to_string("appointments/reminder.html", context), "text/html")
    return email
