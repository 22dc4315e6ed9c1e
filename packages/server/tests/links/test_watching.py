from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from tests.factories.links import LinkFactory
from tests.factories.sharing import ShareSessionFactory
from tests.factories.tracking import build_point_json, format_relative_timestamp
from waykeep.core.database import db
from waykeep.features.accounts.events import get_session_room
from waykeep.features.accounts.models import AuthSession
from waykeep.features.links.service import get_link_by_token
from waykeep.features.links.watches import build_watch
from waykeep.features.tracking.service import end_expired_events


def list_payloads(published_events, user):
    session_id = db.session.scalar(select(AuthSession.id).where(AuthSession.user_id == user.id))
    room = get_session_room(session_id)
    return [event.payload for event in published_events if room in event.rooms]


def get_recipient(client, alert):
    return client.get(f"/api/panic-alerts/{alert.id}").json["recipients"][0]


@pytest.mark.parametrize("kind", ["panic", "trip", "share"])
def test_watcher_sees_the_traveller_and_their_last_point(watcher_client, watch_url, user, kind):
    watch = watcher_client.get(watch_url).json

    assert (watch["kind"], watch["status"]) == (kind, "live")
    assert (watch["travellerName"], watch["travellerPhone"]) == (user.display_name, user.phone)
    assert (watch["lastPoint"]["speed"], watch["lastPoint"]["batteryPercent"]) == (7.5, 64)


@pytest.mark.parametrize("kind", ["trip"])
def test_watcher_of_a_trip_sees_its_destination(watcher_client, watch_url):
    assert watcher_client.get(watch_url).json["trip"]["destination"]["name"] == "Larvotto Beach"


def test_watch_has_the_server_time(watcher_client, watch_url, clock):
    clock.advance_time(minutes=1)

    watch = watcher_client.get(watch_url).json

    assert datetime.fromisoformat(watch["serverTime"]) == clock.get_current_time()


def test_token_gives_the_same_watch_as_the_app(watcher_client, watch_url, link):
    watch = build_watch(get_link_by_token(link.token))

    assert watch.model_dump(mode="json", by_alias=True) == watcher_client.get(watch_url).json


def test_token_has_128_bits(link):
    assert len(bytes.fromhex(link.token)) == 16


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(120, "live"), (121, "stale")])
def test_watch_is_stale_after_two_minutes(
    watcher_client, watch_url, clock, age_seconds, expected_status
):
    clock.advance_time(seconds=age_seconds)

    assert watcher_client.get(watch_url).json["status"] == expected_status


@pytest.mark.parametrize("kind", ["panic", "trip", "share"])
def test_watcher_receives_each_new_point_once(
    user_client, watcher, watcher_client, link, published_events
):
    for _ in range(2):
        user_client.post("/api/location-points", json={"points": [build_point_json(seconds=1)]})

    [payload] = list_payloads(published_events, watcher)
    assert payload["eventId"] == str(link.event_id)
    assert [point["at"] for point in payload["points"]] == [format_relative_timestamp(seconds=1)]


def test_open_app_of_a_linked_contact_learns_of_an_sos(
    user_client, watcher, watcher_client, published_events
):
    user_client.post("/api/contacts", json={"name": "Sofia", "email": watcher.email})

    user_client.post("/api/panic-alerts", json={})

    assert list_payloads(published_events, watcher) == [{"resource": "watches"}]


def test_open_app_learns_that_a_share_expired(watcher, watcher_client, clock, published_events):
    share = ShareSessionFactory(expires_at=clock.get_current_time() + timedelta(minutes=15))
    LinkFactory(event=share, contact__email=watcher.email)
    clock.advance_time(minutes=15)

    end_expired_events()

    assert list_payloads(published_events, watcher) == [{"resource": "watches"}]


@pytest.mark.parametrize(("is_open", "expected_kind"), [("true", "panic"), ("false", "share")])
def test_list_is_filtered_by_open_state(
    watcher, watcher_client, link, clock, is_open, expected_kind
):
    ended_share = ShareSessionFactory(ended_at=clock.get_current_time())
    LinkFactory(event=ended_share, contact__email=watcher.email)

    watches = watcher_client.get(f"/api/watches?isOpen={is_open}").json["items"]

    assert [watch["kind"] for watch in watches] == [expected_kind]


def test_reading_a_watch_does_not_mark_it_seen(user_client, watcher_client, watch_url, event):
    watcher_client.get(watch_url)

    assert get_recipient(user_client, event)["seenAt"] is None


def test_traveller_sees_the_first_view_time(user_client, watcher_client, watch_url, event, clock):
    watcher_client.post(f"{watch_url}/view")
    clock.advance_time(seconds=30)

    watcher_client.post(f"{watch_url}/view")

    assert get_recipient(user_client, event)["seenAt"] == format_relative_timestamp(seconds=-30)


@pytest.mark.parametrize(("elapsed_seconds", "is_watching"), [(60, True), (61, False)])
def test_recipient_is_watching_for_a_minute_after_a_view(
    user_client, watcher_client, watch_url, event, clock, elapsed_seconds, is_watching
):
    watcher_client.post(f"{watch_url}/view")

    clock.advance_time(seconds=elapsed_seconds)

    assert get_recipient(user_client, event)["isWatching"] is is_watching


def test_repeated_sos_is_unseen_again(user_client, watcher_client, watch_url, clock):
    watcher_client.post(f"{watch_url}/view")
    clock.advance_time(minutes=3)

    user_client.post("/api/panic-alerts", json={})

    assert watcher_client.get(watch_url).json["seenAt"] is None


def test_traveller_sees_an_acknowledgement(user_client, watcher_client, watch_url, event):
    watch = watcher_client.post(f"{watch_url}/acknowledge").json

    assert get_recipient(user_client, event)["acknowledgedAt"] == watch["acknowledgedAt"]
    assert watch["acknowledgedAt"] == format_relative_timestamp()


def test_other_contacts_see_an_acknowledgement(watcher_client, watch_url, link):
    other_link = LinkFactory(event=link.event)

    watcher_client.post(f"{watch_url}/acknowledge")

    assert [item.name for item in build_watch(other_link).acknowledgements] == [link.contact.name]
