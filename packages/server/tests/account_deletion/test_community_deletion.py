"""What account deletion does to drivers, reviews, tours, bookings and quiz results."""

from tests.factories.accounts import UserFactory
from tests.factories.drivers import DriverProfileFactory, DriverReviewFactory
from tests.factories.photos import encode_image, upload_photo
from tests.factories.quiz import QuizResultFactory
from tests.factories.tours import BookingFactory
from tests.table_search import find_tables_containing


def test_no_table_holds_the_users_data(client):
    user = UserFactory(email="private@example.com", display_name="private", phone="+33639980199")
    driver = DriverProfileFactory(user=user, display_name="private", plate="private")
    BookingFactory(tour__operator=driver, tour__title="private")
    BookingFactory(user=user, pickup="private")
    QuizResultFactory(user_id=user.id)
    review = DriverReviewFactory(author=user)
    user_client = client.sign_in(user)
    user_client.put(f"/api/drivers/{review.driver_id}/upvote")
    personal_values = ["private", user.phone, str(user.id)]

    user_client.delete("/api/me")

    assert find_tables_containing(*personal_values) == []


def test_photo_file_is_deleted(user, user_client, settings):
    DriverProfileFactory(user=user)
    assert upload_photo(user_client, encode_image()).status_code == 200

    user_client.delete("/api/me")

    assert list(settings.data_directory.rglob("*.jpg")) == []


def test_review_remains_as_anonymous(client, user_client):
    review = DriverReviewFactory(comment="Very careful")

    client.sign_in(review.author).delete("/api/me")

    [item] = user_client.get(f"/api/drivers/{review.driver_id}/reviews").json["items"]
    assert (item["comment"], item["authorId"], item["authorName"]) == ("Very careful", None, None)


def test_score_of_a_reviewed_driver_is_unchanged(user_client):
    driver = DriverProfileFactory()
    url = f"/api/drivers/{driver.id}/review"
    expected_score = user_client.put(url, json={"stars": 5, "upvoted": True}).json["score"]

    user_client.delete("/api/me")

    assert driver.score == expected_score


def test_travellers_seats_are_released(client, user_client):
    booking = BookingFactory(status="accepted", tour__seats=30)
    url = f"/api/tours/{booking.tour_id}"

    client.sign_in(booking.user).delete("/api/me")

    assert user_client.get(url).json["upcomingDates"][0]["seatsLeft"] == 30


def test_other_side_of_each_open_booking_is_notified(user, user_client, push_outbox):
    traveller_id = BookingFactory(tour__operator__user=user, status="accepted").user_id
    operator_id = BookingFactory(user=user).tour.operator_id

    user_client.delete("/api/me")

    assert [message.to for message in push_outbox] == [str(traveller_id), str(operator_id)]
