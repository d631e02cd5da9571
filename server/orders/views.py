from typing import Any
from uuid import UUID

from django.db.models import Prefetch, Q, QuerySet
from django.http import FileResponse, Http404
from django.shortcuts import get_object_or_404
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import Member
from core.endpoints import Access, Endpoint
from core.query_hints import build_broad_filter
from core.roles import Permission
from core.views import ResourceViewSet
from orders import editing, serializers, services, sketches, transitions
from orders.models import Order
from orders.parsers import SketchParser

SKETCH_CACHE_CONTROL = "private, max-age=31536000, immutable"


class OrderViewSet(ResourceViewSet):
    model = Order
    serializer_class = serializers.OrderSerializer
    filter_serializer_class = serializers.OrderFilterSerializer
    read_permission = Permission.ORDERS_READ
    ordering = ("deadline", "number")

    @classmethod
    def get_visible_records(cls, member: Member) -> QuerySet:
        orders = super().get_visible_records(member)
        if not member.has_permission(Permission.ORDERS_READ_DRAFTS):
            # A cancelled draft has no confirmed_at either.
            orders = orders.exclude(confirmed_at=None)
        return orders.prefetch_related(
            Prefetch("lines", to_attr="line_list"), Prefetch("sketches", to_attr="sketch_list")
        )

    def filter_records(self, records: QuerySet, filters: dict[str, Any]) -> QuerySet:
        has_invoice = filters.pop("has_invoice", None)
        if has_invoice is not None and self.member.has_permission(Permission.INVOICES_READ):
            records = records.filter(invoice_id__isnull=not has_invoice)
        if statuses := filters.pop("status", None):
            records = records.filter(build_broad_filter(Q(status__in=statuses)))
        if filters.pop("newest_first", False):
            records = records.order_by("-number")
        return records.filter(**filters)

    @Endpoint(Permission.ORDERS_WRITE, request=serializers.OrderInputSerializer, status=201)
    def create(self, request: Request) -> Response:
        """Create a draft. pricesIncludeGst defaults to the boutique's setting."""
        return self.commit_write(lambda: services.create_order(self.member, self.parse_body()))

    @Endpoint((Permission.ORDERS_WRITE, Permission.INVOICES_VOID), request=serializers.OrderPatchSerializer)
    def partial_update(self, request: Request, id: UUID) -> Response:
        """Edit an open order, correct the prices of a delivered one, or keep the advance of a cancelled one."""
        return self.commit_write(lambda: editing.update_order(self.member, self.get_record(id), self.parse_body()))

    @action(["post"], detail=True)
    @Endpoint(Permission.ORDERS_WRITE)
    def confirm(self, request: Request, id: UUID) -> Response:
        """Reserve the order's stock and create its five tasks."""
        return self.commit_write(lambda: transitions.confirm_order(self.member, self.get_record(id)))

    @action(["post"], detail=True)
    @Endpoint(Permission.ORDERS_WRITE)
    def deliver(self, request: Request, id: UUID) -> Response:
        """Deliver a confirmed order at any stage, and consume its reserved stock."""
        return self.commit_write(lambda: transitions.deliver_order(self.member, self.get_record(id)))

    @action(["post"], detail=True)
    @Endpoint(Permission.ORDERS_WRITE, request=serializers.OrderCancelSerializer)
    def cancel(self, request: Request, id: UUID) -> Response:
        """Cancel an order and release its stock. Money paid stays pending until it is kept or refunded."""
        return self.commit_write(lambda: transitions.cancel_order(self.member, self.get_record(id), self.parse_body()))

    @action(["post"], detail=True, url_path="replace-link")
    @Endpoint(Permission.ORDERS_WRITE)
    def replace_link(self, request: Request, id: UUID) -> Response:
        """Issue a new trackingUrl, which revokes the previous one."""
        return self.commit_write(lambda: services.replace_tracking_token(self.get_record(id)))

    @action(["post"], detail=True, url_path="sketches", parser_classes=[SketchParser])
    @Endpoint(Permission.ORDERS_WRITE, request=serializers.SketchInputSerializer)
    def upload_sketch(self, request: Request, id: UUID) -> Response:
        """Add a sketch, which is stored as a JPEG without metadata."""
        # The image is processed before the transaction, so that it does not hold the write lock.
        with sketches.stage_sketch(self.get_record(id), self.parse_body()) as sketch:
            return self.commit_write(lambda: sketches.add_sketch(self.get_record(id), sketch))

    @action(["get"], detail=True, url_path="sketches/<uuid:sketchId>")
    @Endpoint(Access.RESOURCE_READER, media_type="image/jpeg")
    def download_sketch(self, request: Request, id: UUID, **path_parameters: UUID) -> FileResponse:
        sketch = get_object_or_404(self.get_record(id).sketches, id=path_parameters["sketchId"])
        try:
            file = sketch.file.open()
        except FileNotFoundError as error:
            # A concurrent request can delete the file after the sketch's row was read.
            raise Http404(f"the file of sketch_id={sketch.id} is missing") from error
        return FileResponse(file, headers={"Cache-Control": SKETCH_CACHE_CONTROL})

    @download_sketch.mapping.delete
    @Endpoint(Permission.ORDERS_WRITE, status=204)
    def delete_sketch(self, request: Request, id: UUID, **path_parameters: UUID) -> Response:
        return self.commit_write(lambda: sketches.delete_sketch(self.get_record(id), path_parameters["sketchId"]))
