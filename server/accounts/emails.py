import logging
from datetime import timedelta
from typing import Any

from django.core.mail import send_mail
from django.template.loader import render_to_string

from accounts.models import Invite, Member, User

logger = logging.getLogger(__name__)


def send_invite_email(invite: Invite, sender: Member) -> None:
    subject = f"Join {sender.boutique.name} on Taanka"
    _send_email("invite", invite.email, subject, {"invite": invite, "sender": sender})


def send_reset_code_email(user: User, code: str, lifetime: timedelta) -> None:
    context = {"user": user, "code": code, "lifetime_minutes": lifetime // timedelta(minutes=1)}
    _send_email("reset_code", user.email, "Reset your Taanka password", context)


def _send_email(template_name: str, recipient: str, subject: str, context: dict[str, Any]) -> None:
    """Log a delivery failure instead of raising: the code is already saved, and the user can request another."""
    text = render_to_string(f"accounts/{template_name}.txt", context)
    html = render_to_string(f"accounts/{template_name}.html", context)
    try:
        send_mail(subject, text, None, [recipient], html_message=html)
    except (OSError, ValueError) as error:
        # SMTPException is an OSError, and an unencodable address is a ValueError. Their text can hold the address.
        logger.error("sending the %s email failed with %s", template_name, type(error).__name__)
