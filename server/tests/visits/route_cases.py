from tests.factories import VisitFactory
from tests.route_case import build_collection_cases


def build_cases(project):
    body = {"projectId": project.id, "date": "2025-01-10"}
    return build_collection_cases("visits", VisitFactory(project=project), body)
