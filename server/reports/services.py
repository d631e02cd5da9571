"""Calculates the reports. A void invoice, payment or purchase is a corrected mistake, so it counts on no date."""

from collections import Counter
from collections.abc import Iterable
from datetime import date, timedelta
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from django.db.models import Case, Count, Exists, F, OuterRef, Q, QuerySet, Subquery, Sum, When
from django.utils import timezone

from accounts.models import Member
from billing.models import Invoice, Payment, PaymentKind, PaymentMethod
from core.money import ZERO, round_to_paise
from orders.models import Order, OrderStatus, Stage
from purchases.models import Purchase
from reports.date_range import DateRange

Record = dict[str, Any]

MAX_DAILY_POINT_COUNT = 31
SIGNED_PAYMENT_AMOUNT = Case(When(kind=PaymentKind.REFUND, then=-F("amount")), default=F("amount"))


class SeriesInterval(StrEnum):
    DAY = "day"
    MONTH = "month"


def _sum_amounts(records: Iterable[Record], key: str) -> Decimal:
    return sum((round_to_paise(record[key]) for record in records), ZERO)


def calculate_sales_report(member: Member, date_range: DateRange) -> Record:
    invoice_sums = (
        Invoice.objects.filter(
            date_range.build_date_filter("issued_on"), boutique_id=member.boutique_id, voided_at=None
        )
        .values(date=F("issued_on"))
        .annotate(amount=Sum("total"), tax=Sum("cgst") + Sum("sgst") + Sum("igst"), count=Count("*"))
    )
    payment_sums = (
        Payment.objects.filter(date_range.build_date_filter("at"), boutique_id=member.boutique_id, voided_at=None)
        .values("method", date=F("at"))
        .annotate(amount=Sum(SIGNED_PAYMENT_AMOUNT))
    )
    interval = SeriesInterval.DAY if date_range.day_count <= MAX_DAILY_POINT_COUNT else SeriesInterval.MONTH
    method_totals: list[Record] = [
        {"method": method, "amount": _sum_amounts((row for row in payment_sums if row["method"] == method), "amount")}
        for method in PaymentMethod.values
    ]
    return {
        "invoiced_total": _sum_amounts(invoice_sums, "amount"),
        "collected_total": _sum_amounts(payment_sums, "amount"),
        "invoice_count": sum(row["count"] for row in invoice_sums),
        "tax_total": _sum_amounts(invoice_sums, "tax"),
        "interval": interval,
        "series": _build_series(date_range, interval, invoice_sums, payment_sums),
        "collected_by_method": sorted(method_totals, key=lambda row: -row["amount"]),
    }


def _build_series(
    date_range: DateRange, interval: SeriesInterval, invoice_sums: Iterable[Record], payment_sums: Iterable[Record]
) -> list[Record]:
    def truncate_date(day: date) -> date:
        return day if interval is SeriesInterval.DAY else day.replace(day=1)

    days = (date_range.from_ + timedelta(days=offset) for offset in range(date_range.day_count))
    points: dict[date, Record] = {
        start: {"date": start, "invoiced": ZERO, "collected": ZERO} for start in map(truncate_date, days)
    }
    for key, daily_sums in (("invoiced", invoice_sums), ("collected", payment_sums)):
        for row in daily_sums:
            points[truncate_date(row["date"])][key] += round_to_paise(row["amount"])
    return list(points.values())


def calculate_pending_payments_report(member: Member, date_range: DateRange) -> Record:
    orders = []
    orders_by_client: dict[tuple[UUID, str], list[Record]] = {}
    for order in _query_possibly_unpaid_orders(member, date_range):
        order["balance"] = order["total"] - order["paid_total"] + round_to_paise(order["paid_later"] or ZERO)
        if order["balance"] > 0:
            orders.append(order)
            orders_by_client.setdefault((order["client_id"], order["client__name"]), []).append(order)
    rows = [
        {"client_id": client_id, "name": name, "orders": client_orders, **_sum_balances(client_orders)}
        for (client_id, name), client_orders in orders_by_client.items()
    ]
    return {**_sum_balances(orders), "rows": _sort_by_total(rows)}


def _query_possibly_unpaid_orders(member: Member, date_range: DateRange) -> QuerySet:
    """Return the orders in force on date_range.to that have a balance now or had payments after that date."""
    later_payments = Payment.objects.filter(at__gt=date_range.to, voided_at=None)
    later_paid_order_ids = later_payments.filter(boutique_id=member.boutique_id).values("order_id")
    later_sums = later_payments.filter(order=OuterRef("id")).values("order").annotate(net=Sum(SIGNED_PAYMENT_AMOUNT))
    invoices = Invoice.objects.filter(order=OuterRef("id"), issued_on__lte=date_range.to, voided_at=None)
    return (
        Order.objects.filter(boutique_id=member.boutique_id, confirmed_at__lt=date_range.end)
        .exclude(cancelled_at__lt=date_range.end)
        .filter(Q(total__gt=F("paid_total")) | Q(id__in=later_paid_order_ids))
        .order_by("number")
        .values(
            *("id", "number", "garment_type", "total", "paid_total", "client_id", "client__name"),
            paid_later=Subquery(later_sums.values("net")),
            is_invoiced=Exists(invoices),
        )
    )


def _sum_balances(orders: list[Record]) -> Record:
    total = _sum_amounts(orders, "balance")
    invoiced_total = _sum_amounts((order for order in orders if order["is_invoiced"]), "balance")
    return {"total": total, "invoiced_total": invoiced_total, "uninvoiced_total": total - invoiced_total}


def _sort_by_total(rows: Iterable[Record]) -> list[Record]:
    return sorted(rows, key=lambda row: (-round_to_paise(row["total"]), row["name"]))


def calculate_purchase_costs_report(member: Member, date_range: DateRange) -> Record:
    rows = (
        Purchase.objects.filter(date_range.build_date_filter("date"), boutique_id=member.boutique_id, voided_at=None)
        .values("vendor_id", name=F("vendor__name"))
        .annotate(total=Sum("total"), cost=Sum("cost"), purchase_count=Count("*"))
    )
    return {"total": _sum_amounts(rows, "total"), "cost": _sum_amounts(rows, "cost"), "rows": _sort_by_total(rows)}


def calculate_production_report(member: Member, date_range: DateRange) -> Record:
    orders = Order.objects.filter(boutique_id=member.boutique_id)
    unfinished_orders = orders.filter(status__in=(OrderStatus.CONFIRMED, OrderStatus.IN_PRODUCTION))
    stage_counts = Counter(unfinished_orders.values_list("current_stage", flat=True))
    late_orders = unfinished_orders.filter(deadline__lt=timezone.localdate()).values(
        "id", "number", "garment_type", "deadline", "current_stage", client_name=F("client__name")
    )
    finished_orders = orders.filter(date_range.build_datetime_filter("ready_at")).values_list("ready_at", "deadline")
    time_zone = timezone.get_current_timezone()
    on_time_count = sum(ready_at.astimezone(time_zone).date() <= deadline for ready_at, deadline in finished_orders)
    return {
        "stages": [{"stage": stage, "order_count": stage_counts[stage]} for stage in Stage.values],
        "ready_count": orders.filter(status=OrderStatus.READY).count(),
        "late_orders": sorted(late_orders, key=lambda order: (order["deadline"], order["number"])),
        "confirmed_count": orders.filter(date_range.build_datetime_filter("confirmed_at")).count(),
        "delivered_count": orders.filter(date_range.build_datetime_filter("delivered_at")).count(),
        "ready_on_time_count": on_time_count,
        "ready_late_count": len(finished_orders) - on_time_count,
    }
