import pytest

from tests.approvals.decisions import post_action
from tests.stages.factories import StageFactory


@pytest.fixture
def item(project):
    return StageFactory(project=project)


@pytest.fixture
def sent_item(owner_client, item):
    post_action(owner_client, item, "send")
    return item
