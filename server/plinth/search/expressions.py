from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db.models import BooleanField, Func, Lookup, Model, TextField
from django.db.models.expressions import RawSQL

from plinth.projects.models import Project


def select_search_text(model: type[Model]) -> RawSQL:
    """Select the column that this app's migration generates. As a field, every query would load it."""
    return RawSQL(f"{model._meta.db_table}.search_text", (), output_field=TextField())


class Symbols(Func):
    """The characters of a search text, without spaces, digits, and English and Hindi letters.

    The symbol indexes are on exactly this expression.
    """

    template = r"string_to_array(regexp_replace(%(expressions)s, '[ 0-9a-z\u0900-\u0963]+', '', 'g'), NULL)"
    output_field = ArrayField(TextField())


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
