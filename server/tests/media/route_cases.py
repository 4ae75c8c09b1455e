from tests.api_client import create_client
from tests.factories import VisitFactory
from tests.route_case import RouteCase
from tests.uploads import create_upload, upload_photo


def build_cases(project):
    visit = VisitFactory(project=project)
    photo = upload_photo(create_client(visit.author), "visit", visit).json()
    body = {"parentType": "visit", "parentId": visit.id, "file": create_upload()}
    return [
        RouteCase("POST /media", body=body, body_format="multipart"),
        RouteCase("DELETE /media/{id}", record_id=photo["id"]),
        RouteCase("GET /media/{id}/{variant}", path=photo["url"]),
    ]
