import pytest

from tests.factories.accounts import UserFactory
from tests.factories.drivers import DriverProfileFactory, DriverReviewFactory
from waykeep.core.database import db
from waykeep.features.drivers.service import set_driver_hidden, set_review_hidden

pytestmark = pytest.mark.usefixtures("app")


def test_hidden_review_does_not_count_toward_the_score():
    review = DriverReviewFactory(stars=1)
    DriverReviewFactory(driver=review.driver, stars=5)

    set_review_hidden(review.id, True)
    db.session.commit()

    assert review.driver.score == pytest.approx(20 / 6)


def test_hiding_a_review_twice_subtracts_it_once():
    review = DriverReviewFactory()

    set_review_hidden(review.id, True)
    set_review_hidden(review.id, True)

    assert (review.driver.rating_sum, review.driver.rating_count) == (0, 0)


def test_restored_review_counts_again():
    review = DriverReviewFactory(stars=4, hidden=True)

    set_review_hidden(review.id, False)

    assert (review.driver.rating_sum, review.driver.rating_count) == (4, 1)


def test_editing_a_hidden_review_keeps_it_out_of_the_score(client):
    review = DriverReviewFactory(hidden=True)

    client.sign_in(review.author).put(f"/api/drivers/{review.driver_id}/review", json={"stars": 1})

    assert (review.hidden, review.driver.score) == (True, 3)


def test_hidden_review_is_not_listed(user_client):
    review = DriverReviewFactory(hidden=True)

    assert user_client.get(f"/api/drivers/{review.driver_id}/reviews").json["items"] == []


def test_hidden_driver_is_not_listed(user_client, driver):
    set_driver_hidden(driver.id, True)
    db.session.commit()

    assert user_client.get("/api/drivers").json["totalCount"] == 0


@pytest.mark.parametrize(("is_moderator", "status_code"), [(False, 404), (True, 200)])
def test_hidden_driver_is_visible_only_to_moderators(client, is_moderator, status_code):
    driver = DriverProfileFactory(hidden=True)
    viewer_client = client.sign_in(UserFactory(is_moderator=is_moderator))

    assert viewer_client.get(f"/api/drivers/{driver.id}").status_code == status_code


def test_hidden_driver_cannot_be_reviewed(user_client):
    driver = DriverProfileFactory(hidden=True)

    assert user_client.put(f"/api/drivers/{driver.id}/review", json={"stars": 5}).status_code == 404
