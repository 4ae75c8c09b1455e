from tests.notifications.factories import EventFactory
from tests.route_case import RouteCase


def build_cases(project):
    return [
        RouteCase("GET /events", other_studio_status=200),
        RouteCase("GET /events/unread-count", other_studio_status=200),
        RouteCase("POST /events/read-all", other_studio_status=200),
        RouteCase("POST /events/{id}/read", record_id=EventFactory(project=project).id),
    ]
