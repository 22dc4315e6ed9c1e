from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

import pytest
import trustme

from dev.processes import find_free_port
from dev.settings import DevSettings
from dev.smpp_server import run_smpp_server
from waykeep.dependencies import create_production_dependencies
from waykeep.gateways.errors import GatewayOutageError, MessageRejectedError

PHONE_NUMBER = "+377612345678"
GSM_CODING = 0
UCS2_CODING = 8


@pytest.fixture
def start_server():
    """Return a function that starts an SMPP server and returns it with a gateway to it."""
    with ExitStack() as stack:

        def start_server_and_gateway(behaviour="accept", certificate=None, **overrides):
            arguments = [behaviour]
            if certificate:
                pem = certificate.private_key_and_cert_chain_pem
                arguments.append(stack.enter_context(pem.tempfile()))
                overrides["smpp_tls"] = True
            server = stack.enter_context(run_smpp_server(*arguments))
            settings = DevSettings(**{**server.get_settings(), **overrides})
            gateway = create_production_dependencies(settings).sms_gateway
            stack.callback(gateway.session.close)
            return server, gateway

        yield start_server_and_gateway


def list_texts(server):
    return [request["text"] for request in server.list_requests("submit_sm")]


def test_sms_is_unavailable_without_a_host():
    assert create_production_dependencies(DevSettings(smpp_host=None)).sms_gateway is None


def test_message_goes_to_the_international_number(start_server):
    server, gateway = start_server()

    gateway.send(PHONE_NUMBER, "Zoé needs help")

    [request] = server.list_requests("submit_sm")
    assert (request["destination_addr"], request["dest_addr_ton"]) == ("377612345678", 1)
    assert (request["text"], request["data_coding"]) == ("Zoé needs help", GSM_CODING)


@pytest.mark.parametrize(
    ("sender", "expected_source"),
    [("Waykeep", ("Waykeep", 5)), ("+37799999999", ("37799999999", 1)), ("36111", ("36111", 0))],
)
def test_sender_has_its_type_of_number(start_server, sender, expected_source):
    server, gateway = start_server(smpp_sender=sender)

    gateway.send(PHONE_NUMBER, "Help")

    [request] = server.list_requests("submit_sm")
    assert (request["source_addr"], request["source_addr_ton"]) == expected_source


@pytest.mark.parametrize(
    ("body", "data_coding", "expected_texts"),
    [
        pytest.param("a" * 160, GSM_CODING, ["a" * 160], id="160 characters"),
        pytest.param("a" * 161, GSM_CODING, ["a" * 153, "a" * 8], id="161 characters"),
        pytest.param(
            "a" * 152 + "€" * 5, GSM_CODING, ["a" * 152, "€" * 5], id="escape at the boundary"
        ),
        pytest.param("Ольга needs help", UCS2_CODING, ["Ольга needs help"], id="Cyrillic"),
        pytest.param("O`Neil", UCS2_CODING, ["O`Neil"], id="backtick"),
        pytest.param(
            "я" * 66 + "🚗" * 3, UCS2_CODING, ["я" * 66, "🚗" * 3], id="emoji at the boundary"
        ),
    ],
)
def test_text_is_split_between_characters(start_server, body, data_coding, expected_texts):
    server, gateway = start_server()

    gateway.send(PHONE_NUMBER, body)

    assert list_texts(server) == expected_texts
    assert {request["data_coding"] for request in server.list_requests("submit_sm")} == {
        data_coding
    }


def test_segments_are_numbered_under_one_reference(start_server):
    server, gateway = start_server()

    gateway.send(PHONE_NUMBER, "a" * 400)

    headers = [request["header"] for request in server.list_requests("submit_sm")]
    reference = headers[0][2]
    assert headers == [[0, 3, reference, 3, number] for number in (1, 2, 3)]


def test_invalid_recipient_is_a_rejection(start_server):
    _, gateway = start_server("rejectRecipient")

    with pytest.raises(MessageRejectedError):
        gateway.send(PHONE_NUMBER, "Help")


def test_throttled_segment_fails_the_message(start_server):
    _, gateway = start_server("throttleSecondSubmit")

    with pytest.raises(GatewayOutageError, match="status=0x58"):
        gateway.send(PHONE_NUMBER, "a" * 200)


def test_wrong_password_is_an_outage(start_server):
    _, gateway = start_server(smpp_password="wrong")

    with pytest.raises(GatewayOutageError, match="bind_transmitter"):
        gateway.send(PHONE_NUMBER, "Help")


def test_closed_port_is_an_outage(start_server):
    _, gateway = start_server(smpp_port=find_free_port())

    with pytest.raises(GatewayOutageError, match="ConnectionRefusedError"):
        gateway.send(PHONE_NUMBER, "Help")


def test_connection_lost_before_the_response_is_an_outage(start_server):
    _, gateway = start_server("dropConnection")

    with pytest.raises(GatewayOutageError):
        gateway.send(PHONE_NUMBER, "Help")


def test_timeout_is_an_outage_and_the_next_message_binds_again(start_server):
    server, gateway = start_server("hangOnce", smpp_timeout_seconds=2)

    with pytest.raises(GatewayOutageError, match="TimeoutError"):
        gateway.send(PHONE_NUMBER, "First")
    gateway.send(PHONE_NUMBER, "Second")

    assert len(server.list_requests("bind_transmitter")) == 2


@pytest.mark.parametrize("behaviour", ["closeAfterAccepting", "unbindAfterAccepting"])
def test_ended_session_is_replaced_without_a_failure_or_a_duplicate(start_server, behaviour):
    server, gateway = start_server(behaviour)

    gateway.send(PHONE_NUMBER, "First")
    gateway.send(PHONE_NUMBER, "Second")

    assert list_texts(server) == ["First", "Second"]


def test_server_probe_is_answered_while_waiting_for_a_response(start_server):
    server, gateway = start_server("probeBeforeAccepting")

    gateway.send(PHONE_NUMBER, "Help")

    assert list_texts(server) == ["Help"]


def test_threads_share_one_session(start_server):
    server, gateway = start_server(smpp_timeout_seconds=60)
    bodies = [f"Message {index:02}" for index in range(40)]

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda body: gateway.send(PHONE_NUMBER, body), bodies))

    assert sorted(list_texts(server)) == bodies
    assert len(server.list_requests("bind_transmitter")) == 1


def test_tls_accepts_a_trusted_certificate(start_server, trusted_authority):
    server, gateway = start_server(certificate=trusted_authority.issue_cert("127.0.0.1"))

    gateway.send(PHONE_NUMBER, "Help")

    assert list_texts(server) == ["Help"]


def test_tls_refuses_an_untrusted_certificate(start_server):
    _, gateway = start_server(certificate=trustme.CA().issue_cert("127.0.0.1"))

    with pytest.raises(GatewayOutageError, match="SSLCertVerificationError"):
        gateway.send(PHONE_NUMBER, "Help")


def test_tls_refuses_the_certificate_of_another_host(start_server, trusted_authority):
    _, gateway = start_server(certificate=trusted_authority.issue_cert("other.example"))

    with pytest.raises(GatewayOutageError, match="SSLCertVerificationError"):
        gateway.send(PHONE_NUMBER, "Help")
