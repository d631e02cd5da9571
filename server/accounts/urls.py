from django.urls import path

from accounts import auth_views, views
from core.views import build_router

router = build_router()
router.register("members", views.MemberViewSet, basename="members")
router.register("invites", views.InviteViewSet, basename="invites")
urlpatterns = [
    path("auth/signup", auth_views.SignupView.as_view()),
    path("auth/login", auth_views.LoginView.as_view()),
    path("auth/refresh", auth_views.RefreshView.as_view()),
    path("auth/logout", auth_views.LogoutView.as_view()),
    path("auth/forgot-password", auth_views.ForgotPasswordView.as_view()),
    path("auth/reset-password", auth_views.ResetPasswordView.as_view()),
    path("me", auth_views.MeView.as_view()),
    path("me/membership", auth_views.MembershipView.as_view()),
    path("me/password", auth_views.ChangePasswordView.as_view()),
    path("me/delete", auth_views.AccountDeleteView.as_view()),
    path("boutique", views.BoutiqueView.as_view()),
    path("boutique/delete", views.BoutiqueDeleteView.as_view()),
    *router.urls,
]
