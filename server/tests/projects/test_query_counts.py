import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.extra_work.factories import ExtraWorkFactory
from tests.factories import ProjectFactory, VisitFactory
from tests.site_queries.factories import SiteQueryFactory
from tests.snags.factories import SnagFactory
from tests.specs.factories import SpecFactory
from tests.uploads import upload_photo


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)


@pytest.mark.parametrize(
    ("path", "record_factory", "parent_type"),
    [
        ("/projects", VisitFactory, "visit"),
        ("/visits", VisitFactory, "visit"),
        ("/specs", SpecFactory, "spec"),
        ("/snags", SnagFactory, "snag"),
        ("/queries", SiteQueryFactory, "query"),
        ("/extra-work", ExtraWorkFactory, "extra"),
    ],
)
def test_query_count_of_a_list_does_not_grow_with_its_rows(
    owner_client, teammate_client, studio, project, set_plan, path, record_factory, parent_type
):
    set_plan("studio")
    record_factory(project=project)
    expected_count = count_queries(teammate_client, path)

    for other_project in ProjectFactory.create_batch(3, studio=studio):
        upload_photo(owner_client, parent_type, record_factory(project=other_project))

    assert count_queries(teammate_client, path) == expected_count
