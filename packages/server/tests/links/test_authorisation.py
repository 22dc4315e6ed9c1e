"""Only the chosen contacts see a location, and only while the event lasts."""

import pytest

from tests.factories.accounts import UserFactory
from tests.factories.contacts import ContactFactory
from tests.factories.tracking import build_point_json
from tests.factories.trips import OverdueTripFactory
from waykeep.core.errors import NotFoundError
from waykeep.features.links.service import get_link_by_token
from waykeep.features.links.watches import build_watch
from waykeep.features.tracking.service import RESOURCE_NAMES

END_ACTIONS = {"panic": "resolve", "trip": "check-in", "share": "stop"}
WATCH_ROUTES = [
    ("GET", ""),
    ("POST", "/view"),
    ("POST", "/acknowledge"),
    ("PUT", "/opt-out"),
    ("DELETE", "/opt-out"),
]
OWNER_ROUTES = [
    *((kind, "GET", "") for kind in END_ACTIONS),
    *((kind, "POST", f"/{action}") for kind, action in END_ACTIONS.items()),
    *(("trip", "POST", f"/{action}") for action in ("start", "extend", "cancel")),
]

each_kind = pytest.mark.parametrize("kind", END_ACTIONS)


@pytest.fixture
def event_url(event, kind):
    return f"/api/{RESOURCE_NAMES[kind]}/{event.id}"


@pytest.fixture
def list_point_rooms(user_client, watcher_client, published_events):
    """Upload a point, and return the socket rooms that received it."""

    def upload():
        user_client.post("/api/location-points", json={"points": [build_point_json(seconds=1)]})
        events = [event for event in published_events if event.name == "locationPoints"]
        return [room for event in events for room in event.rooms]

    return upload


@pytest.mark.parametrize(("kind", "method", "path"), OWNER_ROUTES)
def test_only_the_traveller_can_use_an_events_routes(
    client, watcher_client, link, event_url, method, path
):
    clients = [client, client.sign_in(UserFactory()), watcher_client]

    responses = [
        caller.open(event_url + path, method=method, json={"extensionMinutes": 15})
        for caller in clients
    ]

    assert [response.status_code for response in responses] == [401, 404, 404]


@pytest.mark.parametrize(("method", "path"), WATCH_ROUTES)
def test_only_the_recipient_can_use_a_watch(client, user_client, watch_url, method, path):
    clients = [client, client.sign_in(UserFactory()), user_client]

    responses = [caller.open(watch_url + path, method=method) for caller in clients]

    assert [response.status_code for response in responses] == [401, 404, 404]


@each_kind
def test_strangers_lists_are_empty(client, link, kind):
    stranger_client = client.sign_in(UserFactory())

    for resource in ("watches", RESOURCE_NAMES[kind]):
        assert stranger_client.get(f"/api/{resource}").json["items"] == []


@each_kind
def test_contact_who_was_not_chosen_receives_no_points(user, watcher, event, list_point_rooms):
    ContactFactory(owner=user, email=watcher.email)

    assert list_point_rooms() == []


def test_trip_is_private_until_its_contacts_are_alerted(
    user, watcher, watcher_client, list_point_rooms
):
    OverdueTripFactory(user=user, chosen_contacts=[ContactFactory(owner=user, email=watcher.email)])

    assert (list_point_rooms(), watcher_client.get("/api/watches").json["items"]) == ([], [])


@pytest.mark.parametrize("token", ["", "0" * 32, "\0", "é"])
def test_unknown_token_is_not_found(link, token):
    with pytest.raises(NotFoundError):
        get_link_by_token(token)


@each_kind
class TestRemovedContact:
    @pytest.fixture(autouse=True)
    def token(self, user_client, link, watch_url):
        token = link.token
        user_client.delete(f"/api/contacts/{link.contact_id}")
        return token

    def test_link_is_revoked(self, token):
        with pytest.raises(NotFoundError):
            get_link_by_token(token)

    def test_watch_is_not_found(self, watcher_client, watch_url):
        responses = [
            watcher_client.open(watch_url + path, method=method) for method, path in WATCH_ROUTES
        ]

        assert {response.status_code for response in responses} == {404}

    def test_socket_receives_no_points(self, list_point_rooms):
        assert list_point_rooms() == []


@each_kind
class TestEndedEvent:
    @pytest.fixture(autouse=True)
    def end_event(self, user_client, link, event_url, kind):
        user_client.post(f"{event_url}/{END_ACTIONS[kind]}")

    def test_watch_shows_no_location(self, watcher_client, watch_url):
        watch = watcher_client.get(watch_url).json

        fields = ["lastPoint", "locationDescription", "trail", "trip", "travellerPhone"]
        assert (watch["status"], [field for field in fields if watch[field]]) == ("ended", [])

    def test_link_says_why_it_ended(self, link, kind):
        watch = build_watch(get_link_by_token(link.token))

        assert watch.end_reason == ("stopped" if kind == "share" else "safe")

    def test_acknowledgement_is_refused(self, watcher_client, watch_url):
        assert watcher_client.post(f"{watch_url}/acknowledge").json["code"] == "event_ended"

    def test_socket_receives_no_points_of_a_later_share(self, user, user_client, list_point_rooms):
        viewer_ids = [str(ContactFactory(owner=user).id)]
        user_client.post("/api/share-sessions", json={"viewerContactIds": viewer_ids})

        assert list_point_rooms() == []


@pytest.mark.parametrize("kind", ["panic", "trip"])
def test_unresolved_alert_shows_no_location_after_24_hours(link, clock):
    clock.advance_time(hours=24)

    watch = build_watch(link)

    assert (watch.end_reason, watch.last_point, watch.trail) == ("expired", None, [])


def test_account_deletion_revokes_links(user_client, link):
    token = link.token

    user_client.delete("/api/me")

    with pytest.raises(NotFoundError):
        get_link_by_token(token)
