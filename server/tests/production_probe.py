"""Prints, as JSON, how the server behaves under the settings in the environment. It contacts no provider."""

import json
import sys

import django
from django.conf import settings
from django.core.management import get_commands
from django.db import transaction
from django.test import Client


def create_client(**headers):
    return Client(headers={"Host": settings.ALLOWED_HOSTS[0], "X-Forwarded-Proto": "https", **headers})


def describe_configuration():
    client = create_client()
    return {
        "providers": client.get("/auth/providers").json(),
        "apple_association": client.get("/.well-known/apple-app-site-association").json(),
        "android_association": client.get("/.well-known/assetlinks.json").json(),
        "identity_verifiers": settings.IDENTITY_VERIFIERS,
        "passkey_origin_patterns": settings.PASSKEY_ORIGIN_PATTERNS,
        "commands": list(get_commands()),
        "development_modules": [name for name in sys.modules if name.partition(".")[0] == "dev"],
    }


@transaction.atomic
def send_fake_tokens():
    """Return the error code of each request that the development fakes accept. No row is kept."""
    from plinth.accounts.sessions import create_session
    from tests.factories import MemberFactory

    client = create_client(Authorization=f"Bearer {create_session(MemberFactory(role='owner').user)}")
    code_by_name = {}
    for method in ("apple", "google"):
        body = {"method": method, "identityToken": "any", "authorizationCode": "any"}
        code_by_name[method] = client.post("/auth/session", body, "application/json").json().get("code")
    for store in ("app_store", "play_store"):
        body = {"store": store, "purchaseToken": "firm"}
        code_by_name[store] = client.post("/billing/purchases", body, "application/json").json().get("code")
    transaction.set_rollback(True)
    return code_by_name


if __name__ == "__main__":
    django.setup()
    run_probe = {"configuration": describe_configuration, "fake_tokens": send_fake_tokens}[sys.argv[1]]
    print(json.dumps(run_probe()))
