from datetime import UTC, date, datetime
from functools import partial
from uuid import uuid4

import pytest

from tests.factories.accounts import UserFactory
from tests.factories.tours import BookingFactory, TourOfferFactory
from tests.query_counting import count_queries
from tests.simultaneous_calls import call_simultaneously
from waykeep.gateways.errors import GatewayOutageError


def request_booking(client, tour_id, **changes):
    details = {"tourId": str(tour_id), "date": "2027-03-20", "partySize": 4, "pickup": "The port"}
    return client.post("/api/bookings", json={**details, **changes})


def test_request_reaches_the_operators_inbox(user_client, operator_client, tour):
    request_booking(user_client, tour.id)

    bookings = operator_client.get("/api/bookings/inbox").json["items"]

    assert [(item["partySize"], item["status"]) for item in bookings] == [(4, "requested")]


@pytest.mark.parametrize("party_size", [0, 31, 10**20])
def test_party_size_must_fit_the_tour(user_client, tour, party_size):
    response = request_booking(user_client, tour.id, partySize=party_size)

    assert (response.status_code, list(response.json["fields"])) == (422, ["partySize"])


def test_date_must_be_one_of_the_tours(user_client, tour):
    response = request_booking(user_client, tour.id, date="2027-03-21")

    assert response.json["code"] == "date_not_offered"


@pytest.mark.parametrize(("time_zone", "status_code"), [("America/Jamaica", 201), ("UTC", 422)])
def test_past_is_judged_in_the_users_time_zone(client, tour, clock, time_zone, status_code):
    clock.current_time = datetime(2027, 3, 21, 3, 30, tzinfo=UTC)
    traveller_client = client.sign_in(UserFactory(time_zone=time_zone))

    assert request_booking(traveller_client, tour.id, date="2027-03-20").status_code == status_code


def test_operator_cannot_book_their_own_tour(operator_client, tour):
    assert request_booking(operator_client, tour.id).json["code"] == "own_tour"


@pytest.mark.parametrize("attribute", ["withdrawn", "hidden", "operator__hidden"])
def test_tour_that_is_not_on_offer_cannot_be_booked(user_client, attribute):
    tour = TourOfferFactory(**{attribute: True})

    assert request_booking(user_client, tour.id).json["code"] == "tour_unavailable"


def test_unknown_tour_is_not_found(user_client):
    assert request_booking(user_client, uuid4()).status_code == 404


def test_simultaneous_replays_create_one_booking(user_client, tour, push_outbox):
    send_request = partial(request_booking, user_client, tour.id, id=str(uuid4()))

    responses = call_simultaneously([send_request] * 4)

    assert ([response.status_code for response in responses], len(push_outbox)) == ([201] * 4, 1)


def test_id_of_another_users_booking_is_refused(user_client, tour):
    booking = BookingFactory(tour=tour)

    assert request_booking(user_client, tour.id, id=str(booking.id)).json["code"] == "id_conflict"


def test_request_is_pushed_to_the_operator(user_client, tour, push_outbox):
    request_booking(user_client, tour.id)

    assert [(message.to, message.body) for message in push_outbox] == [
        (str(tour.operator_id), "Menton market day, Sat 20 Mar, 4 people")
    ]


def test_push_failure_does_not_fail_the_request(user_client, tour, dependencies):
    dependencies.push_gateway.error = GatewayOutageError()

    assert request_booking(user_client, tour.id).status_code == 201


@pytest.mark.parametrize("url", ["/api/bookings", "/api/bookings/inbox"])
def test_lists_exclude_other_users_bookings(user_client, url):
    BookingFactory()

    assert user_client.get(url).json == {"items": [], "nextCursor": None, "totalCount": 0}


def test_inbox_counts_the_upcoming_requests(operator_client, tour):
    BookingFactory.create_batch(2, tour=tour)
    BookingFactory(tour=tour, status="accepted")
    BookingFactory(tour=tour, date=date(2027, 3, 1))

    page = operator_client.get("/api/bookings/inbox?status=requested&isPast=false&limit=1").json

    assert page["totalCount"] == 2


@pytest.mark.parametrize("url", ["/api/bookings", "/api/bookings/inbox"])
def test_query_count_is_independent_of_the_page_size(operator_client, tour, url):
    BookingFactory.create_batch(4, user=tour.operator.user, status="accepted")
    BookingFactory.create_batch(4, tour__operator=tour.operator, status="accepted")

    assert count_queries(operator_client, url) == count_queries(operator_client, f"{url}?limit=1")
