import pytest

from plinth.push.models import Device
from tests.api_client import create_client


def put_device(client, **fields):
    return client.put("/device", {"platform": "ios", "token": "ab12", "alertsOn": True, **fields})


def test_new_session_has_alerts_off_and_lists_the_configured_platforms(settings, owner_client):
    settings.PUSH_SENDERS = {"android": "dev.fakes.push.send_alert"}

    assert owner_client.get("/device").json() == {"alertsOn": False, "availablePlatforms": ["android"]}


@pytest.mark.parametrize("alerts_on", [True, False])
def test_put_stores_the_alert_setting(owner_client, alerts_on):
    put_device(owner_client, alertsOn=not alerts_on)

    put_device(owner_client, alertsOn=alerts_on)

    assert owner_client.get("/device").json()["alertsOn"] is alerts_on


def test_setting_belongs_to_one_session_of_the_account(owner, owner_client):
    put_device(owner_client)

    assert create_client(owner).get("/device").json()["alertsOn"] is False


def test_new_token_replaces_the_token_of_the_session(owner_client):
    put_device(owner_client)

    put_device(owner_client, token="cd34")

    assert Device.objects.get().token == "cd34"


def test_token_that_moves_to_another_session_leaves_the_first(owner_client, teammate, teammate_client):
    put_device(owner_client)

    put_device(teammate_client)

    assert Device.objects.get().session.user == teammate.user


def test_delete_removes_the_token(owner_client):
    put_device(owner_client)

    response = owner_client.delete("/device")

    assert (response.json()["alertsOn"], Device.objects.count()) == (False, 0)


def test_sign_out_removes_the_token(owner_client):
    assert put_device(owner_client).status_code == 200

    owner_client.post("/auth/sign-out")

    assert Device.objects.count() == 0


def test_unconfigured_platform_returns_400(settings, owner_client):
    settings.PUSH_SENDERS = {}

    response = put_device(owner_client)

    assert (response.status_code, response.json()["code"]) == (400, "alerts_unavailable")


@pytest.mark.parametrize("token", ["", "../ab12", "ab12?topic=1", "a" * 1025])
def test_malformed_token_returns_400(owner_client, token):
    assert list(put_device(owner_client, token=token).json()["fieldErrors"]) == ["token"]
