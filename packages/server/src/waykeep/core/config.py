"""Server settings, read from the environment and validated at start."""

from pathlib import Path
from typing import Literal

from flask import current_app
from pydantic import Field, HttpUrl, PostgresDsn, RedisDsn, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MailSecurity = Literal["starttls", "tls", "none"]

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr
    database_url: PostgresDsn
    redis_url: RedisDsn
    # Separates deployments on one Redis server, whose channels ignore the database number.
    redis_key_prefix: str = "waykeep"
    # The origin of the links that contacts receive.
    public_url: HttpUrl
    # Holds routing graphs and driver photos.
    data_directory: Path

    mail_server: str
    mail_port: int = 587
    mail_security: MailSecurity = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: str
    mail_timeout_seconds: float = Field(default=8, gt=0)

    # Browser origins, besides public_url, that may call the API.
    cors_origins: list[str] = []
    # The number of reverse proxies whose X-Forwarded-For entry is trusted.
    trusted_proxy_count: int = Field(default=0, ge=0)
    # Scales every rate limit that is counted per client address.
    address_rate_limit_factor: int = Field(default=1, ge=1)

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @property
    def public_origin(self) -> str:
        return str(self.public_url).rstrip("/")


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
