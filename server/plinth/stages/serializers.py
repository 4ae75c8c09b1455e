from typing import Any

from rest_framework import serializers

from plinth.approvals.serializers import APPROVABLE_FIELDS
from plinth.core.errors import InvalidFieldError
from plinth.media.serializers import PhotosField
from plinth.projects.record_views import RECORD_FIELDS, ProjectRecordSerializer
from plinth.stages.models import ClientTodo, Stage

MAX_ORDER = 1_000_000_000


class StageSerializer(ProjectRecordSerializer):
    status = serializers.ChoiceField(Stage.Status.choices, read_only=True)
    order = serializers.IntegerField(
        required=False,
        min_value=-MAX_ORDER,
        max_value=MAX_ORDER,
        help_text="Stages sort by `order`, then by `createdAt`. A new stage without it goes last.",
    )
    photos = PhotosField()

    class Meta:
        model = Stage
        fields = [*APPROVABLE_FIELDS, "order", "title", "area", "start_date", "end_date", "photos"]

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        start_date = values.get("start_date", getattr(self.instance, "start_date", None))
        end_date = values.get("end_date", getattr(self.instance, "end_date", None))
        if start_date and end_date and end_date < start_date:
            raise InvalidFieldError(
                "endDate", "end_before_start", f"endDate {end_date} is before startDate {start_date}."
            )
        return values


class TodoSerializer(ProjectRecordSerializer):
    create_only_fields = ("stage_id",)

    project_id = serializers.UUIDField(read_only=True)
    stage_id = serializers.UUIDField()

    class Meta:
        model = ClientTodo
        fields = [*RECORD_FIELDS, "stage_id", "text", "done"]
