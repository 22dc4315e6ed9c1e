"""The access log. It names the route's pattern, since paths hold tokens and coordinates."""

import logging
import time

from flask import Flask, Response, g, request

logger = logging.getLogger(__name__)


def record_start_time() -> None:
    g.request_start_seconds = time.perf_counter()


def log_request(response: Response) -> Response:
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_start_seconds) * 1000, 1),
    }
    # After the response is sent, so that the client does not wait for the log.
    response.call_on_close(lambda: logger.info("request", extra=fields))
    return response


def configure_request_log(app: Flask) -> None:
    """Call it before registering any hook that can refuse a request."""
    app.before_request(record_start_time)
    app.after_request(log_request)
