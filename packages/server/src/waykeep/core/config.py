"""Server settings, read from the environment and validated at start."""

import re
import sys
from pathlib import Path
from typing import Annotated, Literal, Self

from flask import current_app
from phonenumbers import COUNTRY_CODE_TO_REGION_CODE
from pydantic import (
    AfterValidator,
    BeforeValidator,
    EmailStr,
    Field,
    HttpUrl,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MailSecurity = Literal["starttls", "tls", "none"]

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
# Gunicorn stops when a worker exits with this status, and restarts it after any other.
BOOT_ERROR_EXIT_STATUS = 3


def split_list(value: object) -> object:
    return re.findall(r"[^,;\s]+", value) if isinstance(value, str) else value


def validate_calling_code(calling_code: int) -> int:
    if calling_code not in COUNTRY_CODE_TO_REGION_CODE:
        raise ValueError(f"{calling_code} is not a country calling code")
    return calling_code


def normalize_origin(text: str) -> str:
    """Return `text` as a browser writes it in the Origin header."""
    url = HttpUrl(text)
    if url.path != "/" or url.query or url.fragment or url.username:
        raise ValueError("must be an origin without a path, such as https://example.com")
    return str(url).rstrip("/")


CallingCode = Annotated[int, AfterValidator(validate_calling_code)]
Origin = Annotated[str, AfterValidator(normalize_origin)]
Port = Annotated[int, Field(ge=1, le=65535)]
# The environment gives lists as text with commas or spaces: "377, +33".
CallingCodeList = Annotated[list[CallingCode], NoDecode, BeforeValidator(split_list)]
OriginList = Annotated[list[Origin], NoDecode, BeforeValidator(split_list)]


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
    mail_port: Port = 587
    mail_security: MailSecurity = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: EmailStr
    mail_timeout_seconds: float = Field(default=8, gt=0)

    # Setting smpp_host enables SMS.
    smpp_host: str | None = None
    smpp_port: Port = 2775
    smpp_tls: bool = True
    # The lengths are the protocol's; smpplib would truncate longer values silently.
    smpp_system_id: str | None = Field(default=None, max_length=15)
    smpp_password: SecretStr | None = Field(default=None, max_length=8)
    smpp_sender: str = "Waykeep"
    smpp_timeout_seconds: float = Field(default=8, gt=0)
    # Per account. With 10 contacts, a panic alert and its all-clear take 20.
    sms_daily_limit: int = Field(default=200, ge=1)
    # The calling codes that SMS may go to. Empty means only the region's own.
    sms_country_codes: CallingCodeList = []

    # Browser origins, besides public_url, that may call the API.
    cors_origins: OriginList = []
    # The number of reverse proxies whose X-Forwarded-For entry is trusted.
    trusted_proxy_count: int = Field(default=0, ge=0)
    # Per route and API process, for each sign-in or, without one, each client address.
    requests_per_minute: int = Field(default=600, ge=1)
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
                f"must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, public_url: HttpUrl) -> HttpUrl:
        normalize_origin(str(public_url))
        return public_url

    @field_validator("smpp_sender")
    @classmethod
    def validate_smpp_sender(cls, sender: str) -> str:
        digits = re.sub(r"[\s().-]", "", sender)
        if re.fullmatch(r"\+?[0-9]{3,15}", digits):
            return digits
        if not re.fullmatch(r"[A-Za-z0-9 ]{1,11}", sender):
            raise ValueError("must be a phone number, or at most 11 ASCII letters and digits")
        return sender

    @model_validator(mode="after")
    def validate_credentials(self) -> Self:
        if bool(self.mail_username) != bool(self.mail_password):
            raise ValueError("MAIL_USERNAME and MAIL_PASSWORD must be set together")
        if len({bool(self.smpp_host), bool(self.smpp_system_id), bool(self.smpp_password)}) > 1:
            raise ValueError("SMPP_HOST, SMPP_SYSTEM_ID and SMPP_PASSWORD must be set together")
        return self

    @property
    def public_origin(self) -> str:
        return str(self.public_url).rstrip("/")


def load_settings[SettingsType: Settings](settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with one line for each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = ["Invalid settings (see .env.example):"]
        for detail in error.errors():
            variable = "".join(f"{name}: ".upper() for name in detail["loc"][:1])
            reason = "is not set" if detail["type"] == "missing" else detail["msg"]
            lines.append(f"  {variable}{reason.removeprefix('Value error, ')}")
        print(*lines, sep="\n", file=sys.stderr)
        raise SystemExit(BOOT_ERROR_EXIT_STATUS) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
