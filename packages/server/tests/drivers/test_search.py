import pytest

from tests.factories.drivers import DriverProfileFactory
from tests.query_counting import count_queries


def search_names(client, **parameters):
    response = client.get("/api/drivers", query_string=parameters)
    return [driver["displayName"] for driver in response.json["items"]]


def test_score_follows_the_specified_formula(user_client):
    DriverProfileFactory(rating_sum=45, rating_count=10, upvotes=7)

    assert user_client.get("/api/drivers").json["items"][0]["score"] == pytest.approx(4.07)


def test_many_good_ratings_rank_above_one_perfect_rating(user_client):
    DriverProfileFactory(display_name="One rating", rating_sum=5, rating_count=1)
    DriverProfileFactory(display_name="Many ratings", rating_sum=90, rating_count=20)

    assert search_names(user_client) == ["Many ratings", "One rating"]


@pytest.mark.parametrize(
    "query", ["chloe", "CHLOÉ", " d'arc  chl", "d’Arc", "monte carlo", "Monte-Carlo chloé"]
)
def test_search_ignores_case_accents_and_word_order(user_client, query):
    DriverProfileFactory(display_name="Chloé d’Arc", area="Monte-Carlo")
    DriverProfileFactory(display_name="Luca Ferrari", area="Fontvieille")

    assert search_names(user_client, query=query) == ["Chloé d’Arc"]


@pytest.mark.parametrize("query", ["%", "_", "\\", "' OR 1=1 --"])
@pytest.mark.usefixtures("driver")
def test_search_treats_special_characters_as_text(user_client, query):
    assert search_names(user_client, query=query) == []


def test_filters_by_area_and_vehicle_type_combine(user_client):
    DriverProfileFactory(display_name="Match", area="Èze", vehicle_type="van")
    DriverProfileFactory(area="Èze", vehicle_type="car")
    DriverProfileFactory(area="Menton", vehicle_type="van")

    assert search_names(user_client, area="eze", vehicleType="van") == ["Match"]


def test_pages_list_drivers_with_equal_scores_once_each(user_client):
    drivers = DriverProfileFactory.create_batch(3, rating_sum=5, rating_count=1)

    first_page = user_client.get("/api/drivers?limit=2").json
    second_page = user_client.get(f"/api/drivers?limit=2&cursor={first_page['nextCursor']}").json

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(str(driver.id) for driver in drivers)


def test_total_count_covers_all_pages_of_the_filter(user_client):
    DriverProfileFactory.create_batch(3, vehicle_type="bus")
    DriverProfileFactory(vehicle_type="car")

    assert user_client.get("/api/drivers?limit=1&vehicleType=bus").json["totalCount"] == 3


def test_areas_merge_spellings_under_the_most_common_one(user_client):
    for area in ["monte carlo", "Monte-Carlo", "Monte-Carlo", "Èze"]:
        DriverProfileFactory(area=area)

    assert user_client.get("/api/drivers/areas").json["items"] == [
        {"name": "Èze", "driverCount": 1},
        {"name": "Monte-Carlo", "driverCount": 3},
    ]


def test_query_count_is_independent_of_the_page_size(user_client):
    DriverProfileFactory.create_batch(5)

    assert count_queries(user_client, "/api/drivers?limit=5") == count_queries(
        user_client, "/api/drivers?limit=1"
    )
