"""Order creation, and the checks and writes that the other order modules share."""

from datetime import date
from typing import Any

from django.utils import timezone

from accounts.models import Boutique, Member
from clients.models import Client, MeasurementSet
from core.changes import log_changes, update_record
from core.errors import ConflictError, FieldError
from inventory.services import set_order_reservation, sum_quantities
from orders.models import OPEN_STATUSES, Order, OrderLine, generate_tracking_token
from orders.pricing import calculate_checked_total


def create_order(member: Member, fields: dict[str, Any]) -> Order:
    lines = fields.pop("lines")
    check_deadline(fields["deadline"], fields.pop("entered_on", None))
    check_measurement_set(fields.get("measurement_set"), fields["client"])

    boutique = Boutique.objects.get(id=member.boutique_id)
    fields.setdefault("prices_include_gst", boutique.prices_include_gst)
    order = Order.objects.create(boutique=boutique, number=boutique.next_order_no, created_by=member, **fields)
    boutique.next_order_no += 1
    boutique.save(update_fields=["next_order_no"])

    replace_lines(order, lines)
    touch_order(order, {"total": calculate_checked_total(order)})
    return order


def touch_order(order: Order, changes: dict[str, Any] | None = None) -> None:
    """Save changes with a new updated_at, and log the order."""
    update_record(order, {**(changes or {}), "updated_at": timezone.now()})


def log_measurement_set(order: Order) -> None:
    """Call it when order starts or stops making its measurement set visible to tailors, so that sync reports that."""
    if order.measurement_set:
        log_changes(order.measurement_set)


def replace_lines(order: Order, lines: list[dict[str, Any]]) -> None:
    OrderLine.objects.filter(order=order).delete()
    OrderLine.objects.bulk_create(OrderLine(order=order, **line) for line in lines)
    order.refresh_from_db(fields=["lines"])


def reserve_stock(member: Member, order: Order) -> None:
    """Make the order's reservation equal its lines, summed by item."""
    quantities = sum_quantities(
        (line.item_id, line.qty) for line in order.lines.all() if line.item_id and not line.client_supplied
    )
    set_order_reservation(member, order.id, quantities)


def replace_tracking_token(order: Order) -> Order:
    check_client_not_deleted(order)
    touch_order(order, {"tracking_token": generate_tracking_token()})
    return order


def check_deadline(deadline: date, entered_on: date | None) -> None:
    today = timezone.localdate()
    earliest_date = min(entered_on or today, today)
    if deadline < earliest_date:
        raise FieldError("deadline", "deadline_in_past", f"deadline {deadline} is before {earliest_date}")


def check_measurement_set(measurement_set: MeasurementSet | None, client: Client) -> None:
    if measurement_set and measurement_set.client_id != client.id:
        message = f"measurement_set_id={measurement_set.id} does not belong to client_id={client.id}"
        raise FieldError("measurementSetId", "client_mismatch", message)


def check_open(order: Order) -> None:
    if order.status not in OPEN_STATUSES:
        raise build_status_error(order)


def check_client_not_deleted(order: Order) -> None:
    if order.client.is_deleted:
        raise ConflictError("client_deleted", f"the client of order_id={order.id} is deleted")


def check_no_live_invoice(order: Order) -> None:
    if order.invoices.filter(voided_at=None).exists():
        raise ConflictError("invoice_exists", f"order_id={order.id} has an invoice that is not void")


def build_status_error(order: Order) -> ConflictError:
    return ConflictError("invalid_status", f"status {order.status} of order_id={order.id} does not allow this request")
