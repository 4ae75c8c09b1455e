import pytest

from plinth.accounts.models import Session, User
from tests.accounts.api_calls import get_error, get_user, sign_in
from tests.api_client import ApiClient
from tests.factories import PASSWORD, UserFactory

pytestmark = pytest.mark.django_db


def sign_up(**fields):
    body = {"name": "Meera Joshi", "email": "owner@example.com", "password": PASSWORD, **fields}
    return ApiClient().post("/auth/accounts", body)


def test_sign_up_returns_a_session_of_the_new_account():
    response = sign_up()

    assert response.status_code == 201
    assert get_user(response)["name"] == "Meera Joshi"


def test_sign_up_normalizes_the_email():
    assert get_user(sign_up(email=" Owner@Example.COM "))["email"] == "owner@example.com"


def test_sign_up_refuses_an_email_in_use():
    sign_up()

    assert sign_up(email="OWNER@example.com").data["fieldErrors"] == {"email": ["email_in_use"]}


@pytest.mark.parametrize(
    ("password", "code"), [("teak-7", "password_too_short"), ("password123", "password_too_common")]
)
def test_sign_up_refuses_a_weak_password(password, code):
    assert sign_up(password=password).data["fieldErrors"] == {"password": [code]}


def test_token_and_password_are_not_stored_in_plain_text():
    token = sign_up().data["token"]

    assert token not in str(Session.objects.values().get())
    assert PASSWORD not in str(User.objects.values().get())


def test_sign_in_normalizes_the_email():
    UserFactory(email="owner@example.com")

    assert get_user(sign_in(" Owner@Example.COM "))["email"] == "owner@example.com"


def test_wrong_password_and_unknown_email_get_the_same_response():
    wrong_password = sign_in(UserFactory().email, "incorrect")

    assert get_error(wrong_password) == (400, "invalid_credentials")
    assert sign_in("nobody@example.com").data == wrong_password.data


@pytest.mark.parametrize("method", [None, "sms", ["password"]])
def test_unknown_method_is_a_field_error(anonymous_client, method):
    response = anonymous_client.post("/auth/session", {"method": method})

    assert response.data["fieldErrors"] == {"method": ["invalid_choice"]}


def test_sign_up_is_limited_per_address():
    statuses = [sign_up(email=f"new{index}@example.com").status_code for index in range(31)]

    assert statuses == [201] * 30 + [429]


def test_sign_in_is_limited_per_address():
    statuses = [sign_in(f"nobody{index}@example.com").status_code for index in range(31)]

    assert statuses == [400] * 30 + [429]


def test_sign_in_is_limited_per_email_across_addresses_and_spellings():
    for index in range(10):
        sign_in("owner@example.com", address=f"192.0.2.{index}")

    response = sign_in(" Owner@Example.COM ", address="192.0.2.99")

    assert get_error(response) == (429, "throttled")
    assert 0 < int(response["Retry-After"]) <= 60


def test_limit_of_one_email_does_not_affect_another():
    for _ in range(11):
        sign_in("owner@example.com")

    assert sign_in(UserFactory().email).status_code == 201


@pytest.mark.parametrize("fields", [{}, {"email": None}, {"email": " "}])
def test_sign_ins_without_an_email_do_not_share_a_limit(anonymous_client, fields):
    body = {"method": "google", "identityToken": "any", **fields}

    statuses = [anonymous_client.post("/auth/session", body).status_code for _ in range(11)]

    assert statuses == [201] * 11
