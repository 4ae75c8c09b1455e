import pytest

from tests.factories import VisitFactory


@pytest.fixture
def visit(project):
    return VisitFactory(project=project)
