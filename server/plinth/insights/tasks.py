from celery import shared_task

from plinth.insights.totals import update_totals
from plinth.studios.models import Studio


@shared_task
def update_all_totals() -> None:
    """Update every studio's totals, so that a request recounts only the projects changed since this run."""
    for studio in Studio.objects.only("id").iterator():
        update_totals(studio.id)
