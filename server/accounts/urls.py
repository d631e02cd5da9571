from accounts import views
from core.views import build_router

router = build_router()
router.register("members", views.MemberViewSet, basename="members")
router.register("invites", views.InviteViewSet, basename="invites")
urlpatterns = router.urls
