from typing import Any

from django.core import signing
from django.db.models import Q
from rest_framework.pagination import CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

from plinth.core.errors import InvalidFieldError


def build_keyset_filter(ordering: tuple[str, ...], values: list[str]) -> Q:
    """Match the rows that `ordering` puts after the row whose ordering fields have `values`."""
    is_after, is_tied = Q(), Q()
    for term, value in zip(ordering, values, strict=True):
        field_name = term.removeprefix("-")
        lookup = "lt" if term.startswith("-") else "gt"
        is_after |= is_tied & Q(**{f"{field_name}__{lookup}": value})
        is_tied &= Q(**{field_name: value})
    return is_after


class RecordPagination(CursorPagination):
    """Returns `{results, next}` in the view's `ordering`, whose fields are never null and together unique.

    The cursor holds every ordering field. DRF's holds the first field and an offset, which skips or repeats
    one of a day's visits when another is deleted or created between two pages.
    """

    page_size = 50
    page_size_query_param = "pageSize"
    max_page_size = 500

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        ordering = getattr(view, "ordering", ("created_at", "id"))
        signer = signing.Signer(salt=request.path)
        if cursor := request.query_params.get(self.cursor_query_param):
            try:
                queryset = queryset.filter(build_keyset_filter(ordering, signer.unsign_object(cursor)))
            except signing.BadSignature as error:
                raise InvalidFieldError("cursor", "invalid", "cursor is not from this list.") from error
        page_size = self.get_page_size(request) or self.page_size
        rows = list(queryset.order_by(*ordering)[: page_size + 1])
        self.next_url = None
        if len(rows) > page_size:
            values = [str(getattr(rows[page_size - 1], term.removeprefix("-"))) for term in ordering]
            self.next_url = replace_query_param(
                request.build_absolute_uri(), self.cursor_query_param, signer.sign_object(values)
            )
        return rows[:page_size]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_url})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }
