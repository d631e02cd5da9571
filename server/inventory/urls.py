from core.views import build_router
from inventory import views

router = build_router()
router.register("items", views.ItemViewSet, basename="items")
router.register("stock-moves", views.StockMoveViewSet, basename="stock-moves")
urlpatterns = router.urls
