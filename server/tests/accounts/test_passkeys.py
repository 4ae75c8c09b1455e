import pytest

from tests.accounts.api_calls import create_session_client, get_error, get_user, sign_in
from tests.accounts.authenticator import USER_PRESENT, Authenticator
from tests.api_client import ApiClient


def create_credential(client, authenticator):
    return authenticator.create_credential(client.post("/account/passkey-options").data)


def register_passkey(client, authenticator):
    return client.post("/account/passkeys", {"credential": create_credential(client, authenticator)})


def create_assertion(authenticator):
    return authenticator.create_assertion(ApiClient().post("/auth/passkey-options").data)


def send_assertion(assertion):
    return ApiClient().post("/auth/session", {"method": "passkey", "credential": assertion})


@pytest.fixture
def authenticator(owner_client):
    authenticator = Authenticator()
    register_passkey(owner_client, authenticator)
    return authenticator


def test_registered_passkey_signs_in(authenticator, owner):
    assert get_user(send_assertion(create_assertion(authenticator)))["email"] == owner.email


def test_passkey_is_named_after_the_device(owner):
    client = create_session_client(sign_in(owner.email, deviceName="Pixel 9"))

    assert register_passkey(client, Authenticator()).data["passkeys"][0]["name"] == "Pixel 9"


def test_replayed_assertion_is_refused(authenticator):
    assertion = create_assertion(authenticator)
    send_assertion(assertion)

    assert get_error(send_assertion(assertion)) == (400, "challenge_invalid")


def test_sign_count_that_stays_zero_is_accepted(authenticator):
    assert [send_assertion(create_assertion(authenticator)).status_code for _ in range(2)] == [201, 201]


def test_sign_count_that_does_not_increase_is_refused(authenticator):
    authenticator.sign_count = 5

    assert [send_assertion(create_assertion(authenticator)).status_code for _ in range(2)] == [201, 400]


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("origin", "https://example.com"),
        ("origin", "http://localhost:8081.example.com"),
        ("flags", USER_PRESENT),
        ("private_key", Authenticator().private_key),
        ("user_handle", "b3RoZXI"),
    ],
    ids=["origin", "origin_prefix", "unverified_user", "signature", "user_handle"],
)
def test_invalid_assertion_is_refused(authenticator, attribute, value):
    setattr(authenticator, attribute, value)

    assert get_error(send_assertion(create_assertion(authenticator))) == (400, "passkey_invalid")


def test_assertion_for_another_relying_party_is_refused(authenticator, anonymous_client):
    options = {**anonymous_client.post("/auth/passkey-options").data, "rpId": "example.com"}

    assert get_error(send_assertion(authenticator.create_assertion(options))) == (400, "passkey_invalid")


@pytest.mark.parametrize("field_name", ["clientDataJSON", "authenticatorData", "signature", "userHandle"])
@pytest.mark.parametrize("value", ["A", "AAAA", "पासकी", 7])
def test_malformed_assertion_is_refused(authenticator, field_name, value):
    assertion = create_assertion(authenticator)
    assertion["response"][field_name] = value

    assert get_error(send_assertion(assertion)) == (400, "passkey_invalid")


@pytest.mark.parametrize("origin", ["http://localhost", "http://localhost:49152"])
def test_development_accepts_localhost_on_any_port(authenticator, origin):
    authenticator.origin = origin

    assert send_assertion(create_assertion(authenticator)).status_code == 201


def test_removed_passkey_does_not_sign_in(authenticator, owner, owner_client):
    owner_client.delete(f"/account/passkeys/{owner.user.passkeys.get().id}")

    assert get_error(send_assertion(create_assertion(authenticator))) == (400, "passkey_unknown")


@pytest.mark.parametrize(
    ("attribute", "value"),
    [("origin", "https://example.com"), ("flags", USER_PRESENT), ("credential_id", bytes(1024))],
    ids=["origin", "unverified_user", "credential_id_length"],
)
def test_invalid_registration_is_refused(owner_client, attribute, value):
    authenticator = Authenticator()
    setattr(authenticator, attribute, value)

    assert get_error(register_passkey(owner_client, authenticator)) == (400, "passkey_invalid")


def test_registration_challenge_of_another_account_is_refused(owner_client, teammate_client):
    body = {"credential": create_credential(teammate_client, Authenticator())}

    assert get_error(owner_client.post("/account/passkeys", body)) == (400, "challenge_invalid")


def test_credential_id_of_another_account_is_refused(authenticator, teammate_client):
    assert get_error(register_passkey(teammate_client, authenticator)) == (409, "passkey_in_use")


def test_registration_options_exclude_existing_passkeys(authenticator, owner_client):
    options = owner_client.post("/account/passkey-options").data

    assert options["excludeCredentials"] == [
        {"id": create_assertion(authenticator)["id"], "type": "public-key"}
    ]


def test_options_are_refused_when_passkeys_are_not_configured(settings, anonymous_client):
    settings.PASSKEY_ORIGIN_PATTERNS = []

    assert get_error(anonymous_client.post("/auth/passkey-options")) == (400, "method_unavailable")
