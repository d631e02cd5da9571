"""Erases a client's personal data. Orders and payments stay anonymously, and invoices keep their snapshot."""

from functools import partial

from django.db import transaction
from django.db.models import QuerySet

from clients.models import Client
from core.changes import log_changes, update_record
from core.errors import ConflictError
from notifications.models import Notification
from orders.models import OPEN_STATUSES, Sketch, Task

DELETED_CLIENT_NAME = "Deleted client"


def delete_client(client: Client) -> None:
    _check_no_open_orders(client)
    _delete_records(Notification.objects.filter(order__client=client))
    _delete_records(client.appointments.all())
    _delete_records(client.measurement_sets.all())
    _delete_sketches(client)
    for task in Task.objects.filter(order__client=client).exclude(note=""):
        update_record(task, {"note": ""})
    for order in client.orders.all():
        update_record(order, {"design_notes": "", "tracking_token": None})
    # Saving a new instance over the row resets every other column to its default, including columns added later.
    anonymous_client = Client(
        id=client.id,
        boutique_id=client.boutique_id,
        created_at=client.created_at,
        name=DELETED_CLIENT_NAME,
        is_deleted=True,
    )
    anonymous_client.save(force_update=True)
    log_changes(anonymous_client)


def _check_no_open_orders(client: Client) -> None:
    order_numbers = sorted(client.orders.filter(status__in=OPEN_STATUSES).values_list("number", flat=True))
    if order_numbers:
        message = f"client_id={client.id} has open orders {order_numbers}"
        raise ConflictError("client_has_open_orders", message, orderNumbers=order_numbers)


def _delete_records(records: QuerySet) -> None:
    log_changes(*records)
    records.delete()


def _delete_sketches(client: Client) -> None:
    sketches = Sketch.objects.filter(order__client=client)
    for sketch in sketches:
        transaction.on_commit(partial(sketch.file.storage.delete, sketch.file.name))
    sketches.delete()
