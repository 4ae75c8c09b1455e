"""Development settings on a database of this test run's own, with jobs run in the test's process."""

import os

from dev.settings import *

DEBUG = False
RATE_LIMITS_ENABLED = True
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
DATABASES["default"]["TEST"] = {"NAME": f"plinth_test_{os.getpid()}"}
DATABASES["default"]["OPTIONS"] = {}
# Otherwise the client of each test lists every static file.
WHITENOISE_AUTOREFRESH = True
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
