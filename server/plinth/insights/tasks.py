from celery import shared_task

from plinth.insights.totals import update_totals
from plinth.studios.models import Studio


@shared_task
def update_all_totals() -> None:
    """Leave a request for Insights only the projects that have changed since this task's last run."""
    for studio in Studio.objects.only("id").iterator():
        update_totals(studio.id)
