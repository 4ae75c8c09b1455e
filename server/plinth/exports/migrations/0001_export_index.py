from django.db import migrations


class Migration(migrations.Migration):
    """Lets the list and the purge find exports without reading every photo's row."""

    dependencies = [("media", "0003_add_exports")]

    operations = [
        migrations.RunSQL(
            "CREATE INDEX media_media_exports ON media_media (studio_id, created_at) WHERE kind = 'export'",
            reverse_sql="DROP INDEX media_media_exports",
        )
    ]
