import pytest

from plinth.studios.models import Member
from tests.api_client import ApiClient, create_client
from tests.factories import MemberFactory, ProjectFactory


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def owner(db):
    return MemberFactory(role=Member.Role.OWNER)


@pytest.fixture
def studio(owner):
    return owner.studio


@pytest.fixture
def teammate(studio):
    return MemberFactory(studio=studio)


@pytest.fixture
def project(studio):
    return ProjectFactory(studio=studio)


@pytest.fixture
def anonymous_client(db):
    return ApiClient()


@pytest.fixture
def owner_client(owner):
    return create_client(owner)


@pytest.fixture
def teammate_client(teammate):
    return create_client(teammate)


@pytest.fixture
def set_plan(studio):
    def save_plan(plan):
        studio.plan = plan
        studio.save()

    return save_plan
