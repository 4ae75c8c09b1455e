from datetime import timedelta

import pytest

from tests.factories import ProjectFactory, VisitFactory
from tests.uploads import upload_photo


@pytest.fixture
def owner_visit(project, owner):
    return VisitFactory(project=project, author=owner)


@pytest.fixture
def teammate_visit(project, teammate):
    return VisitFactory(project=project, author=teammate)


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_teammate_cannot_change_the_visit_of_another_member(teammate_client, owner_visit, method):
    response = getattr(teammate_client, method)(f"/visits/{owner_visit.id}", {"note": "Changed"})

    assert (response.status_code, response.json()["code"]) == (403, "author_or_owner_only")


def test_teammate_cannot_add_a_photo_to_the_visit_of_another_member(teammate_client, owner_visit):
    assert upload_photo(teammate_client, "visit", owner_visit).json()["code"] == "author_or_owner_only"


@pytest.mark.parametrize("method", ["patch", "delete"])
@pytest.mark.parametrize("client_name", ["teammate_client", "owner_client"])
def test_author_and_owner_can_change_a_visit(request, teammate_visit, client_name, method):
    client = request.getfixturevalue(client_name)

    assert getattr(client, method)(f"/visits/{teammate_visit.id}", {"note": "Changed"}).status_code == 200


def test_visit_of_an_archived_project_can_be_hidden(owner_client, project, owner_visit):
    owner_client.post(f"/projects/{project.id}/archive")

    response = owner_client.patch(f"/visits/{owner_visit.id}", {"showToClient": False})

    assert response.json()["showToClient"] is False


def test_read_only_author_can_hide_a_visit(teammate_client, teammate_visit, set_plan):
    set_plan("free")

    response = teammate_client.patch(f"/visits/{teammate_visit.id}", {"showToClient": False})

    assert response.json()["showToClient"] is False


@pytest.mark.parametrize("body", [{"showToClient": True}, {"showToClient": False, "note": "Changed"}])
def test_archived_project_permits_no_other_visit_edit(owner_client, project, owner_visit, body):
    owner_client.post(f"/projects/{project.id}/archive")

    assert owner_client.patch(f"/visits/{owner_visit.id}", body).json()["code"] == "project_archived"


def test_hidden_visit_gives_no_cover_photo(owner_client, project):
    upload_photo(owner_client, "visit", VisitFactory(project=project, show_to_client=False))

    assert owner_client.get(f"/projects/{project.id}").json()["coverUrl"] is None


def test_future_date_is_refused(owner_client, studio, project):
    body = {"projectId": project.id, "date": studio.get_today() + timedelta(days=2)}

    assert owner_client.post("/visits", body).json()["fieldErrors"] == {"date": ["date_in_future"]}


def test_edit_cannot_move_a_visit_to_another_project(owner_client, project, owner_visit):
    response = owner_client.patch(f"/visits/{owner_visit.id}", {"projectId": ProjectFactory().id})

    assert response.json()["projectId"] == str(project.id)


def test_list_is_filtered_by_project(owner_client, studio, project, owner_visit):
    VisitFactory(project=ProjectFactory(studio=studio))

    visits = owner_client.get("/visits", {"projectId": project.id}).json()["results"]

    assert [visit["id"] for visit in visits] == [str(owner_visit.id)]
