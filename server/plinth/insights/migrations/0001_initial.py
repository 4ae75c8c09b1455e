import django.core.serializers.json
import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("projects", "0002_track_owner_record_changes"),
        ("studios", "0002_invites_and_granted_plan"),
    ]

    operations = [
        migrations.CreateModel(
            name="ProjectTotals",
            fields=[
                (
                    "project",
                    models.OneToOneField(
                        db_constraint=False,
                        on_delete=django.db.models.deletion.DO_NOTHING,
                        primary_key=True,
                        related_name="totals",
                        serialize=False,
                        to="projects.project",
                    ),
                ),
                ("version", models.TextField()),
                ("stage_count", models.PositiveIntegerField(default=0)),
                ("signed_off_count", models.PositiveIntegerField(default=0)),
                ("awaiting_signoff_count", models.PositiveIntegerField(default=0)),
                ("daily_values", models.JSONField(encoder=django.core.serializers.json.DjangoJSONEncoder)),
                (
                    "studio",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="project_totals",
                        to="studios.studio",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="DailyTotal",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("day", models.DateField()),
                ("name", models.CharField(max_length=40)),
                ("value", models.DecimalField(decimal_places=2, max_digits=20)),
                (
                    "studio",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="daily_totals",
                        to="studios.studio",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(fields=("studio", "day", "name"), name="one_daily_total")
                ],
            },
        ),
    ]
