"""Pin comments, photos and to-dos."""

from uuid import uuid4

import pytest

from plinth.drawings.models import PinComment
from plinth.media.models import Media
from plinth.notifications.models import Event
from tests.client_page.link import mark_sent
from tests.drawings.factories import RevisionFactory
from tests.factories import ProjectFactory, VisitFactory
from tests.specs.factories import SpecFactory
from tests.stages.factories import TodoFactory
from tests.uploads import create_upload


def test_pin_is_saved_at_its_spot_with_one_event(link, revision):
    link.add_pin(revision)

    assert PinComment.objects.values_list("x", "y", "author").get() == (0.25, 0.1, "Asha")
    assert Event.objects.values_list("type", "ref_id").get() == ("comment_added", revision.id)


def test_pins_are_numbered_per_revision(link, revision):
    link.add_pin(revision)
    link.add_pin(revision)
    link.add_pin(mark_sent(RevisionFactory(drawing=revision.drawing)))

    assert list(PinComment.objects.order_by("created_at").values_list("number", flat=True)) == [1, 2, 1]


@pytest.mark.parametrize("fields", [{"pageIndex": 1}, {"x": 1.01}, {"y": -0.01}, {"x": "NaN"}, {"text": " "}])
def test_pin_outside_the_drawing_or_without_text_returns_400(link, revision, fields):
    assert link.add_pin(revision, **fields).json()["fieldErrors"].keys() == fields.keys()


def test_pin_on_a_draft_returns_404(link, project):
    assert link.add_pin(RevisionFactory(drawing__project=project)).status_code == 404


def test_retried_pin_with_a_photo_is_saved_once(link, revision):
    request_id = uuid4()
    for _ in range(2):
        link.add_pin(revision, id=request_id, file=create_upload())

    [comment] = link.get_data(item=f"revision:{revision.id}")["pinComments"]
    assert [photo["clientName"] for photo in comment["photos"]] == ["Asha"]


def test_pin_with_a_refused_photo_is_not_saved(link, revision):
    response = link.add_pin(revision, file=create_upload(b"text"))

    assert (response.json()["code"], PinComment.objects.count()) == ("photo_unsupported", 0)


def test_studios_answer_is_shown(link, revision, owner_client):
    comment_id = link.add_pin(revision).json()["id"]
    owner_client.patch(f"/pin-comments/{comment_id}", {"answer": "Yes, 900 mm."})

    assert "Yes, 900 mm." in link.get_page(item=f"revision:{revision.id}").text


def test_photo_is_labelled_as_the_clients_and_creates_an_event(link, project):
    visit = VisitFactory(project=project)

    link.add_photo("visit", visit)

    assert "From Asha" in link.get_page().text
    assert Event.objects.values_list("type", "ref_type", "ref_id").get() == ("photo_added", "visit", visit.id)


def test_photo_does_not_withdraw_the_item(link, extra_work):
    link.add_photo("extra_work", extra_work)

    [item] = link.get_data()["pendingItems"]
    assert (item["itemVersion"], len(item["photos"])) == (1, 1)


def test_retried_photo_is_saved_once(link, extra_work):
    request_id = uuid4()

    statuses = [link.add_photo("extra_work", extra_work, id=request_id).status_code for _ in range(2)]

    assert (statuses, Media.objects.count(), Event.objects.count()) == ([200, 200], 1, 1)


def test_photo_on_a_hidden_record_returns_404(link, project):
    hidden_visit = VisitFactory(project=project, show_to_client=False)

    assert link.add_photo("visit", hidden_visit).status_code == 404
    assert link.add_photo("spec", SpecFactory(project=project)).status_code == 404


def test_todo_ticked_twice_creates_one_event(link, project):
    todo = TodoFactory(stage__project=project)

    link.set_todo_done(todo)
    link.set_todo_done(todo)

    assert link.get_data()["todos"][0]["done"] is True
    assert Event.objects.values_list("type", "ref_id", "text").get() == (
        "todo_done",
        todo.stage_id,
        todo.text,
    )


def test_todo_can_be_unticked(link, project):
    link.set_todo_done(TodoFactory(stage__project=project, done=True), is_done=False)

    assert link.get_data()["todos"][0]["done"] is False


def test_todo_of_another_project_returns_404(link, studio):
    assert link.set_todo_done(TodoFactory(stage__project=ProjectFactory(studio=studio))).status_code == 404
