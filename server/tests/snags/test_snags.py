import pytest

from plinth.media.models import Media
from plinth.snags.models import Snag
from tests.api_client import create_client
from tests.concurrency import run_concurrently
from tests.factories import ProjectFactory
from tests.snags.factories import SnagFactory
from tests.uploads import upload_photo


@pytest.fixture
def snag(project):
    return SnagFactory(project=project)


@pytest.fixture
def closed_snag(owner_client, snag):
    upload_photo(owner_client, "snag", snag, side="after")
    return owner_client.post(f"/snags/{snag.id}/close").json()


def create_snag(client, project):
    return client.post("/snags", {"projectId": project.id, "title": "Loose hinge"}).json()


def test_snags_are_numbered_per_project(owner_client, studio, project):
    projects = [project, project, ProjectFactory(studio=studio)]

    assert [create_snag(owner_client, parent)["number"] for parent in projects] == [1, 2, 1]


def test_number_of_a_deleted_snag_is_not_reused(owner_client, project):
    owner_client.delete(f"/snags/{create_snag(owner_client, project)['id']}")

    assert create_snag(owner_client, project)["number"] == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_snags_get_distinct_numbers(owner, project):
    clients = [create_client(owner) for _ in range(5)]

    snags = run_concurrently([lambda client=client: create_snag(client, project) for client in clients])

    assert sorted(snag["number"] for snag in snags) == [1, 2, 3, 4, 5]


@pytest.mark.django_db(transaction=True)
def test_concurrent_edits_of_different_fields_both_survive(owner_client, teammate_client, snag):
    run_concurrently(
        [
            lambda: owner_client.patch(f"/snags/{snag.id}", {"title": "Cracked tile"}),
            lambda: teammate_client.patch(f"/snags/{snag.id}", {"assignee": "Imran"}),
        ]
    )

    snag.refresh_from_db()
    assert (snag.title, snag.assignee) == ("Cracked tile", "Imran")


def test_edit_names_its_author(teammate_client, teammate, snag):
    response = teammate_client.patch(f"/snags/{snag.id}", {"assignee": "Imran"})

    assert response.json()["updatedByName"] == teammate.name


def test_edit_cannot_set_status_or_number(owner_client, snag):
    body = owner_client.patch(f"/snags/{snag.id}", {"status": "closed", "number": 9}).json()

    assert (body["status"], body["number"]) == ("open", 1)


def test_fix_marks_an_open_snag_as_fixed(owner_client, snag):
    assert owner_client.post(f"/snags/{snag.id}/fix").json()["status"] == "fixed"


def test_fix_leaves_a_closed_snag_closed(teammate_client, closed_snag):
    assert teammate_client.post(f"/snags/{closed_snag['id']}/fix").json() == closed_snag


def test_close_snag_without_after_photo_returns_400(owner_client, snag):
    upload_photo(owner_client, "snag", snag, side="before")

    response = owner_client.post(f"/snags/{snag.id}/close")

    assert (response.status_code, response.json()["code"]) == (400, "after_photo_required")
    assert Snag.objects.get().status == "open"


def test_close_records_the_time(closed_snag):
    assert closed_snag["status"] == "closed"
    assert closed_snag["closedAt"] is not None


@pytest.mark.parametrize(("photo_status", "expected_status_code"), [("processing", 200), ("failed", 400)])
def test_close_accepts_an_after_photo_unless_it_failed(
    owner_client, snag, photo_status, expected_status_code
):
    upload_photo(owner_client, "snag", snag, side="after")
    Media.objects.update(status=photo_status)

    assert owner_client.post(f"/snags/{snag.id}/close").status_code == expected_status_code


def test_second_close_keeps_the_first_time(teammate_client, closed_snag):
    assert teammate_client.post(f"/snags/{closed_snag['id']}/close").json() == closed_snag


def test_reopen_clears_the_closing_time(owner_client, closed_snag):
    body = owner_client.post(f"/snags/{closed_snag['id']}/reopen").json()

    assert (body["status"], body["closedAt"]) == ("open", None)


def test_closed_snag_keeps_its_last_after_photo(owner_client, closed_snag):
    response = owner_client.delete(f"/media/{closed_snag['photos'][0]['id']}")

    assert (response.status_code, response.json()["code"]) == (409, "after_photo_required")


def test_after_photo_of_a_closed_snag_can_be_replaced(owner_client, snag, closed_snag):
    upload_photo(owner_client, "snag", snag, side="after")

    assert owner_client.delete(f"/media/{closed_snag['photos'][0]['id']}").status_code == 200
