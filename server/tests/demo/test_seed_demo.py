from django.core.management import call_command

from plinth.drawings.models import Revision
from plinth.drawings.releases import select_register_entries
from plinth.extra_work.models import ExtraWork
from plinth.notifications.models import Event
from plinth.projects.models import Project
from plinth.site_queries.models import SiteQuery
from plinth.snags.models import Snag
from plinth.specs.models import Spec
from plinth.stages.models import Stage
from plinth.studios.models import Studio


def get_statuses(model):
    return {record.status for record in model.objects.all()}


def test_seeding_twice_creates_one_studio_with_every_status(db):
    call_command("seed_demo")
    call_command("seed_demo")

    assert Studio.objects.count() == 1
    for model in (Project, Stage, Spec, Snag, SiteQuery):
        assert get_statuses(model) == set(model.Status.values)
    assert get_statuses(ExtraWork) == {"draft", "sent", "approved", "change_requested"}
    assert get_statuses(Revision) == {"draft", "sent", "approved", "change_requested", "superseded"}
    assert set(Event.objects.values_list("type", flat=True)) == set(Event.Type.values)
    assert {entry.is_outdated for entry in select_register_entries()} == {True, False}
