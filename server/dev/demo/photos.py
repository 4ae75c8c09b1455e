"""Stores artwork as processed photos, so that seeding needs no worker and encodes each file once."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile

from plinth.media.attachments import PARENT_TYPE_BY_MODEL
from plinth.media.images import LONG_EDGE_BY_VARIANT, decode_image, encode_cover, encode_jpeg
from plinth.media.models import Media
from plinth.media.services import store_upload
from plinth.projects.models import ProjectRecord

ARTWORK_DIRECTORY = Path(__file__).parent / "artwork"


@dataclass(frozen=True)
class EncodedPhoto:
    width: int
    height: int
    content_by_variant: dict[str, bytes]


def read_artwork(file_name: str) -> SimpleUploadedFile:
    return SimpleUploadedFile(file_name, (ARTWORK_DIRECTORY / file_name).read_bytes())


@cache
def encode_photo(name: str) -> EncodedPhoto:
    image = decode_image(read_artwork(f"{name}.jpg"), LONG_EDGE_BY_VARIANT["display"])
    content_by_variant = {variant: encode_jpeg(image, edge) for variant, edge in LONG_EDGE_BY_VARIANT.items()}
    return EncodedPhoto(image.width, image.height, {**content_by_variant, "cover": encode_cover(image)})


def store_artwork(media: Media, file_name: str, content_by_variant: dict[str, bytes]) -> None:
    """Save `media` as ready, with the artwork `file_name` as its original."""
    media.status = Media.Status.READY
    store_upload(media, read_artwork(file_name))
    for variant, content in content_by_variant.items():
        default_storage.save(media.get_path(variant), ContentFile(content))


def add_photo(
    record: ProjectRecord, name: str, side: str = Media.Side.GENERAL, client_name: str = ""
) -> None:
    """Attach a photo to `record`: the client's if `client_name` is given, otherwise the studio's."""
    photo = encode_photo(name)
    media = Media(
        studio_id=record.project.studio_id,
        project=record.project,
        parent_type=PARENT_TYPE_BY_MODEL[type(record)],
        parent_id=record.id,
        side=side,
        uploaded_by=Media.Uploader.CLIENT if client_name else Media.Uploader.STUDIO,
        uploader_name=client_name or record.updated_by_name,
        content_type="image/jpeg",
        width=photo.width,
        height=photo.height,
    )
    store_artwork(media, f"{name}.jpg", photo.content_by_variant)
