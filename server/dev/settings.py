"""Settings that point the server at the local stand-ins."""

import os
import secrets
from pathlib import Path

from moftah.core.settings import Settings

DEFAULT_DATABASE_URL = "postgresql://localhost/moftah_dev"

SERVER_DIRECTORY = Path(__file__).parents[1]
APP_DEV_DIRECTORY = SERVER_DIRECTORY.parent / "dev"
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"
SHEET_DIRECTORY = DATA_DIRECTORY / "sheets"

LOOPBACK_HOST = "127.0.0.1"
API_PORT = int(os.environ.get("API_PORT", "8000"))
SHEET_HOST_PORT = API_PORT + 1
INBOX_PORT = API_PORT + 2
SMTP_PORT = API_PORT + 3


def build_settings() -> Settings:
    return Settings(
        database_url=os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL),
        secret_key=load_secret_key(),
        public_url=f"http://localhost:{API_PORT}",
        media_directory=DATA_DIRECTORY / "media",
        smtp_host=LOOPBACK_HOST,
        smtp_port=SMTP_PORT,
        smtp_security="none",
        support_phone="+201000000000",
        support_email="support@example.com",
        sheet_allowed_hosts=[LOOPBACK_HOST],
    )


def build_sheet_url(path: Path) -> str:
    """Return the address on the sheet host of a file in SHEET_DIRECTORY."""
    return f"http://{LOOPBACK_HOST}:{SHEET_HOST_PORT}/{path.name}"


def load_secret_key() -> str:
    """Return a random key that persists across restarts, so that sessions do too."""
    key_path = DATA_DIRECTORY / "secret-key"
    if not key_path.exists():
        DATA_DIRECTORY.mkdir(exist_ok=True)
        key_path.write_text(secrets.token_hex(32))
    return key_path.read_text()
