from tests.route_case import build_collection_cases
from tests.specs.factories import SpecFactory


def build_cases(project):
    body = {"projectId": project.id, "title": "Teak veneer"}
    return build_collection_cases(
        "specs", SpecFactory(project=project), body, ["send", "revise", "record-decision"]
    )
