from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from accounts import boutiques, invites, members, serializers
from accounts.models import Invite, Member
from core.endpoints import Access, Endpoint
from core.roles import Permission
from core.views import ApiView, ResourceViewSet


class BoutiqueView(ApiView):
    @Endpoint(Access.MEMBER, response=serializers.BoutiqueSerializer)
    def get(self, request: Request) -> Response:
        return self.build_response(self.member.boutique)

    @Endpoint(
        Permission.BOUTIQUE_MANAGE, request=serializers.BoutiquePatchSerializer, response=serializers.BoutiqueSerializer
    )
    def patch(self, request: Request) -> Response:
        return self.build_response(boutiques.update_boutique(self.member, self.parse_body()))


class BoutiqueDeleteView(ApiView):
    @Endpoint(Permission.BOUTIQUE_MANAGE, request=serializers.BoutiqueDeleteSerializer, status=204)
    def post(self, request: Request) -> Response:
        """Delete every row and file of the boutique. Its users remain, without a membership."""
        boutiques.delete_boutique(self.member, self.parse_body()["name"])
        return Response(status=204)


class MemberViewSet(ResourceViewSet):
    model = Member
    serializer_class = serializers.MemberSerializer
    read_permission = None
    ordering = ("created_at", "id")

    @Endpoint(Permission.TEAM_MANAGE, request=serializers.MemberPatchSerializer)
    def partial_update(self, request: Request, id: UUID) -> Response:
        return self.commit_write(lambda: members.change_role(self.get_record(id), **self.parse_body()))

    @Endpoint(Permission.TEAM_MANAGE, status=204)
    def destroy(self, request: Request, id: UUID) -> Response:
        """Remove the member and unassign their open tasks. The record stays, with active set to false."""
        return self.commit_write(lambda: members.remove_member(self.get_record(id)))


class InviteViewSet(ResourceViewSet):
    model = Invite
    serializer_class = serializers.InviteSerializer
    read_permission = Permission.TEAM_MANAGE
    ordering = ("-created_at", "id")

    @Endpoint(Permission.TEAM_MANAGE, request=serializers.InviteInputSerializer, status=201)
    def create(self, request: Request) -> Response:
        """Email a single-use code that is valid for 7 days. It replaces an earlier invite to the same address."""
        return self.commit_write(lambda: invites.create_invite(self.member, self.parse_body()))

    @Endpoint(Permission.TEAM_MANAGE, status=204)
    def destroy(self, request: Request, id: UUID) -> Response:
        return self.commit_write(lambda: invites.delete_invite(self.get_record(id)))
