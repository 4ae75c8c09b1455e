from django.urls import path

from plinth.accounts.views import SignInView, SignOutView, SignUpView

urlpatterns = [
    path("auth/accounts", SignUpView.as_view()),
    path("auth/session", SignInView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
]
