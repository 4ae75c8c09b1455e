from functools import partial

import pytest

from tests.accounts.api_calls import get_error, sign_in
from tests.accounts.factories import IdentityFactory, PasskeyFactory
from tests.api_client import create_client
from tests.concurrency import run_concurrently
from tests.factories import PASSWORD

NEW_PASSWORD = "slate-and-cedar"

for_each_collection = pytest.mark.parametrize(
    ("collection", "factory"), [("identities", IdentityFactory), ("passkeys", PasskeyFactory)]
)


def change_password(client, current_password=PASSWORD):
    return client.post(
        "/account/password", {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    )


def test_methods_are_listed_in_a_fixed_number_of_queries(owner, owner_client, django_assert_num_queries):
    IdentityFactory(user=owner.user)
    PasskeyFactory.create_batch(3, user=owner.user)

    with django_assert_num_queries(3):
        methods = owner_client.get("/account/sign-in-methods").data

    assert (methods["hasPassword"], len(methods["identities"]), len(methods["passkeys"])) == (True, 1, 3)


@for_each_collection
def test_last_method_cannot_be_removed(owner, passwordless_client, collection, factory):
    response = passwordless_client.delete(f"/account/{collection}/{factory(user=owner.user).id}")

    assert get_error(response) == (409, "last_sign_in_method")


@for_each_collection
def test_method_of_another_account_returns_404(owner_client, teammate, collection, factory):
    assert owner_client.delete(f"/account/{collection}/{factory(user=teammate.user).id}").status_code == 404


@pytest.mark.usefixtures("transactional_db", "passwordless_client")
def test_concurrent_removals_leave_one_method(owner):
    paths = [
        f"/account/identities/{IdentityFactory(user=owner.user).id}",
        f"/account/passkeys/{PasskeyFactory(user=owner.user).id}",
    ]

    responses = run_concurrently([partial(create_client(owner).delete, path) for path in paths])

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_changed_password_replaces_the_old_one(owner, owner_client):
    change_password(owner_client)

    assert sign_in(owner.email, NEW_PASSWORD).status_code == 201
    assert sign_in(owner.email, PASSWORD).status_code == 400


@pytest.mark.parametrize("current_password", ["incorrect", ""])
def test_password_change_requires_the_current_password(owner_client, current_password):
    response = change_password(owner_client, current_password)

    assert response.data["fieldErrors"] == {"currentPassword": ["password_incorrect"]}


def test_password_change_ends_only_the_other_sessions(owner, owner_client):
    other_client = create_client(owner)

    change_password(owner_client)

    assert (owner_client.get("/me").status_code, other_client.get("/me").status_code) == (200, 401)


def test_password_change_is_limited(owner_client):
    statuses = [change_password(owner_client, "incorrect").status_code for _ in range(11)]

    assert statuses == [400] * 10 + [429]


def test_first_password_needs_no_current_password(passwordless_client):
    response = passwordless_client.post("/account/password", {"newPassword": NEW_PASSWORD})

    assert response.data["hasPassword"] is True
