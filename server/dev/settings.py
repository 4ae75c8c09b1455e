"""Development settings: local defaults and the fakes of services that need an account."""

import os

HAS_REDIS = bool(os.environ.get("REDIS_URL"))

_DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgres://localhost/plinth",
    "DEFAULT_FROM_EMAIL": "Plinth <plinth@example.com>",
    "EMAIL_URL": "consolemail://",
    "PROXY_COUNT": "0",
    "PUBLIC_URL": "http://localhost:8000",
    "REDIS_URL": "memory://localhost",
    "SECRET_KEY": "development-only",
}
_missing_variables = {name: value for name, value in _DEFAULT_ENVIRONMENT.items() if not os.environ.get(name)}
os.environ.update(_missing_variables)

from config.settings import *

# A child process must not mistake the defaults for the developer's own settings.
for _name in _missing_variables:
    del os.environ[_name]

DEBUG = True
ALLOWED_HOSTS = ["*"]
SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
RATE_LIMITS_ENABLED = False

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key"]

STORAGES["staticfiles"] = {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"}
STATIC_ROOT = None  # type: ignore[assignment]
WHITENOISE_USE_FINDERS = True

if not HAS_REDIS:
    CELERY_TASK_ALWAYS_EAGER = True
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

PURCHASE_VERIFIERS = {
    "app_store": "dev.fakes.billing.verify_purchase",
    "play_store": "dev.fakes.billing.verify_purchase",
}

PUSH_SENDERS = {"ios": "dev.fakes.push.send_alert", "android": "dev.fakes.push.send_alert", **PUSH_SENDERS}
LOGGING["loggers"]["dev.fakes.push"] = {"level": "INFO"}
SPEECH_RECOGNISER = "dev.fakes.transcription.recognise_speech"

IDENTITY_VERIFIERS = {
    "apple": "dev.fakes.sign_in.verify_apple_identity",
    "google": "dev.fakes.sign_in.verify_google_identity",
}
SIGN_IN_METHODS_BY_PLATFORM = {
    "ios": ["password", "apple", "google", "passkey"],
    "android": ["password", "google", "passkey"],
}
PASSKEY_ORIGIN_PATTERNS = [*PASSKEY_ORIGIN_PATTERNS, r"http://localhost(:\d+)?"]
