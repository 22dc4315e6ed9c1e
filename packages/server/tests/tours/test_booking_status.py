from functools import partial

import pytest

from tests.factories.tours import BookingFactory
from tests.simultaneous_calls import call_simultaneously


def post_action(client, booking_id, action):
    return client.post(f"/api/bookings/{booking_id}/{action}")


@pytest.fixture
def booking(user, tour):
    return BookingFactory(user=user, tour=tour)


@pytest.mark.parametrize(("action", "status"), [("accept", "accepted"), ("decline", "declined")])
def test_traveller_sees_the_operators_answer(user_client, operator_client, booking, action, status):
    post_action(operator_client, booking.id, action)

    assert user_client.get("/api/bookings").json["items"][0]["status"] == status


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_traveller_cannot_answer_their_own_request(user_client, booking, action):
    assert post_action(user_client, booking.id, action).status_code == 403


def test_operator_cannot_cancel_for_the_traveller(operator_client, booking):
    assert post_action(operator_client, booking.id, "cancel").status_code == 403


@pytest.mark.parametrize("action", ["accept", "decline", "cancel"])
def test_booking_of_other_users_is_not_found(user_client, action):
    assert post_action(user_client, BookingFactory().id, action).status_code == 404


def test_accepting_20_and_then_15_of_30_seats_is_refused(operator_client, tour):
    post_action(operator_client, BookingFactory(tour=tour, party_size=20).id, "accept")

    response = post_action(operator_client, BookingFactory(tour=tour, party_size=15).id, "accept")

    assert response.json["code"] == "not_enough_seats"


def test_simultaneous_accepts_never_oversell(operator_client, tour):
    bookings = BookingFactory.create_batch(8, tour=tour, party_size=10)

    responses = call_simultaneously(
        [partial(post_action, operator_client, booking.id, "accept") for booking in bookings]
    )

    assert sorted(response.status_code for response in responses) == [200] * 3 + [409] * 5


def test_simultaneous_accept_and_decline_have_one_winner(operator_client, booking):
    responses = call_simultaneously(
        [partial(post_action, operator_client, booking.id, each) for each in ("accept", "decline")]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_repeated_accept_succeeds_on_a_full_tour(operator_client, tour):
    booking = BookingFactory(tour=tour, party_size=30, status="accepted")

    assert post_action(operator_client, booking.id, "accept").json["status"] == "accepted"


def test_cancelling_releases_the_seats(user, user_client, tour):
    booking = BookingFactory(user=user, tour=tour, status="accepted")

    assert post_action(user_client, booking.id, "cancel").json["seatsLeft"] == 30


@pytest.mark.parametrize("status", ["declined", "cancelled"])
def test_closed_booking_cannot_be_accepted(operator_client, tour, status):
    response = post_action(operator_client, BookingFactory(tour=tour, status=status).id, "accept")

    assert response.json["code"] == "booking_status_changed"


def test_declined_booking_cannot_be_cancelled(user, user_client):
    booking = BookingFactory(user=user, status="declined")

    assert post_action(user_client, booking.id, "cancel").json["code"] == "booking_status_changed"


def test_past_request_cannot_be_accepted(operator_client, booking, clock):
    clock.advance_time(days=6)

    assert post_action(operator_client, booking.id, "accept").json["code"] == "date_in_past"


@pytest.mark.parametrize(
    ("status", "expected_phones"),
    [
        ("accepted", ("+33639980101", "+33639980103")),
        ("requested", (None, None)),
        ("declined", (None, None)),
        ("cancelled", (None, None)),
    ],
)
def test_phones_are_visible_only_while_accepted(operator_client, tour, status, expected_phones):
    booking = BookingFactory(tour=tour, user__phone="+33639980101", status=status)

    result = operator_client.get(f"/api/bookings/{booking.id}").json

    assert (result["travellerPhone"], result["operatorPhone"]) == expected_phones


def test_acceptance_is_pushed_to_the_traveller(operator_client, booking, push_outbox):
    post_action(operator_client, booking.id, "accept")

    assert [(message.to, message.subject) for message in push_outbox] == [
        (str(booking.user_id), "Booking accepted")
    ]


def test_cancellation_is_pushed_to_the_operator(user_client, booking, push_outbox):
    post_action(user_client, booking.id, "cancel")

    assert [message.to for message in push_outbox] == [str(booking.tour.operator_id)]


@pytest.mark.usefixtures("user_client")
def test_status_change_refreshes_both_sides_apps(operator_client, booking, published_events):
    post_action(operator_client, booking.id, "accept")

    assert [(event.payload["resource"], len(event.rooms)) for event in published_events] == [
        ("bookings", 2),
        ("tours", 2),
    ]
