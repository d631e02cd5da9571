from typing import Any

from accounts.models import Member
from appointments.services import clear_reminder_rejections
from clients.models import Client
from core.changes import log_changes, update_record
from core.search import normalize_search_text


def create_client(member: Member, fields: dict[str, Any]) -> Client:
    search_text = build_search_text(fields["name"], fields["phone"])
    client = Client.objects.create(boutique_id=member.boutique_id, search_text=search_text, **fields)
    log_changes(client)
    return client


def update_client(client: Client, changes: dict[str, Any]) -> Client:
    search_text = build_search_text(changes.get("name", client.name), changes.get("phone", client.phone))
    if changes.get("email", client.email) != client.email:
        clear_reminder_rejections(client)
    update_record(client, {**changes, "search_text": search_text})
    return client


def build_search_text(name: str, phone: str) -> str:
    return f"{normalize_search_text(name)} {phone}"
