from typing import Any

from django.utils.crypto import get_random_string

from plinth.billing.entitlements import has_feature, require_feature, require_project_capacity
from plinth.billing.plans import Feature
from plinth.core.errors import InvalidFieldError
from plinth.core.live import publish_change
from plinth.core.text import normalize_typed_text
from plinth.media.services import delete_media
from plinth.projects.access import require_write_access
from plinth.projects.models import Project
from plinth.studios.models import Member
from plinth.studios.permissions import require_owner
from plinth.studios.services import lock_studio

CLIENT_TOKEN_LENGTH = 32
# An iPhone keyboard types curly quotes and long dashes where other keyboards type ASCII.
SMART_PUNCTUATION_TO_ASCII = str.maketrans("‘’“”–—", "''\"\"--")


def save_project(project: Project) -> None:
    project.save()
    publish_change(project.studio_id, "projects", project.id)


def create_project(owner: Member, project: Project) -> None:
    project.studio = lock_studio(owner.studio_id)
    require_project_capacity(project.studio)
    if has_feature(project.studio, Feature.CLIENT_LINK):
        regenerate_link(project)
    else:
        save_project(project)


def update_project(member: Member, project: Project, changes: dict[str, Any]) -> None:
    require_write_access(member, project)
    if "pin_lat" in changes:
        require_owner(member)
    for name, value in changes.items():
        setattr(project, name, value)
    save_project(project)


def archive_project(project: Project) -> None:
    project.status = Project.Status.ARCHIVED
    save_project(project)


def restore_project(project: Project) -> None:
    """Make an archived project active again. The caller holds the studio's lock."""
    if project.status == Project.Status.ARCHIVED:
        require_project_capacity(project.studio)
        project.status = Project.Status.ACTIVE
        save_project(project)


def normalize_name(name: str) -> list[str]:
    return normalize_typed_text(name).translate(SMART_PUNCTUATION_TO_ASCII).casefold().split()


def delete_project(project: Project, typed_name: str) -> None:
    if normalize_name(typed_name) != normalize_name(project.name):
        raise InvalidFieldError("name", "name_mismatch", "name must equal the project's name.")
    publish_change(project.studio_id, "projects", project.id)
    delete_media(project.media.all())
    project.delete()


def regenerate_link(project: Project) -> None:
    """Enable the client link under a new token, which ends access through any earlier one."""
    require_feature(project.studio, Feature.CLIENT_LINK)
    project.client_token = get_random_string(CLIENT_TOKEN_LENGTH)
    project.link_enabled = True
    save_project(project)


def disable_link(project: Project) -> None:
    project.link_enabled = False
    save_project(project)


def enable_link(project: Project) -> None:
    """Enable the client link under its existing token, or under a first one."""
    if project.client_token is None:
        regenerate_link(project)
        return
    require_feature(project.studio, Feature.CLIENT_LINK)
    project.link_enabled = True
    save_project(project)
