"""Creates boutiques and members through the ORM. Each app's tests/factories.py creates its records through HTTP."""

from uuid import uuid4

from django.contrib.auth.hashers import make_password

from accounts.models import Boutique, Member, User

PASSWORD = "needle-and-thread"


def create_boutique(**fields):
    return Boutique.objects.create(**{"name": "Saanjh Boutique", "state_code": "27", "invoice_prefix": "SB", **fields})


def create_member(boutique, role, name=None):
    name = name or f"Test {role}"
    email = f"{role}-{uuid4().hex[:8]}@example.com"
    user = User.objects.create(name=name, email=email, password=make_password(PASSWORD))
    return Member.objects.create(boutique=boutique, user=user, name=name, email=email, role=role)
