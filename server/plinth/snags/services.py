"""Numbering and status changes of snags. Callers hold the project's lock."""

from django.utils import timezone

from plinth.core.errors import InvalidRequestError
from plinth.projects.access import save_record
from plinth.projects.models import Project
from plinth.snags.models import Snag, SnagCounter
from plinth.snags.photo_rules import select_after_photos
from plinth.studios.models import Member


def allocate_snag_number(project: Project) -> int:
    counter, _ = SnagCounter.objects.get_or_create(project=project)
    counter.last_number += 1
    counter.save()
    return counter.last_number


def create_snag(member: Member, snag: Snag) -> None:
    snag.number = allocate_snag_number(snag.project)
    save_record(snag, member.name)


def save_status(member: Member, snag: Snag, status: Snag.Status) -> None:
    if snag.status != status:
        snag.status = status
        snag.closed_at = timezone.now() if status == Snag.Status.CLOSED else None
        save_record(snag, member.name)


def fix_snag(member: Member, snag: Snag) -> None:
    # A phone that was offline can report the fix after another phone has closed the snag.
    if snag.status != Snag.Status.CLOSED:
        save_status(member, snag, Snag.Status.FIXED)


def close_snag(member: Member, snag: Snag) -> None:
    if not select_after_photos(snag).exists():
        raise InvalidRequestError("after_photo_required", f"Snag {snag.id} has no photo with side after.")
    save_status(member, snag, Snag.Status.CLOSED)


def reopen_snag(member: Member, snag: Snag) -> None:
    save_status(member, snag, Snag.Status.OPEN)
