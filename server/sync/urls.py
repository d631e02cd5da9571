from django.urls import path

from core.views import build_router
from sync import views

router = build_router()
router.register("tasks", views.TaskPollViewSet, basename="tasks")
urlpatterns = [path("sync", views.SyncView.as_view()), *router.urls]
