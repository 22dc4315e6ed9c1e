"""Errors that services raise, and their `{code, message, fields?}` responses."""

from typing import Any

import psycopg
from apiflask import APIFlask, HTTPError
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

ErrorResponse = tuple[dict[str, Any], int]

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message"],
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "fields": {"type": "object", "additionalProperties": {"type": "string"}},
    },
}

ERROR_CODES_BY_STATUS = {
    400: "malformed_request",
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
    413: "request_too_large",
    422: "invalid_input",
    429: "rate_limited",
}


class ServiceError(Exception):
    """`code` is the stable identifier that the app maps to text; `field` is a JSON field name."""

    status_code: int

    def __init__(self, code: str, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field


class ForbiddenError(ServiceError):
    status_code = 403


class NotFoundError(ServiceError):
    """Also raised for another user's private resource."""

    status_code = 404

    def __init__(self, message: str, code: str = "not_found") -> None:
        super().__init__(code, message)


class ConflictError(ServiceError):
    status_code = 409


class InvalidInputError(ServiceError):
    status_code = 422


class UnavailableError(ServiceError):
    status_code = 503


def format_service_error(error: ServiceError) -> ErrorResponse:
    body: dict[str, Any] = {"code": error.code, "message": error.message}
    if error.field:
        body["fields"] = {error.field: error.message}
    return body, error.status_code


def format_http_error(error: HTTPError) -> tuple[dict[str, Any], int, Any]:
    default_code = "server_error" if error.status_code >= 500 else "malformed_request"
    body: dict[str, Any] = {
        "code": ERROR_CODES_BY_STATUS.get(error.status_code, default_code),
        "message": error.message,
    }
    if error.detail:
        # APIFlask groups validation errors as {location: {field: [message]}}.
        body["fields"] = {
            field: messages[0]
            for messages_by_field in error.detail.values()
            for field, messages in messages_by_field.items()
        }
    return body, error.status_code, error.headers


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(format_http_error)
    app.register_error_handler(ServiceError, format_service_error)

    @app.errorhandler(OperationalError)
    @app.errorhandler(psycopg.OperationalError)
    @app.errorhandler(PoolTimeoutError)
    def format_database_error(error: Exception) -> ErrorResponse:
        app.logger.error("database operation failed", exc_info=error)
        return {"code": "unavailable", "message": "the database is unavailable"}, 503

    @app.errorhandler(IntegrityError)
    def format_integrity_error(error: IntegrityError) -> ErrorResponse:
        if not isinstance(error.orig, ForeignKeyViolation):
            raise error
        app.logger.warning("a referenced row was deleted during the request", exc_info=error)
        # Not 409, which makes the app drop the write: a retry may succeed without that row.
        return {"code": "unavailable", "message": "a referenced record was deleted"}, 503
