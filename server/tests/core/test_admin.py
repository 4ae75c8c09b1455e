from unittest.mock import Mock, patch

import pytest

from plinth.core.jobs import record_failed_attempt, requeue_due_jobs, type_by_name
from plinth.core.models import Job
from tests.drawings.factories import DrawingFactory
from tests.drawings.uploads import upload_revision
from tests.factories import PASSWORD, UserFactory, VisitFactory
from tests.uploads import upload_photo


@pytest.fixture
def operator(db):
    return UserFactory(is_staff=True, is_superuser=True)


@pytest.fixture
def unpublished_jobs():
    return patch("plinth.core.jobs.publish_job", Mock())


@pytest.fixture
def fail_and_retry_job(client, operator):
    def run_admin_action():
        job = Job.objects.get()
        job.attempt_count = type_by_name[job.name].max_attempts
        record_failed_attempt(job, OSError())
        client.force_login(operator)
        client.post("/admin/core/job/", {"action": "retry_failed_jobs", "_selected_action": job.id})
        requeue_due_jobs()

    return run_admin_action


def log_in(client, email, password, address="192.0.2.1"):
    return client.post("/admin/login/", {"username": email, "password": password}, REMOTE_ADDR=address)


def test_operator_logs_in(client, operator):
    assert log_in(client, operator.email, PASSWORD).status_code == 302


def test_login_is_limited_per_address(client, operator):
    for index in range(10):
        log_in(client, f"other{index}@example.com", "incorrect")

    assert "Too many attempts" in log_in(client, operator.email, PASSWORD).text


def test_login_is_limited_per_email(client, operator):
    for index in range(30):
        log_in(client, operator.email, "incorrect", address=f"198.51.100.{index}")

    assert "Too many attempts" in log_in(client, operator.email, PASSWORD).text


def test_retry_processes_a_failed_photo(owner_client, project, unpublished_jobs, fail_and_retry_job):
    with unpublished_jobs:
        photo = upload_photo(owner_client, "visit", VisitFactory(project=project)).json()

    fail_and_retry_job()

    assert owner_client.get(photo["url"]).status_code == 200


def test_retry_makes_a_failed_revision_current(owner_client, project, unpublished_jobs, fail_and_retry_job):
    drawing = DrawingFactory(project=project)
    upload_revision(owner_client, drawing)
    with unpublished_jobs:
        revision = upload_revision(owner_client, drawing)

    fail_and_retry_job()

    drawing.refresh_from_db()
    assert str(drawing.current_revision_id) == revision["id"]


def test_retry_builds_a_failed_export(owner_client, project, unpublished_jobs, fail_and_retry_job):
    with unpublished_jobs:
        export = owner_client.post("/exports", {"projectId": project.id}).json()

    fail_and_retry_job()

    assert owner_client.get(f"/exports/{export['id']}").json()["status"] == "ready"
