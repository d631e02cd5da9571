from rest_framework import serializers

from clients.models import Client, MeasurementUnit
from core.limits import MAX_MEASUREMENT_FIELD_COUNT, MAX_NAME_LENGTH
from core.serializers import (
    ApiSerializer,
    BoundedDateTimeField,
    CreateSerializer,
    EmailAddressField,
    GstinField,
    NameDictField,
    NameField,
    NotesField,
    PatchSerializer,
    PhoneField,
    RecordIdField,
    RecordSerializer,
    StateCodeField,
    TimestampField,
)


class ClientIdField(RecordIdField):
    queryset = Client.objects.filter(is_deleted=False)


class ClientSerializer(RecordSerializer):
    tailor_fields = frozenset({"id", "created_at", "name"})

    name = serializers.CharField()
    phone = serializers.CharField()
    email = serializers.CharField(allow_null=True)
    state_code = StateCodeField(allow_null=True)
    address = serializers.CharField()
    gstin = serializers.CharField(allow_null=True)
    preferences = serializers.CharField()
    notes = serializers.CharField()


class ClientFieldsSerializer(ApiSerializer):
    name = NameField()
    phone = PhoneField()
    email = EmailAddressField(allow_null=True, required=False)
    state_code = StateCodeField(allow_null=True, required=False)
    address = NotesField()
    gstin = GstinField()
    preferences = NotesField()
    notes = NotesField()


class ClientInputSerializer(CreateSerializer, ClientFieldsSerializer):
    pass


class ClientPatchSerializer(PatchSerializer, ClientFieldsSerializer):
    pass


class ClientFilterSerializer(ApiSerializer):
    search = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True, required=False)


class MeasurementValuesField(NameDictField):
    # A patch can remove a full set of keys and add another.
    max_key_count = 2 * MAX_MEASUREMENT_FIELD_COUNT
    default_error_messages = {"max_length": f"values has more than {MAX_MEASUREMENT_FIELD_COUNT} keys"}


class MeasurementSetSerializer(RecordSerializer):
    tailor_fields = frozenset({"id", "created_at", "client_id", "garment_type", "taken_at", "unit", "values", "notes"})

    client_id = serializers.UUIDField()
    garment_type = serializers.CharField()
    taken_at = TimestampField()
    unit = serializers.ChoiceField(MeasurementUnit.values)
    values = serializers.DictField(child=serializers.FloatField())
    notes = serializers.CharField()


class MeasurementSetInputSerializer(CreateSerializer):
    client_id = ClientIdField(source="client")
    garment_type = NameField(allow_blank=True, required=False)
    taken_at = BoundedDateTimeField(required=False)
    unit = serializers.ChoiceField(MeasurementUnit.values)
    values = MeasurementValuesField(child=serializers.FloatField())
    notes = NotesField()


class MeasurementBaseSerializer(PatchSerializer):
    unit = serializers.ChoiceField(MeasurementUnit.values)
    values = MeasurementValuesField(child=serializers.FloatField())
    notes = NotesField()


class MeasurementSetPatchSerializer(PatchSerializer):
    garment_type = NameField(allow_blank=True)
    taken_at = BoundedDateTimeField()
    unit = serializers.ChoiceField(MeasurementUnit.values)
    values = MeasurementValuesField(
        child=serializers.FloatField(allow_null=True), help_text="Merged by key. null removes a key."
    )
    notes = NotesField()
    base = MeasurementBaseSerializer(
        help_text="The set as the editor saw it. Overwriting something that has changed since returns stale_version."
    )


class MeasurementSetFilterSerializer(ApiSerializer):
    client_id = serializers.UUIDField(required=False)
