from django.db import migrations

INDEX_SQL = "CREATE INDEX visits_visit_overview ON visits_visit (date DESC, created_at DESC, id)"
DROP_SQL = "DROP INDEX visits_visit_overview"


class Migration(migrations.Migration):
    """With `project_id`, the index alone counts recent visits and finds the sites that have none."""

    dependencies = [("overview", "0001_section_indexes")]

    operations = [
        migrations.RunSQL([DROP_SQL, f"{INDEX_SQL} INCLUDE (project_id)"], reverse_sql=[DROP_SQL, INDEX_SQL])
    ]
