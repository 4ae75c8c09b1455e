from plinth.exports.services import start_export
from plinth.studios.models import Member
from tests.route_case import Access, RouteCase


def build_cases(project):
    export = start_export(project.studio.members.get(role=Member.Role.OWNER), project)
    return [
        RouteCase("GET /exports", Access.OWNER, other_studio_status=200),
        RouteCase("POST /exports", Access.OWNER, body={"projectId": project.id}),
        RouteCase("GET /exports/{id}", Access.OWNER, export.id),
        RouteCase("GET /exports/{id}/download", Access.OWNER, export.id),
    ]
