from functools import partial

import pytest

from plinth.studios.models import Member
from tests.api_client import create_client
from tests.concurrency import run_concurrently
from tests.factories import MemberFactory, VisitFactory
from tests.studios.invites import get_mailed_code, invite_teammate, join_studio


def list_members(client):
    return client.get("/members").json()["results"]


def transfer_ownership(client, member_id):
    return client.post(f"/members/{member_id}/transfer-ownership")


def test_list_shows_role_and_status(owner_client, teammate):
    invite_teammate(owner_client)

    rows = [(member["role"], member["status"]) for member in list_members(owner_client)]

    assert rows == [("owner", "active"), ("teammate", "active"), ("teammate", "invited")]


def test_list_marks_the_newest_teammates_beyond_the_limit_as_read_only(owner_client, studio, set_plan):
    MemberFactory.create_batch(6, studio=studio)
    set_plan("studio")

    assert [member["isReadOnly"] for member in list_members(owner_client)] == [False] * 6 + [True]


def test_list_takes_three_queries_for_any_member_count(owner_client, studio, django_assert_num_queries):
    MemberFactory.create_batch(4, studio=studio)
    invite_teammate(owner_client)

    with django_assert_num_queries(3):
        list_members(owner_client)


def test_removal_ends_the_sessions_of_the_teammate(owner_client, teammate, teammate_client):
    owner_client.delete(f"/members/{teammate.id}")

    assert teammate_client.get("/me").status_code == 401


def test_removed_teammate_leaves_the_list(owner_client, teammate):
    owner_client.delete(f"/members/{teammate.id}")

    assert [member["role"] for member in list_members(owner_client)] == ["owner"]


def test_removed_teammate_keeps_their_name_on_visits(owner_client, project, teammate):
    visit = VisitFactory(project=project, author=teammate, created_by_name=teammate.name)

    owner_client.delete(f"/members/{teammate.id}")

    assert owner_client.get(f"/visits/{visit.id}").json()["createdByName"] == teammate.name


def test_removed_teammate_can_be_invited_again(owner_client, teammate):
    owner_client.delete(f"/members/{teammate.id}")

    invite_teammate(owner_client, teammate.email)

    assert join_studio(get_mailed_code(), create_client(teammate)).status_code == 200


def test_removal_is_allowed_on_the_free_plan(owner_client, teammate, set_plan):
    set_plan("free")

    assert owner_client.delete(f"/members/{teammate.id}").json()["isDeleted"] is True


def test_owner_cannot_be_removed(owner_client, owner):
    response = owner_client.delete(f"/members/{owner.id}")

    assert (response.status_code, response.json()["code"]) == (409, "owner_not_removable")


def test_transfer_moves_access_to_fees(owner_client, teammate, teammate_client):
    transfer_ownership(owner_client, teammate.id)

    assert [client.get("/fees").status_code for client in (owner_client, teammate_client)] == [403, 200]


def test_transfer_to_an_invited_member_returns_409(owner_client):
    response = transfer_ownership(owner_client, invite_teammate(owner_client).json()["id"])

    assert (response.status_code, response.json()["code"]) == (409, "not_active_teammate")


@pytest.mark.django_db(transaction=True)
def test_concurrent_transfers_leave_one_owner(owner, studio):
    teammates = MemberFactory.create_batch(4, studio=studio)

    run_concurrently([partial(transfer_ownership, create_client(owner), member.id) for member in teammates])

    assert studio.members.filter(role=Member.Role.OWNER).count() == 1
