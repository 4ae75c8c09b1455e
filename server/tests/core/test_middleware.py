from concurrent.futures import ThreadPoolExecutor
from threading import Barrier, BrokenBarrierError
from unittest.mock import Mock

import pytest
from django.db import OperationalError, connection

from plinth.core.middleware import limit_concurrent_requests
from tests.drawings.factories import DrawingFactory
from tests.drawings.uploads import upload_file


@pytest.fixture
def database_outage():
    return connection.execute_wrapper(Mock(side_effect=OperationalError("connection refused")))


def test_health_answers_a_load_balancer_over_http_on_any_host(anonymous_client, settings):
    settings.SECURE_SSL_REDIRECT = True
    settings.ALLOWED_HOSTS = ["plinth.example.com"]

    assert anonymous_client.get("/health", headers={"Host": "10.0.0.7:8000"}).json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/projects"])
def test_database_outage_returns_503(owner_client, database_outage, path):
    with database_outage:
        response = owner_client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_download_holds_no_database_connection(transactional_db, owner_client, project):
    media_id = upload_file(owner_client, DrawingFactory(project=project)).json()["id"]

    response = owner_client.get(f"/media/{media_id}/original")

    assert (response.status_code, connection.connection) == (200, None)


def test_static_file_is_not_streamed(client):

    response = client.get("/static/accounts/mark.svg")

    assert (response["Content-Type"], response.content[:4]) == ("image/svg+xml", b"<svg")


def test_request_past_the_concurrency_limit_waits(settings):
    settings.MAX_CONCURRENT_REQUESTS = 2
    barrier = Barrier(3, timeout=0.2)
    handle_request = limit_concurrent_requests(lambda request: barrier.wait())

    with ThreadPoolExecutor(3) as executor, pytest.raises(BrokenBarrierError):
        list(executor.map(handle_request, range(3)))


def test_json_is_compressed_for_a_client_that_accepts_gzip(owner_client, project):
    response = owner_client.get("/projects", headers={"Accept-Encoding": "gzip"})

    assert response["Content-Encoding"] == "gzip"
