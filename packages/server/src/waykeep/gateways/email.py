"""E-mail over SMTP."""

import smtplib
import ssl
from collections.abc import Iterator
from contextlib import AbstractContextManager, closing, contextmanager
from dataclasses import dataclass, field
from email import policy
from email.charset import QP, Charset
from typing import Protocol

from flask_mail import BadHeaderError, Connection, Mail, Message

from waykeep.core.config import Settings
from waykeep.core.schemas import collapse_whitespace
from waykeep.gateways.errors import GatewayOutageError, MessageRejectedError

# Flask-Mail's default is 8-bit text with unbounded lines, which a relay may refuse.
QUOTED_PRINTABLE_UTF8 = Charset("utf-8")
QUOTED_PRINTABLE_UTF8.body_encoding = QP
# Flask-Mail's default encodes a long Message-ID or link, which mail clients then do not recognise.
SERIALIZATION_POLICY = policy.compat32.clone(linesep="\r\n", max_line_length=998)


@dataclass(frozen=True)
class EmailMessage:
    to: str
    subject: str
    text: str
    html: str
    # Stable across attempts, so that mail clients show a repeated send once.
    message_id: str | None = None
    headers: dict[str, str] = field(default_factory=dict)


class EmailConnection(Protocol):
    def send_email(self, message: EmailMessage) -> None: ...


class EmailGateway(Protocol):
    def open_connection(self) -> AbstractContextManager[EmailConnection]:
        """Connecting and sending raise `GatewayError`."""
        ...


class StrictHeaderMessage(Message):
    def has_bad_headers(self) -> bool:
        values = "".join([self.msgId, *(self.extra_headers or {}).values()])
        return super().has_bad_headers() or "\r" in values or "\n" in values

    def as_bytes(self) -> bytes:
        return self._message().as_bytes(policy=SERIALIZATION_POLICY)


class SmtpConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail omits."""

    def __init__(self, settings: Settings) -> None:
        super().__init__(Mail())
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        address = (settings.mail_server, settings.mail_port)
        timeout = settings.mail_timeout_seconds
        host: smtplib.SMTP
        if settings.mail_security == "tls":
            host = smtplib.SMTP_SSL(*address, timeout=timeout, context=ssl.create_default_context())
        else:
            host = smtplib.SMTP(*address, timeout=timeout)
        try:
            if settings.mail_security == "starttls":
                host.starttls(context=ssl.create_default_context())
            if settings.mail_username and settings.mail_password:
                host.login(settings.mail_username, settings.mail_password.get_secret_value())
        except OSError:
            host.close()
            raise
        return host

    def send_email(self, message: EmailMessage) -> None:
        mail_message = StrictHeaderMessage(
            subject=collapse_whitespace(message.subject),
            sender=("Waykeep", self.settings.mail_sender),
            recipients=[message.to],
            body=message.text,
            html=message.html,
            charset=QUOTED_PRINTABLE_UTF8,  # type: ignore[arg-type]
            extra_headers=message.headers,
        )
        if message.message_id:
            mail_message.msgId = message.message_id
        try:
            with translate_smtp_errors():
                self.send(mail_message)
        except (BadHeaderError, ValueError) as error:
            raise MessageRejectedError(
                f"encoding the address or a header failed with {type(error).__name__}"
            ) from None


class SmtpEmailGateway:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    @contextmanager
    def open_connection(self) -> Iterator[EmailConnection]:
        connection = SmtpConnection(self.settings)
        with translate_smtp_errors():
            connection.host = connection.configure_host()
        # Closing without QUIT cannot fail or hang after the messages were accepted.
        with closing(connection.host):
            yield connection


@contextmanager
def translate_smtp_errors() -> Iterator[None]:
    try:
        yield
    except smtplib.SMTPRecipientsRefused as error:
        [(reply_code, _)] = error.recipients.values()
        error_class = MessageRejectedError if reply_code >= 500 else GatewayOutageError
        raise error_class(f"SMTP refused the recipient with reply_code={reply_code}") from None
    except smtplib.SMTPResponseException as error:
        raise GatewayOutageError(
            f"SMTP failed with {type(error).__name__} and reply_code={error.smtp_code}"
        ) from None
    except OSError as error:
        raise GatewayOutageError(f"SMTP failed with {type(error).__name__}") from None
