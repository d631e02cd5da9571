"""The API's routes plus GET /dev/mail, through which tests read the in-memory server's mail."""

from dataclasses import asdict

from django.http import HttpRequest, JsonResponse
from django.urls import include, path

from config.urls import handler400, handler404, handler500
from devserver.smtp_sink import Mail

__all__ = ["handler400", "handler404", "handler500", "received_mail", "urlpatterns"]

received_mail: list[Mail] = []


def list_mail(request: HttpRequest) -> JsonResponse:
    """Return the messages sent to the address in the "to" query parameter, oldest first."""
    recipient = request.GET.get("to")
    return JsonResponse({"results": [asdict(mail) for mail in received_mail if recipient in mail.to]})


urlpatterns = [path("dev/mail", list_mail), path("", include("config.urls"))]
