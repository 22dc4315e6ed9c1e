"""The dev inbox: an SMTP sink, plus what the fake SMS and push gateways sent."""

import logging
from dataclasses import asdict
from email import message_from_bytes, policy

import requests
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask, render_template, request
from flask_cors import CORS
from werkzeug.serving import make_server

from dev.fakes.gateways import SentMessage
from dev.settings import HOST, INBOX_PORT, INBOX_URL, PREVIEW_ORIGINS, SMTP_PORT
from waykeep.gateways.errors import GatewayOutageError


class SmtpSink:
    def __init__(self, messages: list[SentMessage]) -> None:
        self.messages = messages

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        email = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text_part = email.get_body(preferencelist=["plain"])
        body = text_part.get_content() if text_part else ""
        for recipient in envelope.rcpt_tos:
            self.messages.append(SentMessage("email", recipient, str(email["Subject"]), body))
        return "250 OK"


def create_inbox_app(messages: list[SentMessage]) -> Flask:
    app = Flask(__name__)
    CORS(app, origins=PREVIEW_ORIGINS)

    @app.get("/")
    def show_inbox() -> str:
        return render_template("inbox.html", messages=messages)

    @app.get("/messages")
    def list_messages() -> dict[str, object]:
        return {"items": [asdict(message) for message in messages]}

    @app.post("/messages")
    def add_message() -> tuple[str, int]:
        messages.append(SentMessage(**request.get_json()))
        return "", 204

    return app


def forward_to_inbox(message: SentMessage) -> None:
    print(f"{message.channel} to {message.to}: {message.subject} {message.body}", flush=True)
    try:
        requests.post(f"{INBOX_URL}/messages", json=asdict(message), timeout=5).raise_for_status()
    except requests.RequestException as error:
        raise GatewayOutageError(f"the dev inbox at {INBOX_URL} is unreachable") from error


def run_inbox() -> None:
    messages: list[SentMessage] = []
    Controller(SmtpSink(messages), hostname="127.0.0.1", port=SMTP_PORT).start()
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    make_server(HOST, INBOX_PORT, create_inbox_app(messages), threaded=True).serve_forever()


if __name__ == "__main__":
    run_inbox()
