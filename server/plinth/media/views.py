from uuid import UUID

from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plinth.core.serializers import validate_input
from plinth.core.viewsets import StudioViewSet
from plinth.media.attachments import remove_photo, store_member_upload
from plinth.media.models import Media
from plinth.media.responses import FileNegotiation, respond_with_download, respond_with_image
from plinth.media.serializers import PhotoSerializer, UploadSerializer
from plinth.studios.permissions import get_member


class MediaViewSet(StudioViewSet):
    queryset = Media.objects.filter(is_removed=False)
    serializer_class = PhotoSerializer
    parser_classes = [MultiPartParser]

    @extend_schema(request=UploadSerializer, responses={201: PhotoSerializer})
    def create(self, request: Request) -> Response:
        def write_upload() -> UUID:
            values = validate_input(UploadSerializer, request.data)
            file = values.pop("file")
            media = Media(**values)
            store_member_upload(self.member, media, file)
            return media.id

        return self.write_record(write_upload, status.HTTP_201_CREATED)

    def destroy(self, request: Request, id: UUID) -> Response:
        def write_removal() -> UUID:
            remove_photo(self.member, self.get_object())
            return id

        return self.write_record(write_removal)


class MediaFileView(APIView):
    content_negotiation_class = FileNegotiation

    @extend_schema(responses={(200, "*/*"): bytes})
    def get(self, request: Request, id: UUID, variant: str) -> HttpResponseBase:
        """Return a copy of an upload. Only drawings and voice notes have the variant `original`."""
        uploads = Media.objects.exclude(kind=Media.Kind.EXPORT)
        media = get_object_or_404(uploads, id=id, studio_id=get_member(request).studio_id)
        if variant == "original" and media.kind != Media.Kind.PHOTO:
            return respond_with_download(media.get_path(variant), media.file_name, media.content_type)
        return respond_with_image(media, variant)
