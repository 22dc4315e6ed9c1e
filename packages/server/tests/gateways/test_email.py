import socket
import ssl
from contextlib import ExitStack
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from dev.processes import find_free_port
from dev.settings import DevSettings
from waykeep.gateways.email import EmailMessage, SmtpEmailGateway
from waykeep.gateways.errors import GatewayOutageError, MessageRejectedError

pytestmark = pytest.mark.usefixtures("app")

MESSAGE = EmailMessage(to="ana@example.com", subject="Help", text="Text", html="<p>HTML</p>")


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.data_reply

    def list_emails(self):
        return [
            message_from_bytes(envelope.original_content, policy=policy.default)
            for envelope in self.envelopes
        ]


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def start_server(handler):
    """Return a function that starts an SMTP server and returns its port."""
    with ExitStack() as stack:

        def start_smtp_server(security="none", certificate=None, **options):
            if certificate:
                context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
                certificate.configure_cert(context)
                options["ssl_context" if security == "tls" else "tls_context"] = context
            server = Controller(handler, "127.0.0.1", find_free_port(), ready_timeout=60, **options)
            server.start()
            stack.callback(server.stop)
            return server.port

        yield start_smtp_server


def send_email(port, message=MESSAGE, **overrides):
    gateway = SmtpEmailGateway(DevSettings(mail_server="127.0.0.1", mail_port=port, **overrides))
    with gateway.open_connection() as connection:
        connection.send_email(message)


def test_email_has_text_and_html_parts(start_server, handler):
    send_email(start_server())

    [email] = handler.list_emails()
    assert email.get_body(["plain"]).get_content() == "Text"
    assert email.get_body(["html"]).get_content() == "<p>HTML</p>"


def test_long_non_ascii_text_arrives_unchanged_in_seven_bits(start_server, handler):
    subject = "Ольга Александровна Преображенская needs help near Boulevard Rainier III"
    text = "Ольга " * 400 + "."

    send_email(start_server(), replace(MESSAGE, subject=subject, text=text))

    [email] = handler.list_emails()
    assert (email["Subject"], email.get_body(["plain"]).get_content()) == (subject, text)
    assert handler.envelopes[0].original_content.isascii()


def test_long_header_value_is_not_encoded(start_server, handler):
    value = f"<https://waykeep.example/v/{'a' * 80}/unsubscribe>"

    send_email(start_server(), replace(MESSAGE, headers={"List-Unsubscribe": value}))

    assert value.encode() in handler.envelopes[0].original_content


def test_repeated_send_keeps_its_message_id(start_server, handler):
    port = start_server()
    message = replace(MESSAGE, message_id=f"<{'1' * 72}@waykeep.example>")

    send_email(port, message)
    send_email(port, message)

    message_ids = [email["Message-ID"].strip() for email in handler.list_emails()]
    assert message_ids == [message.message_id] * 2


def test_line_break_in_the_subject_adds_no_header(start_server, handler):
    send_email(start_server(), replace(MESSAGE, subject="Help\r\nBcc: eve@example.com"))

    [email] = handler.list_emails()
    assert (email["Subject"], email["Bcc"]) == ("Help Bcc: eve@example.com", None)


@pytest.mark.parametrize(
    "changes",
    [
        {"to": "ana@example.com\r\nBcc: eve@example.com"},
        {"to": "änä@example.com"},
        {"headers": {"Reply-To": "ana@example.com\r\nBcc: eve@example.com"}},
    ],
)
def test_header_that_cannot_be_encoded_is_a_rejection(start_server, handler, changes):
    with pytest.raises(MessageRejectedError):
        send_email(start_server(), replace(MESSAGE, **changes))

    assert handler.envelopes == []


@pytest.mark.parametrize(
    ("reply", "error_class"),
    [("550 No such user", MessageRejectedError), ("451 Try again", GatewayOutageError)],
)
def test_refused_recipient_is_classified_by_reply_code(start_server, handler, reply, error_class):
    handler.recipient_reply = reply

    with pytest.raises(error_class):
        send_email(start_server())


def test_refused_content_is_reported_without_the_reply_text(start_server, handler):
    handler.data_reply = "452 Mailbox ana@example.com is full"

    with pytest.raises(GatewayOutageError, match=r"SMTPDataError and reply_code=452$"):
        send_email(start_server())


def test_server_that_never_answers_times_out():
    with socket.create_server(("127.0.0.1", 0)) as server, pytest.raises(GatewayOutageError):
        send_email(server.getsockname()[1], mail_timeout_seconds=0.2)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_trusted_certificate_is_accepted(start_server, handler, trusted_authority, security):
    port = start_server(security, trusted_authority.issue_cert("127.0.0.1"))

    send_email(port, mail_security=security)

    assert len(handler.envelopes) == 1


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_refused(start_server, security):
    port = start_server(security, trustme.CA().issue_cert("127.0.0.1"))

    with pytest.raises(GatewayOutageError, match="SSLCertVerificationError"):
        send_email(port, mail_security=security)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_certificate_of_another_host_is_refused(start_server, trusted_authority, security):
    port = start_server(security, trusted_authority.issue_cert("other.example"))

    with pytest.raises(GatewayOutageError, match="SSLCertVerificationError"):
        send_email(port, mail_security=security)


def test_server_without_starttls_gets_no_plain_text(start_server):
    with pytest.raises(GatewayOutageError, match="SMTPNotSupportedError"):
        send_email(start_server(), mail_security="starttls")


def test_credentials_are_sent_after_starttls(start_server, trusted_authority):
    logins = []

    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        logins.append(tuple(credentials))
        return AuthResult(success=True)

    certificate = trusted_authority.issue_cert("127.0.0.1")
    port = start_server("starttls", certificate, authenticator=authenticate)

    send_email(port, mail_security="starttls", mail_username="waykeep", mail_password="secret")

    assert logins == [(b"waykeep", b"secret")]
