from datetime import timedelta

from django.utils import timezone

from clients.tests.factories import create_client


def build_appointment(api, client=None, **fields):
    """Return the request body of a 30-minute trial with api's member, 48 hours from now."""
    return {
        "clientId": (client or create_client(api))["id"],
        "type": "trial",
        "start": (timezone.now() + timedelta(hours=48)).isoformat(),
        "durationMin": 30,
        "staffId": str(api.member.id),
        **fields,
    }


def create_appointment(api, client=None, **fields):
    return api.post_ok("/appointments", build_appointment(api, client, **fields))


def create_due_appointment(api, email="ananya@example.com", hours_ahead=2):
    start = timezone.now() + timedelta(hours=hours_ahead)
    return create_appointment(api, create_client(api, email=email), start=start.isoformat())
