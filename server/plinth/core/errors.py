"""The API's one error shape: `{code, message, fieldErrors}`. Clients map each code to translated text."""

import logging
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

logger = logging.getLogger(__name__)


class ApiError(exceptions.APIException):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(detail=message, code=code)


class InvalidRequestError(ApiError):
    status_code = 400


class ForbiddenError(ApiError):
    """The member's role or the studio's plan does not permit the request."""

    status_code = 403


class ConflictError(ApiError):
    """The record's current state does not permit the request."""

    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class UnavailableError(ApiError):
    """The same request can succeed later."""

    status_code = 503


class InvalidFieldError(exceptions.ValidationError):
    """A rule refused the value of one field. `field_name` is the camelCase name in the request."""

    def __init__(self, field_name: str, code: str, message: str) -> None:
        super().__init__({field_name: [message]}, code=code)


def build_error_body(
    code: str, message: str, field_errors: dict[str, list[str]] | None = None
) -> dict[str, Any]:
    return {"code": code, "message": message, "fieldErrors": field_errors or {}}


def flatten_details(detail: Any, path: tuple[str, ...] = ()) -> list[tuple[str, exceptions.ErrorDetail]]:
    """Return each error in DRF's nested `detail` with its dotted field path, such as `recipients.0.name`."""
    if isinstance(detail, exceptions.ErrorDetail):
        return [(".".join(path) or "body", detail)]
    errors = []
    for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        is_message_index = isinstance(child, exceptions.ErrorDetail) and isinstance(key, int)
        errors += flatten_details(child, path if is_message_index else (*path, str(key)))
    return errors


def describe_validation_error(error: exceptions.ValidationError) -> dict[str, Any]:
    details = flatten_details(error.detail)
    field_errors: dict[str, list[str]] = {}
    for field_name, detail in details:
        field_errors.setdefault(field_name, []).append(str(detail.code))
    message = " ".join(f"{field_name}: {detail}" for field_name, detail in details)
    return build_error_body("validation_error", message, field_errors)


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    # `rest_framework.views` imports the authentication and parser classes, which import this module.
    from rest_framework.views import exception_handler

    if isinstance(error, Http404):
        error = exceptions.NotFound()
    elif isinstance(error, RequestDataTooBig):
        error = PayloadTooLargeError("body_too_large", str(error))
    elif isinstance(error, OperationalError | InterfaceError):
        logger.error("The database is unavailable: %r", error)
        error = UnavailableError("database_unavailable", "The database is unavailable.")
    response = exception_handler(error, context)
    if response is None:
        return None
    if isinstance(error, exceptions.ValidationError):
        response.data = describe_validation_error(error)
    else:
        detail = response.data["detail"]
        response.data = build_error_body(detail.code, str(detail))
    return response


def respond_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    message = "The request has an unknown host, or too many fields or files."
    return JsonResponse(build_error_body("parse_error", message), status=400)


def respond_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("not_found", "No route matches the request path."), status=404)


def respond_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(
        build_error_body("server_error", "The server failed to handle the request."), status=500
    )
