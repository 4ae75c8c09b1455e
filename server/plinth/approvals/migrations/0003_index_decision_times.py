from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("approvals", "0002_initial"),
        ("projects", "0002_track_owner_record_changes"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="decision",
            name="approvals_d_project_347973_idx",
        ),
        migrations.AddIndex(
            model_name="decision",
            index=models.Index(fields=["project", "created_at"], include=("sent_at",), name="decision_times"),
        ),
    ]
