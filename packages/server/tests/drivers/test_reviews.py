from functools import partial

import pytest

from tests.factories.accounts import UserFactory
from tests.factories.drivers import DriverReviewFactory
from tests.query_counting import count_queries
from tests.simultaneous_calls import call_simultaneously


def put_review(client, driver_id, **review):
    return client.put(f"/api/drivers/{driver_id}/review", json=review)


def test_rating_again_keeps_one_review_and_updates_the_score(user_client, driver):
    put_review(user_client, driver.id, stars=5)

    result = put_review(user_client, driver.id, stars=2).json

    assert (result["ratingCount"], result["score"]) == (1, pytest.approx(17 / 6))


def test_detail_contains_only_the_users_own_review(user_client, driver):
    DriverReviewFactory(driver=driver)

    assert user_client.get(f"/api/drivers/{driver.id}").json["myReview"] is None


def test_saved_review_is_returned_as_my_review(user_client, driver):
    review = put_review(user_client, driver.id, stars=4, comment=" Kind ").json["myReview"]

    assert (review["stars"], review["comment"]) == (4, "Kind")


def test_driver_cannot_review_themselves(driver_client, driver):
    assert put_review(driver_client, driver.id, stars=5).json["code"] == "own_profile"


@pytest.mark.parametrize(
    "invalid_field", [{"stars": 0}, {"stars": 6}, {"stars": True}, {"comment": "a" * 501}]
)
def test_invalid_review_names_the_field(user_client, driver, invalid_field):
    response = put_review(user_client, driver.id, **{"stars": 5, **invalid_field})

    assert response.json["fields"].keys() == invalid_field.keys()


def test_star_counts_run_from_five_to_one_without_hidden_reviews(user_client, driver):
    for stars in (5, 5, 2):
        DriverReviewFactory(driver=driver, stars=stars)
    DriverReviewFactory(driver=driver, stars=1, hidden=True)

    star_counts = user_client.get(f"/api/drivers/{driver.id}").json["starCounts"]

    assert [entry["count"] for entry in star_counts] == [2, 0, 0, 1, 0]


def test_comments_are_newest_first_and_omit_bare_ratings(user_client, driver, clock):
    for comment in ("Older", None, "Newer"):
        DriverReviewFactory(driver=driver, comment=comment)
        clock.advance_time(days=1)

    reviews = user_client.get(f"/api/drivers/{driver.id}/reviews").json["items"]

    assert [review["comment"] for review in reviews] == ["Newer", "Older"]


def test_comment_query_count_is_independent_of_the_page_size(user_client, driver):
    DriverReviewFactory.create_batch(5, driver=driver)
    url = f"/api/drivers/{driver.id}/reviews"

    assert count_queries(user_client, url) == count_queries(user_client, f"{url}?limit=1")


def test_simultaneous_reviews_by_different_users_all_count(client, driver):
    clients = [client.sign_in(user) for user in UserFactory.create_batch(6)]

    call_simultaneously([partial(put_review, each, driver.id, stars=4) for each in clients])

    detail = clients[0].get(f"/api/drivers/{driver.id}").json
    assert (detail["ratingSum"], detail["ratingCount"]) == (24, 6)


def test_simultaneous_reviews_by_one_user_count_once(user_client, driver):
    call_simultaneously(
        [partial(put_review, user_client, driver.id, stars=stars) for stars in range(1, 6)]
    )

    detail = user_client.get(f"/api/drivers/{driver.id}").json
    assert (detail["ratingSum"], detail["ratingCount"]) == (detail["myReview"]["stars"], 1)


def test_upvote_counts_without_stars(user_client, driver):
    result = user_client.put(f"/api/drivers/{driver.id}/upvote").json

    assert (result["ratingCount"], result["score"]) == (0, pytest.approx(3.01))


def test_list_marks_an_upvote_only_for_its_user(user_client, driver_client, driver):
    user_client.put(f"/api/drivers/{driver.id}/upvote")

    assert user_client.get("/api/drivers").json["items"][0]["upvoted"] is True
    assert driver_client.get("/api/drivers").json["items"][0]["upvoted"] is False


def test_removing_an_upvote_twice_subtracts_it_once(user_client, driver):
    url = f"/api/drivers/{driver.id}/upvote"
    user_client.put(url)

    user_client.delete(url)
    user_client.delete(url)

    assert driver.upvotes == 0


def test_simultaneous_upvotes_by_one_user_count_once(user_client, driver):
    responses = call_simultaneously(
        [partial(user_client.put, f"/api/drivers/{driver.id}/upvote")] * 5
    )

    assert [response.json["upvotes"] for response in responses] == [1] * 5


def test_editing_a_review_keeps_the_upvote(user_client, driver):
    put_review(user_client, driver.id, stars=5, upvoted=True)

    assert put_review(user_client, driver.id, stars=4).json["myReview"]["upvoted"] is True


def test_driver_cannot_upvote_themselves(driver_client, driver):
    assert driver_client.put(f"/api/drivers/{driver.id}/upvote").json["code"] == "own_profile"
