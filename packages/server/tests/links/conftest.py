import pytest

from tests.factories.accounts import UserFactory
from tests.factories.links import LinkFactory
from tests.factories.panic import PanicAlertFactory
from tests.factories.sharing import ShareSessionFactory
from tests.factories.tracking import LocationPointFactory
from tests.factories.trips import AlertedTripFactory

EVENT_FACTORIES = {
    "panic": PanicAlertFactory,
    "trip": AlertedTripFactory,
    "share": ShareSessionFactory,
}


@pytest.fixture
def kind():
    """Parametrise it to test other kinds of event."""
    return "panic"


@pytest.fixture
def event(user, kind):
    user.phone = "+33639980102"
    event = EVENT_FACTORIES[kind](user=user)
    LocationPointFactory(event=event, speed=7.5, battery_percent=64)
    return event


@pytest.fixture
def watcher(app):
    return UserFactory()


@pytest.fixture
def watcher_client(client, watcher):
    return client.sign_in(watcher)


@pytest.fixture
def link(event, watcher):
    return LinkFactory(event=event, contact__email=watcher.email)


@pytest.fixture
def watch_url(link):
    return f"/api/watches/{link.id}"
