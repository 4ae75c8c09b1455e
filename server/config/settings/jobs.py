"""Celery and the channel layer, both on Redis."""

from typing import Any

from config.environment import get_required_setting

REDIS_URL = get_required_setting("REDIS_URL", "redis://host:6379/0")

CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# The `Job` row makes a job durable, so publishing fails at once instead of delaying a request.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 1, "socket_timeout": 5}
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "purge_expired_credentials": {"task": "plinth.accounts.tasks.purge_expired_credentials", "schedule": 900},
    "enqueue_due_rechecks": {"task": "plinth.billing.tasks.enqueue_due_rechecks", "schedule": 15 * 60},
    "purge_expired_exports": {"task": "plinth.exports.tasks.purge_expired_exports", "schedule": 3600},
    "requeue_due_jobs": {"task": "plinth.core.jobs.requeue_due_jobs", "schedule": 10},
}

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # The layer blocks on Redis for 5 seconds at a time. redis-py's default timeout, also 5 seconds,
        # would close every idle WebSocket.
        "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_connect_timeout": 1, "socket_timeout": 8}]},
    }
}
