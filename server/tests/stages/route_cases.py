from tests.route_case import build_collection_cases
from tests.stages.factories import StageFactory, TodoFactory


def build_cases(project):
    stage = StageFactory(project=project)
    actions = ["start", "send", "revise", "record-decision"]
    return [
        *build_collection_cases("stages", stage, {"projectId": project.id, "title": "Painting"}, actions),
        *build_collection_cases("todos", TodoFactory(stage=stage), {"stageId": stage.id, "text": "Pick"}),
    ]
