from tests.route_case import build_collection_cases
from tests.site_queries.factories import SiteQueryFactory


def build_cases(project):
    body = {"projectId": project.id, "question": "Sill height?", "neededBy": "2025-01-10"}
    return build_collection_cases("queries", SiteQueryFactory(project=project), body)
