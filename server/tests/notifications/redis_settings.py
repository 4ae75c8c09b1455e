"""Settings of the server and worker that `test_live_worker` starts. A prefix isolates their Redis keys."""

import os

from dev.settings import *  # noqa: F403
from dev.settings import CELERY_BROKER_TRANSPORT_OPTIONS, CHANNEL_LAYERS, DATABASES

DATABASES["default"]["NAME"] = os.environ["TEST_DATABASE_NAME"]
# Celery prefixes each queue's key, so the worker consumes a queue of this test's own.
CELERY_BROKER_TRANSPORT_OPTIONS["global_keyprefix"] = os.environ["TEST_KEY_PREFIX"]
CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = os.environ["TEST_KEY_PREFIX"]
