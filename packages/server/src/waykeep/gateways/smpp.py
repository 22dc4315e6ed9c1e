"""SMS over SMPP 3.4, which carriers and SMS aggregators offer."""

import secrets
import socket
import ssl
import struct
import threading
import time
from contextlib import suppress
from typing import Any

from smpplib import consts, exceptions
from smpplib.client import Client
from smpplib.smpp import make_pdu

from waykeep.core.config import Settings
from waykeep.gateways.errors import GatewayOutageError, MessageRejectedError
from waykeep.gateways.sms_encoding import encode_sms

# Nothing keeps an idle session alive, and probing one that a firewall dropped costs a timeout.
MAX_IDLE_SECONDS = 20
# Every other status describes the account or the provider, and may pass on a later attempt.
PERMANENT_STATUSES = {
    consts.SMPP_ESME_RINVMSGLEN,
    consts.SMPP_ESME_RINVDSTADR,
    consts.SMPP_ESME_RX_P_APPN,
    consts.SMPP_ESME_RX_R_APPN,
}
# smpplib raises KeyError and struct.error on a PDU that it cannot parse.
SESSION_ERRORS = (
    GatewayOutageError,
    OSError,
    KeyError,
    struct.error,
    exceptions.ConnectionError,
    exceptions.PDUError,
    exceptions.UnknownCommandError,
)


class SmppSession(Client):  # type: ignore[misc]
    """Adds the host name verification and the response matching that smpplib omits."""

    def __init__(self, settings: Settings) -> None:
        super().__init__(
            settings.smpp_host,
            settings.smpp_port,
            timeout=settings.smpp_timeout_seconds,
            logger_name="smpplib",
            allow_unknown_opt_params=True,
        )
        self.settings = settings
        self.last_response_seconds = float("-inf")

    def connect(self) -> None:
        self._socket = socket.create_connection((self.host, self.port), self.timeout)
        self._socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
        if self.settings.smpp_tls:
            context = ssl.create_default_context()
            self._socket = context.wrap_socket(self._socket, server_hostname=self.host)
        self.state = consts.SMPP_CLIENT_STATE_OPEN

    def ensure_bound(self) -> None:
        """Probe a recently used session, and otherwise bind a new one."""
        if time.monotonic() - self.last_response_seconds < MAX_IDLE_SECONDS:
            with suppress(*SESSION_ERRORS):
                self.send_request("enquire_link")
                return
        self.close()
        self.connect()
        password = self.settings.smpp_password
        self.send_request(
            "bind_transmitter",
            system_id=self.settings.smpp_system_id,
            password=password and password.get_secret_value(),
        )

    def send_request(self, command: str, **parameters: object) -> None:
        """Return once the server has answered `command` with a success status."""
        request = make_pdu(command, client=self, **parameters)
        self.send_pdu(request)
        response = self.read_response(request.sequence)
        if response.is_error() or response.command != f"{command}_resp":
            is_permanent = (
                response.command == "submit_sm_resp" and response.status in PERMANENT_STATUSES
            )
            error_class = MessageRejectedError if is_permanent else GatewayOutageError
            raise error_class(f"SMPP refused {command} with status={response.status:#x}")

    def read_response(self, sequence_number: int) -> Any:
        deadline_seconds = time.monotonic() + self.timeout
        while time.monotonic() < deadline_seconds:
            pdu = self.read_pdu()
            if pdu.is_response() and pdu.sequence == sequence_number:
                self.last_response_seconds = time.monotonic()
                return pdu
            if pdu.command == "enquire_link":
                self._enquire_link_received(pdu)
            elif pdu.command == "unbind":
                raise GatewayOutageError("the SMPP server ended the session")
        raise TimeoutError

    def close(self) -> None:
        """Unbind without waiting for the response of a server that may hang."""
        with suppress(*SESSION_ERRORS):
            self.send_pdu(make_pdu("unbind", client=self))
        # smpplib logs a warning when it disconnects in any other state.
        self.state = consts.SMPP_CLIENT_STATE_OPEN
        self.disconnect()
        self.last_response_seconds = float("-inf")


class SmppSmsGateway:
    """Shares one session among the threads of a process, and binds it on first use."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.session = SmppSession(settings)
        self.lock = threading.Lock()

    def send(self, phone_number: str, body: str) -> None:
        sms = encode_sms(body, reference=secrets.randbelow(256))
        if not self.lock.acquire(timeout=self.settings.smpp_timeout_seconds):
            raise GatewayOutageError("the SMPP session is busy with another message")
        try:
            self.session.ensure_bound()
            for segment in sms.segments:
                self.session.send_request(
                    "submit_sm",
                    **build_source_parameters(self.settings.smpp_sender),
                    dest_addr_ton=consts.SMPP_TON_INTL,
                    dest_addr_npi=consts.SMPP_NPI_ISDN,
                    destination_addr=phone_number.removeprefix("+"),
                    data_coding=sms.data_coding,
                    esm_class=sms.esm_class,
                    short_message=segment,
                )
        except GatewayOutageError:
            self.session.close()
            raise
        except SESSION_ERRORS as error:
            self.session.close()
            raise GatewayOutageError(f"SMPP failed with {type(error).__name__}") from None
        finally:
            self.lock.release()


def build_source_parameters(sender: str) -> dict[str, object]:
    if sender.startswith("+"):
        number_type, numbering_plan = consts.SMPP_TON_INTL, consts.SMPP_NPI_ISDN
    elif sender.isdigit():
        number_type, numbering_plan = consts.SMPP_TON_UNK, consts.SMPP_NPI_ISDN
    else:
        number_type, numbering_plan = consts.SMPP_TON_ALNUM, consts.SMPP_NPI_UNK
    return {
        "source_addr_ton": number_type,
        "source_addr_npi": numbering_plan,
        "source_addr": sender.removeprefix("+"),
    }
