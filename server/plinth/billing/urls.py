from django.urls import path

from plinth.billing.views import PurchaseView

urlpatterns = [path("billing/purchases", PurchaseView.as_view())]
