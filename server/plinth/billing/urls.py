from django.urls import path

from plinth.billing.views import PlanTableView, PurchaseView

urlpatterns = [
    path("billing/plans", PlanTableView.as_view()),
    path("billing/purchases", PurchaseView.as_view()),
]
