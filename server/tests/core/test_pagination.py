from datetime import date

import pytest
from django.utils import timezone

from plinth.visits.models import Visit
from tests.factories import VisitFactory


@pytest.fixture
def visit_ids(project):
    """The ids of five visits on one date, in list order."""
    return [str(visit.id) for visit in reversed(VisitFactory.create_batch(5, project=project))]


def fetch_ids(client, url):
    """Return the ids on the page at `url` and on all later pages."""
    ids = []
    while url:
        page = client.get(url).json()
        ids += [row["id"] for row in page["results"]]
        url = page["next"]
    return ids


@pytest.mark.parametrize("page_size", [1, 2, 5])
def test_pages_list_visits_by_date_then_by_creation(owner_client, project, page_size):
    ids = [str(VisitFactory(project=project, date=date(2025, 1, day)).id) for day in (9, 10, 9, 8, 10)]

    assert fetch_ids(owner_client, f"/visits?pageSize={page_size}") == [ids[i] for i in (4, 1, 2, 0, 3)]


def test_rows_created_at_the_same_time_are_each_listed_once(owner_client, visit_ids):
    Visit.objects.update(created_at=timezone.now())

    assert fetch_ids(owner_client, "/visits?pageSize=2") == sorted(visit_ids)


def test_row_created_between_two_pages_repeats_no_row(owner_client, project, visit_ids):
    next_url = owner_client.get("/visits?pageSize=2").json()["next"]

    VisitFactory(project=project)

    assert fetch_ids(owner_client, next_url) == visit_ids[2:]


def test_row_deleted_between_two_pages_skips_no_row(owner_client, visit_ids):
    next_url = owner_client.get("/visits?pageSize=2").json()["next"]

    Visit.objects.filter(id=visit_ids[1]).delete()

    assert fetch_ids(owner_client, next_url) == visit_ids[2:]


def test_full_last_page_has_no_next_link(owner_client, visit_ids):
    assert owner_client.get("/visits?pageSize=5").json()["next"] is None


def test_invalid_cursor_returns_400(owner_client):
    response = owner_client.get("/visits?cursor=cD1hYmM=")

    assert (response.status_code, response.json()["fieldErrors"]) == (400, {"cursor": ["invalid"]})
