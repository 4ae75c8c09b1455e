from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations

REPLACEMENT_BY_CHARACTER = {
    **dict(zip("\u0958\u0959\u095a\u095b\u095c\u095d\u095e\u095f", "कखगजडढफय", strict=True)),
    **dict.fromkeys("\u093c\u200c\u200d", ""),
}

COLUMNS_BY_TABLE = {
    "projects_project": ["name", "client_name", "address"],
    "drawings_drawing": ["number", "title"],
    "specs_spec": ["code", "title", "location", "description"],
    "visits_visit": ["note"],
    "snags_snag": ["title", "assignee"],
    "site_queries_sitequery": ["question", "answer"],
    "extra_work_extrawork": ["description"],
}


def build_index_operation(table: str, columns: list[str]) -> migrations.RunSQL:
    """The trigram index finds a rare term. The newest matches of a common one are found sooner by date."""
    search_text = " || ".join(f"' ' || {column}" for column in columns)
    for character, replacement in REPLACEMENT_BY_CHARACTER.items():
        search_text = f"replace({search_text}, '{character}', '{replacement}')"
    return migrations.RunSQL(
        [
            f"CREATE INDEX {table}_search ON {table} USING gin (lower({search_text}) gin_trgm_ops)",
            f"CREATE INDEX {table}_newest ON {table} (created_at)",
        ],
        reverse_sql=[f"DROP INDEX {table}_search", f"DROP INDEX {table}_newest"],
    )


class Migration(migrations.Migration):
    dependencies = [
        ("drawings", "0002_initial"),
        ("extra_work", "0002_initial"),
        ("projects", "0001_initial"),
        ("site_queries", "0001_initial"),
        ("snags", "0001_initial"),
        ("specs", "0001_initial"),
        ("visits", "0001_initial"),
    ]

    operations = [
        TrigramExtension(),
        *(build_index_operation(table, columns) for table, columns in COLUMNS_BY_TABLE.items()),
    ]
