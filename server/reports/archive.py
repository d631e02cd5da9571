"""The full export: a ZIP archive with one CSV file per kind of record, and the sketch files."""

import io
import logging
from collections.abc import Buffer, Iterable, Iterator
from dataclasses import dataclass
from tempfile import SpooledTemporaryFile
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from django.core.files.storage import default_storage
from django.db.models import Model
from django.utils import timezone

from accounts.models import Boutique, Invite, Member
from appointments.models import Appointment
from billing.models import Invoice, Payment
from clients.models import Client, MeasurementSet
from inventory.models import Item, StockMove
from notifications.models import Notification
from orders.models import Order, OrderLine, Sketch, Task
from purchases.models import Purchase, PurchaseLine, Vendor
from reports.csv_stream import BATCH_SIZE, stream_csv

logger = logging.getLogger(__name__)

CHUNK_BYTES = 1024 * 1024


@dataclass(frozen=True)
class ArchiveTable:
    name: str
    model: type[Model]
    # Space-separated. An allowlist, so that a new secret is left out by default.
    field_names: str
    boutique_lookup: str = "boutique_id"


ARCHIVE_TABLES = (
    ArchiveTable(
        "boutique",
        Boutique,
        "id name gstin state_code address phone upi_id invoice_prefix next_invoice_no next_order_no prices_include_gst "
        "reminder_lead_hours reminder_channel created_at",
        boutique_lookup="id",
    ),
    # user_id is empty for a member who has left.
    ArchiveTable("members", Member, "id name email role created_at user_id"),
    ArchiveTable("invites", Invite, "id email role expires_at created_at"),
    ArchiveTable(
        "clients", Client, "id name phone email state_code address gstin preferences notes is_deleted created_at"
    ),
    ArchiveTable("measurement-sets", MeasurementSet, "id client_id garment_type taken_at unit values notes created_at"),
    ArchiveTable(
        "appointments",
        Appointment,
        "id client_id order_id type start duration_min staff_id status notes reminder_sent_at created_at",
    ),
    ArchiveTable(
        "orders",
        Order,
        "id number client_id garment_type measurement_set_id design_notes deadline status current_stage discount "
        "prices_include_gst total paid_total advance_decision confirmed_at ready_at delivered_at cancelled_at "
        "created_by_id created_at",
    ),
    ArchiveTable(
        "order-lines",
        OrderLine,
        "order_id kind item_id description qty unit unit_price hsn_sac gst_rate client_supplied",
        boutique_lookup="order__boutique_id",
    ),
    ArchiveTable("sketches", Sketch, "id order_id created_at"),
    ArchiveTable("tasks", Task, "order_id stage assignee_id due_date status is_skipped note updated_at"),
    ArchiveTable(
        "invoices",
        Invoice,
        "id number order_id client_id issued_at issued_by_id place_of_supply_state seller buyer lines taxes discount "
        "prices_include_gst taxable cgst sgst igst round_off total paid_total status voided_at voided_by_id "
        "void_reason",
    ),
    ArchiveTable(
        "payments",
        Payment,
        "id order_id invoice_id kind amount method at is_advance recorded_by_id voided_at voided_by_id void_reason "
        "created_at",
    ),
    ArchiveTable(
        "items",
        Item,
        "id name category unit on_hand reserved low_stock_at cost_price sell_price hsn_sac gst_rate created_at",
    ),
    ArchiveTable("stock-moves", StockMove, "item_id qty reason ref_id note by_id created_at"),
    ArchiveTable("vendors", Vendor, "id name phone gstin notes total_spent total_cost created_at"),
    ArchiveTable(
        "purchases",
        Purchase,
        "id vendor_id date bill_number cost total voided_at voided_by_id void_reason created_by_id created_at",
    ),
    ArchiveTable(
        "purchase-lines",
        PurchaseLine,
        "purchase_id item_id qty unit_cost gst_rate",
        boutique_lookup="purchase__boutique_id",
    ),
    ArchiveTable("notifications", Notification, "recipient_id sender_id order_id title body read_at created_at"),
)


class _OutputBuffer(io.RawIOBase):
    """Collects ZipFile's output. It is not seekable, so ZipFile never rewrites bytes that were already sent."""

    def __init__(self, spool: IO[bytes]) -> None:
        self._spool = spool

    def write(self, data: Buffer) -> int:
        return self._spool.write(data)

    def drain(self) -> Iterator[bytes]:
        self._spool.seek(0)
        while chunk := self._spool.read(CHUNK_BYTES):
            yield chunk
        self._spool.seek(0)
        self._spool.truncate()


def stream_archive(member: Member) -> Iterator[bytes]:
    modified_at = timezone.localtime().timetuple()[:6]
    # ZipFile writes its whole central directory on close, which is megabytes for many sketches.
    with SpooledTemporaryFile(CHUNK_BYTES) as spool:
        output = _OutputBuffer(spool)
        with ZipFile(output, "w") as archive:
            for path, chunks in _generate_files(member):
                info = ZipInfo(path, modified_at)
                info.compress_type = ZIP_DEFLATED
                with archive.open(info, "w") as entry:
                    for chunk in chunks:
                        entry.write(chunk)
                        yield from output.drain()
        yield from output.drain()


def _generate_files(member: Member) -> Iterator[tuple[str, Iterable[bytes]]]:
    for table in ARCHIVE_TABLES:
        field_names = table.field_names.split()
        rows = table.model.objects.filter(**{table.boutique_lookup: member.boutique_id}).values_list(*field_names)
        yield f"{table.name}.csv", stream_csv(field_names, rows.iterator(BATCH_SIZE))

    sketches = Sketch.objects.filter(boutique_id=member.boutique_id).values_list("id", "file")
    for sketch_id, path in sketches.iterator(BATCH_SIZE):
        try:
            file = default_storage.open(path)
        except FileNotFoundError:
            # A sketch can be deleted while the archive streams. Raising would truncate the whole download.
            logger.warning("sketch file %s is missing and was left out of the export", path)
            continue
        with file:
            yield f"sketches/{sketch_id}.jpg", file.chunks()
