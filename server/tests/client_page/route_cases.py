from tests.route_case import Access, RouteCase


def build_cases(project):
    routes = [
        "GET /c/{token}",
        "GET /c/{token}/media/{id}/{variant}",
        "POST /c/{token}/respond",
        "POST /c/{token}/pin-comments",
        "POST /c/{token}/photos",
        "POST /c/{token}/todos/{id}",
    ]
    return [RouteCase(route, Access.PUBLIC) for route in routes]
