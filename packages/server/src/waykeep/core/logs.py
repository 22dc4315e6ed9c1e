"""JSON logs without sign-in codes, tokens, links, addresses or coordinates.

Waykeep's own messages contain none. Those of libraries and exceptions can, so every message is
redacted. Gunicorn imports this module before gevent patches the process: keep Flask out of it.
"""

import logging
import os
import re
import traceback

from structlog.processors import JSONRenderer, TimeStamper
from structlog.stdlib import ExtraAdder, ProcessorFormatter, add_log_level, add_logger_name
from structlog.typing import EventDict, WrappedLogger

# The keys of `extra` that are written; libraries put arbitrary data in others.
EXTRA_FIELDS = ["method", "route", "status", "duration_ms"]

SENSITIVE_TEXT_PATTERN = re.compile(
    r"""
    (?P<uuid>\b[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\b)
    | (?P<identifier>\b([a-z_]+|[A-Z_]+|[A-Za-z]+(Error|Exception|Violation))(?![\w-]))
    | /\S+          # paths and links
    | [\w-]{20,}    # tokens and encoded geometries
    | \d+\.\d{2,}   # coordinates
    | \d{6,}        # sign-in codes and phone numbers
    """,
    re.VERBOSE,
)
EMAIL_ADDRESS_PATTERN = re.compile(r"[\w.+'-]+@[\w.-]+")
MAX_MESSAGE_LENGTH = 1000


def redact_text(text: str) -> str:
    # Later lines hold SQL statements, failing rows and validated input.
    first_line = text.partition("\n")[0][:MAX_MESSAGE_LENGTH]
    return SENSITIVE_TEXT_PATTERN.sub(
        lambda match: match["uuid"] or match["identifier"] or "[redacted]",
        EMAIL_ADDRESS_PATTERN.sub("[redacted]", first_line),
    )


def describe_exception(error: BaseException) -> dict[str, object]:
    return {
        "type": type(error).__name__,
        "message": redact_text(str(error)),
        "frames": [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }


def redact_event(_logger: WrappedLogger, _level: str, event: EventDict) -> EventDict:
    event["event"] = redact_text(event["event"])
    event["pid"] = os.getpid()
    _, error, _ = event.pop("exc_info", (None, None, None))
    if error:
        event["exception"] = describe_exception(error)
    return event


def create_log_formatter() -> logging.Formatter:
    return ProcessorFormatter(
        foreign_pre_chain=[
            TimeStamper(fmt="iso"),
            add_log_level,
            add_logger_name,
            ExtraAdder(EXTRA_FIELDS),
            redact_event,
        ],
        processor=JSONRenderer(),
    )


def configure_logging() -> None:
    """Write one JSON object per line to standard error."""
    handler = logging.StreamHandler()
    handler.setFormatter(create_log_formatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    for name in ("waykeep", "alembic.runtime.migration", "celery.apps"):
        logging.getLogger(name).setLevel(logging.INFO)
