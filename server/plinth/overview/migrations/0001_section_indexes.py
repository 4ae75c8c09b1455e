from django.db import migrations

WAITING_ORDER = "(sent_at, id) WHERE approval_status = 'sent'"

DEFINITION_BY_TABLE = {
    "drawings_revision": WAITING_ORDER,
    "extra_work_extrawork": WAITING_ORDER,
    "specs_spec": WAITING_ORDER,
    "stages_stage": WAITING_ORDER,
    "visits_visit": "(date DESC, created_at DESC, id)",
    "fees_feestage": "(due_date, id)",
}


class Migration(migrations.Migration):
    """Indexes in each section's order, so that a large studio's first rows need no sort of all its rows."""

    dependencies = [
        ("drawings", "0002_initial"),
        ("extra_work", "0002_initial"),
        ("fees", "0001_initial"),
        ("specs", "0001_initial"),
        ("stages", "0001_initial"),
        ("visits", "0001_initial"),
    ]

    operations = [
        migrations.RunSQL(
            f"CREATE INDEX {table}_overview ON {table} {definition}",
            reverse_sql=f"DROP INDEX {table}_overview",
        )
        for table, definition in DEFINITION_BY_TABLE.items()
    ]
