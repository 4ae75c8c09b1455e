from datetime import UTC, date, datetime

import pytest

from tests.site_queries.factories import SiteQueryFactory


@pytest.fixture
def path(project):
    return f"/queries/{SiteQueryFactory(project=project, needed_by=date(2025, 1, 9)).id}"


@pytest.mark.parametrize(
    ("now", "is_overdue"),
    [
        pytest.param(datetime(2025, 1, 9, 18, 29, tzinfo=UTC), False, id="23:59 on the day in Kolkata"),
        pytest.param(datetime(2025, 1, 9, 19, 0, tzinfo=UTC), True, id="00:30 on the next day in Kolkata"),
    ],
)
def test_query_is_overdue_by_the_studio_time_zone(owner_client, path, time_machine, now, is_overdue):
    time_machine.move_to(now)

    assert owner_client.get(path).json()["isOverdue"] is is_overdue


def test_answered_query_is_not_overdue(owner_client, path):
    body = owner_client.patch(path, {"answer": "Inwards."}).json()

    assert (body["status"], body["isOverdue"]) == ("answered", False)


def test_answer_records_its_author_and_time(teammate_client, teammate, path, time_machine):
    time_machine.move_to(datetime(2025, 1, 8, 6, 0, tzinfo=UTC), tick=False)

    body = teammate_client.patch(path, {"answer": "Inwards."}).json()

    assert (body["answeredByName"], body["answeredAt"]) == (teammate.name, "2025-01-08T06:00:00Z")


def test_query_created_with_an_answer_records_its_author(owner_client, owner, project):
    body = {"projectId": project.id, "question": "Sill height?", "neededBy": "2025-01-10", "answer": "900 mm"}

    assert owner_client.post("/queries", body).json()["answeredByName"] == owner.name


def test_edit_of_the_question_keeps_the_author_of_the_answer(owner_client, teammate_client, teammate, path):
    teammate_client.patch(path, {"answer": "Inwards."})

    body = owner_client.patch(path, {"question": "Pantry door swing?", "answer": "Inwards."}).json()

    assert body["answeredByName"] == teammate.name


def test_blank_answer_reopens_the_query(owner_client, path):
    owner_client.patch(path, {"answer": "Inwards."})

    body = owner_client.patch(path, {"answer": " \n"}).json()

    assert (body["status"], body["answeredByName"], body["answeredAt"]) == ("open", "", None)
