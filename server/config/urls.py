from django.urls import include, path

from core.views import HealthView

urlpatterns = [
    # Patterns are tried in order, and polls are the most frequent requests.
    path("", include("sync.urls")),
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
]

handler400 = "core.error_responses.render_bad_request"
handler404 = "core.error_responses.render_not_found"
handler500 = "core.error_responses.render_server_error"
