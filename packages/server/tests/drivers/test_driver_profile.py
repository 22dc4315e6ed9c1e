from functools import partial

import pytest

from tests.factories.drivers import DriverProfileFactory, DriverReviewFactory
from tests.factories.tours import BookingFactory, TourOfferFactory
from tests.simultaneous_calls import call_simultaneously

URL = "/api/me/driver-profile"
PROFILE = {"displayName": "Marco", "vehicleType": "van", "seats": 7, "area": "Monte-Carlo"}


def test_user_without_a_profile_gets_a_specific_code(user_client):
    assert user_client.get(URL).json["code"] == "no_driver_profile"


def test_new_profile_starts_with_a_score_of_three(user_client):
    assert user_client.put(URL, json=PROFILE).json["score"] == 3


def test_vehicle_details_are_normalised(user_client):
    profile = user_client.put(URL, json={**PROFILE, "plate": " ab\n123 ", "make": " "}).json

    assert (profile["plate"], profile["make"]) == ("AB 123", None)


def test_editing_keeps_the_ratings(driver_client, driver):
    DriverReviewFactory(driver=driver)

    profile = driver_client.put(URL, json=PROFILE).json

    assert (profile["displayName"], profile["ratingCount"]) == ("Marco", 1)


def test_editing_does_not_restore_a_hidden_profile(user, user_client):
    DriverProfileFactory(user=user, hidden=True)

    assert user_client.put(URL, json=PROFILE).json["hidden"] is True


def test_simultaneous_saves_create_one_profile(user_client):
    responses = call_simultaneously([partial(user_client.put, URL, json=PROFILE)] * 4)

    assert len({response.json["id"] for response in responses}) == 1


@pytest.mark.parametrize(
    "invalid_field", [{"seats": 0}, {"seats": 10**20}, {"area": " "}, {"vehicleType": "boat"}]
)
def test_invalid_profile_names_the_field(user_client, invalid_field):
    response = user_client.put(URL, json={**PROFILE, **invalid_field})

    assert response.json["fields"].keys() == invalid_field.keys()


def test_profile_with_reviews_and_a_withdrawn_tour_can_be_deleted(driver_client, driver):
    DriverReviewFactory(driver=driver)
    BookingFactory(tour__operator=driver, tour__withdrawn=True, status="cancelled")

    driver_client.delete(URL)

    assert driver_client.get(URL).status_code == 404


def test_profile_with_a_tour_cannot_be_deleted(driver_client, driver):
    TourOfferFactory(operator=driver)

    assert driver_client.delete(URL).json["code"] == "profile_has_tours"


def test_hidden_profile_cannot_be_deleted(user, user_client):
    DriverProfileFactory(user=user, hidden=True)

    assert user_client.delete(URL).json["code"] == "profile_hidden"
