from django.db import migrations

# `translate` deletes the source characters that have no counterpart: the last three.
SOURCE_CHARACTERS = (
    "\u0958\u0959\u095a\u095b\u095c\u095d\u095e\u095f\u0901०१२३४५६७८९‘’′“”″–—\u093c\u200c\u200d"
)
TARGET_CHARACTERS = "कखगजडढफय\u09020123456789'''\"\"\"--"

COLUMNS_BY_TABLE = {
    "projects_project": ["name", "client_name", "address"],
    "drawings_drawing": ["number", "title"],
    "specs_spec": ["code", "title", "location", "description"],
    "visits_visit": ["note"],
    "snags_snag": ["title", "assignee"],
    "site_queries_sitequery": ["question", "answer"],
    "extra_work_extrawork": ["description"],
}


def build_search_column_operation(table: str, columns: list[str]) -> migrations.RunSQL:
    """Add the column `search_text`: the text of `columns`, each after a space, folded as by `fold_text`.

    The trigram index finds a rare word, and the symbol index a term such as `%`, which has no trigram.
    """
    text = " || ".join(f"' ' || {column}" for column in columns)
    folded_text = f"lower(translate({text}, $${SOURCE_CHARACTERS}$$, $${TARGET_CHARACTERS}$$))"
    symbols = r"string_to_array(regexp_replace(search_text, '[ 0-9a-z\u0900-\u0963]+', '', 'g'), NULL)"
    return migrations.RunSQL(
        [
            f"DROP INDEX {table}_search",
            f"ALTER TABLE {table} ADD search_text text GENERATED ALWAYS AS ({folded_text}) STORED",
            f"CREATE INDEX {table}_search ON {table} USING gin (search_text gin_trgm_ops)",
            f"CREATE INDEX {table}_symbols ON {table} USING gin ({symbols})",
        ]
    )


class Migration(migrations.Migration):
    dependencies = [("search", "0001_search_indexes")]

    operations = [
        build_search_column_operation(table, columns) for table, columns in COLUMNS_BY_TABLE.items()
    ]
