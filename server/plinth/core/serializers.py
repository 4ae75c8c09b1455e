import re
from datetime import UTC
from decimal import Decimal
from functools import cache
from typing import Any

from rest_framework import serializers


@cache
def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class CamelCaseSerializer(serializers.Serializer[Any]):
    """Declares fields in snake_case and exposes them in camelCase. `validated_data` stays in snake_case.

    DRF finds `validate_<field>` methods by the exposed name, so use `validators` or `validate` instead.
    """

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        for name, field in fields.items():
            if isinstance(field, serializers.DateTimeField):
                # DRF would otherwise look up the request's time zone, always UTC, for every value.
                field.timezone = UTC
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            elif field.source is None and "_" in name:
                field.source = name
        return {convert_to_camel_case(name): field for name, field in fields.items()}


class CamelCaseModelSerializer(CamelCaseSerializer, serializers.ModelSerializer[Any]):
    pass


class RecordSerializer(CamelCaseModelSerializer):
    """A record whose id the app may generate. An update ignores `id` and the `create_only_fields`."""

    create_only_fields: tuple[str, ...] = ()

    id = serializers.UUIDField(required=False)

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        values = super().to_internal_value(data)
        if self.instance is None:
            return values
        return {name: value for name, value in values.items() if name not in ("id", *self.create_only_fields)}


class MoneyField(serializers.DecimalField):
    """A plain decimal string. `Decimal` alone would also accept `1e5` and `1_000`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=14, decimal_places=2, **kwargs)

    def to_internal_value(self, data: Any) -> Decimal:
        if not re.fullmatch(r"-?[0-9]+(\.[0-9]+)?", str(data)):
            self.fail("invalid")
        return super().to_internal_value(data)


class EmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))


class DeletedRecordSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    is_deleted = serializers.BooleanField()


def validate_input(serializer_class: type[serializers.BaseSerializer[Any]], data: Any) -> dict[str, Any]:
    """Return the validated values of a request body or query string, or raise the 400 error."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
