from rest_framework import serializers

from plinth.core.serializers import CamelCaseSerializer
from plinth.insights.periods import BUCKET_SIZE_BY_DAYS, BucketSize
from plinth.overview.serializers import TotalField


class InsightsQuerySerializer(CamelCaseSerializer):
    days = serializers.ChoiceField(list(BUCKET_SIZE_BY_DAYS), default=30)


class DateRangeSerializer(CamelCaseSerializer):
    start_date = serializers.DateField()
    end_date = serializers.DateField(help_text="Inclusive.")


class InsightsPeriodSerializer(DateRangeSerializer):
    days = serializers.IntegerField()
    bucket_size = serializers.ChoiceField(BucketSize.choices)


class StageCountsSerializer(CamelCaseSerializer):
    stage_count = serializers.IntegerField()
    signed_off_count = serializers.IntegerField()
    awaiting_signoff_count = serializers.IntegerField()
    signed_off_share = serializers.FloatField(allow_null=True, help_text="From 0 to 1; null without stages.")


class ProjectProgressSerializer(StageCountsSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()


class ProgressInsightsSerializer(StageCountsSerializer):
    """Today's state of the active projects that have stages."""

    project_count = serializers.IntegerField()
    projects = ProjectProgressSerializer(many=True, help_text="The most recently changed ones.")


class DecisionCountsSerializer(CamelCaseSerializer):
    approved_count = serializers.IntegerField()
    change_requested_count = serializers.IntegerField()
    signed_off_count = serializers.IntegerField(help_text="The approvals that signed off a stage.")


class DecisionBucketSerializer(DateRangeSerializer, DecisionCountsSerializer):
    pass


class DecisionInsightsSerializer(DecisionCountsSerializer):
    median_response_hours = serializers.FloatField(allow_null=True, help_text="From sending to the decision.")
    series = DecisionBucketSerializer(many=True)


class VisitCountsSerializer(CamelCaseSerializer):
    visit_count = serializers.IntegerField()
    verified_count = serializers.IntegerField()


class VisitBucketSerializer(DateRangeSerializer, VisitCountsSerializer):
    pass


class VisitInsightsSerializer(VisitCountsSerializer):
    verified_share = serializers.FloatField(allow_null=True, help_text="From 0 to 1; null without visits.")
    series = VisitBucketSerializer(many=True)


class FeeAmountsSerializer(CamelCaseSerializer):
    received_amount = TotalField()
    due_amount = TotalField(help_text="The fees that fell due, paid or not.")


class FeeBucketSerializer(DateRangeSerializer, FeeAmountsSerializer):
    pass


class FeeInsightsSerializer(FeeAmountsSerializer):
    outstanding_amount = TotalField(help_text="Today's balance of all active projects.")
    overdue_amount = TotalField(help_text="The overdue part of `outstandingAmount`.")
    series = FeeBucketSerializer(many=True)


class InsightsSerializer(CamelCaseSerializer):
    period = InsightsPeriodSerializer()
    progress = ProgressInsightsSerializer()
    decisions = DecisionInsightsSerializer()
    visits = VisitInsightsSerializer()
    fees = FeeInsightsSerializer(allow_null=True, help_text="Null for a teammate.")
