from django.urls import path

from plinth.insights.views import InsightsView

urlpatterns = [path("insights", InsightsView.as_view())]
