import jwt
import pytest

from plinth.accounts.models import Identity
from tests.accounts.api_calls import get_error, get_user
from tests.accounts.factories import IdentityFactory
from tests.accounts.provider_server import KEY_ID, build_apple_body, build_google_body

UNSIGNED_TOKEN = jwt.encode({"sub": "1087"}, None, "none", {"kid": KEY_ID})


def build_body(method, token):
    return {"method": method, "identityToken": token, "authorizationCode": "code-1"}


@pytest.mark.parametrize("method", ["apple", "google"])
@pytest.mark.parametrize("token", ["any", "a.b.c", "नमस्ते.b.c", UNSIGNED_TOKEN])
def test_malformed_token_is_refused(provider, anonymous_client, method, token):
    response = anonymous_client.post("/auth/session", build_body(method, token))

    assert get_error(response) == (400, "identity_token_invalid")


@pytest.mark.parametrize("method", ["apple", "google"])
def test_provider_outage_returns_503(provider, anonymous_client, method):
    provider.is_available = False

    response = anonymous_client.post("/auth/session", build_body(method, UNSIGNED_TOKEN))

    assert get_error(response) == (503, "provider_unreachable")


@pytest.mark.parametrize("method", ["apple", "google"])
def test_development_fake_returns_one_user_for_any_token(anonymous_client, method):
    first_user = get_user(anonymous_client.post("/auth/session", build_body(method, "first")))

    assert get_user(anonymous_client.post("/auth/session", build_body(method, "second"))) == first_user


def test_sign_in_never_joins_an_account_by_email(provider, anonymous_client, owner):
    response = anonymous_client.post("/auth/session", build_google_body(email=owner.email))

    assert get_error(response) == (409, "identity_not_linked")
    assert not Identity.objects.exists()


def test_linked_identity_signs_in_to_the_account(provider, anonymous_client, owner, owner_client):
    owner_client.post("/account/identities", build_google_body())

    assert get_user(anonymous_client.post("/auth/session", build_google_body()))["email"] == owner.email


def test_apple_identity_without_an_email_can_be_linked(provider, owner_client):
    response = owner_client.post("/account/identities", build_apple_body(owner_client, email=None))

    assert [identity["provider"] for identity in response.data["identities"]] == ["apple"]


def test_linking_the_same_identity_again_succeeds(provider, owner_client):
    first_response = owner_client.post("/account/identities", build_google_body())

    assert owner_client.post("/account/identities", build_google_body()).data == first_response.data


def test_identity_of_another_account_cannot_be_linked(provider, owner_client, teammate_client):
    teammate_client.post("/account/identities", build_google_body())

    assert get_error(owner_client.post("/account/identities", build_google_body())) == (
        409,
        "identity_in_use",
    )


def test_second_identity_of_one_provider_cannot_be_linked(provider, owner, owner_client):
    IdentityFactory(user=owner.user)

    assert get_error(owner_client.post("/account/identities", build_google_body())) == (
        409,
        "provider_linked",
    )


def test_unlinking_apple_revokes_its_refresh_token(provider, owner, owner_client):
    identity = IdentityFactory(user=owner.user, provider="apple", apple_refresh_token="refresh-1")

    response = owner_client.delete(f"/account/identities/{identity.id}")

    assert response.data["identities"] == []
    assert provider.revoked_tokens == ["refresh-1"]
