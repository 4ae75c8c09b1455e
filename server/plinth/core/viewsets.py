from collections.abc import Callable
from typing import Any
from uuid import UUID

from rest_framework import status
from rest_framework.response import Response
from rest_framework.routers import SimpleRouter
from rest_framework.serializers import BaseSerializer
from rest_framework.viewsets import GenericViewSet

from plinth.core.errors import ConflictError
from plinth.core.idempotency import run_once
from plinth.studios.models import Member
from plinth.studios.permissions import get_member


def create_router() -> SimpleRouter:
    return SimpleRouter(trailing_slash=False, use_regex_path=False)


class StudioViewSet(GenericViewSet[Any]):
    """Base of a collection that belongs to the member's studio.

    `queryset` carries the annotations that the serializer reads, and `studio_lookup` leads to the studio.
    """

    accepts_idempotency_key = True
    http_method_names = ["get", "post", "patch", "delete"]
    lookup_field = "id"
    lookup_value_converter = "uuid"
    studio_lookup = "studio_id"

    @property
    def member(self) -> Member:
        return get_member(self.request)

    def get_queryset(self) -> Any:
        queryset = super().get_queryset()
        if getattr(self, "swagger_fake_view", False):
            return queryset.none()
        return queryset.filter(**{self.studio_lookup: self.member.studio_id})

    def validate_body(self, instance: Any = None) -> BaseSerializer[Any]:
        """Validate the body as a new record, or as changed fields of `instance`."""
        serializer = self.get_serializer(instance, data=self.request.data, partial=instance is not None)
        serializer.is_valid(raise_exception=True)
        record_id = serializer.validated_data.get("id")
        if record_id and self.get_queryset().model.objects.filter(id=record_id).exists():
            raise ConflictError("id_in_use", f"A record with id {record_id} exists.")
        return serializer

    def write_record(self, write: Callable[[], UUID], status_code: int = status.HTTP_200_OK) -> Response:
        """Run `write` once per idempotency key, and respond with the record whose id it returns."""
        record_id = run_once(self.request, write)
        record = self.get_queryset().filter(id=record_id).first()
        if record is not None:
            return Response(self.get_serializer(record).data, status_code)
        is_deletion = self.request.method == "DELETE"
        return Response(
            {"id": record_id, "isDeleted": True},
            status.HTTP_200_OK if is_deletion else status.HTTP_208_ALREADY_REPORTED,
        )
