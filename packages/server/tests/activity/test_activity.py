import pytest

from tests.factories.links import LinkFactory
from tests.factories.panic import PanicAlertFactory
from tests.factories.sharing import ShareSessionFactory
from tests.factories.trips import ActiveTripFactory, TripFactory

NO_ACTIVITY = {"panicAlert": None, "trip": None, "shareSession": None, "viewers": []}


def test_open_events_are_returned(user, user_client):
    events = {
        "panicAlert": PanicAlertFactory(user=user),
        "trip": ActiveTripFactory(user=user),
        "shareSession": ShareSessionFactory(user=user),
    }

    activity = user_client.get("/api/activity").json

    assert [activity[name]["id"] for name in events] == [str(event.id) for event in events.values()]


def test_planned_and_ended_events_are_omitted(user, user_client, clock):
    TripFactory(user=user)
    LinkFactory(event=ShareSessionFactory(user=user, expires_at=clock.get_current_time()))

    assert user_client.get("/api/activity").json == NO_ACTIVITY


def test_other_users_events_are_omitted(user_client):
    LinkFactory()

    assert user_client.get("/api/activity").json == NO_ACTIVITY


def test_viewer_of_two_events_is_listed_once(user, user_client):
    contact = LinkFactory(event=PanicAlertFactory(user=user)).contact
    LinkFactory(event=ShareSessionFactory(user=user), contact=contact)

    [viewer] = user_client.get("/api/activity").json["viewers"]

    assert (viewer["name"], viewer["kinds"]) == (contact.name, ["panic", "share"])


@pytest.mark.parametrize(
    ("resource", "event_factory"),
    [
        ("panic-alerts", PanicAlertFactory),
        ("trips", TripFactory),
        ("share-sessions", ShareSessionFactory),
    ],
)
def test_history_is_paginated_from_the_newest(user, user_client, clock, resource, event_factory):
    event_ids = []
    for _ in range(3):
        clock.advance_time(days=1)
        event_ids.insert(0, str(event_factory(user=user).id))

    first_page = user_client.get(f"/api/{resource}?limit=2").json
    second_page = user_client.get(f"/api/{resource}?cursor={first_page['nextCursor']}").json

    assert [event["id"] for event in first_page["items"] + second_page["items"]] == event_ids
