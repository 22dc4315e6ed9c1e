import pytest
from sqlalchemy import event as sqlalchemy_event

from tests.factories.sharing import ShareSessionFactory
from tests.factories.tracking import (
    LocationPointFactory,
    build_point_json,
    format_relative_timestamp,
)
from tests.factories.trips import ActiveTripFactory, AlertedTripFactory, TripFactory
from waykeep.core.database import db

PARIS = {"lat": 48.85, "lng": 2.35}


@pytest.fixture
def share(user, clock):
    share = ShareSessionFactory(user=user)
    clock.advance_time(minutes=30)
    return share


@pytest.fixture
def upload(user_client, share):
    """Post a batch, and return the share."""

    def post(*points, **fields):
        response = user_client.post("/api/location-points", json={"points": points, **fields})
        assert response.status_code == 200
        return user_client.get(f"/api/share-sessions/{share.id}").json

    return post


def list_times(share):
    return [point["at"] for point in share["points"]]


def test_late_fix_does_not_move_the_marker(upload):
    upload(build_point_json())

    share = upload(build_point_json(seconds=-300, lat=43.73))

    assert (share["lastLat"], share["lastSeenAt"]) == (43.74, format_relative_timestamp())
    assert list_times(share) == [
        format_relative_timestamp(seconds=-300),
        format_relative_timestamp(),
    ]


def test_replayed_batch_with_duplicates_stores_each_point_once(upload):
    first_point, second_point = build_point_json(seconds=-1), build_point_json()
    upload(first_point, first_point, second_point)

    assert len(upload(first_point, first_point, second_point)["points"]) == 2


def test_replay_with_another_clock_offset_adds_no_point(upload):
    point = build_point_json(seconds=-200)
    upload(point, sentAt=format_relative_timestamp(seconds=-180))

    assert len(upload(point, sentAt=format_relative_timestamp(seconds=-183))["points"]) == 1


@pytest.mark.parametrize(
    "fields", [{"lat": 91}, {"lng": "east"}, {"at": "yesterday"}, {"at": "2027-03-15T12:29:00"}]
)
def test_invalid_point_does_not_reject_its_batch(upload, fields):
    share = upload(build_point_json(seconds=-1, **fields), None, 7, build_point_json())

    assert list_times(share) == [format_relative_timestamp()]


@pytest.mark.parametrize("field", ["speed", "heading", "accuracyMeters", "batteryPercent"])
@pytest.mark.parametrize("value", [-1, 1e300, "fast"])
def test_invalid_measurement_is_unknown(upload, field, value):
    assert upload(build_point_json(**{field: value}))["lastPoint"][field] is None


def test_fractional_battery_level_is_rounded(upload):
    assert upload(build_point_json(batteryPercent=63.999))["lastPoint"]["batteryPercent"] == 64


@pytest.mark.parametrize(
    "fields", [PARIS, {"lat": 0, "lng": 0}, {"accuracyMeters": 5000}, {"seconds": 3600}]
)
def test_implausible_fix_is_not_the_last_location(upload, fields):
    upload(build_point_json(seconds=-10))

    share = upload(build_point_json(**fields))

    assert [share["lastSeenAt"]] == list_times(share) == [format_relative_timestamp(seconds=-10)]


def test_coarse_fix_is_used_when_there_is_no_other(upload):
    assert upload(build_point_json(accuracyMeters=5000))["lastLat"] == 43.74


def test_wrong_first_fix_is_overruled_after_30_seconds(upload):
    upload(build_point_json(seconds=-40, **PARIS))

    latitudes = [upload(build_point_json(seconds=age))["lastLat"] for age in (-30, -1, 0)]

    assert latitudes == [48.85, 48.85, 43.74]


@pytest.mark.parametrize("clock_error_seconds", [-180, 180])
def test_phone_clock_error_is_corrected(upload, clock_error_seconds):
    point = build_point_json(seconds=clock_error_seconds)

    assert upload(point, sentAt=point["at"])["lastSeenAt"] == format_relative_timestamp()


def test_point_from_before_the_start_is_not_stored(upload):
    assert upload(build_point_json(seconds=-31 * 60))["lastPoint"] is None


def test_long_trail_is_sampled_and_ends_at_the_last_point(upload):
    upload(*(build_point_json(seconds=-age) for age in range(500, 1000)))

    times = list_times(upload(*(build_point_json(seconds=-age) for age in range(500))))

    assert (len(times), times[0], times[-1]) == (
        500,
        format_relative_timestamp(seconds=-998),
        format_relative_timestamp(),
    )


@pytest.mark.parametrize("trip_factory", [ActiveTripFactory, AlertedTripFactory])
def test_point_goes_to_every_open_event(upload, user, user_client, trip_factory):
    trip = trip_factory(user=user)

    share = upload(build_point_json())

    assert user_client.get(f"/api/trips/{trip.id}").json["lastLat"] == share["lastLat"] == 43.74


def test_point_is_not_stored_without_an_open_event(user, user_client):
    TripFactory(user=user)
    ActiveTripFactory()

    response = user_client.post("/api/location-points", json={"points": [build_point_json()]})

    assert response.json == {"acceptedCount": 0, "isTracking": False}


def test_tracking_ends_24_hours_after_an_unresolved_alert(user_client, clock):
    user_client.post("/api/panic-alerts", json={})
    clock.advance_time(hours=24)

    response = user_client.post("/api/location-points", json={"points": [build_point_json()]})

    assert not response.json["isTracking"]


def test_batch_takes_two_statements_after_the_revocation_check(user_client, share):
    LocationPointFactory(event=share)
    statements = []
    for engine in db.engines.values():
        sqlalchemy_event.listen(engine, "before_cursor_execute", lambda *_: statements.append(1))

    points = [build_point_json(seconds=index) for index in range(1, 21)]
    response = user_client.post("/api/location-points", json={"points": points})

    assert (response.json["acceptedCount"], len(statements)) == (20, 2)
