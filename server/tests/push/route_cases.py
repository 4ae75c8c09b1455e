from tests.route_case import RouteCase


def build_cases(project):
    body = {"platform": "ios", "token": "ab12", "alertsOn": True}
    return [
        RouteCase("GET /device", other_studio_status=200),
        RouteCase("PUT /device", body=body, other_studio_status=200),
        RouteCase("DELETE /device", other_studio_status=200),
    ]
