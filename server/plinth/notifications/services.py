from plinth.notifications.models import Event
from plinth.projects.access import notify_change
from plinth.push.services import enqueue_alerts


def create_event(event: Event) -> None:
    """Save a client's `event` and tell the studio. The caller holds the project's lock."""
    event.studio_id = event.project.studio_id
    event.save()
    notify_change(event.project, "events")
    enqueue_alerts(event)
