from datetime import date

import factory

from plinth.site_queries.models import SiteQuery
from tests.factories import ProjectFactory


class SiteQueryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SiteQuery

    project = factory.SubFactory(ProjectFactory)
    question = "Which side does the pantry door open?"
    needed_by = date(2025, 1, 9)
