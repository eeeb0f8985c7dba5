from functools import cache
from ssl import SSLContext

import httpx


@cache
def load_ssl_context() -> SSLContext:
    """Parse the CA bundle once per process instead of once per HTTP client."""
    return httpx.create_ssl_context()
