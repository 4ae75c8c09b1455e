"""Keeps client tokens out of logs: whoever has a token can approve in the client's name."""

import logging
import re

TOKEN_PATH_PATTERN = re.compile(r"/c/[^/?\s\"']+")
REQUEST_LOGGER_NAMES = (
    "django.request",
    "django.server",
    "gunicorn.access",
    "gunicorn.error",
    "uvicorn.access",
    "uvicorn.error",
)


def redact_value(value: object) -> object:
    return TOKEN_PATH_PATTERN.sub("/c/[token]", value) if isinstance(value, str) else value


def redact_record(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple) and record.args:
        # uvicorn's access formatter unpacks `args`, so they must keep their positions.
        record.args = tuple(redact_value(argument) for argument in record.args)
    else:
        record.msg = redact_value(record.getMessage())
        record.args = ()
    return True


def install_token_filter() -> None:
    # Naming the servers' loggers in the LOGGING setting would remove the handlers that the servers gave them.
    for name in REQUEST_LOGGER_NAMES:
        logging.getLogger(name).addFilter(redact_record)
