from uuid import uuid4

import pytest

from tests.factories.contacts import ContactFactory
from tests.factories.drivers import DriverProfileFactory
from tests.factories.tracking import build_point_json, format_relative_timestamp
from tests.factories.trips import ActiveTripFactory, TripFactory, build_trip_json
from tests.simultaneous_calls import call_simultaneously


def create_trip(client, **fields):
    return client.post("/api/trips", json=build_trip_json(**fields)).json


def test_deadline_is_the_arrival_plus_ten_minutes_of_grace(user_client):
    trip = create_trip(user_client, expectedArriveAt=format_relative_timestamp(minutes=20))

    assert trip["status"] == "planned"
    assert trip["deadlineAt"] == format_relative_timestamp(minutes=30)
    assert trip["alertContactsAt"] == format_relative_timestamp(minutes=35)


def test_contacts_default_to_those_with_trips_on(user, user_client):
    contact = ContactFactory(owner=user)
    ContactFactory(owner=user, on_trip=False)

    assert create_trip(user_client)["contactIds"] == [str(contact.id)]


def test_another_users_contact_is_refused(user_client):
    response = create_trip(user_client, contactIds=[str(ContactFactory().id)])

    assert response["code"] == "unknown_contact"


def test_arrival_before_departure_is_refused(user_client):
    response = create_trip(user_client, expectedArriveAt=format_relative_timestamp(minutes=-1))

    assert response["code"] == "arrival_before_departure"


def test_trip_names_its_driver(user_client):
    driver = DriverProfileFactory(plate="K427")

    assert create_trip(user_client, driverId=str(driver.id))["driver"]["plate"] == "K427"


def test_hidden_driver_is_refused(user_client):
    driver = DriverProfileFactory(hidden=True)

    assert create_trip(user_client, driverId=str(driver.id))["code"] == "unknown_driver"


def test_trip_outlives_its_drivers_account(client, user):
    driver = DriverProfileFactory()
    trip = ActiveTripFactory(user=user, driver=driver)

    client.sign_in(driver.user).delete("/api/me")

    assert (trip.status, trip.driver) == ("active", None)


def test_concurrent_replays_create_one_trip(user_client):
    request = build_trip_json(id=str(uuid4()))

    responses = call_simultaneously([lambda: user_client.post("/api/trips", json=request)] * 4)

    assert [response.status_code for response in responses] == [201] * 4
    assert len(user_client.get("/api/trips").json["items"]) == 1


def test_id_of_another_kind_of_event_is_refused(user_client):
    alert = user_client.post("/api/panic-alerts", json={}).json

    assert create_trip(user_client, id=alert["id"])["code"] == "id_conflict"


def test_one_trip_is_active_at_a_time(user, user_client):
    urls = [f"/api/trips/{trip.id}/start" for trip in TripFactory.create_batch(2, user=user)]

    responses = call_simultaneously([lambda url=url: user_client.post(url) for url in urls])

    assert {response.json.get("code") for response in responses} == {None, "trip_already_active"}


def test_queued_start_keeps_the_points_since_the_tap(user, user_client):
    trip_url = f"/api/trips/{TripFactory(user=user).id}"

    user_client.post(
        f"{trip_url}/start", query_string={"startedAt": format_relative_timestamp(minutes=-10)}
    )
    user_client.post("/api/location-points", json={"points": [build_point_json(seconds=-300)]})

    assert user_client.get(trip_url).json["lastSeenAt"] == format_relative_timestamp(seconds=-300)


@pytest.mark.parametrize(("status", "expected_count"), [("planned", 2), ("active", 1)])
def test_list_is_filtered_by_status(user, user_client, status, expected_count):
    TripFactory.create_batch(2, user=user)
    ActiveTripFactory(user=user)

    assert len(user_client.get(f"/api/trips?status={status}").json["items"]) == expected_count
