import pytest

from tests.factories.hazards import MONACO_BBOX, ORIGIN, HazardFactory, build_position
from waykeep.features.hazards import search
from waykeep.features.hazards.schemas import HazardPage

NORTHWARD_PATH = [build_position(north_meters=meters) for meters in range(0, 2001, 50)]


def get_ids(hazards):
    return [hazard["id"] for hazard in hazards]


def list_route_hazards(client, path):
    return client.post("/api/hazards/along-route", json={"path": path})


@pytest.mark.parametrize("attributes", [{"lat": 43.8}, {"hidden": True}, {"expired": True}])
def test_box_has_only_the_active_hazards_inside_it(user_client, attributes):
    hazard = HazardFactory()
    HazardFactory(**attributes)

    page = user_client.get(f"/api/hazards?bbox={MONACO_BBOX}").json

    assert get_ids(page["items"]) == [str(hazard.id)]


@pytest.mark.parametrize(
    ("bbox", "expected_longitudes"),
    [
        ("179,-20,-179,-10", [-179.5, 179.5]),
        ("179,-20,181,-10", [-179.5, 179.5]),
        ("-181,-20,-179,-10", [-179.5, 179.5]),
        ("179,-20,180,-10", [179.5]),
        ("-180,-90,180,90", [-179.5, 0, 179.5]),
        ("-300,-90,250,90", [-179.5, 0, 179.5]),
    ],
)
def test_box_may_cross_the_antimeridian(user_client, bbox, expected_longitudes):
    for lng in (-179.5, 0, 179.5):
        HazardFactory(lat=-16, lng=lng)

    hazards = user_client.get(f"/api/hazards?bbox={bbox}").json["items"]

    assert sorted(hazard["lng"] for hazard in hazards) == expected_longitudes


@pytest.mark.parametrize(
    "bbox", ["", "1,2,3", "a,b,c,d", "0,5,1,4", "0,-91,1,0", "nan,0,1,1", "0,0,1e999,1"]
)
def test_malformed_box_is_refused(user_client, bbox):
    assert user_client.get(f"/api/hazards?bbox={bbox}").json["fields"].keys() == {"bbox"}


@pytest.mark.parametrize("hazard_count", [0, 2])
def test_box_page_has_its_declared_schema(user_client, hazard_count):
    HazardFactory.create_batch(hazard_count)

    page = user_client.get(f"/api/hazards?bbox={MONACO_BBOX}").json

    assert len(HazardPage.model_validate(page, by_name=False, extra="forbid").items) == hazard_count


def test_crowded_box_counts_its_active_hazards_in_clusters(user_client, monkeypatch):
    monkeypatch.setattr(search, "MAX_BOX_HAZARD_COUNT", 3)
    HazardFactory.create_batch(3, lat=10, lng=10)
    HazardFactory(lat=10, lng=10, hidden=True)
    HazardFactory(lat=-40, lng=100)

    page = user_client.get("/api/hazards?bbox=-180,-90,180,90").json

    assert page["items"] == []
    assert sorted(page["clusters"], key=lambda cluster: cluster["lng"]) == [
        {"lat": 10, "lng": 10, "hazardCount": 3},
        {"lat": -40, "lng": 100, "hazardCount": 1},
    ]


def test_nearby_lists_hazards_within_the_radius_nearest_first(user_client):
    far_hazard = HazardFactory(**build_position(north_meters=4900))
    near_hazard = HazardFactory(**build_position(east_meters=100))
    HazardFactory(**build_position(north_meters=5100))

    result = user_client.get("/api/hazards/nearby", query_string=ORIGIN).json

    assert get_ids(result["hazards"]) == [str(near_hazard.id), str(far_hazard.id)]


def test_nearby_works_on_the_antimeridian(user_client):
    HazardFactory.create_batch(3, lat=0, lng=180)

    assert len(user_client.get("/api/hazards/nearby?lat=0&lng=-180").json["hazards"]) == 3


def test_nearby_reduces_its_radius_to_what_is_complete(user_client, monkeypatch):
    monkeypatch.setattr(search, "MAX_NEARBY_HAZARD_COUNT", 2)
    for north_meters in (100, 200, 300.5):
        HazardFactory(**build_position(north_meters))

    result = user_client.get("/api/hazards/nearby", query_string=ORIGIN).json

    assert (len(result["hazards"]), result["radiusMeters"]) == (2, 300)


@pytest.mark.parametrize("north_meters", [0, 775, 800, 825, 2000])
def test_hazard_beside_any_part_of_a_route_is_listed_once(user_client, north_meters):
    hazard = HazardFactory(**build_position(north_meters, east_meters=15))

    result = list_route_hazards(user_client, NORTHWARD_PATH).json

    assert get_ids(result["hazards"]) == [str(hazard.id)]


@pytest.mark.parametrize("attributes", [build_position(500, east_meters=25), {"hidden": True}])
def test_route_omits_distant_and_hidden_hazards(user_client, attributes):
    HazardFactory(**attributes)

    assert list_route_hazards(user_client, NORTHWARD_PATH).json["hazards"] == []


def test_route_may_have_zero_length(user_client):
    HazardFactory()

    assert len(list_route_hazards(user_client, [ORIGIN, ORIGIN]).json["hazards"]) == 1


def test_route_longer_than_1000_kilometers_is_refused(user_client):
    response = list_route_hazards(user_client, [{"lat": 0, "lng": 0}, {"lat": 0, "lng": 180}])

    assert response.json["fields"].keys() == {"path"}


def test_hazards_require_sign_in(client):
    assert client.get(f"/api/hazards?bbox={MONACO_BBOX}").status_code == 401
