from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

from config.environment import env, get_required_setting

BASE_DIR = Path(__file__).resolve().parents[2]

DEBUG = False
SECRET_KEY = get_required_setting("SECRET_KEY", "a random string of 50 characters or more")
PUBLIC_URL = get_required_setting("PUBLIC_URL", "the server's origin, such as https://plinth.example.com")
ALLOWED_HOSTS = [str(urlsplit(PUBLIC_URL).hostname)]

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "django_filters",
    "drf_spectacular",
    "rest_framework",
    "plinth.accounts",
    "plinth.approvals",
    "plinth.billing",
    "plinth.client_page",
    "plinth.core",
    "plinth.drawings",
    "plinth.exports",
    "plinth.extra_work",
    "plinth.fees",
    "plinth.insights",
    "plinth.media",
    "plinth.notifications",
    "plinth.overview",
    "plinth.projects",
    "plinth.push",
    "plinth.search",
    "plinth.site_queries",
    "plinth.snags",
    "plinth.specs",
    "plinth.stages",
    "plinth.studios",
    "plinth.transcription",
    "plinth.visits",
]

MIDDLEWARE = [
    "plinth.core.middleware.serve_health_check",
    "django.middleware.security.SecurityMiddleware",
    "plinth.core.middleware.StaticFileMiddleware",
    "plinth.core.middleware.JsonGzipMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    # Synchronous and last, so that Django runs the others in its thread instead of switching for each.
    "plinth.core.middleware.limit_concurrent_requests",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

_pool_size = env.int("DATABASE_POOL_SIZE", default=10)
# The other two connections serve health checks and WebSockets.
MAX_CONCURRENT_REQUESTS = max(1, _pool_size - 2)

_database = env.db_url_config(get_required_setting("DATABASE_URL", "postgres://user:password@host/plinth"))
DATABASES: dict[str, dict[str, Any]] = {
    "default": {
        **_database,
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": {
            "connect_timeout": 3,
            # Milliseconds without an acknowledgement after which an unreachable host counts as down.
            "tcp_user_timeout": 5000,
            "pool": {
                "min_size": 1,
                "max_size": _pool_size,
                # Seconds that a request waits for a connection before it gets a 503.
                "timeout": 5,
                # Bounds the pool's exponential backoff, which would outlast an outage by minutes.
                "reconnect_timeout": 3,
            },
            # The URL's query parameters, such as `sslmode`.
            **_database.get("OPTIONS", {}),
        },
    }
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Rate limits count in PostgreSQL, so that they span processes and survive a Redis outage.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.db.DatabaseCache",
        "LOCATION": "core_cache",
        "OPTIONS": {"MAX_ENTRIES": 100_000},
    },
    # Each entry carries the version of its data, so a process's own copy is never stale.
    "summaries": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "OPTIONS": {"MAX_ENTRIES": 1000},
    },
}

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["plinth.core.hashers.SerialArgon2Hasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("hi", "हिन्दी")]
TIME_ZONE = "UTC"

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"line": {"format": "{asctime} {levelname} {name} {message}", "style": "{"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "line"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "WARNING"}},
}
