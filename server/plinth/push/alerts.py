"""The text and tap data of an alert."""

from dataclasses import dataclass

from plinth.drawings.models import Revision
from plinth.notifications.models import Event

# With these lengths, in code points, a payload stays under both providers' limit of 4,096 bytes.
MAX_LABEL_LENGTH = 80
MAX_COMMENT_LENGTH = 240

SIGNED_OFF = "signed_off"

TEMPLATES_BY_LANGUAGE: dict[str, dict[str, str]] = {
    "en": {
        Event.Type.APPROVED: "{actor} approved {item}",
        Event.Type.CHANGE_REQUESTED: "{actor} requested a change to {item}",
        Event.Type.COMMENT_ADDED: "{actor} commented on {item}",
        Event.Type.PHOTO_ADDED: "{actor} added a photo to {item}",
        SIGNED_OFF: "{actor} signed off {item}",
    },
    "hi": {
        Event.Type.APPROVED: "{actor} ने {item} को मंज़ूरी दी",
        Event.Type.CHANGE_REQUESTED: "{actor} ने {item} में बदलाव माँगा",
        Event.Type.COMMENT_ADDED: "{actor} ने {item} पर कमेंट किया",
        Event.Type.PHOTO_ADDED: "{actor} ने {item} में फ़ोटो जोड़ी",
        SIGNED_OFF: "{actor} ने {item} को साइन-ऑफ़ किया",
    },
}
VISIT_LABEL_BY_LANGUAGE = {"en": "a site visit", "hi": "साइट विज़िट"}


@dataclass(frozen=True)
class Alert:
    title: str
    body: str
    tap_data: dict[str, str]


def truncate_text(text: str, max_length: int) -> str:
    # Django's `Truncator` does not count combining characters, so it does not bound the byte count.
    return text if len(text) <= max_length else text[: max_length - 1] + "…"


def describe_event(event: Event, language: str) -> str:
    is_sign_off = event.type == Event.Type.APPROVED and event.ref_type == Event.RefType.STAGE
    template = TEMPLATES_BY_LANGUAGE[language][SIGNED_OFF if is_sign_off else event.type]
    item = VISIT_LABEL_BY_LANGUAGE[language] if event.ref_type == Event.RefType.VISIT else event.ref_title
    summary = template.format(
        actor=truncate_text(event.actor, MAX_LABEL_LENGTH), item=truncate_text(item, MAX_LABEL_LENGTH)
    )
    return f"{summary}: {truncate_text(event.text, MAX_COMMENT_LENGTH)}" if event.text else summary


def build_tap_data(event: Event) -> dict[str, str]:
    """Return all that the app needs to open the event's item without a connection."""
    tap_data = {
        "eventId": str(event.id),
        "projectId": str(event.project_id),
        "refType": event.ref_type,
        "refId": str(event.ref_id),
    }
    if revision := Revision.objects.filter(id=event.ref_id).first():
        tap_data["drawingId"] = str(revision.drawing_id)
    return tap_data


def build_alert(event: Event) -> Alert:
    return Alert(
        title=truncate_text(event.project.name, MAX_LABEL_LENGTH),
        body=describe_event(event, event.studio.language),
        tap_data=build_tap_data(event),
    )
