from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.factories.accounts import UserFactory
from tests.factories.hazards import MONACO_BBOX, ORIGIN, HazardFactory, build_position

POTHOLE = {"type": "pothole", **ORIGIN}


def list_hazards(client):
    return client.get(f"/api/hazards?bbox={MONACO_BBOX}").json["items"]


def post_concurrently(clients, bodies):
    with ThreadPoolExecutor(len(clients)) as executor:
        return list(
            executor.map(
                lambda client, body: client.post("/api/hazards", json=body), clients, bodies
            )
        )


def test_another_account_sees_a_reported_hazard(client, user_client):
    hazard = user_client.post("/api/hazards", json={**POTHOLE, "source": "auto"}).json

    assert list_hazards(client.sign_in(UserFactory())) == [
        {
            **POTHOLE,
            "id": hazard["id"],
            "source": "auto",
            "confirmations": 1,
            "goneVotes": 0,
            "status": "active",
            "createdAt": "2027-03-15T12:00:00+00:00",
            "lastConfirmedAt": "2027-03-15T12:00:00+00:00",
        }
    ]


@pytest.mark.parametrize(("distance_meters", "expected_confirmations"), [(24, [2]), (26, [1, 1])])
def test_report_merges_within_25_meters(user_client, distance_meters, expected_confirmations):
    HazardFactory(**build_position(east_meters=distance_meters))

    user_client.post("/api/hazards", json=POTHOLE)

    confirmations = [hazard["confirmations"] for hazard in list_hazards(user_client)]
    assert confirmations == expected_confirmations


def test_report_merges_into_the_nearest_hazard(user_client):
    HazardFactory(**build_position(north_meters=20))
    nearest_hazard = HazardFactory(**build_position(north_meters=-10))

    assert user_client.post("/api/hazards", json=POTHOLE).json["id"] == str(nearest_hazard.id)


def test_report_merges_across_the_antimeridian(user_client):
    hazard = HazardFactory(lat=-16.8, lng=179.99995)

    response = user_client.post("/api/hazards", json={**POTHOLE, "lat": -16.8, "lng": -179.99995})

    assert response.json["id"] == str(hazard.id)


@pytest.mark.parametrize("attributes", [{"type": "crash"}, {"hidden": True}, {"expired": True}])
def test_report_merges_only_into_an_active_hazard_of_its_type(user_client, attributes):
    hazard = HazardFactory(**attributes)

    assert user_client.post("/api/hazards", json=POTHOLE).json["id"] != str(hazard.id)


def test_repeated_report_by_one_user_is_one_confirmation(user_client):
    user_client.post("/api/hazards", json=POTHOLE)

    assert user_client.post("/api/hazards", json=POTHOLE).json["confirmations"] == 1


def test_twenty_simultaneous_reports_create_one_hazard(client, user_client):
    clients = [client.sign_in(user) for user in UserFactory.create_batch(20)]
    bodies = [{**POTHOLE, **build_position(north_meters=index)} for index in range(20)]

    post_concurrently(clients, bodies)

    assert [hazard["confirmations"] for hazard in list_hazards(user_client)] == [20]


def test_merged_report_keeps_its_note(user_client):
    HazardFactory()

    hazard = user_client.post("/api/hazards", json={**POTHOLE, "note": " Left lane "}).json

    assert [note["text"] for note in hazard["notes"]] == ["Left lane"]


def test_blank_note_is_omitted(user_client):
    assert user_client.post("/api/hazards", json={**POTHOLE, "note": " "}).json["notes"] == []


def test_replayed_report_returns_the_first_result(user_client, clock):
    body = {**POTHOLE, "id": str(uuid4()), "note": "Deep"}
    first_response = user_client.post("/api/hazards", json=body)
    clock.advance_time(hours=1)

    assert user_client.post("/api/hazards", json=body).json == first_response.json


def test_simultaneous_replays_store_one_note(user_client):
    body = {**POTHOLE, "id": str(uuid4()), "note": "Deep"}

    responses = post_concurrently([user_client] * 5, [body] * 5)

    assert [response.json["noteCount"] for response in responses] == [1] * 5


def test_id_of_another_users_report_is_refused(client, user_client):
    body = {**POTHOLE, "id": str(uuid4())}
    client.sign_in(UserFactory()).post("/api/hazards", json=body)

    assert user_client.post("/api/hazards", json=body).json["code"] == "id_conflict"


def test_id_of_a_merged_report_addresses_the_hazard(user_client):
    hazard = HazardFactory()
    report_id = str(uuid4())
    user_client.post("/api/hazards", json={**POTHOLE, "id": report_id})

    note = user_client.post(f"/api/hazards/{report_id}/notes", json={"text": "Deep"}).json

    assert note["hazardId"] == str(hazard.id)


@pytest.mark.parametrize("changes", [{"lat": 91}, {"type": "flood"}, {"note": "x" * 281}])
def test_invalid_report_names_the_field(user_client, changes):
    response = user_client.post("/api/hazards", json={**POTHOLE, **changes})

    assert response.json["fields"].keys() == changes.keys()


@pytest.mark.parametrize(("lat", "lng"), [(90, 180), (-90, -180), (0, 0)])
def test_crash_is_accepted_at_extreme_coordinates(user_client, lat, lng):
    response = user_client.post("/api/hazards", json={"type": "crash", "lat": lat, "lng": lng})

    assert response.status_code == 201


def test_reports_are_limited_per_user(client, user_client):
    for _ in range(100):
        user_client.post("/api/hazards", json={})

    response = user_client.post("/api/hazards", json=POTHOLE)

    assert (response.status_code, response.json["code"]) == (429, "hazard_limit_reached")
    assert client.sign_in(UserFactory()).post("/api/hazards", json=POTHOLE).status_code == 201


def test_hazard_outlives_its_reporters_account(client, user_client):
    user_client.post("/api/hazards", json=POTHOLE)

    user_client.delete("/api/me")

    hazards = list_hazards(client.sign_in(UserFactory()))
    assert [hazard["confirmations"] for hazard in hazards] == [1]
