import pytest

from plinth.projects.models import Project
from tests.api_client import create_client
from tests.concurrency import run_concurrently
from tests.factories import ProjectFactory


@pytest.fixture(autouse=True)
def free_plan(set_plan):
    set_plan("free")


@pytest.fixture
def project_over_limit(studio, project):
    return ProjectFactory(studio=studio)


@pytest.mark.parametrize(("plan", "limit"), [("free", 1), ("solo", 5), ("pro", 20), ("studio", 60)])
def test_plan_permits_exactly_its_project_limit(owner_client, studio, set_plan, plan, limit):
    set_plan(plan)
    ProjectFactory.create_batch(limit - 1, studio=studio)

    last_response, refusal = (owner_client.post("/projects", {"name": "Loft"}) for _ in range(2))

    assert (last_response.status_code, refusal.json()["code"]) == (201, "project_limit_reached")
    assert Project.objects.count() == limit


@pytest.mark.django_db(transaction=True)
def test_concurrent_creates_do_not_exceed_the_limit(owner):
    clients = [create_client(owner) for _ in range(5)]

    responses = run_concurrently(
        [lambda client=client: client.post("/projects", {"name": "Loft"}) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [201, 403, 403, 403, 403]


def test_archived_project_does_not_count(owner_client, project):
    owner_client.post(f"/projects/{project.id}/archive")

    assert owner_client.post("/projects", {"name": "Loft"}).status_code == 201


def test_restore_at_the_limit_is_refused(owner_client, studio, project):
    archived_project = ProjectFactory(studio=studio, status="archived")

    response = owner_client.post(f"/projects/{archived_project.id}/restore")

    assert response.json()["code"] == "project_limit_reached"


def test_oldest_project_stays_writable_after_a_downgrade(owner_client, project_over_limit):
    projects = owner_client.get("/projects").json()["results"]

    assert [project["readOnlyReason"] for project in projects] == [None, "project_over_limit"]


def test_project_over_the_limit_refuses_a_new_record(owner_client, project_over_limit):
    response = owner_client.post("/visits", {"projectId": project_over_limit.id, "date": "2025-01-10"})

    assert (response.status_code, response.json()["code"]) == (403, "project_over_limit")


def test_archiving_the_oldest_project_makes_the_next_writable(owner_client, project, project_over_limit):
    owner_client.post(f"/projects/{project.id}/archive")

    assert owner_client.patch(f"/projects/{project_over_limit.id}", {"name": "Loft"}).status_code == 200


@pytest.mark.parametrize("action", ["archive", "disable-link"])
def test_project_over_the_limit_can_be_archived_and_unshared(owner_client, project_over_limit, action):
    assert owner_client.post(f"/projects/{project_over_limit.id}/{action}").status_code == 200


def test_project_over_the_limit_can_be_deleted(owner_client, project_over_limit):
    path = f"/projects/{project_over_limit.id}"

    assert owner_client.delete(path, query_params={"name": project_over_limit.name}).json()["isDeleted"]


def test_teammate_over_the_limit_is_read_only(teammate_client, project):
    response = teammate_client.post("/visits", {"projectId": project.id, "date": "2025-01-10"})

    assert (response.status_code, response.json()["code"]) == (403, "member_over_limit")
