from typing import Any

from config.environment import env
from config.settings.base import BASE_DIR

STATIC_URL = "/static/"
STATIC_ROOT = BASE_DIR / "staticfiles"
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))

STORAGES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"allow_overwrite": True},
    },
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

if _bucket_name := env.str("S3_BUCKET", default=""):
    from boto3.s3.transfer import TransferConfig

    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": _bucket_name,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            "max_memory_size": 2 * 1024 * 1024,
            # Parallel transfers would hold ten parts of 8 MB in memory.
            "transfer_config": TransferConfig(use_threads=False),
        },
    }
