from appointments import views
from core.views import build_router

router = build_router()
router.register("appointments", views.AppointmentViewSet, basename="appointments")
urlpatterns = router.urls
