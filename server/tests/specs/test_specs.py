import pytest

from tests.specs.factories import SpecFactory
from tests.uploads import upload_photo


def test_new_spec_is_a_proposed_draft(owner_client, project):
    body = owner_client.post("/specs", {"projectId": project.id, "title": "Teak veneer"}).json()

    assert (body["status"], body["approvalStatus"], body["sentAt"]) == ("proposed", "draft", None)


def test_sent_spec_stays_proposed(owner_client, project):
    body = owner_client.post(f"/specs/{SpecFactory(project=project).id}/send", {"itemVersion": 1}).json()

    assert (body["status"], body["approvalStatus"]) == ("proposed", "sent")


@pytest.mark.parametrize("field_name", ["code", "title", "description", "location"])
def test_edit_withdraws_a_sent_spec(owner_client, project, field_name):
    spec = SpecFactory(project=project, approval_status="sent")

    body = owner_client.patch(f"/specs/{spec.id}", {field_name: "Changed"}).json()

    assert (body["approvalStatus"], body["itemVersion"]) == ("draft", 2)


def test_new_photo_withdraws_a_sent_spec(owner_client, project):
    spec = SpecFactory(project=project, approval_status="sent")

    upload_photo(owner_client, "spec", spec)

    assert owner_client.get(f"/specs/{spec.id}").json()["approvalStatus"] == "draft"


def test_edit_never_alters_an_approved_spec(owner_client, project):
    path = f"/specs/{SpecFactory(project=project, approval_status='approved').id}"
    approved_spec = owner_client.get(path).json()

    response = owner_client.patch(path, {"title": "Vitrified tile"})

    assert (response.status_code, response.json()["code"]) == (409, "item_locked")
    assert owner_client.get(path).json() == approved_spec


def test_approved_spec_refuses_a_new_photo(owner_client, project):
    spec = SpecFactory(project=project, approval_status="approved")

    assert upload_photo(owner_client, "spec", spec).json()["code"] == "item_locked"
