from django.urls import include, path

from core.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("clients.urls")),
    path("", include("inventory.urls")),
    path("", include("purchases.urls")),
    path("", include("orders.urls")),
    path("", include("appointments.urls")),
    path("", include("billing.urls")),
    path("", include("notifications.urls")),
    path("", include("reports.urls")),
    path("", include("documents.urls")),
    path("", include("tracking.urls")),
    path("", include("sync.urls")),
]

handler400 = "core.error_responses.render_bad_request"
handler404 = "core.error_responses.render_not_found"
handler500 = "core.error_responses.render_server_error"
