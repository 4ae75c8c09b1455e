import time
from datetime import timedelta

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer

from plinth.accounts.challenges import issue_challenge
from plinth.accounts.models import Challenge, PasswordResetCode, Session
from plinth.accounts.reset_codes import issue_reset_code
from plinth.accounts.sessions import create_session, get_session_group
from plinth.accounts.tasks import purge_expired_credentials
from tests.accounts.api_calls import create_session_client, sign_in
from tests.api_client import create_client


def test_list_holds_own_sessions_and_marks_the_current_one(owner, teammate_client, django_assert_num_queries):
    client = create_session_client(sign_in(owner.email, deviceName="iPhone"))
    sign_in(owner.email, deviceName="iPad")

    with django_assert_num_queries(2):
        sessions = client.get("/account/sessions").data["results"]

    assert [(session["deviceName"], session["isCurrent"]) for session in sessions] == [
        ("iPad", False),
        ("iPhone", True),
    ]


def test_sign_out_ends_only_the_current_session(owner, owner_client):
    other_client = create_client(owner)

    owner_client.post("/auth/sign-out")

    assert (owner_client.get("/me").status_code, other_client.get("/me").status_code) == (401, 200)


def test_remote_sign_out_ends_only_that_session(owner, owner_client):
    other_client = create_client(owner)

    owner_client.delete(f"/account/sessions/{Session.objects.latest('created_at').id}")

    assert (owner_client.get("/me").status_code, other_client.get("/me").status_code) == (200, 401)


def test_remote_sign_out_tells_the_websocket_to_close(owner, owner_client):
    session = Session.objects.get()
    channel_layer = get_channel_layer()
    async_to_sync(channel_layer.group_add)(get_session_group(session), "socket")

    create_client(owner).delete(f"/account/sessions/{session.id}")

    assert async_to_sync(channel_layer.receive)("socket") == {"type": "end_session"}


def test_session_of_another_account_returns_404(owner_client, teammate, teammate_client):
    assert owner_client.delete(f"/account/sessions/{teammate.user.sessions.get().id}").status_code == 404


def test_session_expires_after_180_idle_days(owner_client, time_machine):
    time_machine.move_to(time.time() + timedelta(days=181).total_seconds())

    assert owner_client.get("/me").status_code == 401


def test_session_in_use_does_not_expire(owner_client, time_machine):
    time_machine.move_to(time.time() + timedelta(days=100).total_seconds())
    owner_client.get("/me")
    time_machine.shift(timedelta(days=100))

    assert owner_client.get("/me").status_code == 200


def test_purge_deletes_only_expired_credentials(owner, teammate, time_machine):
    def issue_credentials(user):
        create_session(user)
        issue_reset_code(user)
        issue_challenge(Challenge.Purpose.PASSKEY_REGISTRATION, user)

    issue_credentials(teammate.user)
    time_machine.move_to(time.time() + timedelta(days=181).total_seconds())
    issue_credentials(owner.user)

    purge_expired_credentials()

    assert [model.objects.get().user for model in (Session, PasswordResetCode, Challenge)] == [owner.user] * 3


def test_purge_is_scheduled(settings):
    assert purge_expired_credentials.name in [
        entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()
    ]
