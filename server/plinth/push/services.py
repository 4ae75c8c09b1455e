from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.shortcuts import get_object_or_404

from plinth.accounts.models import Session
from plinth.core.errors import InvalidRequestError
from plinth.notifications.models import Event
from plinth.push.models import Device
from plinth.push.selectors import select_recipients
from plinth.push.tasks import deliver_alert

PHOTO_BATCH_INTERVAL = timedelta(minutes=5)


@transaction.atomic
def register_device(session: Session, platform: str, token: str, alerts_on: bool) -> Device:
    """Make `token` the one token of `session`, taking it from any other session."""
    if platform not in settings.PUSH_SENDERS:
        raise InvalidRequestError("alerts_unavailable", f"No sender is configured for platform {platform}.")
    locked_session = get_object_or_404(Session.objects.select_for_update(no_key=True), id=session.id)
    Device.objects.filter(session=locked_session).exclude(token=token).delete()
    device, _ = Device.objects.update_or_create(
        token=token, defaults={"session": locked_session, "platform": platform, "alerts_on": alerts_on}
    )
    return device


def continues_photo_batch(event: Event) -> bool:
    """Return whether `event` is a photo that closely follows the same person's last one on that item."""
    if event.type != Event.Type.PHOTO_ADDED:
        return False
    recent_events = Event.objects.filter(
        studio_id=event.studio_id, created_at__gte=event.created_at - PHOTO_BATCH_INTERVAL
    ).exclude(id=event.id)
    return recent_events.filter(type=event.type, ref_id=event.ref_id, actor=event.actor).exists()


def enqueue_alerts(event: Event) -> None:
    """Queue one job per device, so that a retry for one device does not alert the others again."""
    if event.type == Event.Type.TODO_DONE or continues_photo_batch(event):
        return
    for session_id in select_recipients(event.studio_id).values_list("session_id", flat=True):
        deliver_alert.enqueue(event_id=str(event.id), session_id=str(session_id))
