"""Release for construction, and the drawing register."""

from datetime import date

from django.db.models import Exists, F, OuterRef, Q, QuerySet, Subquery
from django.utils import timezone

from plinth.approvals.models import ApprovalStatus
from plinth.approvals.services import require_current_version
from plinth.core.errors import ConflictError
from plinth.drawings.models import RegisterEntry, Revision
from plinth.projects.access import notify_change, save_record
from plinth.studios.models import Member


def select_is_on_site() -> Q:
    """Select whether each revision is the latest released one of its drawing."""
    later_releases = Revision.objects.filter(
        drawing=OuterRef("drawing_id"), released_at__gt=OuterRef("released_at")
    )
    return Q(~Exists(later_releases), released_at__isnull=False)


def select_can_release() -> Q:
    """A superseded revision that is still on site can go to more recipients."""
    return Q(approval_status=ApprovalStatus.APPROVED) | select_is_on_site()


def select_register_entries() -> QuerySet[RegisterEntry]:
    later_releases = Revision.objects.filter(
        drawing=OuterRef("revision__drawing_id"), released_at__gt=OuterRef("revision__released_at")
    )
    entries_of_holder = RegisterEntry.objects.filter(
        revision=OuterRef("id"),
        recipient__iexact=OuterRef(OuterRef("recipient")),
        company__iexact=OuterRef(OuterRef("company")),
    )
    # A scalar subquery, because PostgreSQL starts a join from the names and scans all of a holder's entries.
    later_issues_to_holder = later_releases.alias(
        entry_id=Subquery(entries_of_holder.values("id")[:1])
    ).filter(entry_id__isnull=False)
    return RegisterEntry.objects.annotate(
        drawing_id=F("revision__drawing_id"),
        drawing_number=F("revision__drawing__number"),
        drawing_title=F("revision__drawing__title"),
        revision_label=F("revision__label"),
        newer_label=Subquery(later_releases.order_by("-released_at").values("label")[:1]),
        is_outdated=Exists(later_releases) & ~Exists(later_issues_to_holder),
    )


def require_unreleased(revision: Revision) -> None:
    if revision.released_at:
        raise ConflictError(
            "revision_released", f"Revision {revision.id} is released. Upload a new revision."
        )


def release_revision(
    member: Member,
    revision: Revision,
    item_version: int,
    recipients: list[dict[str, str]],
    issued_on: date | None = None,
) -> None:
    """Release `revision`, and log each recipient once per date. The caller holds the project's lock."""
    can_release = Revision.objects.filter(select_can_release(), id=revision.id).exists()
    if not can_release or revision.item_version != item_version:
        require_current_version(revision, item_version)
        raise ConflictError("revision_not_approved", f"Revision {revision.id} is not approved.")
    revision.released_at = revision.released_at or timezone.now()
    save_record(revision, member.name)
    for recipient in recipients:
        revision.register_entries.get_or_create(
            recipient__iexact=recipient["name"],
            company__iexact=recipient["company"],
            issued_on=issued_on or member.studio.get_today(),
            defaults={
                "project": revision.project,
                "recipient": recipient["name"],
                "company": recipient["company"],
                "created_by_name": member.name,
                "updated_by_name": member.name,
            },
        )
    notify_change(revision.project, RegisterEntry.resource)
