import pytest

from tests.factories.drivers import DriverReviewFactory
from waykeep.core.database import db
from waykeep.features.drivers.service import set_review_hidden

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
