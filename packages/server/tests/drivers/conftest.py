import pytest

from tests.factories.drivers import DriverProfileFactory


@pytest.fixture
def driver(app):
    return DriverProfileFactory()


@pytest.fixture
def driver_client(client, driver):
    return client.sign_in(driver.user)
