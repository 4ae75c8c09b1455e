import pytest

from tests.drawings.factories import RevisionFactory
from tests.factories import ProjectFactory, VisitFactory
from tests.fees.factories import FeeStageFactory
from tests.insights.factories import DecisionFactory
from tests.overview.clock import get_past_date, get_past_time
from tests.projects.test_query_counts import count_queries
from tests.specs.factories import SpecFactory

PATH_BY_SECTION = {
    "waitingOnClients": "/overview/waiting-on-clients",
    "recentVisits": "/overview/recent-visits",
    "unvisitedSites": "/overview/unvisited-sites",
    "fees": "/overview/fees",
    "changedProjects": "/overview/changed-projects",
}


def create_projects(studio, ages_in_days):
    """Each project has rows in every section, and those of one age tie in the sections' order."""
    for days in ages_in_days:
        project = ProjectFactory(studio=studio)
        sent_fields = {"approval_status": "sent", "sent_at": get_past_time(days=days)}
        SpecFactory(project=project, **sent_fields)
        RevisionFactory(drawing__project=project, **sent_fields)
        VisitFactory(project=project, date=get_past_date(days))
        FeeStageFactory(project=project, due_date=get_past_date(days))
        DecisionFactory(project=project)


@pytest.mark.parametrize(("section", "path"), PATH_BY_SECTION.items())
def test_pages_continue_the_overview_and_hold_each_row_once(owner_client, studio, section, path):
    create_projects(studio, [20, 15, 20, 25, 20, 16])
    summary = owner_client.get("/overview").json()[section]

    rows = []
    url = f"{path}?pageSize=2"
    while url:
        page = owner_client.get(url).json()
        rows += page["results"]
        url = page["next"]

    assert rows[:5] == summary["rows"]
    assert len({row["id"] for row in rows}) == len(rows) == summary["count"]


@pytest.mark.parametrize("path", ["/overview", *PATH_BY_SECTION.values(), "/insights"])
def test_query_count_does_not_grow_with_rows(owner_client, studio, path):
    create_projects(studio, [20])
    initial_count = count_queries(owner_client, path)

    create_projects(studio, [15, 16, 17])

    assert count_queries(owner_client, path) == initial_count
