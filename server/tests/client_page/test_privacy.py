import logging

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from uvicorn.logging import AccessFormatter

from plinth.fees.models import FeeStage
from plinth.site_queries.models import SiteQuery
from plinth.snags.models import Snag
from tests.client_page.link import ClientLink, mark_sent
from tests.drawings.factories import DrawingFactory, PinCommentFactory, RevisionFactory
from tests.drawings.uploads import upload_revision
from tests.extra_work.factories import ExtraWorkFactory
from tests.factories import PIN, ProjectFactory, VisitFactory
from tests.specs.factories import SpecFactory
from tests.uploads import upload_photo

SECRET = "SECRET"


@pytest.fixture
def hidden_records(project, revision):
    """The records that a client must not see, by media parent type."""
    draft_revision = RevisionFactory(drawing=revision.drawing, note=SECRET)
    return {
        "visit": VisitFactory(project=project, note=SECRET, show_to_client=False),
        "spec": SpecFactory(project=project, title=SECRET),
        "extra": ExtraWorkFactory(project=project, description=SECRET),
        "revision": draft_revision,
        "drawing_comment": PinCommentFactory(revision=draft_revision, text=SECRET),
        "snag": Snag.objects.create(project=project, number=1, title=SECRET),
        "query": SiteQuery.objects.create(project=project, question=SECRET, needed_by="2026-01-01"),
    }


def test_html_and_json_expose_nothing_hidden(link, project, revision, hidden_records, owner, owner_client):
    project.client_whatsapp = "+919876543210"
    project.save()
    visit = VisitFactory(project=project, lat=18.5591, lng=73.7869, verified=True)
    fee = FeeStage.objects.create(project=project, title=SECRET, amount="765432.10", due_date="2026-01-01")
    other_visit = VisitFactory(project=ProjectFactory(studio=project.studio), note=SECRET)
    photo_ids = [upload_photo(owner_client, *entry).json()["id"] for entry in hidden_records.items()]
    records = [*hidden_records.values(), fee, other_visit]
    link_types = ["visit", "spec", "extra_work", "revision", "snag"]
    references = [f"{link_type}:{record.id}" for link_type in link_types for record in records]

    visible_references = ["", f"revision:{revision.id}", f"visit:{visit.id}"]
    content = "".join(
        # The language link repeats the requested reference.
        link.get_page(item=reference).text.replace(reference.replace(":", "%3A") or "\0", "")
        + str(link.get_data(item=reference))
        for reference in visible_references + references
    )

    secrets = [SECRET, "765432", "7,65,432", "9876543210", owner.email, visit.lat, visit.lng, *PIN.values()]
    hidden_values = [str(value) for value in [*secrets, *photo_ids, *(record.id for record in records)]]
    assert visit.note in content
    assert [value for value in hidden_values if value in content] == []


def test_photos_of_hidden_records_are_not_served(link, hidden_records, owner_client):
    photo_ids = {
        name: upload_photo(owner_client, name, record).json()["id"] for name, record in hidden_records.items()
    }

    statuses = {name: link.get_media(photo_id).status_code for name, photo_id in photo_ids.items()}

    assert statuses == dict.fromkeys(hidden_records, 404)


def test_photo_of_another_project_is_not_served(link, studio, owner_client):
    other_project = ProjectFactory(studio=studio)
    photo_id = upload_photo(owner_client, "visit", VisitFactory(project=other_project)).json()["id"]

    assert ClientLink(other_project).get_media(photo_id).status_code == 200
    assert link.get_media(photo_id).status_code == 404


def test_photo_is_never_served_as_uploaded(link, project, owner_client):
    photo_id = upload_photo(owner_client, "visit", VisitFactory(project=project)).json()["id"]

    assert link.get_media(photo_id, "original").status_code == 404


def test_drawing_pages_are_served_only_after_sending(link, project, owner_client):
    revision_id = upload_revision(owner_client, DrawingFactory(project=project))["id"]
    revision = project.revision_set.get(id=revision_id)

    assert link.get_media(revision.media_id, "page-0-zoom").status_code == 404
    mark_sent(revision)
    assert link.get_media(revision.media_id, "page-0-zoom").status_code == 200


def test_withdrawn_item_serves_only_the_photos_of_its_decisions(link, project, owner_client):
    spec = SpecFactory(project=project)
    decided_photo_id = upload_photo(owner_client, "spec", spec).json()["id"]
    spec.refresh_from_db()
    link.respond(mark_sent(spec), decision="change", comment="Darker")
    owner_client.delete(f"/media/{decided_photo_id}")
    draft_photo_id = upload_photo(owner_client, "spec", spec).json()["id"]

    assert link.get_media(decided_photo_id).status_code == 200
    assert link.get_media(draft_photo_id).status_code == 404


@pytest.mark.parametrize("action", ["regenerate-link", "disable-link"])
def test_ended_link_gives_the_same_404_as_an_unknown_one(link, project, owner_client, action):
    owner_client.post(f"/projects/{project.id}/{action}")

    response = link.get_page()

    assert response.status_code == 404
    assert "This page is not available" in response.text
    assert {link.client.get(f"/c/{token}").text for token in ("x" * 32, "a.b/", "%00")} == {response.text}


def test_ended_link_reaches_no_media_and_no_write(link, project, extra_work, owner_client):
    photo_id = upload_photo(owner_client, "visit", VisitFactory(project=project)).json()["id"]
    owner_client.post(f"/projects/{project.id}/regenerate-link")

    assert [link.get_media(photo_id).status_code, link.respond(extra_work).status_code] == [404, 404]


def test_page_forbids_indexing_referrers_and_other_origins(link):
    headers = link.get_page().headers

    assert headers["X-Robots-Tag"] == "noindex, nofollow"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["Content-Security-Policy"].startswith("default-src 'none'; script-src 'self';")


def test_get_writes_nothing(link, revision):
    with CaptureQueriesContext(connection) as queries:
        link.get_page(lang="hi")
        link.get_page(item=f"revision:{revision.id}")

    assert {query["sql"].split()[0] for query in queries} == {"SELECT"}


def test_django_log_has_no_token(link, project, caplog):
    link.post("respond", {})

    assert "/c/[token]/respond" in caplog.text
    assert project.client_token not in caplog.text


def test_uvicorn_access_log_has_no_token(caplog):
    arguments = ("127.0.0.1:5000", "GET", "/c/abc123?lang=hi", "1.1", 200)
    logging.getLogger("uvicorn.access").warning('%s - "%s %s HTTP/%s" %d', *arguments)

    line = AccessFormatter("%(request_line)s", use_colors=False).format(caplog.records[0])

    assert line == "GET /c/[token]?lang=hi HTTP/1.1"


def test_gunicorn_access_log_has_no_token(caplog):
    logging.getLogger("gunicorn.access").warning('"%(r)s"', {"r": "GET /c/abc123 HTTP/1.1"})

    assert caplog.messages == ['"GET /c/[token] HTTP/1.1"']
