import pytest

from plinth.stages.models import ClientTodo
from tests.approvals.decisions import get_status, post_action, record_decision
from tests.stages.factories import StageFactory, TodoFactory


@pytest.fixture
def stage(project):
    return StageFactory(project=project, start_date="2025-03-10", end_date="2025-03-20")


def create_stage(client, project, title, **body):
    return client.post("/stages", {"projectId": project.id, "title": title, **body})


def list_titles(client):
    return [stage["title"] for stage in client.get("/stages").json()["results"]]


def test_new_stage_without_an_order_goes_last(owner_client, project):
    create_stage(owner_client, project, "Civil work", order=7)

    assert create_stage(owner_client, project, "Painting").json()["order"] == 8


def test_patching_the_order_moves_a_stage(owner_client, project, stage):
    painting = create_stage(owner_client, project, "Painting").json()

    owner_client.patch(f"/stages/{painting['id']}", {"order": -1})

    assert list_titles(owner_client) == ["Painting", "Flooring"]


def test_signed_off_stage_can_be_moved(owner_client, stage):
    record_decision(owner_client, stage)

    body = owner_client.patch(f"/stages/{stage.id}", {"order": 5}).json()

    assert (body["order"], body["status"]) == (5, "signed_off")


def test_end_date_before_the_start_date_is_refused(owner_client, project):
    response = create_stage(owner_client, project, "Painting", startDate="2025-03-10", endDate="2025-03-09")

    assert response.json()["fieldErrors"] == {"endDate": ["end_before_start"]}


def test_start_date_after_the_stored_end_date_is_refused(owner_client, stage):
    response = owner_client.patch(f"/stages/{stage.id}", {"startDate": "2025-03-21"})

    assert response.json()["fieldErrors"] == {"endDate": ["end_before_start"]}


def test_status_follows_start_and_sign_off(owner_client, stage):
    responses = [
        owner_client.get(f"/stages/{stage.id}"),
        post_action(owner_client, stage, "start"),
        post_action(owner_client, stage, "send"),
        record_decision(owner_client, stage),
    ]

    statuses = [response.json()["status"] for response in responses]
    assert statuses == ["planned", "in_progress", "awaiting_signoff", "signed_off"]


def test_withdrawn_sign_off_request_leaves_the_stage_in_progress(owner_client, stage):
    post_action(owner_client, stage, "send")

    assert post_action(owner_client, stage, "revise").json()["status"] == "in_progress"


def test_todo_takes_the_project_of_its_stage(teammate_client, project, stage):
    todo = teammate_client.post("/todos", {"stageId": stage.id, "text": "Choose tiles"}).json()

    assert (todo["projectId"], todo["done"]) == (str(project.id), False)


def test_todo_cannot_move_to_another_stage(owner_client, stage):
    todo = TodoFactory(stage=stage)

    body = owner_client.patch(f"/todos/{todo.id}", {"stageId": StageFactory().id, "done": True}).json()

    assert (body["stageId"], body["done"]) == (str(stage.id), True)


def test_new_todo_leaves_the_sign_off_request_open(owner_client, stage):
    post_action(owner_client, stage, "send")

    owner_client.post("/todos", {"stageId": stage.id, "text": "Choose tiles"})

    assert get_status(stage) == "sent"


def test_deleting_a_stage_deletes_its_todos(owner_client, stage):
    TodoFactory(stage=stage)

    owner_client.delete(f"/stages/{stage.id}")

    assert not ClientTodo.objects.exists()


@pytest.mark.parametrize("resource", ["stages", "todos"])
def test_list_takes_two_queries(owner_client, project, resource, django_assert_num_queries):
    TodoFactory.create_batch(3, stage__project=project)

    with django_assert_num_queries(2):
        assert len(owner_client.get(f"/{resource}?projectId={project.id}").json()["results"]) == 3
