from django.urls import path

from plinth.push.views import DeviceView

urlpatterns = [path("device", DeviceView.as_view())]
