"""Builds sync pages.

A page is read without a transaction, so it can hold a record that is newer than its cursor. That record's change is
later in the log, and the next page sends it again.
"""

from collections import defaultdict
from dataclasses import dataclass, field
from math import ceil
from uuid import UUID

from django.db.models import Max, Model, Q

from accounts.models import Member
from core.models import Change
from sync.cursor import Cursor
from sync.registry import ORDERS, SYNCED_RESOURCES, TOP_LEVEL_RESOURCES, SyncedResource, can_leave_working_set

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


def read_log_position(member: Member) -> int:
    """Return the position of the latest change in member's boutique."""
    return Change.objects.filter(boutique_id=member.boutique_id).aggregate(position=Max("id", default=0))["position"]


def _start_snapshot(member: Member) -> SyncPage:
    page = _read_snapshot_page(member, Cursor(read_log_position(member), resource_index=0))
    page.reset = True
    if page.has_more:
        readable_resources = (resource for resource in SYNCED_RESOURCES if resource.is_readable(member))
        page.snapshot_size = sum(resource.get_working_set(member).count() for resource in readable_resources)
    return page


def _read_snapshot_page(member: Member, cursor: Cursor) -> SyncPage:
    page = SyncPage(Cursor(cursor.log_position), has_more=False)
    remaining_count = SNAPSHOT_PAGE_SIZE
    for index, resource in list(enumerate(TOP_LEVEL_RESOURCES))[cursor.resource_index :]:
        if not resource.is_readable(member):
            continue
        working_set = resource.get_working_set(member).order_by(resource.page_key)
        if index == cursor.resource_index and cursor.after_key:
            working_set = working_set.filter(**{f"{resource.page_key}__gt": cursor.after_key})
        records = page.records[resource.name] = list(working_set[: ceil(remaining_count / resource.page_weight)])
        _add_children(page, member, resource, records)
        remaining_count -= len(records) * resource.page_weight
        if remaining_count <= 0:
            last_key = str(getattr(records[-1], resource.page_key))
            page.cursor, page.has_more = Cursor(cursor.log_position, index, last_key), True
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

    page = SyncPage(Cursor(changes[-1][0]), has_more=len(changes) == CHANGE_PAGE_SIZE)
    for resource in SYNCED_RESOURCES:
        ids = changed_ids[resource.name]
        if ids and resource.is_readable(member):
            records = page.records[resource.name] = list(resource.get_visible_records(member).filter(id__in=ids))
            if deleted_ids := ids - {record.id for record in records}:
                page.deleted[resource.name] = sorted(deleted_ids)
    # A phone whose snapshot omitted an order lacks its unchanged children too.
    if old_orders := [order for order in page.records.get(ORDERS.name, []) if can_leave_working_set(order)]:
        _add_children(page, member, ORDERS, old_orders)
    return page


def _add_children(page: SyncPage, member: Member, resource: SyncedResource, records: list[Model]) -> None:
    """Merge the children of resource's records into page, which may hold some of them already."""
    parent_ids = [record.id for record in records]
    for child_resource in resource.children:
        if child_resource.is_readable(member):
            has_parent = Q((f"{child_resource.parent_key}__in", parent_ids))
            children = child_resource.get_visible_records(member).filter(has_parent)
            children_by_id = {child.id: child for child in (*page.records.get(child_resource.name, []), *children)}
            page.records[child_resource.name] = list(children_by_id.values())
