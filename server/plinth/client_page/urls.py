from django.urls import path

from plinth.client_page import views

urlpatterns = [
    path("c/<str:token>/respond", views.ClientResponseView.as_view()),
    path("c/<str:token>/pin-comments", views.ClientPinView.as_view()),
    path("c/<str:token>/photos", views.ClientUploadView.as_view()),
    path("c/<str:token>/todos/<uuid:id>", views.ClientTodoView.as_view()),
    path("c/<str:token>/media/<uuid:id>/<slug:variant>", views.ClientMediaView.as_view()),
    # `path` also matches a mistyped link, which must get the same 404 page as a disabled one.
    path("c/<path:token>", views.ClientPageView.as_view()),
]
