import factory

from plinth.stages.models import ClientTodo, Stage
from tests.factories import ProjectFactory


class StageFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Stage

    project = factory.SubFactory(ProjectFactory)
    title = "Flooring"
    area = "Ground floor"


class TodoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ClientTodo

    stage = factory.SubFactory(StageFactory)
    project = factory.SelfAttribute("stage.project")
    text = "Choose the grout colour"
