"""Builds sync pages.

A page is read without a transaction, so it can hold a record that is newer than its cursor. That record's change is
later in the log, and the next page sends it again.
"""

from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from django.db.models import Max, Model, Q

from accounts.models import Member
from core.models import Change
from orders.views import OrderViewSet
from sync.cursor import Cursor
from sync.registry import SYNCED_RESOURCES

SNAPSHOT_PAGE_SIZE = 2000
CHANGE_PAGE_SIZE = 500


@dataclass
class SyncPage:
    cursor: Cursor
    has_more: bool
    records: dict[str, list[Model]] = field(default_factory=dict)
    deleted: dict[str, list[UUID]] = field(default_factory=dict)
    reset: bool = False
    snapshot_size: int | None = None


def read_sync_page(member: Member, cursor: Cursor | None) -> SyncPage:
    if cursor is None:
        return _start_snapshot(member)
    if cursor.resource_index is None:
        return _read_changes(member, cursor.log_position)
    return _read_snapshot_page(member, cursor)


def _start_snapshot(member: Member) -> SyncPage:
    log = Change.objects.filter(boutique_id=member.boutique_id).aggregate(position=Max("id", default=0))
    page = _read_snapshot_page(member, Cursor(log["position"], resource_index=0))
    page.reset = True
    if page.has_more:
        readable_resources = (resource for resource in SYNCED_RESOURCES if resource.is_readable(member))
        page.snapshot_size = sum(resource.get_working_set(member).count() for resource in readable_resources)
    return page


def _read_snapshot_page(member: Member, cursor: Cursor) -> SyncPage:
    page = SyncPage(Cursor(cursor.log_position), has_more=False)
    remaining_count = SNAPSHOT_PAGE_SIZE
    for index, resource in list(enumerate(SYNCED_RESOURCES))[cursor.resource_index :]:
        if not resource.is_readable(member):
            continue
        working_set = resource.get_working_set(member).order_by("id")
        if index == cursor.resource_index and cursor.after_id:
            working_set = working_set.filter(id__gt=cursor.after_id)
        records = page.records[resource.name] = list(working_set[:remaining_count])
        remaining_count -= len(records)
        if remaining_count == 0:
            page.cursor, page.has_more = Cursor(cursor.log_position, index, str(records[-1].id)), True
            break
    return page


def _read_changes(member: Member, log_position: int) -> SyncPage:
    log = Change.objects.filter(boutique_id=member.boutique_id, id__gt=log_position).order_by("id")
    changes = list(log.values_list("id", "resource_name", "record_id")[:CHANGE_PAGE_SIZE])
    if not changes:
        return SyncPage(Cursor(log_position), has_more=False)

    changed_ids: defaultdict[str, set[UUID]] = defaultdict(set)
    for _, resource_name, record_id in changes:
        changed_ids[resource_name].add(record_id)
    related_filters = _build_order_relation_filters(member, changed_ids["orders"])

    page = SyncPage(Cursor(changes[-1][0]), has_more=len(changes) == CHANGE_PAGE_SIZE)
    for resource in SYNCED_RESOURCES:
        ids = changed_ids[resource.name]
        if not resource.is_readable(member) or not (ids or resource.name in related_filters):
            continue
        visible_records = resource.get_visible_records(member)
        # Two queries, because SQLite scans all of the boutique's rows for an OR of the two conditions.
        related_filter = related_filters.get(resource.name)
        related_records = visible_records.filter(related_filter) if related_filter else []
        records_by_id = {record.id: record for record in related_records}
        records_by_id |= visible_records.in_bulk(ids - records_by_id.keys())
        page.records[resource.name] = list(records_by_id.values())
        if deleted_ids := ids - records_by_id.keys():
            page.deleted[resource.name] = sorted(deleted_ids)
    return page


def _build_order_relation_filters(member: Member, order_ids: set[UUID]) -> dict[str, Q]:
    """Select the records that accompany changed orders, which may have just become visible to member."""
    if not order_ids:
        return {}
    orders = OrderViewSet.get_visible_records(member).filter(id__in=order_ids)
    references = list(orders.values_list("client_id", "measurement_set_id"))
    belongs_to_orders = Q(order_id__in=order_ids)
    return {
        "clients": Q(id__in={client_id for client_id, _ in references}),
        "measurementSets": Q(id__in={measurement_set_id for _, measurement_set_id in references}),
        "tasks": belongs_to_orders,
        "invoices": belongs_to_orders,
        "payments": belongs_to_orders,
    }
