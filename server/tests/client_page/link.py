from django.utils import timezone

from plinth.approvals.models import ApprovalStatus
from tests.api_client import ApiClient
from tests.uploads import create_upload


def mark_sent(item):
    item.approval_status = ApprovalStatus.SENT
    item.sent_at = timezone.now()
    item.save()
    return item


class ClientLink:
    """The requests of a client who has the link of `project`."""

    def __init__(self, project):
        self.path = f"/c/{project.client_token}"
        self.client = ApiClient()

    def get_page(self, **query):
        return self.client.get(self.path, query)

    def get_data(self, **query):
        return self.client.get(self.path, query, headers={"Accept": "application/json"}).json()

    def get_media(self, media_id, variant="thumbnail"):
        return self.client.get(f"{self.path}/media/{media_id}/{variant}")

    def post(self, route, body, body_format="json"):
        return self.client.post(f"{self.path}/{route}", {"responderName": "Asha", **body}, format=body_format)

    def respond(self, item, **fields):
        body = {"itemType": item.item_type, "itemId": item.id, "itemVersion": item.item_version}
        return self.post("respond", {**body, "decision": "approve", **fields})

    def add_pin(self, revision, **fields):
        body = {"revisionId": revision.id, "pageIndex": 0, "x": 0.25, "y": 0.1, "text": "Wider door?"}
        return self.post("pin-comments", {**body, **fields}, "multipart" if "file" in fields else "json")

    def add_photo(self, item_type, record, **fields):
        body = {"itemType": item_type, "itemId": record.id, "file": create_upload(), **fields}
        return self.post("photos", body, "multipart")

    def set_todo_done(self, todo, is_done=True):
        return self.post(f"todos/{todo.id}", {"done": is_done})
