from core.views import build_router
from purchases import views

router = build_router()
router.register("vendors", views.VendorViewSet, basename="vendors")
router.register("purchases", views.PurchaseViewSet, basename="purchases")
urlpatterns = router.urls
