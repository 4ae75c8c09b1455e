from tests.route_case import Access, RouteCase


def build_cases(project):
    sections = ["waiting-on-clients", "recent-visits", "unvisited-sites", "changed-projects"]
    return [
        RouteCase("GET /overview", other_studio_status=200),
        RouteCase("GET /overview/fees", Access.OWNER, other_studio_status=200),
        *(RouteCase(f"GET /overview/{section}", other_studio_status=200) for section in sections),
    ]
