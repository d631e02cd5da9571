from django.urls import path

from tracking import views

urlpatterns = [
    path("track/<str:token>", views.TrackingView.as_view()),
    path("track/<str:token>/invoice", views.TrackingInvoiceView.as_view()),
]
