from tests.factories import MemberFactory
from tests.route_case import Access, RouteCase


def build_cases(project):
    teammate = MemberFactory(studio=project.studio)
    return [
        RouteCase("GET /me", Access.ACCOUNT),
        RouteCase("POST /studio", Access.ACCOUNT),
        RouteCase("POST /studio/join", Access.ACCOUNT),
        RouteCase("PATCH /studio", Access.OWNER, other_studio_status=200),
        RouteCase("DELETE /studio/logo", Access.OWNER, other_studio_status=200),
        RouteCase("GET /members", Access.OWNER, other_studio_status=200),
        RouteCase("POST /members", Access.OWNER, body={"email": "new@example.com"}, other_studio_status=201),
        RouteCase("DELETE /members/{id}", Access.OWNER, teammate.id),
        RouteCase("POST /members/{id}/resend-invite", Access.OWNER, teammate.id),
        RouteCase("POST /members/{id}/transfer-ownership", Access.OWNER, teammate.id),
    ]
