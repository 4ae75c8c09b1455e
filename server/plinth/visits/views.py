from typing import Any

from plinth.media.models import Media
from plinth.media.selectors import select_photos
from plinth.projects.models import Project
from plinth.projects.record_views import ProjectRecordViewSet
from plinth.transcription.selectors import select_voice_notes
from plinth.visits.models import Visit
from plinth.visits.serializers import VisitSerializer
from plinth.visits.services import create_visit, require_visit_editor, validate_visit_changes


class VisitViewSet(ProjectRecordViewSet):
    queryset = Visit.objects.annotate(
        photos=select_photos(Media.ParentType.VISIT), voice_notes=select_voice_notes()
    )
    serializer_class = VisitSerializer
    ordering = ("-date", "-created_at", "id")

    def require_access(self, project: Project) -> None:
        is_hiding_only = self.action == "partial_update" and self.request.data == {"showToClient": False}
        if not is_hiding_only:
            super().require_access(project)

    def create_record(self, visit: Visit) -> None:
        create_visit(self.member, visit)

    def update_record(self, visit: Visit, changes: dict[str, Any]) -> None:
        validate_visit_changes(self.member, visit, changes)
        super().update_record(visit, changes)

    def delete_record(self, visit: Visit) -> None:
        require_visit_editor(self.member, visit)
        super().delete_record(visit)
