from django.urls import path

from plinth.studios.views import MeView, StudioView

urlpatterns = [path("me", MeView.as_view()), path("studio", StudioView.as_view())]
