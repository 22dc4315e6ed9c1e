"""One API, one worker and beat serve all fault tests, so each must also recover by itself."""

from dataclasses import dataclass
from subprocess import Popen

import pytest

from dev.databases import create_temporary_database
from dev.deployment import Deployment, create_deployment
from dev.processes import wait_until
from system_tests.api_user import ApiUser, get_health
from system_tests.faults.services import RedisServer, run_postgres_server
from system_tests.process_log import print_log

CONTACT_COUNT = 10


@dataclass
class System:
    deployment: Deployment
    worker: Popen
    api_url: str


@pytest.fixture(scope="package")
def postgres_server():
    with run_postgres_server() as server:
        yield server


@pytest.fixture(scope="package")
def redis_server(tmp_path_factory):
    server = RedisServer(tmp_path_factory.mktemp("redis"))
    server.start()
    yield server
    server.kill()


@pytest.fixture(scope="package")
def running_system(postgres_server, redis_server):
    with (
        create_temporary_database(postgres_server.url) as database_url,
        create_deployment(DATABASE_URL=database_url, REDIS_URL=redis_server.url) as deployment,
    ):
        deployment.start_beat()
        yield System(deployment, deployment.start_worker(), deployment.start_api())


@pytest.fixture
def system(running_system, postgres_server, redis_server):
    """Healthy at the start of the test. A fault that the test leaves is undone."""
    assert running_system.worker.poll() is None, "the worker exited after an earlier fault"
    with print_log(running_system.deployment):
        wait_until(lambda: get_health(running_system.api_url).json()["status"] == "ok")
        yield running_system
    running_system.deployment.smtp_server.is_hanging = False
    redis_server.resume()
    if not postgres_server.is_running:
        postgres_server.start()


@pytest.fixture
def smtp_server(system):
    system.deployment.smtp_server.unanswered_count = 0
    return system.deployment.smtp_server


@pytest.fixture
def user(system):
    return ApiUser(system.api_url)


@pytest.fixture
def contacts(user):
    return [user.add_contact() for _ in range(CONTACT_COUNT)]


@pytest.fixture
def list_unreached_contacts(contacts, smtp_server):
    return lambda: [
        contact for contact in contacts if not smtp_server.list_bodies(contact["email"])
    ]


@pytest.fixture
def alert_in_mid_send(user, contacts, smtp_server):
    """A panic alert whose first e-mail the SMTP server holds without a reply."""
    smtp_server.is_hanging = True
    alert = user.raise_panic()
    wait_until(lambda: smtp_server.unanswered_count)
    return alert
