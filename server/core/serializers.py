"""Base serializers and the field types that several modules share."""

import copy
import re
from collections.abc import Callable
from datetime import date, datetime
from decimal import Decimal
from functools import cache, cached_property, partial
from typing import Any, ClassVar

import phonenumbers
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework import serializers
from rest_framework.fields import empty

from core import limits
from core.gst import GST_RATES, GSTIN_PATTERN, STATE_NAMES
from core.roles import Permission, Role

# The decimal context's precision. DRF quantizes before it checks max_value, and quantizing more digits raises.
_MAX_DECIMAL_DIGITS = 28


@cache
def build_json_key(field_name: str) -> str:
    """Convert a field name to camelCase. A trailing underscore escapes a reserved name, as in from_."""
    return re.sub(r"_([a-z]?)", lambda match: match[1].upper(), field_name)


def _copy_field(field: serializers.Field) -> serializers.Field:
    """Return a copy that a serializer can bind. DRF's deep copy reruns __init__(), which only a parent field needs."""
    is_parent = isinstance(field, serializers.BaseSerializer) or hasattr(field, "child")
    return copy.deepcopy(field) if is_parent else copy.copy(field)


class ApiSerializer(serializers.Serializer):
    """Declares fields in snake_case, and reads and writes them in camelCase."""

    def get_field_names(self) -> list[str]:
        return list(self._declared_fields)

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = {}
        for field_name in self.get_field_names():
            field = _copy_field(self._declared_fields[field_name])
            json_key = build_json_key(field_name)
            if json_key != field_name and field.source is None:
                field.source = field_name
            fields[json_key] = field
        return fields


class CreateSerializer(ApiSerializer):
    """The body of a create request. The app supplies the id, so that queued writes can reference the record."""

    id = serializers.UUIDField(required=False)


class PatchSerializer(ApiSerializer):
    """Makes the top-level fields optional. Unlike partial=True, nested serializers keep their required fields."""

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
            field.default = empty
        return fields


class RoleFilteredSerializer(ApiSerializer):
    """A response whose fields depend on the role of context["member"].

    Each field's source is one attribute of a model, or one key of a dict: not a method, a dotted path or "*".
    """

    # An allowlist, so a new field is hidden from tailors by default.
    tailor_fields: ClassVar[frozenset[str]] = frozenset()
    field_permissions: ClassVar[dict[str, Permission]] = {}

    def get_field_names(self) -> list[str]:
        member = self.context["member"]
        return [name for name in super().get_field_names() if member is None or self._is_visible(name, member)]

    def _is_visible(self, field_name: str, member: Any) -> bool:
        if member.role == Role.TAILOR and field_name not in self.tailor_fields:
            return False
        return field_name not in self.field_permissions or member.has_permission(self.field_permissions[field_name])

    def to_representation(self, instance: Any) -> dict[str, Any]:
        # DRF's loop inspects every field and value again for each record, which doubles the time of a sync page.
        get_value = instance.__getitem__ if isinstance(instance, dict) else partial(getattr, instance)
        data = {}
        for json_key, source, convert_value in self._output_fields:
            value = get_value(source)
            data[json_key] = None if value is None else convert_value(value)
        return data

    @cached_property
    def _output_fields(self) -> list[tuple[str, str, Callable[[Any], Any]]]:
        return [(json_key, field.source, field.to_representation) for json_key, field in self.fields.items()]

    @classmethod
    def get_restricted_keys(cls) -> set[str]:
        """Return the JSON keys that some reader of this serializer does not receive."""
        hidden_from_tailors = set(cls._declared_fields) - cls.tailor_fields if cls.tailor_fields else set()
        return {build_json_key(name) for name in hidden_from_tailors | set(cls.field_permissions)}


class TimestampField(serializers.DateTimeField):
    """A response's date and time, in TIME_ZONE. DRF's field looks up the active time zone for each value."""

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(timezone.get_default_timezone()).isoformat()


class RecordSerializer(RoleFilteredSerializer):
    id = serializers.UUIDField()
    created_at = TimestampField()


class ReasonSerializer(ApiSerializer):
    reason = serializers.CharField(max_length=limits.MAX_NOTES_LENGTH)


class RecordIdField(serializers.PrimaryKeyRelatedField):
    """Resolves an id to a record of the member's boutique."""

    def __init__(self, **options: Any) -> None:
        super().__init__(pk_field=serializers.UUIDField(), **options)

    def get_queryset(self) -> QuerySet:
        return super().get_queryset().filter(boutique_id=self.context["member"].boutique_id)


class NameField(serializers.CharField):
    """A single line of text. Runs of whitespace, line breaks included, become one space."""

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=limits.MAX_NAME_LENGTH, **options)

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())


class NameDictField(serializers.DictField):
    """A dict with at most max_key_count keys, each validated as a name."""

    max_key_count: ClassVar[int]
    default_error_messages = {"max_length": "the object has more than {max_key_count} keys"}

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        if isinstance(data, dict):
            if len(data) > self.max_key_count:
                self.fail("max_length", max_key_count=self.max_key_count)
            data = {NameField().run_validation(key): value for key, value in data.items()}
        return super().to_internal_value(data)


class NotesField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=limits.MAX_NOTES_LENGTH, allow_blank=True, required=False)


class AmountField(serializers.DecimalField):
    """Rupees. The bounds apply to input only, so responses can use the field for signed values and sums."""

    def __init__(self, min_value: Decimal = Decimal(0), **options: Any) -> None:
        super().__init__(_MAX_DECIMAL_DIGITS, 2, min_value=min_value, max_value=limits.MAX_AMOUNT, **options)


class QuantityField(serializers.DecimalField):
    def __init__(self, min_value: Decimal = Decimal("0.001"), **options: Any) -> None:
        super().__init__(_MAX_DECIMAL_DIGITS, 3, min_value=min_value, max_value=limits.MAX_QUANTITY, **options)


def _check_year(value: date) -> None:
    if not limits.MIN_YEAR <= value.year <= limits.MAX_YEAR:
        message = f"year {value.year} is outside {limits.MIN_YEAR} to {limits.MAX_YEAR}"
        raise serializers.ValidationError(message, "out_of_range")


class BoundedDateField(serializers.DateField):
    default_validators = [_check_year]


class BoundedDateTimeField(serializers.DateTimeField):
    def enforce_timezone(self, value: datetime) -> datetime:
        _check_year(value)
        return super().enforce_timezone(value)


class BlankAsNullMixin(serializers.Field):
    """Treats an empty or whitespace-only string as null."""

    def run_validation(self, data: Any = empty) -> Any:
        return super().run_validation(None if isinstance(data, str) and not data.strip() else data)


class EmailAddressField(BlankAsNullMixin, serializers.EmailField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=254, **options)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PhoneField(BlankAsNullMixin, serializers.CharField):
    """Normalizes to E.164. A number without a country code is read as Indian."""

    default_error_messages = {"invalid_phone": "the value is not a valid phone number"}

    def to_internal_value(self, data: Any) -> str:
        try:
            number = phonenumbers.parse(super().to_internal_value(data), "IN")
        except phonenumbers.NumberParseException:
            self.fail("invalid_phone")
        if not phonenumbers.is_valid_number(number):
            self.fail("invalid_phone")
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


class GstinField(BlankAsNullMixin, serializers.CharField):
    default_error_messages = {"invalid_gstin": "the value does not match the 15-character GSTIN pattern"}

    def __init__(self) -> None:
        super().__init__(allow_null=True, required=False)

    def to_internal_value(self, data: Any) -> str:
        gstin = "".join(super().to_internal_value(data).split()).upper()
        if not GSTIN_PATTERN.fullmatch(gstin):
            self.fail("invalid_gstin")
        return gstin


class ChoiceListField(serializers.CharField):
    """A query parameter that holds one choice, or several with commas."""

    def __init__(self, choices: list[str], **options: Any) -> None:
        super().__init__(required=False, help_text=f"One or more of {', '.join(choices)}, with commas.", **options)
        self.choice_field = serializers.ChoiceField(choices)

    def to_internal_value(self, data: Any) -> set[str]:
        return {self.choice_field.run_validation(name.strip()) for name in super().to_internal_value(data).split(",")}


class StateCodeField(BlankAsNullMixin, serializers.ChoiceField):
    def __init__(self, **options: Any) -> None:
        super().__init__(list(STATE_NAMES), **options)


class GstRateField(serializers.ChoiceField):
    def __init__(self, **options: Any) -> None:
        super().__init__(GST_RATES, **options)


class HsnSacField(serializers.RegexField):
    def __init__(self) -> None:
        super().__init__(r"^[0-9]{2,8}$", allow_blank=True, required=False)
