"""The base serializer and viewset of every collection that belongs to a project."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from django_filters import rest_framework as filters
from rest_framework import mixins, serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from plinth.core.serializers import RecordSerializer
from plinth.core.viewsets import StudioViewSet
from plinth.media.services import delete_attachments
from plinth.projects.access import lock_project, lock_record, notify_change, require_write_access, save_record
from plinth.projects.models import Project

RECORD_FIELDS = ["id", "project_id", "created_at", "updated_at", "created_by_name", "updated_by_name"]


class ProjectRecordSerializer(RecordSerializer):
    create_only_fields: tuple[str, ...] = ("project_id",)

    project_id = serializers.UUIDField()


class ProjectFilter(filters.FilterSet):
    projectId = filters.UUIDFilter(field_name="project_id")  # noqa: N815


class ProjectFilterBackend(filters.DjangoFilterBackend):
    def get_filterset_class(self, view: Any, queryset: Any = None) -> Any:
        return getattr(view, "filterset_class", ProjectFilter)


class ProjectRecordViewSet(mixins.ListModelMixin, mixins.RetrieveModelMixin, StudioViewSet):
    """Scopes, locks, authorises and announces each write. Subclasses add rules in the `*_record` hooks."""

    filter_backends = [ProjectFilterBackend]
    studio_lookup = "project__studio_id"

    def lock_parent_project(self, values: dict[str, Any]) -> Project:
        """Return the locked project of a new record. Override it where the body names another parent."""
        return lock_project(self.member.studio, values["project_id"])

    def require_access(self, project: Project) -> None:
        require_write_access(self.member, project)

    def create_record(self, record: Any) -> None:
        """Save a new record, built from the validated body."""
        save_record(record, self.member.name)

    def update_record(self, record: Any, changes: dict[str, Any]) -> None:
        """Apply `changes`, which holds only the fields whose value differs."""
        for name, value in changes.items():
            setattr(record, name, value)
        save_record(record, self.member.name)

    def delete_record(self, record: Any) -> None:
        delete_attachments(record)
        record.delete()
        notify_change(record.project, record.resource)

    def change_record(self, change: Callable[[Any], object]) -> Response:
        """Call `change` with the locked record that the URL names, and respond with the record."""

        def write_change() -> UUID:
            record = lock_record(self.member.studio, self.get_queryset().model, self.kwargs["id"])
            self.require_access(record.project)
            change(record)
            return self.kwargs["id"]

        return self.write_record(write_change)

    def create(self, request: Request) -> Response:
        def write_new_record() -> UUID:
            values = self.validate_body().validated_data
            project = self.lock_parent_project(values)
            self.require_access(project)
            record = self.get_queryset().model(**values)
            record.project = project
            self.create_record(record)
            return record.id

        return self.write_record(write_new_record, status.HTTP_201_CREATED)

    def partial_update(self, request: Request, id: UUID) -> Response:
        def apply_changes(record: Any) -> None:
            values = self.validate_body(record).validated_data
            changes = {name: value for name, value in values.items() if getattr(record, name) != value}
            if changes:
                self.update_record(record, changes)

        return self.change_record(apply_changes)

    def destroy(self, request: Request, id: UUID) -> Response:
        return self.change_record(self.delete_record)
