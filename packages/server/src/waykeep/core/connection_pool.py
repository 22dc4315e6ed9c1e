"""Replacement of pooled connections that PostgreSQL has closed, as it does when it restarts."""

import time

import psycopg
from sqlalchemy import Engine, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.pool import ConnectionPoolEntry

# `pool_pre_ping` would add a round trip to every request of a busy process. If a connection
# breaks within this interval, one request gets 503 and SQLAlchemy replaces the whole pool.
MAX_UNCHECKED_IDLE_SECONDS = 0.2
CHECKIN_TIME_KEY = "checkin_seconds"


def ping_idle_connections(engine: Engine) -> None:
    @event.listens_for(engine, "checkin")
    def record_checkin_time(_connection: object, entry: ConnectionPoolEntry) -> None:
        entry.info[CHECKIN_TIME_KEY] = time.monotonic()

    @event.listens_for(engine, "checkout")
    def ping_connection(
        connection: DBAPIConnection, entry: ConnectionPoolEntry, _proxy: object
    ) -> None:
        # A new connection has no check-in time.
        idle_seconds = time.monotonic() - entry.info.get(CHECKIN_TIME_KEY, time.monotonic())
        if idle_seconds > MAX_UNCHECKED_IDLE_SECONDS:
            try:
                engine.dialect.do_ping(connection)
            except psycopg.Error as error:
                # The pool then opens another connection.
                raise DisconnectionError(f"ping failed at idle_seconds={idle_seconds}") from error
