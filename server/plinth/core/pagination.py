from typing import Any

from rest_framework.pagination import CursorPagination
from rest_framework.response import Response


class RecordPagination(CursorPagination):
    """Returns `{results, next}` in the order of the view's `ordering` attribute."""

    page_size = 50
    page_size_query_param = "pageSize"
    max_page_size = 500
    # Rows that share the first ordering field, such as one day's visits, are paged by offset.
    offset_cutoff = 100_000

    def get_ordering(self, request: Any, queryset: Any, view: Any) -> tuple[str, ...]:
        return getattr(view, "ordering", ("created_at", "id"))

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.get_next_link()})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }
