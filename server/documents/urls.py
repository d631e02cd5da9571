from django.urls import path

from documents import views

urlpatterns = [
    path("invoices/<uuid:id>/document", views.InvoiceDocumentView.as_view()),
    path("orders/<uuid:id>/slip", views.OrderSlipView.as_view()),
    path("orders/<uuid:id>/job-card", views.JobCardView.as_view()),
]
