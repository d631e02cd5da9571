from core.views import build_router
from notifications import views

router = build_router()
router.register("notifications", views.NotificationViewSet, basename="notifications")
urlpatterns = router.urls
