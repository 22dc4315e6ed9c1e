import json
import logging
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from waykeep.core.database import db
from waykeep.core.logs import create_log_formatter

logger = logging.getLogger("waykeep.test")


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO, "waykeep")
    caplog.handler.setFormatter(create_log_formatter())
    return caplog


def parse_last_entry(log):
    return json.loads(log.text.splitlines()[-1])


@pytest.mark.parametrize(
    ("message", "secret"),
    [
        ("Exception on /v/short [GET]", "short"),
        ("Error handling request GET /api/hazards?bbox=7,43,8,44", "bbox"),
        ("GET /tiles/14/8529/5974.mvt failed", "8529"),
        ("see https://waykeep.example/v/abc", "abc"),
        ("token=WqzXkPbnRtYuLmAaSdFgHj", "WqzX"),
        ("token=wqz-XkPbnRtYuLm_aSdFgHj", "XkPb"),
        ("Bearer eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJzaWQiOiIxMjM0NTY3ODkwIn0", "eyJ"),
        ("point (43.7384, -7.4246) is invalid", "4246"),
        ("code 048213 does not match", "048213"),
        ("cannot reach +377612345678", "612345678"),
        ("limit exceeded for ana.lopez@example.com", "lopez"),
    ],
)
def test_sensitive_text_is_redacted(log, message, secret):
    logger.error(message)

    assert secret not in parse_last_entry(log)["event"]


def test_ids_and_identifiers_are_kept(log):
    message = f"process_trip_deadlines: MessageRejectedError for delivery_id={uuid4()}"

    logger.error(message)

    assert parse_last_entry(log)["event"] == message


def test_exception_has_its_type_and_frames_and_a_redacted_message(log):
    try:
        raise ValueError("lat=43.7384 is outside the region")
    except ValueError:
        logger.exception("failed")

    exception = parse_last_entry(log)["exception"]
    assert exception["type"] == "ValueError"
    assert exception["message"] == "lat=[redacted] is outside the region"
    assert "test_logs.py" in exception["frames"][0]


@pytest.mark.usefixtures("app")
def test_database_error_omits_the_failing_row(log):
    try:
        db.session.execute(text("INSERT INTO users (display_name) VALUES ('Ana Lopez')"))
    except IntegrityError:
        logger.exception("failed")

    assert "Lopez" not in log.text


def test_request_is_logged_by_route_without_its_query(log, user_client):
    user_client.get("/api/me?lat=43.7384")

    entry = parse_last_entry(log)
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/api/me", 200)
    assert "43.7384" not in log.text


def test_unknown_path_is_not_logged(log, client):
    client.get("/mistyped/link-token")

    entry = parse_last_entry(log)
    assert (entry["route"], entry["status"]) == (None, 404)
