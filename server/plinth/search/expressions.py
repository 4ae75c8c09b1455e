from typing import Any

from django.db.models import BooleanField, Func, Lookup, TextField

from plinth.projects.models import Project
from plinth.search.terms import REPLACEMENT_BY_CHARACTER


def build_folding_sql(text_sql: str) -> str:
    """Return `fold_text` as SQL. PostgreSQL runs these `replace` calls faster than one `translate`."""
    for character, replacement in REPLACEMENT_BY_CHARACTER.items():
        text_sql = f"replace({text_sql}, '{character}', '{replacement}')"
    return f"lower({text_sql})"


class JoinedText(Func):
    """The text of the fields, each after a space."""

    template = "(' ' || %(expressions)s)"
    arg_joiner = " || ' ' || "
    output_field = TextField()


class SearchText(JoinedText):
    """The folded `JoinedText`. The indexes are on exactly this expression."""

    template = build_folding_sql(JoinedText.template)


class ContainsAny(Lookup):
    """Matches any of a list of substrings. A regular expression cannot use the index for Devanagari."""

    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        text_sql, text_parameters = self.process_lhs(compiler, connection)
        patterns = [f"%{connection.ops.prep_for_like_query(substring)}%" for substring in self.rhs]
        return f"{text_sql} LIKE ANY(%s)", (*text_parameters, patterns)


class IsProjectOfStudio(Func):
    """Takes a project id and a studio id. PostgreSQL applies a join only after it has matched the text
    of every studio's rows; `IS TRUE` keeps this a row filter, which it applies first.
    """

    template = "(%(expressions)s)) IS TRUE"
    arg_joiner = f" IN (SELECT id FROM {Project._meta.db_table} WHERE studio_id = "
    output_field = BooleanField()
