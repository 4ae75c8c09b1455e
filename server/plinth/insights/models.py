"""Sums that `totals.py` derives from a studio's records. Emptying both tables loses nothing."""

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from plinth.projects.models import Project
from plinth.studios.models import Studio


class DailyTotal(models.Model):
    """The sum of one metric on one day, over all of the studio's `ProjectTotals`."""

    studio = models.ForeignKey(Studio, on_delete=models.CASCADE, related_name="daily_totals", db_index=False)
    day = models.DateField()
    name = models.CharField(max_length=40)
    value = models.DecimalField(max_digits=20, decimal_places=2)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["studio", "day", "name"], name="one_daily_total")]


class ProjectTotals(models.Model):
    """The metrics of one project. A deleted project's row is kept until `daily_values` are subtracted."""

    project = models.OneToOneField(
        Project, primary_key=True, on_delete=models.DO_NOTHING, db_constraint=False, related_name="totals"
    )
    studio = models.ForeignKey(Studio, on_delete=models.CASCADE, related_name="project_totals")
    version = models.TextField()
    stage_count = models.PositiveIntegerField(default=0)
    signed_off_count = models.PositiveIntegerField(default=0)
    awaiting_signoff_count = models.PositiveIntegerField(default=0)
    # What the project has added to the daily totals, as a list of `[day, name, value]`.
    daily_values = models.JSONField(encoder=DjangoJSONEncoder)
