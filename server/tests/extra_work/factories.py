from decimal import Decimal

import factory

from plinth.extra_work.models import ExtraWork
from tests.factories import ProjectFactory


class ExtraWorkFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ExtraWork

    project = factory.SubFactory(ProjectFactory)
    description = "Niche in the shower wall"
    cost = Decimal("18500.00")
    days = 2
