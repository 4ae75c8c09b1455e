from django.urls import path

from plinth.accounts import account_views, views, web_views

urlpatterns = [
    path("auth/providers", views.ProvidersView.as_view()),
    path("auth/nonce", views.NonceView.as_view()),
    path("auth/passkey-options", views.PasskeySignInOptionsView.as_view()),
    path("auth/accounts", views.SignUpView.as_view()),
    path("auth/session", views.SignInView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("auth/reset-code", views.ResetCodeView.as_view()),
    path("auth/reset-password", views.PasswordResetView.as_view()),
    path("account/sign-in-methods", account_views.SignInMethodsView.as_view()),
    path("account/password", account_views.PasswordView.as_view()),
    path("account/identities", account_views.IdentitiesView.as_view()),
    path("account/identities/<uuid:id>", account_views.IdentityView.as_view()),
    path("account/passkey-options", account_views.PasskeyRegistrationOptionsView.as_view()),
    path("account/passkeys", account_views.PasskeysView.as_view()),
    path("account/passkeys/<uuid:id>", account_views.PasskeyView.as_view()),
    path("account/sessions", account_views.SessionsView.as_view()),
    path("account/sessions/<uuid:id>", account_views.SessionView.as_view()),
    path("account/delete", account_views.AccountDeletionView.as_view()),
    path("delete-account", web_views.DeletionPageView.as_view()),
    path(".well-known/apple-app-site-association", web_views.AppleAssociationView.as_view()),
    path(".well-known/assetlinks.json", web_views.AndroidAssociationView.as_view()),
]
