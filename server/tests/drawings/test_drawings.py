import pytest

from plinth.media.models import Media
from tests.approvals.decisions import get_status, respond_as_client
from tests.drawings.factories import DrawingFactory, PinCommentFactory, RevisionFactory
from tests.drawings.uploads import upload_revision
from tests.uploads import upload_photo


def test_teammate_creates_a_drawing(teammate_client, project):
    response = teammate_client.post(
        "/drawings", {"projectId": project.id, "title": "Plan", "number": "AR/GF/01"}
    )

    assert (response.status_code, response.json()["currentRevisionId"]) == (201, None)


def test_numbers_sort_naturally_across_pages(owner_client, project):
    expected = ["", "9", "A-1.2", "A-1.10", "a-2", "A-003", "A-10", "A-100", "B-1"]
    for number in reversed(expected):
        DrawingFactory(project=project, number=number)

    numbers, url = [], "/drawings?pageSize=1"
    while url:
        page = owner_client.get(url).json()
        numbers += [drawing["number"] for drawing in page["results"]]
        url = page["next"]

    assert numbers == expected


def test_rename_withdraws_the_sent_revision(owner_client, drawing, sent_revision):
    owner_client.patch(f"/drawings/{drawing.id}", {"number": "A-102"})

    assert get_status(sent_revision) == "draft"


def test_rename_is_refused_while_the_current_revision_is_approved(owner_client, drawing, approved_revision):
    assert owner_client.patch(f"/drawings/{drawing.id}", {"title": "Roof"}).json()["code"] == "item_locked"


def test_reinstated_revision_refuses_a_response_to_its_former_title(owner_client, drawing, sent_revision):
    newer_revision = RevisionFactory(drawing=drawing)
    owner_client.patch(f"/drawings/{drawing.id}", {"title": "Roof"})
    owner_client.delete(f"/revisions/{newer_revision.id}")

    assert respond_as_client(sent_revision) == "newer_version_exists"


def test_drawing_with_a_decided_revision_cannot_be_deleted(owner_client, drawing, approved_revision):
    RevisionFactory(drawing=drawing)

    assert owner_client.delete(f"/drawings/{drawing.id}").json()["code"] == "item_decided"
    assert drawing.revisions.count() == 2


def test_deleting_a_drawing_removes_all_its_files(owner_client, drawing, media_root):
    upload_revision(owner_client, drawing)
    upload_photo(owner_client, "drawing_comment", PinCommentFactory(revision=drawing.revisions.get()))

    assert owner_client.delete(f"/drawings/{drawing.id}").status_code == 200
    assert not Media.objects.exists()
    assert [path for path in media_root.rglob("*") if path.is_file()] == []


def test_studio_changes_only_the_answer_of_a_pin_comment(teammate_client, revision):
    comment = PinCommentFactory(revision=revision)

    body = teammate_client.patch(f"/pin-comments/{comment.id}", {"answer": "Yes", "text": "", "x": 1}).json()

    assert (body["answer"], body["text"], body["x"]) == ("Yes", comment.text, comment.x)


def test_answering_a_pin_comment_leaves_the_revision_sent(owner_client, sent_revision):
    comment = PinCommentFactory(revision=sent_revision)

    owner_client.patch(f"/pin-comments/{comment.id}", {"answer": "Yes"})

    assert get_status(sent_revision) == "sent"


def test_studio_cannot_delete_a_pin_comment(owner_client, revision):
    assert owner_client.delete(f"/pin-comments/{PinCommentFactory(revision=revision).id}").status_code == 405


@pytest.mark.parametrize("resource", ["drawings", "revisions", "pin-comments", "register-entries"])
def test_list_takes_two_queries(owner_client, project, resource, django_assert_num_queries):
    for comment in PinCommentFactory.create_batch(3, revision__drawing__project=project):
        comment.revision.register_entries.create(project=project, recipient="Ramesh", issued_on="2025-01-10")

    with django_assert_num_queries(2):
        assert len(owner_client.get(f"/{resource}?projectId={project.id}").json()["results"]) == 3
