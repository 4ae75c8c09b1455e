import uuid

import factory

from plinth.notifications.models import Event
from tests.factories import ProjectFactory


class EventFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Event

    project = factory.SubFactory(ProjectFactory)
    studio = factory.SelfAttribute("project.studio")
    type = Event.Type.APPROVED
    ref_type = Event.RefType.STAGE
    ref_id = factory.LazyFunction(uuid.uuid4)
    ref_title = "Flooring"
    actor = "Meera"
