"""Creation and removal of development, test and benchmark databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import DevSettings


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    url = replace_database_name(database_url, "postgres")
    return psycopg.connect(url, autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database(server_url: str | None = None) -> Iterator[str]:
    """Yield the URL of an empty database on `server_url`, by default that of DATABASE_URL."""
    name = f"waykeep_temporary_{uuid4().hex[:12]}"
    database_url = replace_database_name(server_url or str(DevSettings().database_url), name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
