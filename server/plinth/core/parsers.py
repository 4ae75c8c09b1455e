from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from rest_framework.parsers import JSONParser

from plinth.core.errors import InvalidRequestError, PayloadTooLargeError
from plinth.core.limits import MAX_JSON_BYTES


class LimitedJsonParser(JSONParser):
    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> dict[str, Any]:
        body = stream.read(MAX_JSON_BYTES + 1)
        if len(body) > MAX_JSON_BYTES:
            raise PayloadTooLargeError("body_too_large", f"The JSON body exceeds {MAX_JSON_BYTES} bytes.")
        try:
            data = super().parse(BytesIO(body), media_type, parser_context)
        except RecursionError as error:
            raise InvalidRequestError("parse_error", "The JSON body is nested too deeply.") from error
        if not isinstance(data, dict):
            raise InvalidRequestError("parse_error", "The JSON body must be an object.")
        return data
