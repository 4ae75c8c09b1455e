from functools import cache

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef
from django.db.models.functions import JSONObject

from plinth.media.models import Media


@cache
def select_photos(parent_type: Media.ParentType) -> ArraySubquery:
    """Select each row's photos in the row's own query. Annotate it as `photos`, for `PhotosField`."""
    photos = Media.objects.filter(
        project_id=OuterRef("project_id"),
        parent_type=parent_type,
        parent_id=OuterRef("id"),
        kind=Media.Kind.PHOTO,
        is_removed=False,
    )
    photo_json = JSONObject(
        id="id", side="side", status="status", uploadedBy="uploaded_by", uploaderName="uploader_name"
    )
    return ArraySubquery(photos.order_by("created_at").values(json=photo_json))
