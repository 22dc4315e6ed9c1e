"""Failures of message gateways. Their messages contain no address and no message text."""


class GatewayError(Exception):
    """The gateway did not accept the message."""


class GatewayOutageError(GatewayError):
    """The gateway is unreachable or refused temporarily; a later attempt may succeed."""


class MessageRejectedError(GatewayError):
    """The gateway permanently refused this message or its recipient."""
