from tests.approvals.decisions import get_status, post_action, respond_as_client
from tests.uploads import upload_photo


def test_send_sets_the_status_and_time(sent_item):
    assert sent_item.approval_status == "sent"
    assert sent_item.sent_at is not None


def test_second_send_keeps_the_time_of_the_first(owner_client, sent_item):
    first_sent_at = sent_item.sent_at

    post_action(owner_client, sent_item, "send")

    assert sent_item.sent_at == first_sent_at


def test_send_needs_a_plan_with_the_client_link(owner_client, item, set_plan):
    set_plan("solo")

    assert post_action(owner_client, item, "send").json()["code"] == "plan_lacks_client_link"


def test_send_of_an_outdated_version_returns_409(owner_client, item):
    owner_client.patch(f"/stages/{item.id}", {"title": "Tiling"})

    response = post_action(owner_client, item, "send", itemVersion=1)

    assert (response.status_code, response.json()["code"]) == (409, "newer_version_exists")


def test_edit_withdraws_a_sent_item(owner_client, sent_item):
    body = owner_client.patch(f"/stages/{sent_item.id}", {"title": "Tiling"}).json()

    assert (body["approvalStatus"], body["itemVersion"], body["sentAt"]) == ("draft", 2, None)


def test_patch_with_unchanged_values_leaves_the_item_sent(owner_client, sent_item):
    owner_client.patch(f"/stages/{sent_item.id}", {"title": sent_item.title})

    assert get_status(sent_item) == "sent"


def test_studio_photo_withdraws_a_sent_item(owner_client, sent_item):
    upload_photo(owner_client, "stage", sent_item)

    assert get_status(sent_item) == "draft"


def test_response_to_an_outdated_version_is_refused(owner_client, sent_item):
    owner_client.patch(f"/stages/{sent_item.id}", {"title": "Tiling"})
    post_action(owner_client, sent_item, "send")

    assert respond_as_client(sent_item, item_version=1) == "newer_version_exists"


def test_approved_item_is_locked(owner_client, sent_item):
    respond_as_client(sent_item)

    responses = [
        owner_client.patch(f"/stages/{sent_item.id}", {"title": "Tiling"}),
        upload_photo(owner_client, "stage", sent_item),
        post_action(owner_client, sent_item, "send"),
    ]

    assert [response.json()["code"] for response in responses] == ["item_locked"] * 3


def test_revise_unlocks_an_approved_item(owner_client, sent_item):
    respond_as_client(sent_item)

    post_action(owner_client, sent_item, "revise")

    assert owner_client.patch(f"/stages/{sent_item.id}", {"title": "Tiling"}).json()["title"] == "Tiling"
