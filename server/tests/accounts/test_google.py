import time

import pytest

from tests.accounts.api_calls import get_error, get_user
from tests.accounts.provider_server import IOS_CLIENT_ID, UNTRUSTED_KEY, build_google_body
from tests.api_client import ApiClient

pytestmark = pytest.mark.usefixtures("db", "provider")


def sign_in_with_google(**claims):
    return ApiClient().post("/auth/session", build_google_body(**claims))


def test_first_sign_in_creates_the_account():
    user = get_user(sign_in_with_google())

    assert (user["name"], user["email"]) == ("Asha Nair", "asha@example.com")


def test_later_sign_in_with_a_changed_email_finds_the_account():
    user = get_user(sign_in_with_google())

    assert get_user(sign_in_with_google(email="new@example.com")) == user


@pytest.mark.parametrize("claims", [{"aud": IOS_CLIENT_ID}, {"iss": "accounts.google.com"}, {"nonce": "sdk"}])
def test_variants_of_a_valid_token_are_accepted(claims):
    assert sign_in_with_google(**claims).status_code == 201


def test_token_from_a_clock_that_is_ahead_is_accepted():
    assert sign_in_with_google(iat=int(time.time()) + 30).status_code == 201


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "other.apps.googleusercontent.com"},
        {"iss": "https://example.com"},
        {"key": UNTRUSTED_KEY},
        {"exp": int(time.time()) - 120},
    ],
    ids=["audience", "issuer", "signature", "expired"],
)
def test_invalid_token_is_refused(claims):
    assert get_error(sign_in_with_google(**claims)) == (400, "identity_token_invalid")


def test_unset_client_id_does_not_match_an_empty_audience(settings):
    settings.GOOGLE_IOS_CLIENT_ID = ""

    assert get_error(sign_in_with_google(aud="")) == (400, "identity_token_invalid")


def test_certificates_are_cached(provider):
    sign_in_with_google()
    sign_in_with_google()

    assert provider.key_request_count == 1
