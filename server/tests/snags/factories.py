import factory

from plinth.snags.models import Snag
from plinth.snags.services import allocate_snag_number
from tests.factories import ProjectFactory


class SnagFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Snag

    project = factory.SubFactory(ProjectFactory)
    number = factory.LazyAttribute(lambda snag: allocate_snag_number(snag.project))
    title = "Chipped tile at the threshold"
    assignee = "Ramesh"
