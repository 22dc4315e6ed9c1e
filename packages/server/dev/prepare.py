"""Checks the prerequisites, migrates the development database and seeds it on first run."""

import sys

import click
import flask_migrate
import psycopg
import redis

from dev.databases import connect_to_server, create_database_if_missing, drop_database
from dev.seeds import community, hazards, region, users
from dev.wsgi import app, clock, settings
from waykeep.core.redis import REDIS_TIMEOUT_OPTIONS


def check_prerequisites() -> None:
    try:
        with connect_to_server(str(settings.database_url)) as connection:
            extensions = connection.execute("SELECT name FROM pg_available_extensions").fetchall()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not usable at DATABASE_URL (see .env.example): {reason}")
    if ("postgis",) not in extensions:
        sys.exit("PostGIS is not installed on the PostgreSQL server at DATABASE_URL.")
    try:
        redis.from_url(str(settings.redis_url), **REDIS_TIMEOUT_OPTIONS).ping()  # type: ignore[no-untyped-call]
    except redis.RedisError as error:
        sys.exit(f"Redis is not usable at REDIS_URL (see .env.example): {error}")


@click.command()
@click.option("--reset", is_flag=True, help="Drop the database first.")
def prepare_database(reset: bool) -> None:
    check_prerequisites()
    if reset:
        drop_database(str(settings.database_url))
    create_database_if_missing(str(settings.database_url))
    clock.set_offset(0)
    with app.app_context():
        flask_migrate.upgrade()
        region.import_demo_region_if_missing()
        if not users.has_test_logins():
            test_users = users.seed_test_logins()
            hazards.seed_hazards(test_users)
            community.seed_community(test_users)


if __name__ == "__main__":
    prepare_database()
