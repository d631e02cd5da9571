from accounts.models import Invite, Member
from accounts.serializers import InviteSerializer, MemberSerializer
from core.roles import Permission
from core.views import ResourceViewSet


class MemberViewSet(ResourceViewSet):
    model = Member
    serializer_class = MemberSerializer
    read_permission = None
    ordering = ("created_at", "id")


class InviteViewSet(ResourceViewSet):
    model = Invite
    serializer_class = InviteSerializer
    read_permission = Permission.TEAM_MANAGE
    ordering = ("-created_at", "id")
