import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.factories.accounts import UserFactory
from tests.factories.hazards import MONACO_BBOX, ORIGIN, CrashReportFactory, build_position
from waykeep.features.hazards.areas import wrap_longitude
from waykeep.features.hazards.hotspot_cells import list_cell_ids


def list_hotspots(client, bbox=MONACO_BBOX):
    return client.get(f"/api/hotspots?bbox={bbox}").json["items"]


def list_crash_counts(client, bbox=MONACO_BBOX):
    return [hotspot["crashCount90d"] for hotspot in list_hotspots(client, bbox)]


def report_as_new_users(client, hazard_type, user_count):
    for user in UserFactory.create_batch(user_count):
        client.sign_in(user).post("/api/hazards", json={"type": hazard_type, **ORIGIN})


@pytest.mark.parametrize(
    ("hazard_type", "report_count", "expected_counts"),
    [("crash", 2, []), ("crash", 3, [3]), ("pothole", 3, [])],
)
def test_three_merged_crash_reports_make_a_hotspot(
    client, user_client, hazard_type, report_count, expected_counts
):
    report_as_new_users(client, hazard_type, report_count)

    assert list_crash_counts(user_client) == expected_counts


def test_repeat_by_one_user_on_one_hazard_does_not_count(user_client):
    CrashReportFactory.create_batch(2, **build_position(north_meters=50))

    for _ in range(3):
        user_client.post("/api/hazards", json={"type": "crash", **ORIGIN})

    assert list_crash_counts(user_client) == [3]


@pytest.mark.parametrize(("age_days", "expected_counts"), [(89, [3]), (90, [])])
def test_crash_counts_for_90_days_although_its_hazard_expired(
    user_client, clock, age_days, expected_counts
):
    CrashReportFactory.create_batch(3, hazard__expired=True)

    clock.advance_time(days=age_days)

    assert list_crash_counts(user_client) == expected_counts


def test_hidden_crash_does_not_count(user_client):
    CrashReportFactory.create_batch(2)
    CrashReportFactory(hazard__hidden=True)

    assert list_hotspots(user_client) == []


def test_overlapping_cells_are_one_hotspot_that_covers_their_crashes(user_client):
    for north_meters in (0, 50, 100, 150, 200):
        CrashReportFactory(**build_position(north_meters))

    [hotspot] = list_hotspots(user_client)

    assert hotspot["crashCount90d"] == 5
    assert hotspot["lat"] == pytest.approx(build_position(100)["lat"])
    assert hotspot["radiusMeters"] == pytest.approx(120, abs=1)


def test_separate_hotspots_are_sorted_by_crash_count(user_client):
    CrashReportFactory.create_batch(3)
    CrashReportFactory.create_batch(4, **build_position(north_meters=600))

    assert list_crash_counts(user_client) == [4, 3]


def test_long_chain_of_crashes_is_split_into_bounded_hotspots(user_client):
    for north_meters in range(0, 2000, 50):
        CrashReportFactory(**build_position(north_meters))

    assert max(hotspot["radiusMeters"] for hotspot in list_hotspots(user_client)) < 300


def test_later_crashes_keep_the_hotspot_id(user_client, clock):
    CrashReportFactory.create_batch(3)
    [hotspot] = list_hotspots(user_client)
    clock.advance_time(days=1)

    CrashReportFactory.create_batch(5, **build_position(north_meters=120))

    assert [item["id"] for item in list_hotspots(user_client)] == [hotspot["id"]]


def test_box_that_touches_a_hotspot_returns_all_of_it(user_client):
    for north_meters in (0, 50, 100):
        CrashReportFactory(**build_position(north_meters))
    south = build_position(north_meters=110)["lat"]

    assert list_hotspots(user_client, f"7.40,{south},7.45,43.76") == list_hotspots(user_client)


def test_box_beside_a_hotspot_omits_it(user_client):
    CrashReportFactory.create_batch(3)
    south = build_position(north_meters=60)["lat"]

    assert list_hotspots(user_client, f"7.40,{south},7.45,43.76") == []


def test_hotspot_may_cross_the_antimeridian(user_client):
    for lng in (179.9997, -179.9998, -179.9997):
        CrashReportFactory(lat=-16.8, lng=lng)

    [hotspot] = list_hotspots(user_client, "-180,-90,180,90")

    assert abs(hotspot["lng"]) == pytest.approx(180)


@pytest.mark.parametrize(("east_meters", "expected_count"), [(45, 1), (55, 0)])
def test_route_has_the_hotspots_that_it_enters(user_client, east_meters, expected_count):
    CrashReportFactory.create_batch(3)
    path = [build_position(north_meters, east_meters) for north_meters in (-500, 500)]

    result = user_client.post("/api/hazards/along-route", json={"path": path}).json

    assert len(result["hotspots"]) == expected_count


def test_nearby_has_the_hotspots_within_the_radius(user_client):
    CrashReportFactory.create_batch(3, **build_position(north_meters=4000))
    CrashReportFactory.create_batch(4, **build_position(north_meters=4000, east_meters=4000))

    result = user_client.get("/api/hazards/nearby", query_string=ORIGIN).json

    assert [hotspot["crashCount90d"] for hotspot in result["hotspots"]] == [3]


@given(
    origin=st.fixed_dictionaries({"lat": st.floats(-80, 80), "lng": st.floats(-180, 180)}),
    offsets=st.lists(st.tuples(st.floats(0, 120), st.floats(0, 120)), min_size=3, max_size=3),
)
def test_crashes_within_120_meters_share_a_cell(origin, offsets):
    positions = [build_position(*offset, origin) for offset in offsets]

    cell_ids = [set(list_cell_ids(item["lat"], wrap_longitude(item["lng"]))) for item in positions]

    assert set.intersection(*cell_ids)
