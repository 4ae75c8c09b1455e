from uuid import uuid4

from tests.route_case import Access, RouteCase

PUBLIC_ROUTES = [
    "GET /auth/providers",
    "POST /auth/nonce",
    "POST /auth/passkey-options",
    "POST /auth/accounts",
    "POST /auth/session",
    "POST /auth/reset-code",
    "POST /auth/reset-password",
    "GET /delete-account",
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
]
ACCOUNT_ROUTES = [
    "POST /auth/sign-out",
    "GET /account/sign-in-methods",
    "POST /account/password",
    "POST /account/identities",
    "DELETE /account/identities/{id}",
    "POST /account/passkey-options",
    "POST /account/passkeys",
    "DELETE /account/passkeys/{id}",
    "GET /account/sessions",
    "DELETE /account/sessions/{id}",
    "POST /account/delete",
]


def build_cases(project):
    return [
        *(RouteCase(route, Access.PUBLIC) for route in PUBLIC_ROUTES),
        *(RouteCase(route, Access.ACCOUNT, uuid4()) for route in ACCOUNT_ROUTES),
    ]
