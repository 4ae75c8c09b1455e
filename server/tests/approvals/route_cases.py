from tests.route_case import RouteCase


def build_cases(project):
    return [RouteCase("GET /decisions", other_studio_status=200)]
