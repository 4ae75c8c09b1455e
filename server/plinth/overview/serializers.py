from rest_framework import serializers

from plinth.core.serializers import CamelCaseSerializer
from plinth.overview.rows import RowType


class TotalField(serializers.DecimalField):
    """A sum of money, which can have more digits than any one amount."""

    def __init__(self, *, allow_null: bool = False, help_text: str | None = None) -> None:
        super().__init__(max_digits=20, decimal_places=2, allow_null=allow_null, help_text=help_text)


class OverviewRowSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(RowType.choices)
    id = serializers.UUIDField()
    title = serializers.CharField(help_text="Empty for a visit without a note.")
    project_id = serializers.UUIDField()
    project_name = serializers.CharField()
    drawing_id = serializers.UUIDField(allow_null=True, help_text="Set for a revision.")
    date = serializers.DateField(
        allow_null=True,
        help_text="When the item was sent, visited, due or changed. Null for a site that has no visit.",
    )
    age_days = serializers.IntegerField(
        help_text="Days since `date`, negative before it; for a site that has no visit, since its creation."
    )
    thumbnail_url = serializers.CharField(allow_null=True)
    verified = serializers.BooleanField(help_text="True only for a verified visit.")
    balance = TotalField(allow_null=True, help_text="Set for a fee.")
    is_overdue = serializers.BooleanField(help_text="True only for an overdue fee.")


class OverviewSectionSerializer(CamelCaseSerializer):
    count = serializers.IntegerField(help_text="The number of rows in the whole section.")
    rows = OverviewRowSerializer(many=True, help_text="The first rows.")


class OverviewSerializer(CamelCaseSerializer):
    today = serializers.DateField(help_text="The date in the studio's time zone.")
    project_count = serializers.IntegerField(help_text="Includes archived projects, unlike the sections.")
    overdue_amount = TotalField(allow_null=True, help_text="Null for a teammate.")
    waiting_on_clients = OverviewSectionSerializer()
    recent_visits = OverviewSectionSerializer()
    unvisited_sites = OverviewSectionSerializer()
    fees = OverviewSectionSerializer(allow_null=True, help_text="Unpaid fees. Null for a teammate.")
    changed_projects = OverviewSectionSerializer()
