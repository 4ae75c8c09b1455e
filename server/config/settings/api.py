from typing import Any

from config.environment import env

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["plinth.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["plinth.studios.permissions.IsMember"],
    "DEFAULT_PARSER_CLASSES": ["plinth.core.parsers.LimitedJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_PAGINATION_CLASS": "plinth.core.pagination.RecordPagination",
    "DEFAULT_SCHEMA_CLASS": "plinth.core.schema.PlinthSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "plinth.core.errors.handle_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
    "URL_FORMAT_OVERRIDE": None,
}

RATE_LIMITS_ENABLED = True

SPECTACULAR_SETTINGS = {
    "TITLE": "Plinth API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "SCHEMA_PATH_PREFIX": "/",
    "POSTPROCESSING_HOOKS": ["plinth.core.schema.require_response_properties"],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}
