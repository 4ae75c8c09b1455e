from datetime import timedelta

import pytest

from plinth.projects.models import Project
from tests.drawings.factories import RevisionFactory
from tests.extra_work.factories import ExtraWorkFactory
from tests.factories import ProjectFactory, VisitFactory
from tests.fees.factories import FeeStageFactory, PaymentFactory
from tests.overview.clock import MIDNIGHT, NOW, get_past_date, get_past_time
from tests.specs.factories import SpecFactory
from tests.stages.factories import StageFactory
from tests.uploads import upload_photo

SECTIONS = ["waitingOnClients", "recentVisits", "unvisitedSites", "fees", "changedProjects"]


def get_columns(client, section, *names):
    return [tuple(row[name] for name in names) for row in client.get("/overview").json()[section]["rows"]]


def build_sent_fields(days):
    return {"approval_status": "sent", "sent_at": get_past_time(days=days)}


def test_empty_studio_has_no_projects_or_rows(owner_client):
    assert owner_client.get("/overview").json() == {
        "today": "2027-01-10",
        "projectCount": 0,
        "overdueAmount": "0.00",
        **{section: {"count": 0, "rows": []} for section in SECTIONS},
    }


def test_waiting_items_of_every_type_are_oldest_first(owner_client, project):
    SpecFactory(project=project, code="VN-02", title="Rosewood veneer", **build_sent_fields(4))
    ExtraWorkFactory(project=project, description="Pantry shelving", **build_sent_fields(1))
    RevisionFactory(drawing__project=project, **build_sent_fields(2))
    StageFactory(project=project, title="Joinery", **build_sent_fields(9))

    assert get_columns(owner_client, "waitingOnClients", "type", "title", "ageDays") == [
        ("stage", "Joinery", 9),
        ("spec", "VN-02 Rosewood veneer", 4),
        ("revision", "A-101 Ground floor plan · Rev A", 2),
        ("extra_work", "Pantry shelving", 1),
    ]


@pytest.mark.parametrize("status", ["draft", "approved", "change_requested", "superseded"])
def test_only_a_sent_item_is_waiting(owner_client, project, status):
    SpecFactory(project=project, approval_status=status, sent_at=NOW)

    assert owner_client.get("/overview").json()["waitingOnClients"]["count"] == 0


def test_revision_row_has_what_opens_its_drawing(owner_client, project):
    revision = RevisionFactory(drawing__project=project, **build_sent_fields(1))

    rows = get_columns(owner_client, "waitingOnClients", "id", "drawingId", "projectId", "thumbnailUrl")

    thumbnail_url = f"/media/{revision.media_id}/thumbnail"
    assert rows == [(str(revision.id), str(revision.drawing_id), str(project.id), thumbnail_url)]


def test_age_changes_at_midnight_in_the_studios_time_zone(owner_client, project):
    for sent_at in (MIDNIGHT - timedelta(seconds=1), MIDNIGHT):
        SpecFactory(project=project, approval_status="sent", sent_at=sent_at)

    assert get_columns(owner_client, "waitingOnClients", "ageDays") == [(1,), (0,)]


def test_recent_visits_cover_30_days_newest_first(owner_client, project):
    for days in (29, 0, 30):
        VisitFactory(project=project, date=get_past_date(days))

    assert get_columns(owner_client, "recentVisits", "ageDays") == [(0,), (29,)]


def test_section_counts_the_rows_beyond_its_first_five(owner_client, project):
    VisitFactory.create_batch(7, project=project)

    section = owner_client.get("/overview").json()["recentVisits"]

    assert (section["count"], len(section["rows"])) == (7, 5)


def test_visit_and_its_project_show_the_first_photo(owner_client, project):
    visit = VisitFactory(project=project)
    photos = [upload_photo(owner_client, "visit", visit).json() for _ in range(2)]

    for section in ("recentVisits", "changedProjects"):
        assert get_columns(owner_client, section, "thumbnailUrl") == [(photos[0]["thumbnailUrl"],)]


@pytest.mark.parametrize(("days", "expected_rows"), [(13, []), (14, [("2026-12-27", 14)])])
def test_site_is_unvisited_from_14_days_after_its_last_visit(owner_client, project, days, expected_rows):
    VisitFactory(project=project, date=get_past_date(40))
    VisitFactory(project=project, date=get_past_date(days))

    assert get_columns(owner_client, "unvisitedSites", "date", "ageDays") == expected_rows


def test_site_without_a_visit_is_aged_from_its_creation(owner_client, studio):
    ProjectFactory(studio=studio, created_at=get_past_time(days=3))

    assert get_columns(owner_client, "unvisitedSites", "date", "ageDays") == [(None, 3)]


def test_fee_of_10000_with_4000_paid_and_due_yesterday_is_overdue_by_6000(owner_client, project):
    fee_stage = FeeStageFactory(project=project, amount=10_000, due_date=get_past_date(1))
    PaymentFactory(fee_stage=fee_stage, amount=4_000)

    assert get_columns(owner_client, "fees", "balance", "isOverdue", "ageDays") == [("6000.00", True, 1)]
    assert owner_client.get("/overview").json()["overdueAmount"] == "6000.00"


def test_fee_due_today_or_later_is_listed_but_not_overdue(owner_client, project):
    for days in (-5, 0):
        FeeStageFactory(project=project, due_date=get_past_date(days))

    assert get_columns(owner_client, "fees", "isOverdue", "ageDays") == [(False, 0), (False, -5)]
    assert owner_client.get("/overview").json()["overdueAmount"] == "0.00"


def test_paid_fee_is_not_listed(owner_client, project):
    PaymentFactory(fee_stage__project=project, fee_stage__amount=500, amount=500)

    assert get_columns(owner_client, "fees", "id") == []


def test_teammate_gets_no_fee_data_after_the_owners_request(owner_client, teammate_client, project):
    FeeStageFactory(project=project)
    owner_client.get("/overview")

    overview = teammate_client.get("/overview").json()

    assert (overview["fees"], overview["overdueAmount"]) == (None, None)


def test_changed_projects_are_newest_first(owner_client, studio):
    for days in (5, 2):
        project = ProjectFactory(studio=studio)
        Project.objects.filter(id=project.id).update(updated_at=get_past_time(days=days))

    assert get_columns(owner_client, "changedProjects", "ageDays") == [(2,), (5,)]


def test_archived_project_is_counted_but_in_no_section(owner_client, studio):
    project = ProjectFactory(studio=studio, status="archived")
    SpecFactory(project=project, **build_sent_fields(1))
    VisitFactory(project=project, date=get_past_date(20))
    FeeStageFactory(project=project, due_date=get_past_date(1))

    overview = owner_client.get("/overview").json()

    assert (overview["projectCount"], overview["overdueAmount"]) == (1, "0.00")
    assert [overview[section]["count"] for section in SECTIONS] == [0] * len(SECTIONS)
