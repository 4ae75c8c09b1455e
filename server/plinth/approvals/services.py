"""The one approval mechanism of revisions, specs, extra work and stages. Callers hold the project's lock."""

from datetime import date
from decimal import Decimal
from typing import Any

from django.utils import timezone

from plinth.approvals.models import ApprovableRecord, ApprovalStatus, Decision
from plinth.core.errors import ConflictError, InvalidFieldError
from plinth.core.serializers import convert_to_camel_case
from plinth.media.models import Media
from plinth.media.services import select_photos_of
from plinth.notifications.models import Event
from plinth.notifications.services import create_event
from plinth.projects.access import notify_change, save_record
from plinth.studios.models import Member

DECIDED_STATUSES = (ApprovalStatus.APPROVED, ApprovalStatus.CHANGE_REQUESTED)
STATUS_BY_OUTCOME: dict[str, ApprovalStatus] = {
    Decision.Outcome.APPROVE: ApprovalStatus.APPROVED,
    Decision.Outcome.CHANGE: ApprovalStatus.CHANGE_REQUESTED,
}


def has_decisions(item: ApprovableRecord) -> bool:
    return Decision.objects.filter(item_type=item.item_type, item_id=item.id).exists()


def require_current_version(item: ApprovableRecord, item_version: int) -> None:
    if item.approval_status == ApprovalStatus.SUPERSEDED or item.item_version != item_version:
        raise ConflictError("newer_version_exists", "A newer version exists")


def require_deletable(item: ApprovableRecord) -> None:
    if has_decisions(item):
        raise ConflictError(
            "item_decided", f"Item {item.id} has a decision and is deleted only with its project."
        )


def withdraw_item(item: ApprovableRecord) -> None:
    item.item_version += 1
    item.approval_status = ApprovalStatus.DRAFT
    item.sent_at = None


def start_new_version(item: ApprovableRecord) -> None:
    """Prepare `item` for a change to what its snapshot covers. The caller saves it."""
    if item.approval_status in (ApprovalStatus.APPROVED, ApprovalStatus.SUPERSEDED):
        raise ConflictError("item_locked", f"Item {item.id} is {item.approval_status} and cannot change.")
    withdraw_item(item)


def reinstate_item(item: ApprovableRecord) -> None:
    """Give a superseded item the status that it had before. The caller saves it."""
    decision = Decision.objects.filter(
        item_type=item.item_type, item_id=item.id, item_version=item.item_version
    ).first()
    if decision:
        item.approval_status = STATUS_BY_OUTCOME[decision.outcome]
    else:
        item.approval_status = ApprovalStatus.SENT if item.sent_at else ApprovalStatus.DRAFT


def revise_item(member: Member, item: ApprovableRecord, item_version: int) -> None:
    """Unlock a sent or decided item as a new draft. Its decisions stay as they are."""
    require_current_version(item, item_version)
    if item.approval_status != ApprovalStatus.DRAFT:
        withdraw_item(item)
        save_record(item, member.name)


def send_item(member: Member, item: ApprovableRecord, item_version: int) -> None:
    require_current_version(item, item_version)
    if item.approval_status == ApprovalStatus.SENT:
        return
    if item.approval_status == ApprovalStatus.CHANGE_REQUESTED:
        withdraw_item(item)
    if item.approval_status == ApprovalStatus.APPROVED:
        raise ConflictError("item_locked", f"Item {item.id} is approved and cannot be sent again.")
    item.approval_status = ApprovalStatus.SENT
    item.mark_sent(timezone.now())
    save_record(item, member.name)


def serialize_snapshot_values(item: ApprovableRecord) -> dict[str, Any]:
    return {
        convert_to_camel_case(name): str(value) if isinstance(value, Decimal | date) else value
        for name, value in item.get_snapshot_values().items()
    }


def build_snapshot(item: ApprovableRecord) -> dict[str, Any]:
    values = serialize_snapshot_values(item)
    studio_photos = select_photos_of(item).filter(uploaded_by=Media.Uploader.STUDIO)
    return {**values, "photos": [{"id": str(photo.id), "sha256": photo.sha256} for photo in studio_photos]}


def save_decision(item: ApprovableRecord, decision: Decision) -> None:
    """Complete and save `decision`, which holds the outcome, names, comment, channel and `item_version`."""
    require_current_version(item, decision.item_version)
    if item.approval_status in DECIDED_STATUSES:
        raise ConflictError(
            "already_decided", f"Version {item.item_version} of item {item.id} has a decision."
        )
    if decision.outcome == Decision.Outcome.CHANGE and not decision.comment:
        raise InvalidFieldError("comment", "required", "A change request needs a comment.")
    decision.project = item.project
    decision.item_type = item.item_type
    decision.item_id = item.id
    decision.item_title = item.get_title()
    decision.sent_at = item.sent_at
    decision.snapshot = build_snapshot(item)
    decision.save()
    item.approval_status = STATUS_BY_OUTCOME[decision.outcome]
    item.mark_sent(item.sent_at or decision.created_at)
    save_record(item, decision.recorded_by_name or decision.responder_name)
    notify_change(item.project, "decisions")


def save_client_decision(item: ApprovableRecord, decision: Decision) -> None:
    """Save a decision given on the client link, and create its event."""
    require_current_version(item, decision.item_version)
    if item.approval_status == ApprovalStatus.DRAFT:
        raise ConflictError("item_not_sent", f"Item {item.id} has not been sent to the client.")
    save_decision(item, decision)
    is_approved = decision.outcome == Decision.Outcome.APPROVE
    create_event(
        Event(
            project=item.project,
            type=Event.Type.APPROVED if is_approved else Event.Type.CHANGE_REQUESTED,
            ref_type=item.item_type,
            ref_id=item.id,
            ref_title=decision.item_title,
            actor=decision.responder_name,
            text=decision.comment,
        )
    )
