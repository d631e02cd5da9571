from clients import views
from core.views import build_router

router = build_router()
router.register("clients", views.ClientViewSet, basename="clients")
router.register("measurement-sets", views.MeasurementSetViewSet, basename="measurement-sets")
urlpatterns = router.urls
