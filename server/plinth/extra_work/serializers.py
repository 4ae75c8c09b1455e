from rest_framework import serializers

from plinth.approvals.models import ApprovalStatus
from plinth.approvals.serializers import APPROVABLE_FIELDS
from plinth.core.serializers import CamelCaseSerializer, MoneyField
from plinth.extra_work.models import ExtraWork
from plinth.media.serializers import PhotosField
from plinth.projects.record_views import ProjectRecordSerializer

MAX_DAYS = 3650
STATUSES = [status for status in ApprovalStatus.values if status != ApprovalStatus.SUPERSEDED]


class ExtraWorkSerializer(ProjectRecordSerializer):
    status = serializers.ChoiceField(STATUSES, read_only=True)
    cost = MoneyField(help_text="Zero for work that only adds time; negative for a credit to the client.")
    days = serializers.IntegerField(min_value=0, max_value=MAX_DAYS, required=False)
    client_comment = serializers.CharField(
        read_only=True, allow_blank=True, help_text="The comment of the decision on this `itemVersion`."
    )
    photos = PhotosField()

    class Meta:
        model = ExtraWork
        fields = [*APPROVABLE_FIELDS, "description", "cost", "days", "client_comment", "photos"]


class SummaryParametersSerializer(CamelCaseSerializer):
    project_id = serializers.UUIDField()


class ExtraWorkSummarySerializer(SummaryParametersSerializer):
    """Totals of the approved items, and of the sent items that wait for a decision. Credits are deducted."""

    approved_count = serializers.IntegerField()
    approved_cost = serializers.DecimalField(max_digits=None, decimal_places=2)
    approved_days = serializers.IntegerField()
    waiting_count = serializers.IntegerField()
    waiting_cost = serializers.DecimalField(max_digits=None, decimal_places=2)
    waiting_days = serializers.IntegerField()
