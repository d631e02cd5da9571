import re
from typing import Any

from rest_framework import serializers

from accounts.models import Member, ReminderChannel
from core.limits import MAX_NAME_LENGTH
from core.roles import Permission, Role
from core.serializers import (
    ApiSerializer,
    BlankAsNullMixin,
    CreateSerializer,
    EmailAddressField,
    GstinField,
    NameField,
    NotesField,
    PatchSerializer,
    PhoneField,
    RecordSerializer,
    StateCodeField,
    TimestampField,
)

MAX_REMINDER_LEAD_HOURS = 7 * 24


class InvoicePrefixField(serializers.CharField):
    default_error_messages = {"invalid_invoice_prefix": "the value is not 1 to 4 ASCII letters or digits"}

    def to_internal_value(self, data: Any) -> str:
        prefix = super().to_internal_value(data)
        if not re.fullmatch(r"[A-Za-z0-9]{1,4}", prefix):
            self.fail("invalid_invoice_prefix")
        return prefix.upper()


class UpiIdField(BlankAsNullMixin, serializers.CharField):
    default_error_messages = {"invalid_upi_id": "the value does not have the form name@bank"}

    def to_internal_value(self, data: Any) -> str:
        upi_id = "".join(super().to_internal_value(data).split()).lower()
        if not re.fullmatch(r"[a-z0-9._-]{2,}@[a-z][a-z0-9]+", upi_id):
            self.fail("invalid_upi_id")
        return upi_id


class BoutiqueSerializer(RecordSerializer):
    tailor_fields = frozenset({"id", "created_at", "name", "state_code", "reminder_lead_hours", "reminder_channel"})

    name = serializers.CharField()
    gstin = serializers.CharField(allow_null=True)
    state_code = StateCodeField()
    address = serializers.CharField()
    phone = serializers.CharField(allow_null=True)
    upi_id = serializers.CharField(allow_null=True)
    invoice_prefix = serializers.CharField()
    next_invoice_no = serializers.IntegerField()
    prices_include_gst = serializers.BooleanField()
    reminder_lead_hours = serializers.IntegerField()
    reminder_channel = serializers.ChoiceField(ReminderChannel.values)
    is_invoicing_held = serializers.BooleanField()


class BoutiqueInputSerializer(ApiSerializer):
    name = NameField()
    state_code = StateCodeField()
    invoice_prefix = InvoicePrefixField()
    gstin = GstinField()
    address = NotesField()
    phone = PhoneField(allow_null=True, required=False)


class BoutiquePatchSerializer(PatchSerializer, BoutiqueInputSerializer):
    upi_id = UpiIdField(max_length=MAX_NAME_LENGTH, allow_null=True)
    next_invoice_no = serializers.IntegerField(
        min_value=1, help_text="Cannot be lowered. Sending it resumes invoicing after a restore."
    )
    prices_include_gst = serializers.BooleanField()
    reminder_lead_hours = serializers.IntegerField(min_value=1, max_value=MAX_REMINDER_LEAD_HOURS)
    reminder_channel = serializers.ChoiceField(ReminderChannel.values)


class BoutiqueDeleteSerializer(ApiSerializer):
    name = NameField(help_text="The boutique's name, typed as confirmation.")


class MemberSerializer(RecordSerializer):
    tailor_fields = frozenset(
        {"id", "created_at", "user_id", "boutique_id", "name", "email", "role", "active", "permissions"}
    )

    user_id = serializers.UUIDField(allow_null=True)
    boutique_id = serializers.UUIDField()
    name = serializers.CharField()
    email = serializers.CharField(required=False, help_text="Sent to the member and to those who manage the team.")
    role = serializers.ChoiceField(Role.values)
    active = serializers.BooleanField()
    permissions = serializers.ListField(child=serializers.ChoiceField(list(Permission)))

    def to_representation(self, instance: Member) -> dict[str, Any]:
        data = super().to_representation(instance)
        reader = self.context["member"]
        if reader.id != instance.id and not reader.has_permission(Permission.TEAM_MANAGE):
            del data["email"]
        return data


class MemberPatchSerializer(ApiSerializer):
    role = serializers.ChoiceField(Role.values)


class InviteSerializer(RecordSerializer):
    boutique_id = serializers.UUIDField()
    email = serializers.CharField()
    role = serializers.ChoiceField(Role.values)
    code = serializers.CharField()
    expires_at = TimestampField()


class InviteInputSerializer(CreateSerializer):
    email = EmailAddressField()
    role = serializers.ChoiceField(Role.values)
