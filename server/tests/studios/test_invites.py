from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from plinth.studios.models import Invite, Member
from tests.api_client import create_client
from tests.concurrency import run_concurrently
from tests.factories import MemberFactory
from tests.studios.invites import create_client_without_studio, get_mailed_code, invite_teammate, join_studio


@pytest.fixture
def invited_member(owner_client):
    return invite_teammate(owner_client).json()


@pytest.fixture
def code(invited_member):
    return get_mailed_code()


def get_code_errors(response):
    return response.json()["fieldErrors"]["code"]


def test_code_joins_an_account_with_any_address_as_a_teammate(studio, code):
    me = join_studio(code, create_client_without_studio(email="other@example.com")).json()

    assert (me["studio"]["id"], me["role"]) == (str(studio.id), "teammate")


def test_joined_member_is_listed_with_the_name_of_the_account(owner_client, code):
    join_studio(code, create_client_without_studio(name="Asha Rao"))

    member = owner_client.get("/members").json()["results"][-1]

    assert (member["name"], member["status"], member["invite"]) == ("Asha Rao", "active", None)


@pytest.mark.parametrize("separator", ["", " ", " - ", "\N{EN DASH}", "\N{NO-BREAK SPACE}", "\u200b"])
def test_code_is_accepted_in_lower_case_with_any_separator(code, separator):
    assert join_studio(f" {code.lower().replace('-', separator)}\n").status_code == 200


def test_code_is_stored_only_as_a_hash(code):
    stored_values = str(Invite.objects.values().get())

    assert code not in stored_values
    assert code.replace("-", "") not in stored_values


def test_code_works_once(code):
    join_studio(code)

    assert get_code_errors(join_studio(code)) == ["invite_invalid"]


def test_code_expires_after_seven_days(code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=7, minutes=1))

    assert get_code_errors(join_studio(code)) == ["invite_expired"]


def test_resending_replaces_the_code(owner_client, invited_member, code):
    owner_client.post(f"/members/{invited_member['id']}/resend-invite")

    assert [join_studio(code).status_code, join_studio(get_mailed_code()).status_code] == [400, 200]


def test_resending_renews_an_expired_invite(owner_client, invited_member, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=8))

    owner_client.post(f"/members/{invited_member['id']}/resend-invite")

    assert join_studio(get_mailed_code()).status_code == 200


def test_resending_to_an_active_teammate_returns_409(owner_client, teammate):
    response = owner_client.post(f"/members/{teammate.id}/resend-invite")

    assert (response.status_code, response.json()["code"]) == (409, "invite_already_accepted")


def test_cancelled_invite_cannot_be_used(owner_client, invited_member, code):
    owner_client.delete(f"/members/{invited_member['id']}")

    assert get_code_errors(join_studio(code)) == ["invite_invalid"]


def test_inviting_an_address_twice_returns_400(owner_client, invited_member):
    response = invite_teammate(owner_client, " Asha@Example.COM ")

    assert response.json()["fieldErrors"] == {"email": ["already_member"]}


def test_invite_cannot_choose_the_role_owner(owner_client):
    response = owner_client.post("/members", {"email": "asha@example.com", "role": "owner"})

    assert response.json()["role"] == "teammate"


def test_account_in_a_studio_cannot_join_another(code):
    response = join_studio(code, create_client(MemberFactory()))

    assert (response.status_code, response.json()["code"]) == (409, "already_in_studio")


def test_invite_cannot_be_accepted_after_a_downgrade(code, set_plan):
    set_plan("pro")

    assert join_studio(code).json()["code"] == "plan_lacks_teammates"


def test_eleventh_join_attempt_in_a_minute_returns_429(db):
    client = create_client_without_studio()

    statuses = [join_studio("BBBB-BBBB-BBBB", client).status_code for _ in range(11)]

    assert statuses == [400] * 10 + [429]


@pytest.mark.django_db(transaction=True)
def test_concurrent_joins_with_one_code_admit_one_account(code):
    clients = [create_client_without_studio() for _ in range(5)]

    responses = run_concurrently([partial(join_studio, code, client) for client in clients])

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]
    assert Member.objects.filter(user__isnull=False).count() == 2
