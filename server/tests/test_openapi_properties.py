"""Sends requests generated from `openapi.yaml` as the owner of a studio that has a record of each kind.

`OPENAPI_EXAMPLE_COUNT` sets the number of requests, valid and invalid, for each operation.
"""

import os
from pathlib import Path

import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from plinth.accounts.sessions import create_session
from plinth.approvals.models import ApprovalStatus
from plinth.media.models import Media
from plinth.studios.models import Member
from tests.drawings.factories import DrawingFileFactory, RevisionFactory
from tests.route_case import build_all_cases
from tests.stages.factories import StageFactory, TodoFactory
from tests.transcription.recordings import create_tone
from tests.uploads import encode_image

EXAMPLE_COUNT = int(os.environ.get("OPENAPI_EXAMPLE_COUNT", 5))
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]


@pytest.fixture
def schema(settings, references_by_route):
    settings.RATE_LIMITS_ENABLED = False
    settings.ALLOWED_HOSTS = ["*"]
    schema = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.yaml")
    schema.config.generation.update(with_security_parameters=False)
    schema.app = WSGIHandler()
    # The handler would close the connection that holds the test's transaction. Django's test client
    # connects these signals again, so `references_by_route` must have run first.
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield schema
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def references_by_route(project):
    """The values that take each operation past its lookups, by parameter or field name."""
    record_id_by_route = {case.route: case.record_id for case in build_all_cases(project)}
    revision = RevisionFactory(
        drawing__project=project, approval_status=ApprovalStatus.SENT, sent_at=project.created_at
    )
    photo = Media.objects.get(kind=Media.Kind.PHOTO)
    user = project.studio.members.get(role=Member.Role.OWNER).user
    record_id_by_route |= {
        "DELETE /account/identities/{id}": user.identities.create(provider="google", subject="1").id,
        "DELETE /account/passkeys/{id}": user.passkeys.create(credential_id=b"1", public_key=b"1").id,
        "DELETE /account/sessions/{id}": user.sessions.earliest("created_at").id,
        "GET /media/{id}/{variant}": photo.id,
        "GET /c/{token}/media/{id}/{variant}": photo.id,
        "POST /c/{token}/todos/{id}": TodoFactory(stage=StageFactory(project=project)).id,
    }
    references = {
        "token": project.client_token,
        "variant": "thumbnail",
        "projectId": str(project.id),
        "drawingId": str(revision.drawing_id),
        "revisionId": str(revision.id),
        "mediaId": str(DrawingFileFactory(drawing=revision.drawing).id),
        "stageId": str(record_id_by_route["GET /stages/{id}"]),
        "feeStageId": str(record_id_by_route["GET /fees/{id}"]),
        "visitId": str(photo.parent_id),
        "parentType": "visit",
        "parentId": str(photo.parent_id),
        "itemType": "revision",
        "itemId": str(revision.id),
        "itemVersion": 1,
        "file": encode_image(),
    }
    return {
        route: {
            **references,
            **({"file": create_tone()} if route == "POST /transcribe" else {}),
            **({"id": str(record_id)} if record_id else {}),
        }
        for route, record_id in record_id_by_route.items()
    }


def insert_references(case, references):
    if case.media_type != "multipart/form-data":
        references = {name: value for name, value in references.items() if name != "file"}
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            values.update({name: references[name] for name in values.keys() & references.keys()})


def check_operation(operation, references, headers):
    """Return the status codes of the responses."""
    status_codes = set()

    @seed(1)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(GenerationMode.POSITIVE) | operation.as_strategy(GenerationMode.NEGATIVE))
    def check_case(case):
        insert_references(case, references)
        with transaction.atomic():
            status_codes.add(case.call_and_validate(headers=headers, checks=CHECKS).status_code)
            connection.check_constraints()
            transaction.set_rollback(True)

    check_case()
    return status_codes


def test_responses_conform_to_the_schema(schema, owner, references_by_route, subtests):
    # The in-process transport offers gzip but does not decode it.
    headers = {"Authorization": f"Bearer {create_session(owner.user)}", "Accept-Encoding": "identity"}

    for result in schema.get_all_operations():
        operation = result.ok()
        with subtests.test(operation.label):
            status_codes = check_operation(operation, references_by_route[operation.label], headers)
            assert status_codes != {404}
