from typing import Any

from django.db.models import Func, IntegerField, QuerySet, Subquery


def select_row_count(records: QuerySet[Any]) -> Subquery:
    """Select the number of `records`. `Count` would add a GROUP BY to the subquery."""
    return Subquery(records.values(row_count=Func(template="count(*)", output_field=IntegerField())))
