from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from plinth.approvals import services
from plinth.approvals.models import Decision
from plinth.approvals.serializers import DecisionSerializer, ItemVersionSerializer, RecordedDecisionSerializer
from plinth.billing.entitlements import require_feature
from plinth.billing.plans import Feature
from plinth.core.serializers import validate_input
from plinth.core.viewsets import StudioViewSet
from plinth.projects.record_views import ProjectFilterBackend, ProjectRecordViewSet


class ApprovableViewSet(ProjectRecordViewSet):
    """A collection whose items a client decides on."""

    def require_decidable(self, item: Any) -> None:
        """Refuse an item that cannot be sent or decided on yet."""

    def require_revisable(self, item: Any) -> None:
        """Refuse an item that cannot return to draft."""

    def get_item_version(self) -> int:
        return validate_input(ItemVersionSerializer, self.request.data)["item_version"]

    def update_record(self, item: Any, changes: dict[str, Any]) -> None:
        if changes.keys() & item.snapshot_fields:
            services.start_new_version(item)
        super().update_record(item, changes)

    def delete_record(self, item: Any) -> None:
        services.require_deletable(item)
        super().delete_record(item)

    @extend_schema(request=ItemVersionSerializer)
    @action(detail=True, methods=["post"])
    def send(self, request: Request, id: UUID) -> Response:
        def send_item(item: Any) -> None:
            require_feature(self.member.studio, Feature.CLIENT_LINK)
            self.require_decidable(item)
            services.send_item(self.member, item, self.get_item_version())

        return self.change_record(send_item)

    @extend_schema(request=ItemVersionSerializer)
    @action(detail=True, methods=["post"])
    def revise(self, request: Request, id: UUID) -> Response:
        def revise_item(item: Any) -> None:
            self.require_revisable(item)
            services.revise_item(self.member, item, self.get_item_version())

        return self.change_record(revise_item)

    @extend_schema(request=RecordedDecisionSerializer)
    @action(detail=True, methods=["post"], url_path="record-decision")
    def record_decision(self, request: Request, id: UUID) -> Response:
        def save_decision(item: Any) -> None:
            values = validate_input(RecordedDecisionSerializer, request.data)
            self.require_decidable(item)
            services.save_decision(item, Decision(**values, recorded_by_name=self.member.name))

        return self.change_record(save_decision)


class DecisionViewSet(mixins.ListModelMixin, StudioViewSet):
    queryset = Decision.objects.all()
    serializer_class = DecisionSerializer
    filter_backends = [ProjectFilterBackend]
    studio_lookup = "project__studio_id"
