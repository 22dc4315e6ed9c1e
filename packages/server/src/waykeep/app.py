"""The application factory."""

from pathlib import Path

from apiflask import APIFlask
from flask_cors import CORS
from flask_mail import Mail
from flask_migrate import Migrate
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from waykeep.core.config import Settings
from waykeep.core.connection_pool import ping_idle_connections
from waykeep.core.database import READ_BIND_KEY, db
from waykeep.core.errors import register_error_handlers
from waykeep.core.json_provider import StrictJsonProvider
from waykeep.core.openapi import configure_openapi
from waykeep.core.rate_limits import configure_rate_limits
from waykeep.core.realtime import create_socket_server
from waykeep.core.request_log import configure_request_log
from waykeep.core.task_queue import configure_task_queue
from waykeep.dependencies import Dependencies
from waykeep.features.accounts.authentication import authenticate_socket
from waykeep.features.accounts.service import read_session_id
from waykeep.features.registry import BLUEPRINTS, COMMAND_GROUPS, PERIODIC_TASKS

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
# A route that accepts a file raises its own `request.max_content_length`.
MAX_REQUEST_BYTES = 256 * 1024


def create_app(settings: Settings, dependencies: Dependencies) -> APIFlask:
    app = APIFlask("waykeep", title="Waykeep API", version="1", docs_path=None)
    # Flask gets no SECRET_KEY: it would prepare a cookie session, which nothing uses, per request.
    app.config.update(MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES)
    app.json = StrictJsonProvider(app)
    app.extensions.update(settings=settings, dependencies=dependencies, clock=dependencies.clock)
    settings.data_directory.mkdir(parents=True, exist_ok=True)

    configure_database(app, settings)
    configure_openapi(app)
    configure_request_log(app)
    configure_rate_limits(app, settings, read_session_id)
    configure_task_queue(app, settings, PERIODIC_TASKS)
    register_error_handlers(app)
    Mail(app)
    if settings.cors_origins:
        CORS(app, origins=settings.cors_origins, max_age=3600)
    create_socket_server(app, settings).on_event("connect", authenticate_socket)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )

    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
    return app


def configure_database(app: APIFlask, settings: Settings) -> None:
    url = make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")
    engine_options = {
        "pool_size": 10,
        # The app gives up after 10 s, and retries.
        "pool_timeout": 10,
        # Keeps users' data out of logged exceptions.
        "hide_parameters": True,
        # PostGIS declares high costs, for which PostgreSQL would compile queries of a millisecond.
        "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC -c jit=off"},
    }
    read_options = {"isolation_level": "AUTOCOMMIT", "pool_reset_on_return": None}
    app.config.update(
        SQLALCHEMY_DATABASE_URI=url,
        SQLALCHEMY_ENGINE_OPTIONS={**engine_options, "max_overflow": 5},
        SQLALCHEMY_BINDS={
            READ_BIND_KEY: {**engine_options, **read_options, "url": url, "max_overflow": 0}
        },
    )
    db.init_app(app)
    with app.app_context():
        for engine in db.engines.values():
            ping_idle_connections(engine)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
