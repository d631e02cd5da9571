from core.views import build_router
from orders import views

router = build_router()
router.register("orders", views.OrderViewSet, basename="orders")
urlpatterns = router.urls
