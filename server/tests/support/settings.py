import secrets

from moftah.core.settings import Settings
from tests.support.waiting import TIMEOUT_SECONDS


def build_test_settings(**overrides):
    defaults = {
        "secret_key": secrets.token_hex(32),
        "database_pool_timeout_seconds": TIMEOUT_SECONDS,
        "public_url": "http://moftah.test",
        "support_phone": "+201000000000",
        "support_email": "support@example.com",
    }
    return Settings(**defaults | overrides)
