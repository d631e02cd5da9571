"""The resources that phones cache, and the part of each that a snapshot contains (the working set)."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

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

    def is_readable(self, member: Member) -> bool:
        return self.read_permission is None or member.has_permission(self.read_permission)

    def get_working_set(self, member: Member) -> QuerySet:
        return self.get_visible_records(member).filter(self.build_working_set_filter(member))


def _register(
    viewset: type[ResourceViewSet], build_filter: Callable[[Member], Q] = lambda member: Q()
) -> SyncedResource:
    return SyncedResource(
        viewset.model.resource_name,
        viewset.serializer_class,
        viewset.read_permission,
        viewset.get_visible_records,
        build_filter,
    )


def _get_cutoff() -> datetime:
    return timezone.now() - WORKING_SET_AGE


def _build_order_filter(member: Member) -> Q:
    is_active = Q(status__in=OPEN_STATUSES) | Q(updated_at__gte=_get_cutoff())
    if not member.has_permission(Permission.PRICES_READ):
        return is_active
    has_balance = Q(status=OrderStatus.DELIVERED) & ~Q(total=F("paid_total"))
    return is_active | has_balance | Q(advance_decision=AdvanceDecision.PENDING)


def _build_order_child_filter(member: Member) -> Q:
    orders = Order.objects.filter(_build_order_filter(member), boutique_id=member.boutique_id)
    return Q(order_id__in=orders.values("id"))


SYNCED_RESOURCES = (
    SyncedResource(
        "boutiques", BoutiqueSerializer, None, lambda member: Boutique.objects.filter(id=member.boutique_id)
    ),
    _register(MemberViewSet),
    _register(InviteViewSet),
    _register(ClientViewSet),
    _register(MeasurementSetViewSet),
    _register(ItemViewSet),
    _register(VendorViewSet),
    _register(OrderViewSet, _build_order_filter),
    _register(TaskViewSet, _build_order_child_filter),
    _register(InvoiceViewSet, _build_order_child_filter),
    _register(PaymentViewSet, _build_order_child_filter),
    _register(AppointmentViewSet, lambda member: Q(start__gte=_get_cutoff())),
    _register(PurchaseViewSet, lambda member: Q(date__gte=timezone.localdate(_get_cutoff()))),
    _register(NotificationViewSet, lambda member: Q(created_at__gte=_get_cutoff())),
)
