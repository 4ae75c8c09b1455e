from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine
from django.db import connection
from django.test.utils import CaptureQueriesContext

from plinth.client_page.templatetags.client_page import format_money
from tests.client_page.link import mark_sent
from tests.drawings.factories import PinCommentFactory, RevisionFactory
from tests.extra_work.factories import ExtraWorkFactory
from tests.factories import VisitFactory
from tests.specs.factories import SpecFactory
from tests.stages.factories import StageFactory, TodoFactory
from tests.uploads import upload_photo


def test_page_shows_a_verified_visit(link, project):
    VisitFactory(project=project, note="Slab cast.", verified=True)

    html = link.get_page().text

    assert "Slab cast." in html
    assert "Verified on site" in html


def test_unverified_visit_has_no_badge(link, project):
    VisitFactory(project=project)

    assert "Verified on site" not in link.get_page().text


def test_visits_are_paged_newest_first(link, project):
    for day in range(8):
        VisitFactory(project=project, date=date(2026, 1, 1) + timedelta(day), note=str(day))

    first_page = link.get_data()
    second_page = link.get_data(visitPage=first_page["nextVisitPage"])

    assert "".join(visit["note"] for visit in first_page["visits"] + second_page["visits"]) == "76543210"
    assert second_page["nextVisitPage"] is None


def test_cover_is_a_served_crop_of_the_latest_visit_photo(link, project, owner_client):
    upload_photo(owner_client, "visit", VisitFactory(project=project))

    assert link.client.get(link.get_data()["coverUrl"]).headers["Content-Type"] == "image/webp"


def test_pending_items_of_every_type_are_listed_oldest_first(link, project, extra_work, revision):
    mark_sent(StageFactory(project=project))
    mark_sent(SpecFactory(project=project))

    item_types = [item["itemType"] for item in link.get_data()["pendingItems"]]

    assert item_types == ["extra_work", "revision", "stage", "spec"]


def test_page_names_the_current_stage(link, project):
    StageFactory(project=project, order=0, approval_status="approved")
    StageFactory(project=project, order=1, title="Joinery", end_date=date(2020, 2, 28))

    assert "Stage 2 of 2 · Joinery, until 28 February 2020" in link.get_page().text


@pytest.mark.parametrize(("field_name", "preposition"), [("start_date", "from"), ("end_date", "until")])
def test_stage_with_one_date_shows_it(link, project, field_name, preposition):
    StageFactory(project=project, **{field_name: date(2020, 2, 3)})

    assert f'"date-range">{preposition} 3 February 2020<' in link.get_page().text


def test_visit_omits_the_photo_of_another_record_type_with_its_id(link, project, owner_client):
    visit = VisitFactory(project=project)
    upload_photo(owner_client, "spec", SpecFactory(id=visit.id, project=project))

    assert link.get_data()["visits"][0]["photos"] == []


def test_users_text_is_escaped(link, project, studio):
    studio.name = '"><b>Studio'
    studio.save()
    VisitFactory(project=project, note="<b>bold</b>")
    StageFactory(project=project, area="<b>Hall")
    link.respond(mark_sent(SpecFactory(project=project, title="<b>Oak")), responderName="<b>Asha")

    assert "<b>" not in link.get_page().text


def test_link_preview_has_a_title_and_a_description(link):
    html = link.get_page().text

    assert '<meta property="og:title" content="Baner Residence · Northlight Design">' in html
    assert '<meta property="og:description" content="Follow Baner Residence' in html


@pytest.mark.parametrize(("plan", "expected_status"), [("pro", 200), ("solo", 404)])
def test_logo_needs_a_plan_with_branding(link, studio, owner_client, set_plan, plan, expected_status):
    logo_id = upload_photo(owner_client, "studio", studio).json()["id"]
    studio.refresh_from_db()
    set_plan(plan)

    assert link.get_media(logo_id).status_code == expected_status
    assert (logo_id in link.get_page().text) == (expected_status == 200)


def test_link_to_an_old_revision_opens_it_without_actions(link, revision):
    newer_revision = mark_sent(RevisionFactory(drawing=revision.drawing))

    html = link.get_page(item=f"revision:{revision.id}").text

    assert "Revision A" in html
    assert f'href="?item=revision:{newer_revision.id}">Open revision B' in html
    assert 'data-action="approve"' not in html


@pytest.mark.parametrize("reference", ["spec", "spec:1", "snag:7d5f0c0e-0000-4000-8000-000000000000", "\0:"])
def test_malformed_item_link_opens_the_home_page(link, reference):
    assert "pendingItems" in link.get_data(item=reference)


def test_past_decision_shows_its_snapshot_after_the_item_changes(link, extra_work, owner_client):
    link.respond(extra_work, decision="change", comment="Too costly")
    owner_client.patch(f"/extra-work/{extra_work.id}", {"cost": "9000.00"})

    html = link.get_page().text

    assert "₹18,500" in html
    assert "9,000" not in html
    assert "Names are self-declared" in html


def test_decision_entered_by_the_studio_is_labelled(link, extra_work, owner, owner_client):
    body = {"itemVersion": 1, "decision": "approve", "responderName": "Asha", "channel": "whatsapp"}
    owner_client.post(f"/extra-work/{extra_work.id}/record-decision", body)

    assert f"Entered by {owner.name} at the studio" in link.get_page().text


def test_times_are_in_the_studios_time_zone(link, extra_work):
    with time_machine.travel(datetime(2026, 1, 9, 19, 0, tzinfo=UTC)):
        link.respond(extra_work)

    assert "10 January 2026, 12:30" in link.get_page().text


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [
        ("125000.00", "INR", "₹1,25,000"),
        ("125000.50", "INR", "₹1,25,000.50"),
        ("125000.00", "USD", "$125,000"),
    ],
)
def test_money_has_the_grouping_of_its_currency(amount, currency, expected):
    assert format_money(amount, currency) == expected


def test_page_is_compressed(link):
    response = link.client.get(link.path, headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


def count_queries(link, **query):
    with CaptureQueriesContext(connection) as queries:
        link.get_page(**query)
    return len(queries)


def test_query_count_does_not_grow_with_rows(link, project, revision):
    def add_rows():
        VisitFactory(project=project)
        PinCommentFactory(revision=revision)
        TodoFactory(stage=mark_sent(StageFactory(project=project)))
        mark_sent(RevisionFactory(drawing__project=project))
        mark_sent(ExtraWorkFactory(project=project))
        link.respond(mark_sent(SpecFactory(project=project)))

    add_rows()
    expected_counts = [count_queries(link), count_queries(link, item=f"revision:{revision.id}")]
    add_rows()

    assert [count_queries(link), count_queries(link, item=f"revision:{revision.id}")] == expected_counts
