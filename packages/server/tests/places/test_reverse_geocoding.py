from tests.factories.places import LocalityFactory, PlaceFactory, StreetFactory

URL = "/api/places/reverse?lat=43.74&lng=7.42"


def test_description_names_street_locality_and_landmark(user_client):
    StreetFactory(name="Avenue d'Ostende")
    LocalityFactory(name="Monte-Carlo")
    PlaceFactory(name="Café de Paris")

    assert user_client.get(URL).json == {
        "name": "Avenue d'Ostende, Monte-Carlo",
        "street": "Avenue d'Ostende",
        "locality": "Monte-Carlo",
        "landmark": "Café de Paris",
    }


def test_nearest_street_is_chosen(user_client):
    StreetFactory(name="Far Street", lat=43.7408)
    StreetFactory(name="Near Street", lat=43.7402)

    assert user_client.get(URL).json["street"] == "Near Street"


def test_road_is_preferred_to_a_slightly_nearer_footway(user_client):
    StreetFactory(name="Footway", lat=43.74002, is_drivable=False)
    StreetFactory(name="Road", lat=43.74008)

    assert user_client.get(URL).json["street"] == "Road"


def test_distant_street_is_not_named(user_client):
    StreetFactory(lat=43.745)
    LocalityFactory(name="Monte-Carlo")

    assert user_client.get(URL).json["name"] == "Monte-Carlo"


def test_point_outside_the_data_is_not_described(user_client):
    StreetFactory()
    LocalityFactory()

    response = user_client.get("/api/places/reverse?lat=48.85&lng=2.35")

    assert (response.status_code, response.json["code"]) == (404, "outside_covered_area")
