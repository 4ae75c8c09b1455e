"""A client's writes. The caller holds the lock of `project`, and passes a request's validated values."""

from typing import Any
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile
from django.db.models import Max
from django.shortcuts import get_object_or_404

from plinth.approvals.item_types import MODEL_BY_ITEM_TYPE
from plinth.approvals.models import Decision
from plinth.approvals.services import require_current_version, save_client_decision
from plinth.client_page.access import MODEL_BY_LINK_TYPE, select_visible
from plinth.core.errors import ConflictError, InvalidFieldError
from plinth.core.models import Record
from plinth.drawings.models import PinComment, Revision
from plinth.media.attachments import PARENT_TYPE_BY_MODEL
from plinth.media.models import Media
from plinth.media.services import attach_photo
from plinth.notifications.models import Event
from plinth.notifications.services import create_event
from plinth.projects.access import save_record
from plinth.projects.models import Project, ProjectRecord
from plinth.stages.models import ClientTodo
from plinth.visits.models import Visit


def is_replay(model: type[Record], record_id: UUID, **expected_values: Any) -> bool:
    """Return whether this request has already been saved. Refuse an id that another write has used."""
    rows = model._default_manager.filter(id=record_id)
    if not rows.exists():
        return False
    if not rows.filter(**expected_values).exists():
        raise ConflictError("id_in_use", f"A record with id {record_id} exists.")
    return True


def create_client_event(record: Any, event_type: Event.Type, actor: str, text: str = "") -> None:
    is_visit = isinstance(record, Visit)
    create_event(
        Event(
            project=record.project,
            type=event_type,
            ref_type=Event.RefType.VISIT if is_visit else record.item_type,
            ref_id=record.id,
            ref_title=record.date.isoformat() if is_visit else record.get_title(),
            actor=actor,
            text=text,
        )
    )


def get_actionable_record(project: Project, model: type[ProjectRecord], record_id: UUID) -> Any:
    record = get_object_or_404(select_visible(project, model), id=record_id)
    if isinstance(record, Revision):
        require_current_version(record, record.item_version)
    return record


def attach_client_photo(record: ProjectRecord, photo: Media, file: UploadedFile) -> None:
    photo.parent_type = PARENT_TYPE_BY_MODEL[type(record)]
    photo.uploaded_by = Media.Uploader.CLIENT
    attach_photo(record, photo, file)


def respond_to_item(project: Project, values: dict[str, Any]) -> None:
    if is_replay(Decision, values["id"], project=project, **values):
        return
    # A withdrawn item is no longer visible, but a response to it must get the 409, not a 404.
    item = get_object_or_404(MODEL_BY_ITEM_TYPE[values["item_type"]], project=project, id=values["item_id"])
    item.project = project
    save_client_decision(item, Decision(**values))


def add_pin_comment(project: Project, values: dict[str, Any]) -> None:
    if is_replay(PinComment, values["id"], project=project, revision_id=values["revision_id"]):
        return
    revision = get_actionable_record(project, Revision, values["revision_id"])
    if values["page_index"] >= len(revision.pages):
        raise InvalidFieldError("pageIndex", "max_value", f"pageIndex must be below {len(revision.pages)}.")
    last_number = revision.pin_comments.aggregate(number=Max("number", default=0))["number"]
    comment = PinComment(
        project=project,
        revision=revision,
        number=last_number + 1,
        author=values["responder_name"],
        **{name: values[name] for name in ("id", "page_index", "x", "y", "text")},
    )
    save_record(comment, comment.author)
    if "file" in values:
        attach_client_photo(comment, Media(uploader_name=comment.author), values["file"])
    create_client_event(revision, Event.Type.COMMENT_ADDED, comment.author, comment.text)


def add_photo(project: Project, values: dict[str, Any]) -> None:
    if is_replay(Media, values["id"], project=project, parent_id=values["item_id"]):
        return
    record = get_actionable_record(project, MODEL_BY_LINK_TYPE[values["item_type"]], values["item_id"])
    photo = Media(id=values["id"], uploader_name=values["responder_name"])
    attach_client_photo(record, photo, values["file"])
    create_client_event(record, Event.Type.PHOTO_ADDED, photo.uploader_name)


def set_todo_done(project: Project, values: dict[str, Any]) -> None:
    todo = get_object_or_404(ClientTodo, project=project, id=values["id"])
    if todo.done == values["done"]:
        return
    todo.done = values["done"]
    save_record(todo, values["responder_name"])
    if todo.done:
        create_client_event(todo.stage, Event.Type.TODO_DONE, values["responder_name"], todo.text)
