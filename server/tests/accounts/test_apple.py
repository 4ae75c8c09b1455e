import time
from datetime import timedelta

import pytest
from django.test import TestCase

from plinth.accounts.models import Identity, User
from plinth.accounts.tasks import store_apple_refresh_token
from plinth.core.models import Job
from tests.accounts.api_calls import get_error, get_user
from tests.accounts.provider_server import UNTRUSTED_KEY, build_apple_body
from tests.api_client import ApiClient

pytestmark = pytest.mark.usefixtures("db", "provider")


def sign_in_with_apple(name="", **claims):
    client = ApiClient()
    return client.post("/auth/session", {**build_apple_body(client, **claims), "name": name})


def test_first_sign_in_creates_the_account():
    user = get_user(sign_in_with_apple(name="Asha Nair"))

    assert (user["name"], user["email"]) == ("Asha Nair", "asha@example.com")


def test_later_sign_in_without_name_or_email_finds_the_account():
    user = get_user(sign_in_with_apple(name="Asha Nair"))

    assert get_user(sign_in_with_apple(email=None)) == user


def test_account_without_a_name_is_named_after_its_email():
    assert get_user(sign_in_with_apple(email="x7k@privaterelay.appleid.com"))["name"] == "x7k"


def test_first_sign_in_without_an_email_is_refused():
    assert get_error(sign_in_with_apple(email=None)) == (400, "provider_email_missing")


@pytest.mark.parametrize(
    ("claim", "expected"), [("true", True), (True, True), ("false", False), (None, False)]
)
def test_email_verified_is_read_as_a_string_or_a_boolean(claim, expected):
    sign_in_with_apple(email_verified=claim)

    assert User.objects.get().is_email_verified is expected


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "com.example.other"},
        {"iss": "https://example.com"},
        {"key": UNTRUSTED_KEY},
        {"exp": int(time.time()) - 120},
        {"exp": None},
        {"nonce": None},
    ],
    ids=["audience", "issuer", "signature", "expired", "no_expiry", "no_nonce"],
)
def test_invalid_token_is_refused(claims):
    assert get_error(sign_in_with_apple(**claims)) == (400, "identity_token_invalid")


def test_nonce_that_was_never_issued_is_refused():
    assert get_error(sign_in_with_apple(nonce="invented")) == (400, "challenge_invalid")


def test_expired_nonce_is_refused(anonymous_client, time_machine):
    time_machine.move_to(time.time())
    nonce = anonymous_client.post("/auth/nonce").data["nonce"]
    time_machine.shift(timedelta(minutes=11))

    assert get_error(sign_in_with_apple(nonce=nonce)) == (400, "challenge_invalid")


def test_replayed_token_is_refused(anonymous_client):
    body = build_apple_body(anonymous_client)
    anonymous_client.post("/auth/session", body)

    assert get_error(anonymous_client.post("/auth/session", body)) == (400, "challenge_invalid")


def test_authorization_code_is_exchanged_for_a_refresh_token():
    sign_in_with_apple()

    assert Identity.objects.get().apple_refresh_token == "refresh-code-1"


def test_used_authorization_code_is_not_retried(provider):
    provider.used_codes.append("code-1")

    assert sign_in_with_apple().status_code == 201
    assert not Job.objects.exists()


def test_refresh_token_of_an_identity_deleted_meanwhile_is_revoked(provider):
    with TestCase.captureOnCommitCallbacks(execute=True):
        store_apple_refresh_token.enqueue(identity_id=str(Identity().id), authorization_code="code-2")

    assert provider.revoked_tokens == ["refresh-code-2"]
