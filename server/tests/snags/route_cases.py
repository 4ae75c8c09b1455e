from tests.route_case import build_collection_cases
from tests.snags.factories import SnagFactory


def build_cases(project):
    body = {"projectId": project.id, "title": "Loose hinge"}
    return build_collection_cases("snags", SnagFactory(project=project), body, ["fix", "close", "reopen"])
