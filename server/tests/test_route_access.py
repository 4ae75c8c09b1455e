"""Walks every route with each kind of caller. Each app lists its own in `tests/<app>/route_cases.py`."""

import re

import pytest
from django.urls import URLResolver, get_resolver
from drf_spectacular.generators import EndpointEnumerator
from rest_framework.views import APIView

from plinth.studios.models import Member
from tests.api_client import create_client
from tests.factories import MemberFactory
from tests.route_case import Access, build_all_cases


@pytest.fixture
def cases(project):
    return build_all_cases(project)


def send_request(client, case):
    method, path_template = case.route.split()
    path = case.path or path_template.format(id=case.record_id)
    if method == "GET":
        return client.get(path, case.body)
    return getattr(client, method.lower())(path, case.body, format=case.body_format)


def collect_statuses(client, cases):
    return {case.route: send_request(client, case).status_code for case in cases}


def list_view_classes(patterns):
    for pattern in patterns:
        if not isinstance(pattern, URLResolver):
            yield getattr(pattern.callback, "cls", pattern.callback)
        elif pattern.app_name != "admin":
            yield from list_view_classes(pattern.url_patterns)


def test_every_view_is_an_api_view_that_the_walk_can_find():
    views = list_view_classes(get_resolver().url_patterns)

    assert [view for view in views if not (isinstance(view, type) and issubclass(view, APIView))] == []


def test_every_route_has_a_case(cases):
    routes = {f"{method} {path}" for path, _, method, _ in EndpointEnumerator().get_api_endpoints()}

    assert {case.route for case in cases} == routes


def test_routes_without_a_session_return_401(cases, anonymous_client):
    private_cases = [case for case in cases if case.access != Access.PUBLIC]

    assert collect_statuses(anonymous_client, private_cases) == {case.route: 401 for case in private_cases}


def test_owner_routes_return_403_to_a_teammate(cases, teammate_client):
    owner_cases = [case for case in cases if case.access == Access.OWNER]

    assert collect_statuses(teammate_client, owner_cases) == {case.route: 403 for case in owner_cases}


def test_routes_reveal_no_record_to_another_studio(cases, project, owner):
    client = create_client(MemberFactory(role=Member.Role.OWNER))
    studio_cases = [case for case in cases if case.access in (Access.MEMBER, Access.OWNER)]
    private_values = re.compile(f"{project.id}|{project.studio_id}|{project.client_token}|{owner.email}")

    responses = {case.route: send_request(client, case) for case in studio_cases}

    statuses = {route: response.status_code for route, response in responses.items()}
    assert statuses == {case.route: case.other_studio_status for case in studio_cases}
    assert [route for route, response in responses.items() if private_values.search(response.text)] == []
