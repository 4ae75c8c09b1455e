import json
from datetime import timedelta
from email.utils import format_datetime

import pytest
from django.utils import timezone

from plinth.core.models import Job
from plinth.push.fcm import load_credentials, send_alert
from plinth.push.models import Device
from tests.job_attempts import get_retry_delay_seconds, run_next_attempt
from tests.push.factories import ALERT, TAP_DATA, DeviceFactory
from tests.push.fcm_server import FcmServer, build_failure
from tests.push.providers import encode_private_key, run_server


@pytest.fixture
def fcm(settings, owner):
    DeviceFactory(session__user=owner.user, platform="android")
    server = FcmServer()
    with run_server(server) as origin:
        service_account = {
            "project_id": "plinth-test",
            "client_email": "sender@example.com",
            "private_key": encode_private_key(server.private_key),
            "token_uri": f"{origin}/token",
        }
        settings.PUSH_SENDERS = {"android": "plinth.push.fcm.send_alert"}
        settings.FCM_URL = origin
        settings.FCM_SERVICE_ACCOUNT = json.dumps(service_account)
        yield server
        load_credentials.cache_clear()


def test_message_holds_the_tap_data_as_a_json_string_and_names_the_channel(fcm):
    send_alert("device:token", ALERT)

    assert fcm.messages == [
        {
            "token": "device:token",
            "notification": {"title": ALERT.title, "body": ALERT.body},
            "data": {"body": json.dumps(TAP_DATA)},
            "android": {
                "priority": "HIGH",
                "notification": {"channel_id": "client-activity", "tag": "event-1"},
            },
        }
    ]


def test_alerts_share_one_access_token_with_the_messaging_scope(fcm):
    send_alert("first", ALERT)
    send_alert("second", ALERT)

    assert fcm.granted_scopes == ["https://www.googleapis.com/auth/firebase.messaging"]


def test_revoked_access_token_is_replaced(fcm, record_event):
    record_event()
    fcm.access_token = None

    record_event()
    run_next_attempt()

    assert len(fcm.messages) == 2


def test_unregistered_token_deletes_the_device(fcm, record_event):
    fcm.failures = [build_failure(404, "UNREGISTERED")]

    record_event()

    assert (Device.objects.count(), Job.objects.count()) == (0, 0)


@pytest.mark.parametrize(
    "failure",
    [build_failure(400, "INVALID_ARGUMENT"), (404, '{"error": {"code": 404, "status": "NOT_FOUND"}}', {})],
)
def test_other_4xx_keeps_the_device_and_does_not_retry(fcm, record_event, failure):
    fcm.failures = [failure]

    record_event()

    assert (fcm.failures, Device.objects.count(), Job.objects.count()) == ([], 1, 0)


@pytest.mark.parametrize(("status", "error_code"), [(429, "QUOTA_EXCEEDED"), (503, "UNAVAILABLE")])
def test_retry_waits_for_the_seconds_in_retry_after(fcm, record_event, status, error_code):
    fcm.failures = [build_failure(status, error_code, {"Retry-After": "300"})]

    record_event()

    assert get_retry_delay_seconds() == pytest.approx(300, abs=5)


def test_retry_waits_for_the_date_in_retry_after(fcm, record_event):
    retry_date = format_datetime(timezone.now() + timedelta(minutes=10), usegmt=True)
    fcm.failures = [build_failure(503, "UNAVAILABLE", {"Retry-After": retry_date})]

    record_event()

    assert get_retry_delay_seconds() == pytest.approx(600, abs=30)


def test_429_without_retry_after_waits_one_minute(fcm, record_event):
    fcm.failures = [build_failure(429, "QUOTA_EXCEEDED")]

    record_event()

    assert get_retry_delay_seconds() == pytest.approx(60, abs=5)


@pytest.mark.parametrize("failure", [build_failure(500, "INTERNAL"), (502, "<html>Bad gateway</html>", {})])
def test_5xx_is_retried(fcm, record_event, failure):
    fcm.failures = [failure]

    record_event()
    run_next_attempt()

    assert (len(fcm.messages), Job.objects.count()) == (1, 0)
