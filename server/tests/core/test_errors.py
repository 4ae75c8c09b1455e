from uuid import uuid4

import pytest
from rest_framework.exceptions import ValidationError

from plinth.core.errors import describe_validation_error
from plinth.core.limits import MAX_JSON_BYTES, MAX_TEXT_LENGTH
from plinth.visits.models import Visit


def post_visit_with_raw_field(client, project, raw_field):
    body = f'{{"projectId": "{project.id}", "date": "2025-01-10", {raw_field}}}'
    return client.post("/visits", body, content_type="application/json")


@pytest.mark.parametrize(
    ("method", "path", "body", "expected"),
    [
        ("GET", "/unknown", "", (404, "not_found")),
        ("GET", "/visits/not-a-uuid", "", (404, "not_found")),
        ("GET", f"/visits/{uuid4()}", "", (404, "not_found")),
        ("GET", "/visits?projectId=undefined", "", (400, "validation_error")),
        ("PUT", "/visits", "{}", (405, "method_not_allowed")),
        ("POST", "/visits", "", (400, "validation_error")),
        ("POST", "/visits", '{"note": ', (400, "parse_error")),
        ("POST", "/visits", "[]", (400, "parse_error")),
        ("POST", "/visits", b'{"note": "\xe9"}', (400, "parse_error")),
        ("POST", "/visits", " " * (MAX_JSON_BYTES + 1), (413, "body_too_large")),
        ("POST", "/media", "{}", (415, "unsupported_media_type")),
    ],
    ids=lambda value: str(value[1]) if isinstance(value, tuple) else "",
)
def test_refusal_has_the_one_error_shape(owner_client, method, path, body, expected):
    response = owner_client.generic(method, path, body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == expected
    assert response.json().keys() == {"code", "message", "fieldErrors"}


def test_unexpected_exception_has_the_error_shape_and_no_detail(owner_client, project, monkeypatch):
    def raise_error(visit):
        raise RuntimeError("internal detail")

    monkeypatch.setattr("plinth.visits.services.verify_visit", raise_error)
    owner_client.raise_request_exception = False

    response = owner_client.post("/visits", {"projectId": project.id, "date": "2025-01-10"})

    assert (response.status_code, response.json()["code"]) == (500, "server_error")
    assert "internal detail" not in response.text


def test_field_errors_list_codes_by_camel_case_name(owner_client):
    response = owner_client.post("/visits", {"date": "10/01/2025", "note": "x" * (MAX_TEXT_LENGTH + 1)})

    expected_errors = {"projectId": ["required"], "date": ["invalid"], "note": ["max_length"]}
    assert response.json()["fieldErrors"] == expected_errors


def test_nested_field_error_has_a_dotted_path():
    error = ValidationError({"recipients": [{}, {"name": ["Required."]}]}, code="required")

    assert describe_validation_error(error)["fieldErrors"] == {"recipients.1.name": ["required"]}


@pytest.mark.parametrize("field_name", ["lat", "lng", "accuracyM"])
@pytest.mark.parametrize("number", ["NaN", '"NaN"', "Infinity", '"-inf"', "1e999"])
def test_number_that_is_not_finite_is_refused(owner_client, project, field_name, number):
    assert post_visit_with_raw_field(owner_client, project, f'"{field_name}": {number}').status_code == 400


def test_pin_that_is_not_a_number_is_refused(owner_client, project):
    response = owner_client.patch(f"/projects/{project.id}", {"pinLat": "NaN", "pinLng": "NaN"})

    assert response.json()["fieldErrors"].keys() == {"pinLat", "pinLng"}


@pytest.mark.parametrize("escape", [r"\u0000", r"\ud83d"])
def test_text_that_postgresql_cannot_store_is_refused(owner_client, project, escape):
    response = post_visit_with_raw_field(owner_client, project, f'"note": "Slab {escape}"')

    assert list(response.json()["fieldErrors"]) == ["note"]
    assert not Visit.objects.exists()
