from typing import Any

from rest_framework import serializers

from core.serializers import ApiSerializer
from orders.serializers import TaskFilterSerializer
from sync.cursor import encode_cursor
from sync.registry import SYNCED_RESOURCES


class SyncQuerySerializer(ApiSerializer):
    since = serializers.CharField(
        required=False, allow_blank=True, help_text="The previous response's cursor. Omit it to start a snapshot."
    )


class TaskPollFilterSerializer(SyncQuerySerializer, TaskFilterSerializer):
    pass


class SyncRecordsSerializer(serializers.Serializer):
    """One optional list per resource. An instance builds only the serializers of the lists that it holds."""

    def get_fields(self) -> dict[str, serializers.Field]:
        page = self.root.instance
        return {
            resource.name: resource.serializer_class(many=True, required=False)
            for resource in SYNCED_RESOURCES
            if page is None or resource.name in page.records
        }


class CursorField(serializers.CharField):
    def to_representation(self, value: Any) -> str:
        return encode_cursor(self.context["member"], value)


class SyncPageSerializer(ApiSerializer):
    records = SyncRecordsSerializer()
    deleted = serializers.DictField(
        child=serializers.ListField(child=serializers.UUIDField()),
        help_text="By resource, the ids of records that were deleted or are no longer visible.",
    )
    cursor = CursorField()
    has_more = serializers.BooleanField()
    reset = serializers.BooleanField(help_text="This page starts a snapshot, which replaces the cache when complete.")
    snapshot_size = serializers.IntegerField(
        allow_null=True, help_text="The snapshot's record count, on the first of several pages."
    )
