import time

import psycopg
from psycopg.pq import TransactionStatus
from sqlalchemy import text

from waykeep.core.connection_pool import MAX_UNCHECKED_IDLE_SECONDS
from waykeep.core.database import db, read_without_transaction


def get_status_after_query():
    db.session.execute(text("SELECT 1"))
    return db.session.connection().connection.driver_connection.info.transaction_status


def test_idle_connection_that_postgres_closed_is_replaced(app, database_url):
    backend_pid = db.session.scalar(text("SELECT pg_backend_pid()"))
    db.session.close()
    with psycopg.connect(database_url) as connection:
        connection.execute("SELECT pg_terminate_backend(%s, 10000)", [backend_pid])
    time.sleep(MAX_UNCHECKED_IDLE_SECONDS)

    assert db.session.scalar(text("SELECT pg_backend_pid()")) != backend_pid


def test_read_without_transaction_opens_none(app):
    with read_without_transaction():
        assert get_status_after_query() is TransactionStatus.IDLE


def test_transactions_resume_after_read_without_transaction(app):
    with read_without_transaction():
        get_status_after_query()

    assert get_status_after_query() is TransactionStatus.INTRANS
