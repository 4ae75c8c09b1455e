from tests.route_case import Access, RouteCase


def build_cases(project):
    return [RouteCase("GET /health", Access.PUBLIC)]
