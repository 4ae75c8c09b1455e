import pytest

from tests.fees.factories import FeeStageFactory


@pytest.fixture
def fee_stage(project):
    return FeeStageFactory(project=project)
