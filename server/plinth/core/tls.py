from functools import cache
from ssl import SSLContext

import httpx


@cache
def get_ssl_context() -> SSLContext:
    """Return the process's context for `httpx`, which would otherwise load the CA bundle for each request."""
    return httpx.create_ssl_context()
