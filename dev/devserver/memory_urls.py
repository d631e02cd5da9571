"""The API's routes plus those under /dev, through which tests read mail and create records in bulk."""

from dataclasses import asdict

from django.db import transaction
from django.http import HttpRequest, JsonResponse
from django.urls import include, path
from rest_framework.request import Request
from rest_framework.response import Response

from clients.models import Client
from clients.services import build_search_text
from config.urls import handler400, handler404, handler500
from core.changes import log_changes
from core.endpoints import Endpoint
from core.roles import Permission
from core.views import ApiView
from devserver.smtp_sink import Mail

__all__ = ["handler400", "handler404", "handler500", "received_mail", "urlpatterns"]

received_mail: list[Mail] = []


def list_mail(request: HttpRequest) -> JsonResponse:
    """Return the messages sent to the address in the "to" query parameter, oldest first."""
    recipient = request.GET.get("to")
    return JsonResponse({"results": [asdict(mail) for mail in received_mail if recipient in mail.to]})


class BulkClientsView(ApiView):
    @Endpoint(Permission.CLIENTS_WRITE, status=204)
    @transaction.atomic
    def post(self, request: Request) -> Response:
        """Create the body's "clients", each a name and an E.164 phone, without validating them."""
        clients = Client.objects.bulk_create(
            Client(boutique_id=self.member.boutique_id, search_text=build_search_text(**fields), **fields)
            for fields in request.data["clients"]
        )
        log_changes(*clients)
        return Response(status=204)


urlpatterns = [
    path("dev/mail", list_mail),
    path("dev/clients", BulkClientsView.as_view()),
    path("", include("config.urls")),
]
