from core.views import build_router
from inventory import views

router = build_router()
router.register("items", views.ItemViewSet, basename="items")
urlpatterns = router.urls
