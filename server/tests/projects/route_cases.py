from tests.route_case import Access, RouteCase


def build_cases(project):
    actions = ["archive", "restore", "enable-link", "regenerate-link", "disable-link"]
    return [
        RouteCase("GET /projects", other_studio_status=200),
        RouteCase("POST /projects", Access.OWNER, body={"name": "Loft"}, other_studio_status=201),
        RouteCase("GET /projects/{id}", record_id=project.id),
        RouteCase("PATCH /projects/{id}", record_id=project.id),
        RouteCase("DELETE /projects/{id}", Access.OWNER, project.id),
        *(RouteCase(f"POST /projects/{{id}}/{action}", Access.OWNER, project.id) for action in actions),
    ]
