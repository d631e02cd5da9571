"""Boutique settings and deletion."""

import shutil
from pathlib import Path
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet

from accounts.models import Boutique, Invite, Member
from appointments.models import Appointment
from billing.models import MAX_INVOICE_NUMBER_LENGTH, Invoice, Payment
from clients.models import Client, MeasurementSet
from core.changes import update_record
from core.errors import FieldError
from core.models import Change, IdempotencyKey
from core.search import normalize_search_text
from inventory.models import Item, StockMove
from notifications.models import Notification
from orders.models import Order, Sketch, Task
from purchases.models import Purchase, Vendor

# Smaller batches spend most of their time committing; larger ones hold the write lock for seconds.
DELETION_BATCH_SIZE = 5000

# Each model precedes the models that it references.
_DELETION_ORDER = (
    Invite,
    Notification,
    Appointment,
    Payment,
    Invoice,
    Sketch,
    Task,
    Order,
    MeasurementSet,
    Client,
    StockMove,
    Purchase,
    Vendor,
    Item,
    Change,
)


@transaction.atomic
def update_boutique(member: Member, changes: dict[str, Any]) -> Boutique:
    boutique = Boutique.objects.get(id=member.boutique_id)
    if "next_invoice_no" in changes:
        if changes["next_invoice_no"] < boutique.next_invoice_no:
            message = f"nextInvoiceNo {changes['next_invoice_no']} is below the current {boutique.next_invoice_no}"
            raise FieldError("nextInvoiceNo", "invoice_number_lowered", message)
        changes = {**changes, "is_invoicing_held": False}
    if changes.keys() & {"next_invoice_no", "invoice_prefix"}:
        _check_invoice_number_length(boutique, changes)
    update_record(boutique, changes)
    return boutique


def _check_invoice_number_length(boutique: Boutique, changes: dict[str, Any]) -> None:
    prefix = changes.get("invoice_prefix", boutique.invoice_prefix)
    sequence = changes.get("next_invoice_no", boutique.next_invoice_no)
    number = f"{prefix}/YY-YY/{sequence}"
    if len(number) > MAX_INVOICE_NUMBER_LENGTH:
        field_path = "nextInvoiceNo" if sequence != boutique.next_invoice_no else "invoicePrefix"
        message = f"invoice number {number} exceeds {MAX_INVOICE_NUMBER_LENGTH} characters"
        raise FieldError(field_path, "invoice_number_too_long", message)


def delete_boutique(member: Member, typed_name: str) -> None:
    """Delete every row and file of member's boutique.

    Each batch is one transaction, which bounds memory and lets other boutiques write meanwhile. Colleagues lose
    access first and member last, so that member can repeat an interrupted deletion.
    """
    boutique_id = member.boutique_id
    if normalize_search_text(typed_name) != normalize_search_text(member.boutique.name):
        raise FieldError("name", "name_mismatch", "name does not match the boutique's name")
    Member.objects.filter(boutique_id=boutique_id).exclude(id=member.id).update(user=None)
    for model in _DELETION_ORDER:
        _delete_in_batches(model.objects.filter(boutique_id=boutique_id))
    _delete_in_batches(IdempotencyKey.objects.filter(member__boutique_id=boutique_id))
    with transaction.atomic():
        Boutique.objects.filter(id=boutique_id).delete()
        transaction.on_commit(lambda: _delete_sketch_directory(boutique_id))


def _delete_in_batches(records: QuerySet) -> None:
    while ids := list(records.order_by().values_list("id", flat=True)[:DELETION_BATCH_SIZE]):
        records.model.objects.filter(id__in=ids).delete()


def _delete_sketch_directory(boutique_id: UUID) -> None:
    directory = Path(settings.MEDIA_ROOT, "sketches", str(boutique_id))
    if directory.exists():
        shutil.rmtree(directory)
