"""Server configuration, read from the environment."""

from pathlib import Path
from typing import Literal

from pydantic import Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 8
PLACEHOLDER_MARKERS = ("change", "example", "placeholder", "secret")


class Settings(BaseSettings):
    """Each field is read from MOFTAH_<FIELD>, except database_url from DATABASE_URL."""

    model_config = SettingsConfigDict(
        env_prefix="MOFTAH_",
        env_ignore_empty=True,
        validate_by_name=True,
        hide_input_in_errors=True,
    )

    database_url: str = Field(
        validation_alias="DATABASE_URL", pattern="^postgres(ql)?://", repr=False
    )
    database_pool_size: int = Field(default=10, ge=1)
    database_pool_timeout_seconds: float = Field(default=10, gt=0)
    secret_key: SecretStr
    public_url: HttpUrl
    media_directory: Path
    console_directory: Path | None = None

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str = "Moftah <no-reply@localhost>"

    support_phone: str | None = None
    support_email: str | None = None

    sheet_allowed_hosts: list[str] = []
    push_gateway_url: HttpUrl | None = None
    push_ios_topic: str = "app.moftah.partners"

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
            or any(marker in value.lower() for marker in PLACEHOLDER_MARKERS)
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_KEY_LENGTH} random characters and not a "
                "placeholder; generate one with `openssl rand -hex 32`"
            )
        return secret_key
