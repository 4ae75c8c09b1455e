from django.urls import path

from plinth.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
