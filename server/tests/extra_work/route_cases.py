from tests.extra_work.factories import ExtraWorkFactory
from tests.route_case import RouteCase, build_collection_cases


def build_cases(project):
    body = {"projectId": project.id, "description": "Extra socket", "cost": "500"}
    actions = ["send", "revise", "record-decision"]
    return [
        *build_collection_cases("extra-work", ExtraWorkFactory(project=project), body, actions),
        RouteCase("GET /extra-work/summary", body={"projectId": project.id}),
    ]
