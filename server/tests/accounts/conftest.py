from threading import Thread

import pytest

from plinth.accounts.apple import get_key_client
from tests.accounts import provider_server
from tests.api_client import create_client


@pytest.fixture
def provider(settings):
    """The production verifiers, pointed at a loopback server."""
    server = provider_server.ProviderServer()
    Thread(target=server.serve_forever, args=[0.01]).start()
    get_key_client.cache_clear()
    settings.IDENTITY_VERIFIERS = {
        "apple": "plinth.accounts.apple.verify_identity",
        "google": "plinth.accounts.google.verify_identity",
    }
    settings.APPLE_ID_URL = server.url
    settings.APPLE_SIGN_IN_CLIENT_ID = provider_server.BUNDLE_ID
    settings.APPLE_SIGN_IN_TEAM_ID = provider_server.TEAM_ID
    settings.APPLE_SIGN_IN_KEY_ID = provider_server.KEY_ID
    settings.APPLE_SIGN_IN_PRIVATE_KEY = provider_server.CLIENT_SECRET_PEM
    settings.GOOGLE_CERTIFICATES_URL = f"{server.url}/certs"
    settings.GOOGLE_WEB_CLIENT_ID = provider_server.WEB_CLIENT_ID
    settings.GOOGLE_IOS_CLIENT_ID = provider_server.IOS_CLIENT_ID
    yield server
    server.shutdown()
    server.server_close()


@pytest.fixture
def passwordless_client(owner):
    owner.user.set_unusable_password()
    owner.user.save()
    return create_client(owner)
