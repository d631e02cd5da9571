from datetime import UTC, datetime

from rest_framework import serializers

from core.serializers import ApiSerializer, PatchSerializer, TimestampField
from orders.models import Order
from orders.serializers import OrderSerializer
from orders.tests.factories import create_order


class NameSerializer(ApiSerializer):
    first_name = serializers.CharField()


class NamePatchSerializer(PatchSerializer, NameSerializer):
    pass


def test_patch_serializer_leaves_inherited_field_required_in_its_base():
    assert NamePatchSerializer(data={}).is_valid()

    assert not NameSerializer(data={}).is_valid()


def test_nested_serializer_uses_role_of_its_own_parent(owner, tailor):
    order = Order.objects.get(id=create_order(owner)["id"])

    lines = [OrderSerializer(order, context={"member": api.member}).data["lines"][0] for api in (owner, tailor, owner)]

    assert ["unitPrice" in line for line in lines] == [True, False, True]


def test_timestamp_is_written_in_india_time():
    timestamp = datetime(2027, 1, 10, 20, 0, 0, 5, tzinfo=UTC)

    assert TimestampField().to_representation(timestamp) == "2027-01-11T01:30:00.000005+05:30"
