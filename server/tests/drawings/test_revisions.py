import pytest

from plinth.drawings import sandbox
from plinth.drawings.services import get_next_label
from plinth.media.models import Media
from tests.approvals.decisions import get_status, post_action, record_decision, respond_as_client
from tests.drawings.factories import DrawingFactory, DrawingFileFactory, RevisionFactory
from tests.drawings.uploads import post_revision, upload_file


def add_revision(client, drawing):
    return post_revision(client, drawing, DrawingFileFactory(drawing=drawing).id).json()


def get_current_revision_id(client, drawing):
    return client.get(f"/drawings/{drawing.id}").json()["currentRevisionId"]


@pytest.mark.parametrize(
    ("label", "expected"), [("", "A"), ("A", "B"), ("Z", "AA"), ("AZ", "BA"), ("ZZ", "AAA")]
)
def test_label_sequence(label, expected):
    assert get_next_label(label) == expected


def test_label_after_aa_is_ab(owner_client, drawing):
    RevisionFactory(drawing=drawing, label="Z")
    RevisionFactory(drawing=drawing, label="AA")

    assert add_revision(owner_client, drawing)["label"] == "AB"


def test_new_revision_becomes_current(owner_client, drawing, revision):
    new_revision = add_revision(owner_client, drawing)

    assert get_current_revision_id(owner_client, drawing) == new_revision["id"]
    assert get_status(revision) == "superseded"


def test_response_to_a_superseded_revision_is_refused(owner_client, drawing, sent_revision):
    add_revision(owner_client, drawing)

    assert respond_as_client(sent_revision) == "newer_version_exists"


@pytest.mark.parametrize("action", ["send", "revise"])
def test_action_on_a_superseded_revision_is_refused(owner_client, drawing, revision, action):
    add_revision(owner_client, drawing)

    assert post_action(owner_client, revision, action).json()["code"] == "newer_version_exists"


def test_file_of_another_drawing_is_refused(owner_client, drawing, project):
    media = DrawingFileFactory(drawing=DrawingFactory(project=project))

    assert post_revision(owner_client, drawing, media.id).json()["fieldErrors"] == {"mediaId": ["not_found"]}


def test_file_serves_only_one_revision(owner_client, drawing, revision):
    response = post_revision(owner_client, drawing, revision.media_id)

    assert response.json()["fieldErrors"] == {"mediaId": ["media_in_use"]}


@pytest.mark.parametrize("status", [Media.Status.PROCESSING, Media.Status.FAILED])
def test_unrendered_revision_cannot_be_sent_or_decided(owner_client, drawing, status):
    revision = RevisionFactory(drawing=drawing, media__status=status, pages=[])

    responses = [post_action(owner_client, revision, "send"), record_decision(owner_client, revision)]

    assert [response.json()["code"] for response in responses] == [f"revision_{status}"] * 2


def test_snapshot_holds_the_hash_of_the_file(owner_client, approved_revision):
    [decision] = owner_client.get("/decisions").json()["results"]

    assert decision["snapshot"]["fileSha256"] == approved_revision.media.sha256


def test_failed_render_reinstates_the_sent_revision(owner_client, drawing, sent_revision, monkeypatch):
    media_id = upload_file(owner_client, drawing).json()["id"]
    monkeypatch.setattr(sandbox, "PAGE_TIMEOUT_SECONDS", 0.001)

    post_revision(owner_client, drawing, media_id)

    assert get_current_revision_id(owner_client, drawing) == str(sent_revision.id)
    assert respond_as_client(sent_revision) is None


def test_deleting_the_newest_revision_reinstates_the_approved_one(owner_client, drawing, approved_revision):
    owner_client.delete(f"/revisions/{add_revision(owner_client, drawing)['id']}")

    assert get_current_revision_id(owner_client, drawing) == str(approved_revision.id)
    assert get_status(approved_revision) == "approved"


def test_deleting_the_only_revision_leaves_an_empty_drawing(owner_client, drawing, revision):
    owner_client.delete(f"/revisions/{revision.id}")

    assert get_current_revision_id(owner_client, drawing) is None


def test_decided_revision_cannot_be_deleted(owner_client, approved_revision):
    assert owner_client.delete(f"/revisions/{approved_revision.id}").json()["code"] == "item_decided"
