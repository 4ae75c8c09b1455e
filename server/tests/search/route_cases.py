from tests.route_case import RouteCase


def build_cases(project):
    return [RouteCase("GET /search", body={"q": project.name}, other_studio_status=200)]
