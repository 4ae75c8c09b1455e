import re

import pytest


def test_new_project_has_a_link_on_a_plan_that_includes_it(owner_client):
    body = owner_client.post("/projects", {"name": "Loft"}).json()

    assert re.fullmatch(r"http://testserver/c/[A-Za-z0-9]{32}", body["clientLinkUrl"])


def test_link_is_created_on_first_use_after_an_upgrade(owner_client, set_plan):
    set_plan("solo")
    project = owner_client.post("/projects", {"name": "Loft"}).json()
    set_plan("pro")

    body = owner_client.post(f"/projects/{project['id']}/enable-link").json()

    assert project["clientLinkUrl"] is None
    assert len(body["clientToken"]) == 32


def test_regenerate_replaces_the_token(owner_client, project):
    body = owner_client.post(f"/projects/{project.id}/regenerate-link").json()

    assert body["clientToken"] != project.client_token
    assert body["clientLinkUrl"].endswith(body["clientToken"])


def test_disabled_link_has_no_url(owner_client, project):
    body = owner_client.post(f"/projects/{project.id}/disable-link").json()

    assert (body["linkEnabled"], body["clientLinkUrl"]) == (False, None)


def test_link_that_is_enabled_again_keeps_its_token(owner_client, project):
    owner_client.post(f"/projects/{project.id}/disable-link")

    body = owner_client.post(f"/projects/{project.id}/enable-link").json()

    assert body["clientLinkUrl"].endswith(project.client_token)


@pytest.mark.parametrize("action", ["enable-link", "regenerate-link"])
def test_link_needs_the_pro_plan(owner_client, project, set_plan, action):
    set_plan("solo")

    assert owner_client.post(f"/projects/{project.id}/{action}").json()["code"] == "plan_lacks_client_link"


def test_edit_cannot_set_the_token(teammate_client, project):
    body = teammate_client.patch(f"/projects/{project.id}", {"clientToken": "a" * 32}).json()

    assert body["clientToken"] == project.client_token
