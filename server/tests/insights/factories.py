import uuid

import factory

from plinth.approvals.models import Decision, ItemType
from tests.factories import ProjectFactory


class DecisionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Decision

    project = factory.SubFactory(ProjectFactory)
    item_type = ItemType.SPEC
    item_id = factory.LazyFunction(uuid.uuid4)
    item_version = 1
    item_title = "FL-01 Kota stone"
    outcome = Decision.Outcome.APPROVE
    responder_name = "Meera"
    snapshot = factory.LazyFunction(dict)
