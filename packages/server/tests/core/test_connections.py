import time

import psycopg
import pytest
from sqlalchemy import func, select, text

from waykeep.core.connection_pool import MAX_UNCHECKED_IDLE_SECONDS
from waykeep.core.database import db, fetch_driver_row, fetch_rows


def test_idle_connection_that_postgres_closed_is_replaced(app, database_url):
    backend_pid = db.session.scalar(text("SELECT pg_backend_pid()"))
    db.session.close()
    with psycopg.connect(database_url) as connection:
        connection.execute("SELECT pg_terminate_backend(%s, 10000)", [backend_pid])
    time.sleep(MAX_UNCHECKED_IDLE_SECONDS)

    assert db.session.scalar(text("SELECT pg_backend_pid()")) != backend_pid


def test_fetch_rows_leaves_no_transaction_open(app):
    ((backend_pid,),) = fetch_rows(select(func.pg_backend_pid()))

    state_query = text("SELECT state FROM pg_stat_activity WHERE pid = :pid")
    assert db.session.scalar(state_query, {"pid": backend_pid}) == "idle"


def test_fetch_rows_replaces_an_idle_connection_that_postgres_closed(app):
    ((backend_pid,),) = fetch_rows(select(func.pg_backend_pid()))
    db.session.execute(select(func.pg_terminate_backend(backend_pid, 10000)))
    time.sleep(MAX_UNCHECKED_IDLE_SECONDS)

    assert fetch_rows(select(func.pg_backend_pid())) != [(backend_pid,)]


def test_fetch_driver_row_replaces_an_idle_connection_that_postgres_closed(app):
    row = fetch_driver_row("SELECT pg_backend_pid() AS pid", {})
    db.session.execute(select(func.pg_terminate_backend(row["pid"], 10000)))
    time.sleep(MAX_UNCHECKED_IDLE_SECONDS)

    assert fetch_driver_row("SELECT pg_backend_pid() AS pid", {}) != row


def test_fetch_driver_row_discards_a_connection_that_broke_during_its_statement(app):
    with pytest.raises(psycopg.OperationalError):
        fetch_driver_row("SELECT pg_terminate_backend(pg_backend_pid())", {})

    assert fetch_driver_row("SELECT 1 AS value", {}) == {"value": 1}
