from tests.drawings.factories import DrawingFactory, PinCommentFactory, RevisionFactory
from tests.route_case import RouteCase, build_collection_cases


def build_cases(project):
    drawing = DrawingFactory(project=project)
    revision = RevisionFactory(drawing=drawing)
    comment = PinCommentFactory(revision=revision)
    revision.register_entries.create(project=project, recipient="Ramesh", issued_on="2025-01-10")
    revision_body = {"drawingId": drawing.id, "mediaId": revision.media_id}
    actions = ["send", "revise", "record-decision", "release"]
    return [
        *build_collection_cases("drawings", drawing, {"projectId": project.id, "title": "Section"}),
        *build_collection_cases("revisions", revision, revision_body, actions),
        RouteCase("GET /pin-comments", other_studio_status=200),
        RouteCase("GET /pin-comments/{id}", record_id=comment.id),
        RouteCase("PATCH /pin-comments/{id}", record_id=comment.id),
        RouteCase("GET /register-entries", other_studio_status=200),
    ]
