from django.urls import path

from reports import views

urlpatterns = [
    path("reports/sales", views.SalesReportView.as_view()),
    path("reports/pending-payments", views.PendingPaymentsReportView.as_view()),
    path("reports/purchase-costs", views.PurchaseCostsReportView.as_view()),
    path("reports/production", views.ProductionReportView.as_view()),
    path("exports/clients", views.ClientsExportView.as_view()),
    path("exports/sales-register", views.SalesRegisterExportView.as_view()),
    path("exports/hsn-summary", views.HsnSummaryExportView.as_view()),
    path("exports/payments", views.PaymentsExportView.as_view()),
    path("exports/purchases", views.PurchasesExportView.as_view()),
    path("exports/all", views.FullExportView.as_view()),
]
