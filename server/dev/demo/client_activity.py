"""What clients did on their links besides deciding and commenting, and which events the studio has read."""

from dev.demo.approvals import ANJALI, ROHAN
from dev.demo.clock import backdate, get_timestamp
from dev.demo.photos import add_photo
from dev.demo.projects import Projects
from dev.demo.team import Team
from plinth.client_page.services import create_client_event, set_todo_done
from plinth.notifications.models import Event
from plinth.specs.models import Spec
from plinth.stages.models import ClientTodo


def seed_client_activity(team: Team, projects: Projects) -> None:
    todo = ClientTodo.objects.get(project=projects.baner, text="Choose the hob and chimney")
    with backdate(-4, hour=20):
        set_todo_done(projects.baner, {"id": todo.id, "done": True, "responder_name": ANJALI})

    with backdate(-3, hour=11):
        add_photo(todo.stage, "lounge", client_name=ROHAN)
        create_client_event(todo.stage, Event.Type.PHOTO_ADDED, ROHAN)

    curtains = Spec.objects.get(project=projects.baner, code="FB-01")
    with backdate(-2, hour=19):
        add_photo(curtains, "bedroom", client_name=ANJALI)
        create_client_event(curtains, Event.Type.PHOTO_ADDED, ANJALI)

    read_events = Event.objects.filter(studio=team.owner.studio, created_at__lt=get_timestamp(-1, hour=0))
    for member in (team.owner, team.teammate):
        member.read_events.set(read_events)
