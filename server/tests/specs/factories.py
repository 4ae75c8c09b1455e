import factory

from plinth.specs.models import Spec
from tests.factories import ProjectFactory


class SpecFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Spec

    project = factory.SubFactory(ProjectFactory)
    code = "FL-01"
    title = "Kota stone, leather finish"
    location = "Living room"
