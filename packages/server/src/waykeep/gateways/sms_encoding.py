"""Encoding and segmentation of SMS text.

smpplib's `make_parts` is not used: it splits GSM escape sequences and UTF-16 surrogate pairs
between segments, and encodes "`" as "§".
"""

from dataclasses import dataclass

from anyascii import anyascii
from smpplib import consts, gsm

from waykeep.gateways.errors import MessageRejectedError

GSM_CHARACTERS = frozenset(gsm.GSM_CHARACTER_TABLE) - {"`", "\x1b"}
# The user data header of a concatenated message, before its reference, count and number.
CONCATENATION_HEADER_PREFIX = b"\x05\x00\x03"
MAX_SEGMENT_COUNT = 255


@dataclass(frozen=True)
class EncodedSms:
    segments: list[bytes]
    data_coding: int
    esm_class: int


def convert_to_gsm(text: str) -> str:
    """Transliterate, since one other character more than doubles the number of segments."""
    ascii_text = "".join(
        character if character in GSM_CHARACTERS else anyascii(character) for character in text
    )
    return "".join(character if character in GSM_CHARACTERS else "?" for character in ascii_text)


def encode_sms(body: str, reference: int) -> EncodedSms:
    """Use GSM-7 where possible, otherwise UCS-2. `reference` (0 to 255) joins the segments."""
    is_gsm = GSM_CHARACTERS.issuperset(body)
    data_coding = consts.SMPP_ENCODING_DEFAULT if is_gsm else consts.SMPP_ENCODING_ISO10646
    encode_text, max_message_length, max_segment_length = gsm.ENCODINGS[data_coding]
    encoded_body = encode_text(body)
    if len(encoded_body) <= max_message_length:
        return EncodedSms([encoded_body], data_coding, consts.SMPP_MSGTYPE_DEFAULT)

    chunks = [b""]
    for encoded_character in map(encode_text, body):
        if len(chunks[-1]) + len(encoded_character) > max_segment_length:
            chunks.append(b"")
        chunks[-1] += encoded_character
    if len(chunks) > MAX_SEGMENT_COUNT:
        raise MessageRejectedError(f"segment_count={len(chunks)} exceeds {MAX_SEGMENT_COUNT}")
    segments = [
        CONCATENATION_HEADER_PREFIX + bytes([reference, len(chunks), number]) + chunk
        for number, chunk in enumerate(chunks, start=1)
    ]
    return EncodedSms(segments, data_coding, consts.SMPP_GSMFEAT_UDHI)
