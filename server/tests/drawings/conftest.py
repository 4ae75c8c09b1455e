import pytest

from tests.approvals.decisions import post_action, record_decision
from tests.drawings.factories import DrawingFactory, RevisionFactory


@pytest.fixture
def drawing(project):
    return DrawingFactory(project=project)


@pytest.fixture
def revision(drawing):
    return RevisionFactory(drawing=drawing)


@pytest.fixture
def sent_revision(owner_client, revision):
    post_action(owner_client, revision, "send")
    return revision


@pytest.fixture
def approved_revision(owner_client, revision):
    record_decision(owner_client, revision)
    return revision
