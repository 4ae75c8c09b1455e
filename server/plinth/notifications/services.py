from plinth.notifications.models import Event
from plinth.projects.access import notify_change


def create_event(event: Event) -> None:
    """Save a client's `event` and tell the studio. The caller holds the project's lock."""
    event.studio_id = event.project.studio_id
    event.save()
    notify_change(event.project, "events")
