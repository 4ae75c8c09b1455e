from datetime import timedelta

from django.db.models import QuerySet

from plinth.media.models import Media

RETENTION_PERIOD = timedelta(days=7)


def select_exports() -> QuerySet[Media]:
    """An export is a media row whose parent is its project, so it is deleted with the project's files."""
    return Media.objects.filter(kind=Media.Kind.EXPORT)
