"""Development defaults. Environment variables override each of them."""

import os
from pathlib import Path

from phonenumbers import COUNTRY_CODE_TO_REGION_CODE
from pydantic import HttpUrl, PostgresDsn, RedisDsn, SecretStr

from waykeep.core.config import CallingCodeList, MailSecurity, OriginList, Settings

HOST = os.environ.get("DEV_HOST", "127.0.0.1")
API_PORT = int(os.environ.get("API_PORT", "8000"))
INBOX_PORT = int(os.environ.get("INBOX_PORT", "8025"))
SMTP_PORT = int(os.environ.get("SMTP_PORT", "1025"))
PREVIEW_PORT = int(os.environ.get("PREVIEW_PORT", "5173"))

INBOX_URL = f"http://127.0.0.1:{INBOX_PORT}"
# The Android emulator reaches the host's loopback interface at 10.0.2.2.
API_ORIGINS = [f"http://{host}:{API_PORT}" for host in ("127.0.0.1", "10.0.2.2")]
PREVIEW_ORIGINS = [f"http://{host}:{PREVIEW_PORT}" for host in ("localhost", "127.0.0.1")]


class DevSettings(Settings):
    secret_key: SecretStr = SecretStr("development-only-key-0123456789abcdef")
    database_url: PostgresDsn = PostgresDsn("postgresql://localhost:5432/waykeep")
    redis_url: RedisDsn = RedisDsn("redis://localhost:6379/0")
    public_url: HttpUrl = HttpUrl(f"http://localhost:{API_PORT}")
    data_directory: Path = Path(__file__).parents[1] / "instance"
    mail_server: str = "127.0.0.1"
    mail_port: int = SMTP_PORT
    mail_security: MailSecurity = "none"
    mail_sender: str = "alerts@waykeep.example"
    sms_country_codes: CallingCodeList = list(COUNTRY_CODE_TO_REGION_CODE)  # noqa: RUF012
    cors_origins: OriginList = API_ORIGINS + PREVIEW_ORIGINS
    # The simulator can replay a drive many times faster than real time.
    requests_per_minute: int = 6000
    # Every development client shares one address.
    address_rate_limit_factor: int = 1000
