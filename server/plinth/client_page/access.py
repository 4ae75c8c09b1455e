"""What a client token reaches. Every rule that hides something from clients is here."""

import re
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.http import Http404
from django.shortcuts import get_object_or_404

from plinth.approvals.item_types import MODEL_BY_ITEM_TYPE
from plinth.billing.entitlements import has_feature, require_feature
from plinth.billing.plans import Feature
from plinth.core.errors import ApiError
from plinth.drawings.models import PinComment, Revision
from plinth.extra_work.models import ExtraWork
from plinth.media.attachments import MODEL_BY_PARENT_TYPE
from plinth.media.models import Media
from plinth.notifications.models import Event
from plinth.projects.access import lock_project, require_writable_project
from plinth.projects.models import Project, ProjectRecord
from plinth.specs.models import Spec
from plinth.stages.models import Stage
from plinth.studios.models import Studio
from plinth.visits.models import Visit

TOKEN_PATTERN = re.compile(r"[\w-]+", re.ASCII)

MODEL_BY_LINK_TYPE: dict[str, type[ProjectRecord]] = {**MODEL_BY_ITEM_TYPE, Event.RefType.VISIT: Visit}

# A model without an entry is never visible.
VISIBILITY_BY_MODEL: dict[type[ProjectRecord], Q] = {
    Revision: Q(sent_at__isnull=False),
    PinComment: Q(revision__sent_at__isnull=False),
    Spec: Q(sent_at__isnull=False),
    ExtraWork: Q(sent_at__isnull=False),
    Stage: Q(),
    Visit: Q(show_to_client=True),
}


def get_linked_project(token: str) -> Project:
    if not TOKEN_PATTERN.fullmatch(token):
        raise Http404
    projects = Project.objects.select_related("studio__logo")
    return get_object_or_404(projects, client_token=token, link_enabled=True)


def require_writable_link(project: Project) -> None:
    require_feature(project.studio, Feature.CLIENT_LINK)
    require_writable_project(project)


def is_link_read_only(project: Project) -> bool:
    try:
        require_writable_link(project)
    except ApiError:
        return True
    return False


def lock_linked_project(project: Project) -> Project:
    """Return `project` locked for a client's write, unless its link ended before the lock was taken."""
    locked_project = lock_project(project.studio, project.id)
    if not locked_project.link_enabled or locked_project.client_token != project.client_token:
        raise Http404
    require_writable_link(locked_project)
    return locked_project


def select_visible(project: Project, model: type[ProjectRecord]) -> QuerySet[Any]:
    # The related manager sets `project` on each row, which saves a query per row.
    records = getattr(project, f"{model._meta.model_name}_set")
    return records.filter(VISIBILITY_BY_MODEL[model]) if model in VISIBILITY_BY_MODEL else records.none()


def get_visible_logo(studio: Studio) -> Media | None:
    is_ready = studio.logo is not None and studio.logo.status == Media.Status.READY
    return studio.logo if is_ready and has_feature(studio, Feature.BRANDING) else None


def is_photo_visible(project: Project, photo: Media) -> bool:
    parents = select_visible(project, MODEL_BY_PARENT_TYPE[photo.parent_type])
    if not photo.is_removed and parents.filter(id=photo.parent_id).exists():
        return True
    decisions = project.decisions.filter(item_id=photo.parent_id)
    return decisions.filter(snapshot__photos__contains=[{"id": str(photo.id)}]).exists()


def get_visible_media(project: Project, media_id: UUID) -> Media:
    logo = get_visible_logo(project.studio)
    if logo and logo.id == media_id:
        return logo
    media = get_object_or_404(project.media, id=media_id)
    if media.kind == Media.Kind.PHOTO and is_photo_visible(project, media):
        return media
    if media.kind == Media.Kind.DRAWING and select_visible(project, Revision).filter(media=media).exists():
        return media
    raise Http404
