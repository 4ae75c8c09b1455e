from plinth.exports.file_names import build_safe_stem
from plinth.exports.selectors import select_exports
from plinth.exports.tasks import build_export
from plinth.media.models import Media
from plinth.media.tasks import notify_media_change
from plinth.projects.models import Project
from plinth.studios.models import Member


def start_export(owner: Member, project: Project) -> Media:
    """Return the project's unfinished export, or queue a new one. The caller holds the project's lock."""
    export = select_exports().filter(parent_id=project.id, status=Media.Status.PROCESSING).first()
    if export is not None:
        return export
    export = Media.objects.create(
        studio=project.studio,
        project=project,
        kind=Media.Kind.EXPORT,
        parent_type=Media.ParentType.PROJECT,
        parent_id=project.id,
        uploader_name=owner.name,
        file_name=f"{build_safe_stem(project.name)} {project.studio.get_today()}.zip",
        content_type="application/zip",
    )
    notify_media_change(export)
    build_export.enqueue(media_id=str(export.id))
    return export
