from dataclasses import dataclass
from operator import attrgetter
from typing import Any

from django.db.models import Q, QuerySet


@dataclass(frozen=True)
class MergedQuerySets:
    """Query sets of several models as one list, with the methods that cursor pagination calls.

    Unlike an SQL union, it returns each row as an instance of its own model. It sorts in ascending order.
    """

    query_sets: list[QuerySet[Any]]
    ordering: tuple[str, ...] = ()

    def filter(self, *conditions: Q, **lookups: Any) -> "MergedQuerySets":
        return MergedQuerySets(
            [query_set.filter(*conditions, **lookups) for query_set in self.query_sets], self.ordering
        )

    def order_by(self, *ordering: str) -> "MergedQuerySets":
        return MergedQuerySets([query_set.order_by(*ordering) for query_set in self.query_sets], ordering)

    def count(self) -> int:
        return sum(query_set.count() for query_set in self.query_sets)

    def __getitem__(self, index_range: slice) -> list[Any]:
        records = [record for query_set in self.query_sets for record in query_set[: index_range.stop]]
        return sorted(records, key=attrgetter(*(name.lstrip("-") for name in self.ordering)))[index_range]
