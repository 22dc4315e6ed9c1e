from datetime import date

import pytest

from tests.factories.tours import BookingFactory, TourOfferFactory
from tests.query_counting import count_queries

OFFER = {
    "title": "Menton market day",
    "description": "Along the coast to the covered market.",
    "seats": 30,
    "priceText": "€28 each",
    "dates": ["2027-03-20", "2027-03-27"],
    "area": "Menton",
}


def create_tour(client, **changes):
    return client.post("/api/tours", json={**OFFER, **changes})


def edit_tour(client, tour, **changes):
    return client.put(f"/api/tours/{tour.id}", json={**OFFER, **changes})


def list_tour_ids(client, url="/api/tours"):
    return [tour["id"] for tour in client.get(url).json["items"]]


def test_repeated_creation_request_publishes_one_tour(operator_client):
    tour_id = "0b9f6c1e-5a55-4c0e-9d53-3f1f6f0c8a11"
    create_tour(operator_client, id=tour_id)

    create_tour(operator_client, id=tour_id)

    assert list_tour_ids(operator_client).count(tour_id) == 1


def test_creation_request_cannot_edit_another_operators_tour(operator_client):
    other_tour = TourOfferFactory()

    assert create_tour(operator_client, id=str(other_tour.id)).status_code == 404


def test_created_tour_is_listed_for_travellers(operator_client, user_client):
    assert create_tour(operator_client).json["id"] in list_tour_ids(user_client)


def test_creating_a_tour_requires_a_driver_profile(user_client):
    assert create_tour(user_client).json["code"] == "no_driver_profile"


def test_dates_are_stored_distinct_and_ascending(operator_client):
    response = create_tour(operator_client, dates=["2027-04-02", "2027-04-01", "2027-04-02"])

    assert response.json["dates"] == ["2027-04-01", "2027-04-02"]


@pytest.mark.parametrize(
    "invalid_field",
    [{"dates": []}, {"dates": ["2027-03-14"]}, {"seats": 0}, {"title": " "}, {"cover": "moon"}],
)
def test_invalid_tour_names_the_field(operator_client, invalid_field):
    response = create_tour(operator_client, **invalid_field)

    assert response.json["fields"].keys() == invalid_field.keys()


@pytest.mark.parametrize(
    "attributes",
    [
        {"withdrawn": True},
        {"hidden": True},
        {"operator__hidden": True},
        {"dates": [date(2027, 3, 14)]},
    ],
)
def test_tour_that_cannot_be_booked_is_not_listed(user_client, attributes):
    TourOfferFactory(**attributes)

    assert list_tour_ids(user_client) == []


def test_hidden_tour_is_visible_only_to_its_operator(client, user_client):
    tour = TourOfferFactory(hidden=True)

    assert user_client.get(f"/api/tours/{tour.id}").status_code == 404
    assert client.sign_in(tour.operator.user).get(f"/api/tours/{tour.id}").json["hidden"] is True


def test_list_filters_by_driver(user_client, tour):
    TourOfferFactory()

    assert list_tour_ids(user_client, f"/api/tours?driverId={tour.operator.id}") == [str(tour.id)]


def test_own_tours_exclude_other_operators(operator_client, tour):
    TourOfferFactory()

    assert list_tour_ids(operator_client, "/api/tours/mine") == [str(tour.id)]


def test_only_accepted_bookings_reserve_seats_on_their_date(user_client, tour):
    for status in ("requested", "accepted", "declined", "cancelled"):
        BookingFactory(tour=tour, party_size=4, status=status)

    assert user_client.get(f"/api/tours/{tour.id}").json["upcomingDates"] == [
        {"date": "2027-03-20", "seatsLeft": 26},
        {"date": "2027-03-27", "seatsLeft": 30},
    ]


def test_upcoming_dates_omit_past_ones(user_client, tour, clock):
    clock.advance_time(days=6)

    upcoming_dates = user_client.get(f"/api/tours/{tour.id}").json["upcomingDates"]

    assert [entry["date"] for entry in upcoming_dates] == ["2027-03-27"]


def test_query_count_is_independent_of_the_page_size(user_client):
    BookingFactory.create_batch(5, status="accepted")

    assert count_queries(user_client, "/api/tours?limit=5") == count_queries(
        user_client, "/api/tours?limit=1"
    )


def test_only_the_operator_edits_a_tour(user_client, tour):
    assert edit_tour(user_client, tour).status_code == 404


def test_edit_without_a_cover_keeps_the_cover(operator_client, tour):
    assert edit_tour(operator_client, tour, title="Lemon festival").json["cover"] == "town"


def test_edit_may_keep_a_date_that_has_passed(operator_client, tour, clock):
    clock.advance_time(days=6)

    assert edit_tour(operator_client, tour, seats=20).json["seats"] == 20


def test_seats_cannot_drop_below_the_reserved_ones(operator_client, tour):
    BookingFactory.create_batch(2, tour=tour, party_size=6, status="accepted")

    assert edit_tour(operator_client, tour, seats=11).json["code"] == "seats_below_reserved"


def test_date_with_an_accepted_booking_cannot_be_removed(operator_client, tour):
    BookingFactory(tour=tour, status="accepted")

    response = edit_tour(operator_client, tour, dates=["2027-03-27"])

    assert response.json["code"] == "date_has_bookings"


@pytest.mark.parametrize("changes", [{"dates": ["2027-03-27"]}, {"seats": 3}])
def test_edit_declines_a_request_that_no_longer_fits(operator_client, tour, changes):
    booking = BookingFactory(tour=tour, party_size=4)

    edit_tour(operator_client, tour, **changes)

    assert booking.status == "declined"


def test_price_change_notifies_booked_travellers(operator_client, tour, push_outbox):
    booking = BookingFactory(tour=tour, status="accepted")

    edit_tour(operator_client, tour, priceText="€35 each")

    assert [message.to for message in push_outbox] == [str(booking.user_id)]


def test_withdrawal_cancels_upcoming_bookings_only(operator_client, tour):
    past_booking = BookingFactory(tour=tour, date=date(2027, 3, 1), status="accepted")
    upcoming_booking = BookingFactory(tour=tour, status="accepted")

    operator_client.delete(f"/api/tours/{tour.id}")

    assert (past_booking.status, upcoming_booking.status) == ("accepted", "cancelled")


def test_repeated_withdrawal_notifies_once(operator_client, tour, push_outbox):
    BookingFactory(tour=tour)

    operator_client.delete(f"/api/tours/{tour.id}")
    operator_client.delete(f"/api/tours/{tour.id}")

    assert [message.subject for message in push_outbox] == ["Tour cancelled by the operator"]
