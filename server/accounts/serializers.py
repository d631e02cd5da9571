from typing import Any

from rest_framework import serializers

from accounts.models import Member, ReminderChannel
from core.roles import Permission, Role
from core.serializers import RecordSerializer, StateCodeField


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


class InviteSerializer(RecordSerializer):
    boutique_id = serializers.UUIDField()
    email = serializers.CharField()
    role = serializers.ChoiceField(Role.values)
    code = serializers.CharField()
    expires_at = serializers.DateTimeField()
