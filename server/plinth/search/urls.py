from django.urls import path

from plinth.search.views import SearchView

urlpatterns = [path("search", SearchView.as_view())]
