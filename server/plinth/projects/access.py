"""Fetching, authorising and locking a project and its records.

Every write to a project's records holds the project's row lock, so a rule that reads and then writes
(a balance, a number, an approval) needs no lock of its own.
"""

from typing import TypeVar
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from plinth.billing.entitlements import get_project_ids_over_limit, is_member_read_only
from plinth.core.errors import ConflictError, ForbiddenError
from plinth.core.live import OWNER_ONLY_RESOURCES, publish_change
from plinth.projects.models import Project, ProjectRecord
from plinth.studios.models import Member, Studio

RecordType = TypeVar("RecordType", bound=ProjectRecord)


def lock_project(studio: Studio, project_id: UUID) -> Project:
    """Return the studio's project, locked until the transaction ends. Another studio's is a 404."""
    project = get_object_or_404(Project.objects.select_for_update(no_key=True), id=project_id, studio=studio)
    project.studio = studio
    return project


def lock_record(studio: Studio, model: type[RecordType], record_id: UUID) -> RecordType:
    """Return the studio's record, as it is after its project's lock was taken."""
    project_id = get_object_or_404(model._default_manager.values_list("project_id", flat=True), id=record_id)
    project = lock_project(studio, project_id)
    record = get_object_or_404(model, id=record_id)
    record.project = project
    return record


def require_writable_project(project: Project) -> None:
    if project.status == Project.Status.ARCHIVED:
        raise ConflictError("project_archived", f"Project {project.id} is archived.")
    if project.id in get_project_ids_over_limit(project.studio):
        raise ForbiddenError(
            "project_over_limit", f"Project {project.id} is beyond the plan's project limit."
        )


def require_write_access(member: Member, project: Project) -> None:
    if is_member_read_only(member):
        raise ForbiddenError("member_over_limit", f"Member {member.id} is beyond the plan's teammate limit.")
    require_writable_project(project)


def notify_change(project: Project, resource: str) -> None:
    """Mark the project as changed and tell open apps. Teammates must not learn when fees change."""
    field_name = "owner_records_updated_at" if resource in OWNER_ONLY_RESOURCES else "updated_at"
    Project.objects.filter(id=project.id).update(**{field_name: timezone.now()})
    publish_change(project.studio_id, resource, project.id)


def save_record(record: ProjectRecord, author_name: str) -> None:
    """Save `record` as changed by `author_name`, and tell open apps."""
    record.created_by_name = record.created_by_name or author_name
    record.updated_by_name = author_name
    record.save()
    notify_change(record.project, record.resource)
