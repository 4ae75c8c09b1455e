import pytest

from tests.client_page.link import ClientLink, mark_sent
from tests.drawings.factories import RevisionFactory
from tests.extra_work.factories import ExtraWorkFactory


@pytest.fixture
def link(project):
    return ClientLink(project)


@pytest.fixture
def extra_work(project):
    return mark_sent(ExtraWorkFactory(project=project))


@pytest.fixture
def revision(project):
    return mark_sent(RevisionFactory(drawing__project=project))
