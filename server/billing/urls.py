from billing import views
from core.views import build_router

router = build_router()
router.register("invoices", views.InvoiceViewSet, basename="invoices")
router.register("payments", views.PaymentViewSet, basename="payments")
urlpatterns = router.urls
