import json
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from plinth.core.models import Job
from plinth.push.apns import get_http_client, send_alert
from plinth.push.models import Device
from tests.job_attempts import get_retry_delay_seconds, run_next_attempt
from tests.push.apns_server import ApnsServer
from tests.push.factories import ALERT, TAP_DATA, DeviceFactory
from tests.push.providers import encode_private_key, run_server


@pytest.fixture
def apns(settings, owner):
    DeviceFactory(session__user=owner.user)
    server = ApnsServer()
    with run_server(server) as origin:
        settings.PUSH_SENDERS = {"ios": "plinth.push.apns.send_alert"}
        settings.APNS_URL = origin
        settings.APNS_PRIVATE_KEY = encode_private_key(server.private_key)
        settings.APNS_KEY_ID = "KEY1234567"
        settings.APNS_TEAM_ID = "TEAM123456"
        settings.APNS_TOPIC = "com.example.plinth"
        yield server
        get_http_client().close()
        get_http_client.cache_clear()


def test_payload_holds_the_tap_data_under_body(apns):
    send_alert("ab12", ALERT)

    assert json.loads(apns.requests[0].body) == {
        "aps": {
            "alert": {"title": ALERT.title, "body": ALERT.body},
            "sound": "default",
            "thread-id": "project-1",
        },
        "body": TAP_DATA,
    }


def test_request_names_the_device_topic_and_push_type(apns):
    send_alert("ab12", ALERT)

    expected_headers = {
        ":method": "POST",
        ":path": "/3/device/ab12",
        "apns-topic": "com.example.plinth",
        "apns-push-type": "alert",
    }
    assert expected_headers.items() <= apns.requests[0].headers.items()


def test_provider_token_names_the_key_and_the_team(apns):
    send_alert("ab12", ALERT)

    token = apns.decode_provider_token(apns.requests[0])
    assert (token["header"]["kid"], token["payload"]["iss"]) == ("KEY1234567", "TEAM123456")


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(20, 1), (55, 2)])
def test_provider_token_is_replaced_between_20_and_60_minutes(apns, elapsed_minutes, expected_token_count):
    send_alert("ab12", ALERT)

    with time_machine.travel(timezone.now() + timedelta(minutes=elapsed_minutes)):
        send_alert("ab12", ALERT)

    assert len({request.provider_token for request in apns.requests}) == expected_token_count


def test_alerts_share_one_connection(apns):
    send_alert("ab12", ALERT)
    send_alert("cd34", ALERT)

    assert apns.connection_count == 1


@pytest.mark.parametrize("character", ["🏠", "ं", "\x01"])
def test_longest_texts_fit_the_payload_limit(apns, project, record_event, character):
    project.name = character * 200
    project.save()

    record_event(actor=character * 200, ref_title=character * 10_000, text=character * 10_000)

    assert apns.accepted_count == 1


def test_410_deletes_the_device(apns, record_event):
    apns.failures = [(410, "Unregistered")]

    record_event()

    assert (Device.objects.count(), Job.objects.count()) == (0, 0)


@time_machine.travel(timezone.now(), tick=False)
def test_429_retries_with_backoff(apns, record_event):
    apns.failures = [(429, "TooManyRequests")] * 2

    record_event()
    assert get_retry_delay_seconds() == 5
    run_next_attempt()
    assert get_retry_delay_seconds() == 5 + 10
    run_next_attempt()

    assert (apns.accepted_count, Job.objects.count()) == (1, 0)


@pytest.mark.parametrize("failure", [(500, "InternalServerError"), (503, "ServiceUnavailable")])
def test_5xx_retries_after_15_minutes(apns, record_event, failure):
    apns.failures = [failure]

    record_event()

    assert get_retry_delay_seconds() == pytest.approx(15 * 60, abs=5)


def test_expired_provider_token_is_signed_again(apns, record_event):
    apns.failures = [(403, "ExpiredProviderToken")]

    record_event()
    run_next_attempt()

    assert apns.accepted_count == 1
    assert apns.requests[0].provider_token != apns.requests[1].provider_token


def test_other_4xx_keeps_the_device_and_does_not_retry(apns, record_event):
    apns.failures = [(400, "BadDeviceToken")]

    record_event()

    assert (len(apns.requests), Device.objects.count(), Job.objects.count()) == (1, 1, 0)
