"""Tests that run the production commands. `cluster` is two APIs, two workers and beat."""

from dataclasses import dataclass

import pytest

from dev.deployment import Deployment, create_deployment
from dev.smpp_server import SmppServer, run_smpp_server
from system_tests.api_user import ApiUser
from system_tests.process_log import print_log


@dataclass
class Cluster:
    deployment: Deployment
    smpp_server: SmppServer
    first_api_url: str
    second_api_url: str


@pytest.fixture(scope="session")
def cluster():
    with run_smpp_server("accept") as smpp_server:
        variables = {name.upper(): value for name, value in smpp_server.get_settings().items()}
        with create_deployment(**variables, SMS_COUNTRY_CODES="377") as deployment:
            deployment.start_worker()
            deployment.start_worker()
            deployment.start_beat()
            api_urls = [deployment.start_api(), deployment.start_api()]
            deployment.wait_for_workers(2)
            yield Cluster(deployment, smpp_server, *api_urls)


@pytest.fixture
def user(cluster):
    with print_log(cluster.deployment):
        yield ApiUser(cluster.first_api_url)
