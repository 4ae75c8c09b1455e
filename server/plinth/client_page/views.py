from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.db import transaction
from django.http import Http404, HttpResponseBase
from django.utils.cache import patch_vary_headers
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import OpenApiParameter, PolymorphicProxySerializer, extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plinth.client_page import input_serializers, selectors, serializers, services
from plinth.client_page.access import get_linked_project, get_visible_media, lock_linked_project
from plinth.client_page.input_serializers import ClientWriteResultSerializer
from plinth.client_page.rendering import build_privacy_headers, render_page, render_unavailable_page
from plinth.core.errors import build_error_body
from plinth.core.parsers import LimitedJsonParser
from plinth.core.serializers import validate_input
from plinth.core.throttling import RateLimit
from plinth.core.views import PublicView
from plinth.media.responses import FileNegotiation, respond_with_image
from plinth.projects.models import Project
from plinth.visits.models import Visit

SERIALIZER_BY_TEMPLATE: dict[str, type[serializers.PageSerializer]] = {
    "home": serializers.ClientHomePageSerializer,
    "item": serializers.ClientItemPageSerializer,
    "visit": serializers.ClientVisitPageSerializer,
}


class LinkMinuteRateLimit(RateLimit):
    rate = "60/minute"

    def get_subject(self, request: Request, view: APIView) -> str:
        return view.kwargs["token"]


class LinkDayRateLimit(LinkMinuteRateLimit):
    rate = "1000/day"


class ClientLinkView(PublicView):
    """Base of the routes under `/c/<token>`, where the token is the only credential."""

    content_negotiation_class = FileNegotiation
    project: Project

    def check_permissions(self, request: Request) -> None:
        self.project = get_linked_project(self.kwargs["token"])

    def expects_html(self) -> bool:
        preferred_type = self.request.get_preferred_type(["text/html", "application/json"])
        return self.request.method in ("GET", "HEAD") and preferred_type != "application/json"

    def handle_exception(self, error: Exception) -> Any:
        if not isinstance(error, Http404):
            return super().handle_exception(error)
        if self.expects_html():
            return render_unavailable_page()
        return Response(build_error_body("not_found", "This page is not available"), status=404)

    def finalize_response(self, request: Request, response: Any, *args: Any, **kwargs: Any) -> Any:
        for name, value in build_privacy_headers().items():
            response.headers.setdefault(name, value)
        return super().finalize_response(request, response, *args, **kwargs)


@method_decorator(gzip_page, name="dispatch")
class ClientPageView(ClientLinkView):
    def load_page(self) -> tuple[str, dict[str, Any]]:
        """Return the template name and the records of the view that the query string selects."""
        query = self.request.query_params
        record = selectors.find_linked_record(self.project, query.get("item", ""))
        if record is None:
            return "home", selectors.load_home_page(
                self.project, query.get("visitPage"), query.get("decisionPage")
            )
        if isinstance(record, Visit):
            return "visit", selectors.load_visit_page(self.project, record)
        return "item", selectors.load_item_page(self.project, record)

    @extend_schema(
        parameters=[
            OpenApiParameter("item", description="`<itemType>:<itemId>`. A hidden item gives the home page."),
            OpenApiParameter("lang", enum=["en", "hi"]),
            OpenApiParameter("visitPage", int),
            OpenApiParameter("decisionPage", int),
        ],
        responses={
            (200, "text/html"): str,
            (200, "application/json"): PolymorphicProxySerializer(
                "ClientPage", list(SERIALIZER_BY_TEMPLATE.values()), resource_type_field_name=None
            ),
        },
    )
    def get(self, request: Request, token: str) -> HttpResponseBase:
        """Return the client page: HTML, or its data when `Accept` prefers JSON."""
        link_path = f"/c/{token}"
        template_name, records = self.load_page()
        data = SERIALIZER_BY_TEMPLATE[template_name](records, context={"link_path": link_path}).data
        response = (
            render_page(request, template_name, data, link_path) if self.expects_html() else Response(data)
        )
        patch_vary_headers(response, ["Accept", "Cookie"])
        return response


class ClientMediaView(ClientLinkView):
    @extend_schema(responses={(200, "image/*"): bytes})
    def get(self, request: Request, token: str, id: UUID, variant: str) -> HttpResponseBase:
        """Return a copy of an image that the client page shows."""
        return respond_with_image(get_visible_media(self.project, id), variant)


class ClientWriteView(ClientLinkView):
    throttle_classes = [LinkMinuteRateLimit, LinkDayRateLimit]

    def run_write(self, write: Callable[[Project, dict[str, Any]], None], values: dict[str, Any]) -> Response:
        with transaction.atomic():
            write(lock_linked_project(self.project), values)
        return Response({"id": values["id"]})


class ClientResponseView(ClientWriteView):
    @extend_schema(request=input_serializers.ClientResponseSerializer, responses=ClientWriteResultSerializer)
    def post(self, request: Request, token: str) -> Response:
        """Approve an item or request a change. 409: `newer_version_exists` or `already_decided`."""
        values = validate_input(input_serializers.ClientResponseSerializer, request.data)
        return self.run_write(services.respond_to_item, values)


class ClientPinView(ClientWriteView):
    parser_classes = [LimitedJsonParser, MultiPartParser]

    @extend_schema(request=input_serializers.ClientPinSerializer, responses=ClientWriteResultSerializer)
    def post(self, request: Request, token: str) -> Response:
        """Pin a comment, with an optional photo, to a page of a revision."""
        values = validate_input(input_serializers.ClientPinSerializer, request.data)
        return self.run_write(services.add_pin_comment, values)


class ClientUploadView(ClientWriteView):
    parser_classes = [MultiPartParser]

    @extend_schema(request=input_serializers.ClientUploadSerializer, responses=ClientWriteResultSerializer)
    def post(self, request: Request, token: str) -> Response:
        """Add a client's photo to an item or a visit."""
        values = validate_input(input_serializers.ClientUploadSerializer, request.data)
        return self.run_write(services.add_photo, values)


class ClientTodoView(ClientWriteView):
    @extend_schema(
        request=input_serializers.ClientTodoChangeSerializer, responses=ClientWriteResultSerializer
    )
    def post(self, request: Request, token: str, id: UUID) -> Response:
        """Mark a to-do as done or not done."""
        values = validate_input(input_serializers.ClientTodoChangeSerializer, request.data)
        return self.run_write(services.set_todo_done, {**values, "id": id})
