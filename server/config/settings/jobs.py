"""Celery and the channel layer, both on Redis."""

from typing import Any

from celery.schedules import crontab

from config.environment import get_required_setting

REDIS_URL = get_required_setting("REDIS_URL", "redis://host:6379/0")

CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# The `Job` row makes a job durable, so publishing fails at once instead of delaying a request.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 1, "socket_timeout": 5}

# An interval starts again when the scheduler loses its state file; a crontab does not.
_HOURLY = crontab(minute=0)
_SCHEDULE_BY_TASK = {
    "plinth.core.jobs.requeue_due_jobs": 10,
    "plinth.accounts.tasks.purge_expired_credentials": crontab(minute="*/15"),
    "plinth.billing.tasks.enqueue_due_rechecks": crontab(minute="*/15"),
    "plinth.core.tasks.purge_expired_admin_sessions": _HOURLY,
    "plinth.core.tasks.purge_expired_cache_rows": _HOURLY,
    "plinth.exports.tasks.purge_expired_exports": _HOURLY,
    "plinth.insights.tasks.update_all_totals": _HOURLY,
    "plinth.media.purging.purge_unattached_drawing_files": _HOURLY,
    "plinth.studios.tasks.purge_expired_invites": _HOURLY,
    "plinth.transcription.tasks.purge_unattached_voice_notes": _HOURLY,
    "plinth.media.purging.purge_orphaned_files": crontab(minute=30, hour=21, day_of_week="saturday"),
}
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": schedule} for task, schedule in _SCHEDULE_BY_TASK.items()
}
# Keeps the format of the `LOGGING` setting.
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # The layer blocks on Redis for 5 seconds at a time. redis-py's default timeout, also 5 seconds,
        # would close every idle WebSocket.
        "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_connect_timeout": 1, "socket_timeout": 8}]},
    }
}
