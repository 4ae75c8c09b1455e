"""Change notifications for open apps. A message names what changed and carries no data."""

from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

OWNER_ONLY_RESOURCES = frozenset({"fees", "payments", "exports"})


def get_studio_group(studio_id: UUID) -> str:
    return f"studio.{studio_id}"


def send_after_commit(group: str, message: dict[str, str | None]) -> None:
    # `robust` logs a Redis failure instead of failing the request; apps refetch when they reconnect.
    transaction.on_commit(lambda: async_to_sync(get_channel_layer().group_send)(group, message), robust=True)


def publish_change(studio_id: UUID, resource: str, project_id: UUID | None = None) -> None:
    """Tell the studio's apps that `resource`, named as in its route, has changed."""
    message = {
        "type": "send_change",
        "resource": resource,
        "projectId": str(project_id) if project_id else None,
    }
    send_after_commit(get_studio_group(studio_id), message)
