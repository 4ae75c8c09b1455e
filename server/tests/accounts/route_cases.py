from tests.route_case import Access, RouteCase


def build_cases(project):
    return [
        RouteCase("POST /auth/accounts", Access.PUBLIC),
        RouteCase("POST /auth/session", Access.PUBLIC),
        RouteCase("POST /auth/sign-out", Access.ACCOUNT),
    ]
