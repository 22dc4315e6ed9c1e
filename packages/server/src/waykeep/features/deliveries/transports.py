"""Formats a message for one channel and passes it to that channel's gateway."""

from abc import ABC, abstractmethod
from contextlib import ExitStack

from flask import render_template

from waykeep.core.config import get_settings
from waykeep.dependencies import get_dependencies
from waykeep.features.contacts.channels import Channel
from waykeep.features.deliveries.messages import Message
from waykeep.features.deliveries.models import Delivery
from waykeep.gateways.email import EmailConnection, EmailMessage
from waykeep.gateways.errors import GatewayError, MessageRejectedError
from waykeep.gateways.sms_encoding import convert_to_gsm


class Transport(ABC):
    """One instance sends a batch. It reads only attributes that are already loaded."""

    def __init__(self) -> None:
        self.resources = ExitStack()

    @abstractmethod
    def send_message(self, delivery: Delivery, message: Message) -> None:
        """Raise `GatewayError` unless the gateway accepted the message."""

    def close(self) -> None:
        self.resources.close()


class PushTransport(Transport):
    def send_message(self, delivery: Delivery, message: Message) -> None:
        data = {"type": delivery.kind.value}
        if delivery.link:
            user_id = delivery.link.contact.app_user_id
            data["watchId"] = str(delivery.link_id)
        else:
            user_id = delivery.event.user_id
            data["tripId"] = str(delivery.event_id)
        gateway = get_dependencies().push_gateway
        if gateway is None or user_id is None:
            raise MessageRejectedError("push needs a gateway and a recipient with an account")
        gateway.send(user_id, message.title, " ".join(message.sentences), data)


class SmsTransport(Transport):
    def send_message(self, delivery: Delivery, message: Message) -> None:
        gateway = get_dependencies().sms_gateway
        link = delivery.link
        if gateway is None or link is None or link.contact.phone is None:
            raise MessageRejectedError("SMS needs a gateway and a recipient with a phone")
        body = convert_to_gsm(" ".join(["Waykeep:", *message.sentences]))
        gateway.send(link.contact.phone, f"{body}\n{link.url}" if message.link_label else body)


class EmailTransport(Transport):
    """Reuses one SMTP connection until an attempt fails."""

    connection: EmailConnection | None = None

    def send_message(self, delivery: Delivery, message: Message) -> None:
        link = delivery.link
        if link is None or link.contact.email is None:
            raise MessageRejectedError("e-mail needs a recipient with an address")
        opt_out_url = f"{link.url}/opt-out"
        context = {"message": message, "link_url": link.url, "opt_out_url": opt_out_url}
        email = EmailMessage(
            to=link.contact.email,
            subject=message.title,
            text=render_template("email/contact_message.txt", **context),
            html=render_template("email/contact_message.html", **context),
            message_id=f"<{delivery.id}@{get_settings().public_url.host}>",
            headers={"List-Unsubscribe": f"<{opt_out_url}>"},
        )
        try:
            self.get_connection().send_email(email)
        except GatewayError:
            self.connection = None
            self.close()
            raise

    def get_connection(self) -> EmailConnection:
        if self.connection is None:
            gateway = get_dependencies().email_gateway
            self.connection = self.resources.enter_context(gateway.open_connection())
        return self.connection


TRANSPORT_CLASSES: dict[Channel, type[Transport]] = {
    Channel.PUSH: PushTransport,
    Channel.SMS: SmsTransport,
    Channel.EMAIL: EmailTransport,
}
