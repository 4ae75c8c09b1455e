from tests.route_case import RouteCase


def build_cases(project):
    return [RouteCase("GET /insights", other_studio_status=200)]
