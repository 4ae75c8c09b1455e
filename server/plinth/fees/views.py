from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from plinth.billing.entitlements import require_feature
from plinth.billing.plans import Feature
from plinth.core.serializers import validate_input
from plinth.fees import services
from plinth.fees.models import FeeStage, Payment
from plinth.fees.selectors import sum_fee_stages
from plinth.fees.serializers import (
    FeeStageSerializer,
    FeeSummaryQuerySerializer,
    FeeSummarySerializer,
    PaymentSerializer,
    VoidPaymentSerializer,
)
from plinth.projects.access import lock_record
from plinth.projects.models import Project
from plinth.projects.record_views import ProjectRecordViewSet
from plinth.studios.permissions import IsOwner


class FeeRecordViewSet(ProjectRecordViewSet):
    """The owner reads on any plan, and writes on a plan with fees."""

    permission_classes = [IsOwner]

    def require_access(self, project: Project) -> None:
        require_feature(project.studio, Feature.FEES)
        super().require_access(project)


class FeeStageViewSet(FeeRecordViewSet):
    queryset = FeeStage.objects.all()
    serializer_class = FeeStageSerializer
    ordering = ("due_date", "created_at", "id")

    def update_record(self, fee_stage: FeeStage, changes: dict[str, Any]) -> None:
        if "amount" in changes:
            services.require_amount_covers_payments(fee_stage, changes["amount"])
        super().update_record(fee_stage, changes)

    def delete_record(self, fee_stage: FeeStage) -> None:
        services.require_no_payments(fee_stage)
        super().delete_record(fee_stage)

    @extend_schema(parameters=[FeeSummaryQuerySerializer], responses=FeeSummarySerializer)
    @action(detail=False)
    def summary(self, request: Request) -> Response:
        studio = self.member.studio
        project_id = validate_input(FeeSummaryQuerySerializer, request.query_params)["project_id"]
        fee_stages = FeeStage.objects.filter(project=get_object_or_404(studio.projects, id=project_id))
        return Response(FeeSummarySerializer(sum_fee_stages(fee_stages, studio.get_today())).data)


class PaymentViewSet(FeeRecordViewSet):
    http_method_names = ["get", "post"]
    queryset = Payment.objects.all()
    serializer_class = PaymentSerializer
    ordering = ("-receipt_number",)

    def lock_parent_project(self, values: dict[str, Any]) -> Project:
        return lock_record(self.member.studio, FeeStage, values["fee_stage_id"]).project

    def create_record(self, payment: Payment) -> None:
        services.record_payment(payment, self.member.name)

    @extend_schema(request=VoidPaymentSerializer)
    @action(detail=True, methods=["post"])
    def void(self, request: Request, id: UUID) -> Response:
        reason = validate_input(VoidPaymentSerializer, request.data)["reason"]
        return self.change_record(lambda payment: services.void_payment(payment, reason, self.member.name))
