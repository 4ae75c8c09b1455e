import django.db.models.expressions
import django.db.models.functions.datetime
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("approvals", "0003_index_decision_times"),
        ("projects", "0002_track_owner_record_changes"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="decision",
            name="decision_times",
        ),
        migrations.AddField(
            model_name="decision",
            name="response_seconds",
            field=models.GeneratedField(
                db_persist=True,
                expression=django.db.models.functions.datetime.Extract(
                    django.db.models.expressions.CombinedExpression(
                        models.F("created_at"), "-", models.F("sent_at")
                    ),
                    "epoch",
                ),
                output_field=models.BigIntegerField(),
            ),
        ),
        migrations.AddIndex(
            model_name="decision",
            index=models.Index(
                fields=["project", "created_at"], include=("response_seconds",), name="decision_times"
            ),
        ),
    ]
