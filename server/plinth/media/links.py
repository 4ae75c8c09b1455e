from uuid import UUID


def get_media_url(media_id: UUID | str, variant: str) -> str:
    """Return the stable, server-relative URL of a copy. It needs a session of the file's studio."""
    return f"/media/{media_id}/{variant}"
