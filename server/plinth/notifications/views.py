from typing import Any
from uuid import UUID

from django.db.models import F, OuterRef, QuerySet, Subquery
from django.db.models.lookups import GreaterThan
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from plinth.core.expressions import select_row_count
from plinth.core.live import publish_change
from plinth.core.viewsets import StudioViewSet
from plinth.drawings.models import Revision
from plinth.notifications.models import Event
from plinth.notifications.serializers import EventSerializer, UnreadCountSerializer
from plinth.projects.record_views import ProjectFilterBackend
from plinth.studios.models import Member

EventRead = Event.read_by.through


class EventViewSet(mixins.ListModelMixin, StudioViewSet):
    queryset = Event.objects.annotate(
        project_name=F("project__name"),
        drawing_id=Subquery(Revision.objects.filter(id=OuterRef("ref_id")).values("drawing_id")),
    )
    serializer_class = EventSerializer
    filter_backends = [ProjectFilterBackend]
    ordering = ("-created_at", "id")
    # Marking an event as read is idempotent by itself.
    accepts_idempotency_key = False

    def get_queryset(self) -> Any:
        events = super().get_queryset()
        if getattr(self, "swagger_fake_view", False):
            return events
        # For `Exists`, PostgreSQL would load all of the member's read marks to answer for one page.
        read_count = select_row_count(EventRead.objects.filter(event=OuterRef("id"), member=self.member))
        return events.annotate(read=GreaterThan(read_count, 0))

    def select_unread_events(self) -> QuerySet[Event]:
        return self.get_queryset().exclude(read_by=self.member)

    def respond_with_unread_count(self) -> Response:
        # Two counts are several times faster than finding the events that have no read mark.
        event_count = select_row_count(Event.objects.filter(studio_id=self.member.studio_id))
        read_count = select_row_count(EventRead.objects.filter(member=self.member))
        unread_count = Member.objects.values_list(event_count - read_count, flat=True).get(id=self.member.id)
        return Response({"unreadCount": unread_count})

    def mark_as_read(self, events: QuerySet[Event]) -> None:
        event_ids = events.values_list("id", flat=True)
        rows = [EventRead(event_id=event_id, member=self.member) for event_id in event_ids]
        if rows:
            EventRead.objects.bulk_create(rows, ignore_conflicts=True)
            publish_change(self.member.studio_id, "events")

    @extend_schema(responses=UnreadCountSerializer)
    @action(detail=False, url_path="unread-count")
    def unread_count(self, request: Request) -> Response:
        return self.respond_with_unread_count()

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def read(self, request: Request, id: UUID) -> Response:
        self.mark_as_read(self.select_unread_events().filter(id=id))
        return Response(self.get_serializer(self.get_object()).data)

    @extend_schema(request=None, responses=UnreadCountSerializer)
    @action(detail=False, methods=["post"], url_path="read-all")
    def read_all(self, request: Request) -> Response:
        self.mark_as_read(self.select_unread_events())
        return self.respond_with_unread_count()
