"""A route's declaration. Authorization, parsing and the OpenAPI file all read it."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import Enum, auto
from typing import Any

from django.views import View
from rest_framework.exceptions import MethodNotAllowed
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.serializers import Serializer

from core.errors import ForbiddenError
from core.roles import Permission


class Access(Enum):
    """Access levels of routes that need no particular permission."""

    PUBLIC = auto()
    USER = auto()
    MEMBER = auto()
    # The read_permission attribute of the ResourceViewSet.
    RESOURCE_READER = auto()


@dataclass(frozen=True)
class Endpoint:
    # A tuple admits a member who holds any of its permissions.
    access: Access | Permission | tuple[Permission, ...]
    request: type[Serializer] | None = None
    query: type[Serializer] | None = None
    # Defaults to the serializer_class of a ResourceViewSet.
    response: type[Serializer] | None = None
    # Set for responses that are not JSON.
    media_type: str | None = None
    status: int = 200

    def __call__[Handler: Callable[..., Any]](self, handler: Handler) -> Handler:
        vars(handler)["endpoint"] = self
        return handler


def find_endpoint(view: View, handler_name: str) -> Endpoint | None:
    return getattr(getattr(view, handler_name, None), "endpoint", None)


class EndpointPermission(BasePermission):
    """Admits a request only to a handler that is decorated with an Endpoint."""

    def has_permission(self, request: Request, view: View) -> bool:
        endpoint = find_endpoint(view, request.method.lower())
        if endpoint is None:
            raise MethodNotAllowed(request.method)
        if endpoint.access is Access.PUBLIC:
            return True
        if request.user is None:
            return False
        if endpoint.access is Access.USER:
            return True

        member = request.user.get_member()
        # The app names the membership that its cache and queue belong to, so neither is used under another.
        if member is None or request.headers.get("Member-Id", str(member.id)) != str(member.id):
            raise ForbiddenError("no_membership", "the user has no active membership that matches the request")
        access = view.read_permission if endpoint.access is Access.RESOURCE_READER else endpoint.access
        if access is Access.MEMBER or access is None:
            return True
        permissions = access if isinstance(access, tuple) else (access,)
        return any(member.has_permission(permission) for permission in permissions)
