"""The resources that phones cache, and the part of each that a snapshot contains (the working set)."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from django.db.models import F, Q, QuerySet
from django.utils import timezone

from accounts.models import Boutique, Member
from accounts.serializers import BoutiqueSerializer
from accounts.views import InviteViewSet, MemberViewSet
from appointments.views import AppointmentViewSet
from billing.views import InvoiceViewSet, PaymentViewSet
from clients.views import ClientViewSet, MeasurementSetViewSet
from core.roles import Permission
from core.serializers import RecordSerializer
from core.views import ResourceViewSet
from inventory.views import ItemViewSet
from notifications.views import NotificationViewSet
from orders.models import OPEN_STATUSES, AdvanceDecision, Order, OrderStatus
from orders.task_views import TaskViewSet
from orders.views import OrderViewSet
from purchases.views import PurchaseViewSet, VendorViewSet

WORKING_SET_AGE = timedelta(days=60)


@dataclass(frozen=True)
class SyncedResource:
    name: str
    serializer_class: type[RecordSerializer]
    read_permission: Permission | None
    get_visible_records: Callable[[Member], QuerySet]
    build_working_set_filter: Callable[[Member], Q] = lambda member: Q()
    # The unique, indexed column by which a snapshot is paged.
    page_key: str = "id"
    # A snapshot sends a record's children in the record's own page, where gzip can share their repeated values.
    children: tuple["SyncedResource", ...] = ()
    # Of a child: the column that references its parent.
    parent_key: str | None = None
    # What one record counts toward the size of a snapshot page: itself and its typical number of children.
    page_weight: int = 1

    def is_readable(self, member: Member) -> bool:
        return self.read_permission is None or member.has_permission(self.read_permission)

    def get_working_set(self, member: Member) -> QuerySet:
        return self.get_visible_records(member).filter(self.build_working_set_filter(member))


def _register(viewset: type[ResourceViewSet], **options: Any) -> SyncedResource:
    name = viewset.model.resource_name
    return SyncedResource(
        name, viewset.serializer_class, viewset.read_permission, viewset.get_visible_records, **options
    )


def _get_cutoff() -> datetime:
    return timezone.now() - WORKING_SET_AGE


def _build_order_filter(member: Member) -> Q:
    is_active = Q(status__in=OPEN_STATUSES) | Q(updated_at__gte=_get_cutoff())
    if not member.has_permission(Permission.PRICES_READ):
        return is_active
    has_balance = Q(status=OrderStatus.DELIVERED) & ~Q(total=F("paid_total"))
    return is_active | has_balance | Q(advance_decision=AdvanceDecision.PENDING)


def can_leave_working_set(order: Order) -> bool:
    """If False, order has passed _build_order_filter() ever since its creation, so no snapshot has omitted it.

    That holds because a closed order never reopens, and updated_at is never before created_at.
    """
    return order.status not in OPEN_STATUSES and order.created_at < _get_cutoff()


def _build_order_child_filter(member: Member) -> Q:
    orders = Order.objects.filter(_build_order_filter(member), boutique_id=member.boutique_id)
    return Q(order_id__in=orders.values("id"))


_ORDER_CHILDREN = tuple(
    _register(viewset, build_working_set_filter=_build_order_child_filter, parent_key="order_id")
    for viewset in (TaskViewSet, InvoiceViewSet, PaymentViewSet)
)
ORDERS = _register(
    OrderViewSet,
    build_working_set_filter=_build_order_filter,
    page_key="number",
    children=_ORDER_CHILDREN,
    page_weight=8,
)
# In the sequence of a snapshot.
TOP_LEVEL_RESOURCES = (
    SyncedResource(
        "boutiques", BoutiqueSerializer, None, lambda member: Boutique.objects.filter(id=member.boutique_id)
    ),
    _register(MemberViewSet),
    _register(InviteViewSet),
    _register(ClientViewSet, children=(_register(MeasurementSetViewSet, parent_key="client_id"),), page_weight=3),
    _register(ItemViewSet),
    _register(VendorViewSet),
    ORDERS,
    _register(AppointmentViewSet, build_working_set_filter=lambda member: Q(start__gte=_get_cutoff())),
    _register(PurchaseViewSet, build_working_set_filter=lambda member: Q(date__gte=timezone.localdate(_get_cutoff()))),
    _register(NotificationViewSet, build_working_set_filter=lambda member: Q(created_at__gte=_get_cutoff())),
)
SYNCED_RESOURCES = tuple(resource for parent in TOP_LEVEL_RESOURCES for resource in (parent, *parent.children))
