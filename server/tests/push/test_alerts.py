from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest
from django.utils import timezone

from plinth.accounts.sessions import end_sessions
from plinth.core.models import Job
from plinth.studios.models import Member
from tests.drawings.factories import RevisionFactory
from tests.factories import MemberFactory
from tests.job_attempts import run_next_attempt
from tests.push.factories import DeviceFactory


@pytest.fixture
def sender(settings, monkeypatch):
    settings.PUSH_SENDERS = {"ios": "dev.fakes.push.send_alert"}
    send_alert = Mock()
    monkeypatch.setattr("dev.fakes.push.send_alert", send_alert)
    return send_alert


@pytest.fixture
def device(teammate):
    return DeviceFactory(session__user=teammate.user)


def list_tokens(sender):
    return [call.args[0] for call in sender.call_args_list]


def get_last_alert(sender):
    return sender.call_args.args[1]


def test_event_alerts_every_device_of_its_studio_only(sender, device, owner, record_event):
    owner_device = DeviceFactory(session__user=owner.user)
    DeviceFactory(session__user=MemberFactory().user)

    record_event()

    assert sorted(list_tokens(sender)) == sorted([device.token, owner_device.token])


def test_tap_data_names_the_event_and_its_item(sender, device, project, record_event):
    event = record_event()

    assert get_last_alert(sender).tap_data == {
        "eventId": str(event.id),
        "projectId": str(project.id),
        "refType": "spec",
        "refId": str(event.ref_id),
    }


def test_tap_data_of_a_revision_names_its_drawing(sender, device, project, record_event):
    revision = RevisionFactory(drawing__project=project)

    record_event(ref_type="revision", ref_id=revision.id)

    assert get_last_alert(sender).tap_data["drawingId"] == str(revision.drawing_id)


@pytest.mark.parametrize(
    ("language", "fields", "expected_body"),
    [
        ("en", {}, "Asha approved Teak veneer"),
        ("en", {"ref_type": "stage", "ref_title": "Flooring"}, "Asha signed off Flooring"),
        ("en", {"type": "change_requested", "text": "Dark"}, "Asha requested a change to Teak veneer: Dark"),
        ("en", {"type": "comment_added", "text": "{0} <b>"}, "Asha commented on Teak veneer: {0} <b>"),
        ("en", {"type": "photo_added", "ref_type": "visit"}, "Asha added a photo to a site visit"),
        ("hi", {}, "Asha ने Teak veneer को मंज़ूरी दी"),
        ("hi", {"ref_type": "stage", "ref_title": "फ़र्श"}, "Asha ने फ़र्श को साइन-ऑफ़ किया"),
        ("hi", {"type": "change_requested"}, "Asha ने Teak veneer में बदलाव माँगा"),
        ("hi", {"type": "comment_added"}, "Asha ने Teak veneer पर कमेंट किया"),
        ("hi", {"type": "photo_added", "ref_type": "visit"}, "Asha ने साइट विज़िट में फ़ोटो जोड़ी"),
    ],
)
def test_alert_describes_the_event_in_the_studio_language(
    sender, device, studio, record_event, language, fields, expected_body
):
    studio.language = language
    studio.save()

    record_event(**fields)

    alert = get_last_alert(sender)
    assert (alert.title, alert.body) == ("Baner Residence", expected_body)


def test_several_photos_on_one_item_give_one_alert(sender, device, record_event):
    spec_id = uuid4()

    for _ in range(3):
        record_event(type="photo_added", ref_id=spec_id)

    assert sender.call_count == 1


def test_photos_on_two_items_give_two_alerts(sender, device, record_event):
    record_event(type="photo_added")
    record_event(type="photo_added")

    assert sender.call_count == 2


def test_photo_after_a_pause_gives_another_alert(sender, device, record_event):
    earlier_event = record_event(type="photo_added", created_at=timezone.now() - timedelta(minutes=6))

    record_event(type="photo_added", ref_id=earlier_event.ref_id)

    assert sender.call_count == 2


def test_ticked_todo_gives_no_alert(sender, device, record_event):
    record_event(type="todo_done")

    sender.assert_not_called()


def turn_alerts_off(device):
    device.alerts_on = False
    device.save()


def sign_out(device):
    end_sessions(device.session.user.sessions.all())


def expire_session(device):
    device.session.user.sessions.update(last_used_at=timezone.now() - timedelta(days=181))


def remove_teammate(device):
    Member.objects.filter(user=device.session.user).update(status=Member.Status.REMOVED, user=None)


EXCLUSIONS = [turn_alerts_off, sign_out, expire_session, remove_teammate]


@pytest.mark.parametrize("exclude_device", EXCLUSIONS)
def test_excluded_device_gets_no_alert(sender, device, record_event, exclude_device):
    exclude_device(device)

    record_event()

    sender.assert_not_called()


@pytest.mark.parametrize("exclude_device", EXCLUSIONS)
def test_device_excluded_before_a_retry_gets_no_alert(sender, device, record_event, exclude_device):
    sender.side_effect = ConnectionError
    record_event()

    exclude_device(device)
    run_next_attempt()

    assert (sender.call_count, Job.objects.count()) == (1, 0)


def test_device_of_an_unconfigured_platform_queues_no_job(sender, owner, record_event):
    DeviceFactory(session__user=owner.user, platform="android")

    record_event()

    assert (sender.call_count, Job.objects.count()) == (0, 0)


def test_retry_goes_only_to_the_device_that_failed(sender, device, owner, record_event):
    DeviceFactory(session__user=owner.user)
    sender.side_effect = [ConnectionError, None, None]

    record_event()
    run_next_attempt()

    failed_token, _, retried_token = list_tokens(sender)
    assert retried_token == failed_token
