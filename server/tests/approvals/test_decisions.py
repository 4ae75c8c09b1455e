import pytest

from plinth.approvals.models import Decision
from plinth.core.errors import InvalidFieldError
from plinth.notifications.models import Event
from tests.approvals.decisions import get_status, post_action, record_decision, respond_as_client
from tests.uploads import upload_photo


def list_decisions(client):
    return client.get("/decisions").json()["results"]


@pytest.mark.parametrize(("outcome", "expected"), [("approve", "approved"), ("change", "change_requested")])
def test_client_decision_sets_the_status(sent_item, outcome, expected):
    respond_as_client(sent_item, outcome, comment="Darker, please")

    assert get_status(sent_item) == expected


def test_client_decision_creates_an_event(sent_item):
    respond_as_client(sent_item, "change", comment="Darker, please")

    events = Event.objects.values_list("type", "ref_id", "actor", "text")
    assert list(events) == [("change_requested", sent_item.id, "Meera", "Darker, please")]


def test_change_request_without_a_comment_is_refused(sent_item):
    with pytest.raises(InvalidFieldError):
        respond_as_client(sent_item, "change")


def test_client_cannot_decide_on_a_draft(item):
    assert respond_as_client(item) == "item_not_sent"


def test_first_decision_stands(sent_item):
    respond_as_client(sent_item)

    assert respond_as_client(sent_item, "change", comment="Wait") == "already_decided"
    assert get_status(sent_item) == "approved"


def test_recorded_decision_names_the_member_and_creates_no_event(owner_client, owner, item, set_plan):
    set_plan("free")

    record_decision(owner_client, item, channel="whatsapp")

    [decision] = list_decisions(owner_client)
    assert (decision["recordedByName"], decision["channel"]) == (owner.name, "whatsapp")
    assert not Event.objects.exists()


def test_recorded_decision_cannot_claim_the_client_link(owner_client, item):
    response = record_decision(owner_client, item, channel="client_link")

    assert response.json()["fieldErrors"] == {"channel": ["invalid_choice"]}


def test_snapshot_survives_a_later_edit(owner_client, sent_item):
    respond_as_client(sent_item)
    decisions = list_decisions(owner_client)

    post_action(owner_client, sent_item, "revise")
    owner_client.patch(f"/stages/{sent_item.id}", {"title": "Tiling"})

    assert list_decisions(owner_client) == decisions
    assert decisions[0]["snapshot"]["title"] == "Flooring"


def test_snapshot_photo_opens_after_its_removal_from_the_item(owner_client, item):
    photo = upload_photo(owner_client, "stage", item).json()
    record_decision(owner_client, item)
    post_action(owner_client, item, "revise")

    owner_client.delete(f"/media/{photo['id']}")

    [snapshot_photo] = list_decisions(owner_client)[0]["photos"]
    assert owner_client.get(f"/stages/{item.id}").json()["photos"] == []
    assert owner_client.get(snapshot_photo["url"]).status_code == 200


def test_item_with_an_earlier_decision_cannot_be_deleted(owner_client, sent_item):
    respond_as_client(sent_item)
    post_action(owner_client, sent_item, "revise")

    assert owner_client.delete(f"/stages/{sent_item.id}").json()["code"] == "item_decided"


def test_item_sent_again_after_a_change_request_keeps_both_decisions(owner_client, sent_item):
    respond_as_client(sent_item, "change", comment="Darker, please")
    post_action(owner_client, sent_item, "send")

    respond_as_client(sent_item)

    decisions = Decision.objects.order_by("item_version").values_list("item_version", "outcome")
    assert list(decisions) == [(1, "change"), (2, "approve")]
