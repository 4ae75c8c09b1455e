from uuid import uuid4

import pytest

from plinth.approvals.models import Decision
from plinth.notifications.models import Event
from tests.client_page.link import ClientLink, mark_sent
from tests.concurrency import run_concurrently
from tests.drawings.factories import RevisionFactory
from tests.extra_work.factories import ExtraWorkFactory
from tests.factories import ProjectFactory


def get_refusal(response):
    return response.status_code, response.json()["code"]


def test_approval_saves_a_decision_and_an_event(link, extra_work):
    link.respond(extra_work)

    assert Decision.objects.values_list("outcome", "responder_name").get() == ("approve", "Asha")
    assert Event.objects.values_list("type", "ref_id", "actor").get() == ("approved", extra_work.id, "Asha")


def test_change_request_sets_the_status_and_keeps_the_comment(link, extra_work):
    link.respond(extra_work, decision="change", comment="Use plywood")

    extra_work.refresh_from_db()
    assert (extra_work.status, Decision.objects.get().comment) == ("change_requested", "Use plywood")


def test_change_request_without_a_comment_returns_400(link, extra_work):
    response = link.respond(extra_work, decision="change", comment="  ")

    assert response.json()["fieldErrors"] == {"comment": ["required"]}


def test_retry_succeeds_without_a_second_event(link, extra_work):
    request_id = uuid4()

    statuses = [link.respond(extra_work, id=request_id).status_code for _ in range(2)]

    assert (statuses, Event.objects.count()) == ([200, 200], 1)


def test_id_of_another_response_is_refused(link, extra_work, revision):
    decision_id = link.respond(extra_work).json()["id"]

    assert get_refusal(link.respond(revision, id=decision_id)) == (409, "id_in_use")


def test_second_person_is_refused_and_sees_who_decided(link, extra_work):
    link.respond(extra_work)

    response = link.respond(extra_work, decision="change", comment="No", responderName="Rohan")

    assert get_refusal(response) == (409, "already_decided")
    assert "Approved by Asha" in link.get_page(item=f"extra_work:{extra_work.id}").text


@pytest.mark.django_db(transaction=True)
def test_simultaneous_responses_give_one_decision(project, extra_work):
    responses = run_concurrently(
        [
            lambda: ClientLink(project).respond(extra_work),
            lambda: ClientLink(project).respond(extra_work, decision="change", comment="No"),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert (Decision.objects.count(), Event.objects.count()) == (1, 1)


@pytest.mark.parametrize("is_sent_again", [False, True])
def test_old_cost_cannot_be_approved(link, extra_work, owner_client, is_sent_again):
    owner_client.patch(f"/extra-work/{extra_work.id}", {"cost": "25000.00"})
    if is_sent_again:
        owner_client.post(f"/extra-work/{extra_work.id}/send", {"itemVersion": 2})

    assert get_refusal(link.respond(extra_work, itemVersion=1)) == (409, "newer_version_exists")


def test_superseded_revision_refuses_every_action(link, revision):
    RevisionFactory(drawing=revision.drawing)

    responses = [link.respond(revision), link.add_pin(revision), link.add_photo("revision", revision)]

    refusals = {(response.status_code, response.json()["message"]) for response in responses}
    assert refusals == {(409, "A newer version exists")}


def test_draft_cannot_be_approved(link, project):
    assert get_refusal(link.respond(ExtraWorkFactory(project=project))) == (409, "item_not_sent")


def test_item_of_another_project_returns_404(link, studio):
    other_item = mark_sent(ExtraWorkFactory(project=ProjectFactory(studio=studio)))

    assert link.respond(other_item).status_code == 404


def test_downgrade_makes_the_link_read_only(link, extra_work, set_plan):
    set_plan("solo")

    html = link.get_page().text

    assert "₹18,500" in html
    assert 'data-action="approve"' not in html
    assert get_refusal(link.respond(extra_work)) == (403, "plan_lacks_client_link")


def test_archiving_makes_the_link_read_only(link, project, extra_work, owner_client):
    owner_client.post(f"/projects/{project.id}/archive")

    assert link.get_data()["project"]["isReadOnly"] is True
    assert get_refusal(link.respond(extra_work)) == (409, "project_archived")


def test_writes_are_rate_limited_per_link(link, studio, extra_work):
    for _ in range(60):
        link.post("respond", {})

    assert get_refusal(link.respond(extra_work)) == (429, "throttled")
    assert ClientLink(ProjectFactory(studio=studio)).post("respond", {}).status_code == 400
