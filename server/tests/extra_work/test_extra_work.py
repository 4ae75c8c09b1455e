import pytest

from tests.extra_work.factories import ExtraWorkFactory


@pytest.fixture
def path(owner_client, project):
    """The path of a sent item at version 1."""
    item_path = f"/extra-work/{ExtraWorkFactory(project=project).id}"
    owner_client.post(f"{item_path}/send", {"itemVersion": 1})
    return item_path


def create_item(client, project, **fields):
    body = {"projectId": project.id, "description": "Extra socket", "cost": "500", **fields}
    return client.post("/extra-work", body)


def record_decision(client, path, **fields):
    body = {"itemVersion": 1, "decision": "approve", "responderName": "Anita", "channel": "whatsapp"}
    return client.post(f"{path}/record-decision", {**body, **fields})


@pytest.mark.parametrize(
    ("cost", "expected_cost"),
    [("125000.5", "125000.50"), ("0", "0.00"), ("-0", "0.00"), ("-4200", "-4200.00")],
)
def test_cost_can_be_a_charge_zero_or_a_credit(owner_client, project, cost, expected_cost):
    assert create_item(owner_client, project, cost=cost).json()["cost"] == expected_cost


@pytest.mark.parametrize("cost", ["86,40", "1e5", "NaN", "Infinity", "1_000", "1.005", "1" * 13, "", None])
def test_cost_that_is_not_a_plain_amount_is_refused(owner_client, project, cost):
    assert list(create_item(owner_client, project, cost=cost).json()["fieldErrors"]) == ["cost"]


@pytest.mark.parametrize("days", [-1, 1.5, 3651, "two"])
def test_invalid_day_count_is_refused(owner_client, project, days):
    assert list(create_item(owner_client, project, days=days).json()["fieldErrors"]) == ["days"]


def test_cost_change_withdraws_a_sent_item(owner_client, path):
    body = owner_client.patch(path, {"cost": "21000"}).json()

    assert (body["status"], body["itemVersion"], body["sentAt"]) == ("draft", 2, None)


def test_same_cost_in_another_notation_leaves_an_item_sent(owner_client, path):
    assert owner_client.patch(path, {"cost": "18500"}).json()["status"] == "sent"


def test_old_cost_cannot_be_approved_after_a_change(owner_client, path):
    owner_client.patch(path, {"cost": "21000"})
    owner_client.post(f"{path}/send", {"itemVersion": 2})

    response = record_decision(owner_client, path, itemVersion=1)

    assert (response.status_code, response.json()["code"]) == (409, "newer_version_exists")


@pytest.mark.parametrize("changes", [{"cost": "750"}, {"days": 9}, {"description": "Two niches"}])
def test_edit_never_alters_an_approved_item(owner_client, path, changes):
    approved_item = record_decision(owner_client, path).json()

    response = owner_client.patch(path, changes)

    assert (response.status_code, response.json()["code"]) == (409, "item_locked")
    assert owner_client.get(path).json() == approved_item


def test_revise_unlocks_an_approved_item(owner_client, path):
    record_decision(owner_client, path)
    owner_client.post(f"{path}/revise", {"itemVersion": 1})

    assert owner_client.patch(path, {"cost": "750"}).json()["cost"] == "750.00"


def test_change_request_shows_its_comment(owner_client, path):
    body = record_decision(owner_client, path, decision="change", comment="Make it wider.").json()

    assert (body["status"], body["clientComment"]) == ("change_requested", "Make it wider.")


def test_item_that_is_sent_again_has_no_comment(owner_client, path):
    record_decision(owner_client, path, decision="change", comment="Make it wider.")

    body = owner_client.post(f"{path}/send", {"itemVersion": 1}).json()

    assert (body["status"], body["clientComment"]) == ("sent", "")
