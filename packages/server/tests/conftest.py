"""Each test gets a new app with fake gateways, on a migrated PostgreSQL database."""

from datetime import UTC, datetime
from uuid import uuid4

import flask_migrate
import pytest
from sqlalchemy import text

from dev.databases import create_temporary_database
from dev.fakes.clock import FakeClock
from dev.fakes.events import FakeEventPublisher
from dev.fakes.gateways import FakeEmailGateway, FakePushGateway, FakeSmsGateway
from dev.fakes.routing import FakeRoutingService
from dev.fakes.tasks import FakeTaskDispatcher
from dev.settings import DevSettings
from tests.api_client import ApiClient
from tests.factories.accounts import UserFactory
from waykeep.app import create_app
from waykeep.core.database import close_connections, db
from waykeep.dependencies import Dependencies, create_production_dependencies


@pytest.fixture(scope="session")
def database_url(tmp_path_factory):
    with create_temporary_database() as url:
        settings = DevSettings(database_url=url, data_directory=tmp_path_factory.mktemp("data"))
        with create_app(settings, create_production_dependencies(settings)).app_context():
            flask_migrate.upgrade()
            close_connections()
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    return DevSettings(
        database_url=database_url,
        redis_key_prefix=f"waykeep-test-{uuid4().hex}",
        data_directory=tmp_path,
        address_rate_limit_factor=1,
    )


@pytest.fixture
def clock():
    return FakeClock(datetime(2027, 3, 15, 12, 0, tzinfo=UTC))


@pytest.fixture
def dependencies(clock):
    return Dependencies(
        clock=clock,
        event_publisher=FakeEventPublisher(),
        task_dispatcher=FakeTaskDispatcher(),
        email_gateway=FakeEmailGateway(),
        sms_gateway=FakeSmsGateway(),
        push_gateway=FakePushGateway(),
        routing_service=FakeRoutingService(),
    )


@pytest.fixture
def app(settings, dependencies):
    app = create_app(settings, dependencies)
    app.testing = True
    app.test_client_class = ApiClient
    with app.app_context():
        yield app
        db.session.rollback()
        delete_all_rows()
        close_connections()


def delete_all_rows():
    for table in reversed(db.metadata.sorted_tables):
        db.session.execute(text(f"DELETE FROM {table.name}"))
    db.session.commit()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def user(app):
    return UserFactory()


@pytest.fixture
def user_client(client, user):
    return client.sign_in(user)


@pytest.fixture
def email_outbox(dependencies):
    return dependencies.email_gateway.messages


@pytest.fixture
def sms_outbox(dependencies):
    return dependencies.sms_gateway.messages


@pytest.fixture
def push_outbox(dependencies):
    return dependencies.push_gateway.messages


@pytest.fixture
def published_events(dependencies):
    return dependencies.event_publisher.events
