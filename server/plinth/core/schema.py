"""Adds the API's conventions to the generated OpenAPI document."""

from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction, OpenApiParameter

from plinth.core.serializers import DeletedRecordSerializer, ErrorSerializer

IDEMPOTENCY_KEY_PARAMETER = OpenApiParameter(
    "Idempotency-Key",
    {"type": "string", "maxLength": 200},
    OpenApiParameter.HEADER,
    description="A request that repeats a member's key succeeds without writing again.",
)


class BearerScheme(OpenApiAuthenticationExtension):
    target_class = "plinth.accounts.authentication.BearerAuthentication"
    name = "session"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}


class PlinthSchema(AutoSchema):
    def is_idempotent_write(self) -> bool:
        return self.method != "GET" and getattr(self.view, "accepts_idempotency_key", False)

    def get_override_parameters(self) -> list[Any]:
        return [IDEMPOTENCY_KEY_PARAMETER] if self.is_idempotent_write() else []

    def describe_response(self, serializer: Any, description: str) -> dict[str, Any]:
        schema = self.resolve_serializer(serializer, "response").ref
        return {"description": description, "content": {"application/json": {"schema": schema}}}

    def _get_response_bodies(self, direction: Direction = "response") -> dict[str, Any]:
        responses = super()._get_response_bodies(direction)
        if self.is_idempotent_write() and self.method == "DELETE":
            responses = {"200": self.describe_response(DeletedRecordSerializer(), "The record is deleted.")}
        elif self.is_idempotent_write():
            description = "The request is a replay, and the record has since been deleted."
            responses["208"] = self.describe_response(DeletedRecordSerializer(), description)
        return {**responses, "4XX": self.describe_response(ErrorSerializer(), "The request is refused.")}


def require_response_properties(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Mark every property of a response as required: serializers always write all their fields."""
    for name, schema in result["components"]["schemas"].items():
        if not name.endswith("Request") and "properties" in schema:
            schema["required"] = sorted(schema["properties"])
    return result
