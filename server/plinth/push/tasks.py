import logging

from django.conf import settings
from django.utils.module_loading import import_string

from plinth.core.jobs import define_job
from plinth.notifications.models import Event
from plinth.push.alerts import build_alert
from plinth.push.errors import AlertRejectedError, UnregisteredTokenError
from plinth.push.models import Device
from plinth.push.selectors import select_recipients

logger = logging.getLogger(__name__)


@define_job("push.deliver_alert")
def deliver_alert(event_id: str, session_id: str) -> None:
    """Send one event to one session's device, if that device is still a recipient."""
    event = Event.objects.select_related("project", "studio").filter(id=event_id).first()
    if event is None:
        return
    device = select_recipients(event.studio_id).filter(session_id=session_id).first()
    if device is None:
        return
    send_alert = import_string(settings.PUSH_SENDERS[device.platform])
    try:
        send_alert(device.token, build_alert(event))
    except UnregisteredTokenError:
        Device.objects.filter(token=device.token).delete()
    except AlertRejectedError:
        logger.exception("The alert of event %s for device %s was rejected.", event.id, device.id)
