from datetime import timedelta

import pytest
from django.test import TestCase
from django.utils import timezone

from plinth.core.jobs import requeue_due_jobs
from plinth.exports import tasks
from plinth.exports.services import start_export
from tests.exports.downloads import create_export
from tests.factories import ProjectFactory
from tests.uploads import upload_photo


def list_stored_files(media_root):
    return [path for path in media_root.rglob("*") if path.is_file()]


def test_finished_export_downloads_as_a_zip_named_after_the_project(owner_client, project, studio):
    export = create_export(owner_client, project)

    response = owner_client.get(export["downloadUrl"], headers={"Accept": "application/zip"})

    assert response["Content-Type"] == "application/zip"
    assert response["Content-Length"] == str(export["byteCount"])
    assert f"Baner Residence {studio.get_today()}.zip" in response["Content-Disposition"]


@pytest.mark.parametrize("status", ["active", "archived"])
def test_read_only_project_is_exported_on_the_free_plan(owner_client, project, studio, set_plan, status):
    set_plan("free")
    read_only_project = ProjectFactory(studio=studio, status=status)

    assert create_export(owner_client, read_only_project)["status"] == "ready"


def test_unfinished_export_has_no_download(owner_client, owner, project):
    export = start_export(owner, project)

    assert owner_client.get(f"/exports/{export.id}").json()["downloadUrl"] is None
    assert owner_client.get(f"/exports/{export.id}/download").json()["code"] == "export_not_ready"


def test_second_request_returns_the_unfinished_export(owner_client, owner, project):
    export = start_export(owner, project)

    assert owner_client.post("/exports", {"projectId": project.id}).json()["id"] == str(export.id)


def test_list_holds_the_projects_exports_newest_first(owner_client, project, studio):
    export_ids = [create_export(owner_client, project)["id"] for _ in range(2)]
    create_export(owner_client, ProjectFactory(studio=studio))

    exports = owner_client.get("/exports", {"projectId": project.id}).json()["results"]

    assert [export["id"] for export in exports] == export_ids[::-1]


def test_export_fails_after_its_last_attempt(owner_client, project, monkeypatch, time_machine):
    def fail_to_write(project, output):
        raise OSError("No space left on device")

    monkeypatch.setattr(tasks, "write_archive", fail_to_write)
    export = create_export(owner_client, project)

    for _ in range(tasks.build_export.max_attempts - 1):
        time_machine.move_to(timezone.now() + timedelta(minutes=1))
        requeue_due_jobs()

    assert owner_client.get(f"/exports/{export['id']}").json()["status"] == "failed"


def test_teammate_cannot_download_an_export_as_media(owner_client, teammate_client, project):
    export = create_export(owner_client, project)

    assert teammate_client.get(f"/media/{export['id']}/original").status_code == 404


def test_upload_with_a_project_as_its_parent_returns_400(owner_client, project):
    assert upload_photo(owner_client, "project", project).status_code == 400


def test_deleting_the_project_deletes_its_zip(owner_client, project, media_root):
    create_export(owner_client, project)

    owner_client.delete(f"/projects/{project.id}", query_params={"name": project.name})

    assert list_stored_files(media_root) == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (7, 0)])
def test_purge_deletes_exports_after_seven_days(
    owner_client, project, media_root, time_machine, age_days, expected_count
):
    create_export(owner_client, project)
    time_machine.move_to(timezone.now() + timedelta(days=age_days))

    with TestCase.captureOnCommitCallbacks(execute=True):
        tasks.purge_expired_exports()

    assert len(owner_client.get("/exports").json()["results"]) == expected_count
    assert len(list_stored_files(media_root)) == expected_count
