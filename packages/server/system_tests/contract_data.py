"""Records and values that take Schemathesis past an operation's 404 and 422 responses."""

import json
from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from dev.seeds import community, hazards, users
from system_tests.api_user import LOCATION
from tests.factories.contacts import ContactFactory
from tests.factories.drivers import DriverProfileFactory
from tests.factories.links import LinkFactory
from tests.factories.panic import PanicAlertFactory
from tests.factories.tours import BookingFactory, TourOfferFactory
from tests.factories.trips import AlertedTripFactory, TripFactory
from waykeep.core.database import db
from waykeep.features.hazards.models import Hazard
from waykeep.features.moderation.models import ModerationCase

KNOWN_VALUE_PROBABILITY = 0.8


def create_known_values(user):
    """Return values by the names of their parameters. `user` owns or may access each record."""
    test_users = users.seed_test_logins()
    hazards.seed_hazards(test_users)
    community.seed_community(test_users)
    hazard_ids = db.session.scalars(select(Hazard.id).order_by(Hazard.lat).limit(3)).all()
    return {
        **create_alert_values(user),
        **create_community_values(user),
        ("path.hazard_id", "body.targetId"): hazard_ids,
        ("path.case_id",): db.session.scalars(select(ModerationCase.id)).all(),
        ("query.bbox",): ["7.40,43.72,7.44,43.76", "-180,-90,180,90", "170,-10,-170,10"],
        ("query.query",): ["casino", "av", "%"],
        ("query.lat", "body.lat", "body.origin.lat"): [LOCATION["lat"]],
        ("query.lng", "body.lng", "body.origin.lng"): [LOCATION["lng"]],
        ("body.destination.lat",): [43.7459],
        ("body.destination.lng",): [7.4342],
        ("body.phone",): ["+377 6 12 34 56 79"],
    }


def create_alert_values(user):
    contact = user.add_contact()
    alert = user.raise_panic()
    other_alert = PanicAlertFactory()
    user_as_contact = ContactFactory(owner=other_alert.user, email=user.email)
    trips = [factory(user=user.account) for factory in (TripFactory, AlertedTripFactory)]
    current_time = datetime.now(UTC)
    return {
        ("path.contact_id",): [user.add_contact()["id"]],
        ("body.viewerContactIds[*]", "body.contactIds[*]"): [contact["id"]],
        ("path.alert_id",): [alert["id"]],
        ("path.delivery_id",): [delivery["id"] for delivery in alert["deliveries"]],
        ("path.share_id",): [user.start_share(contact)["id"]],
        ("path.trip_id",): [trip.id for trip in trips],
        ("path.watch_id",): [LinkFactory(event=other_alert, contact=user_as_contact).id],
        ("body.departAt", "body.points[*].at"): [current_time.isoformat()],
        ("body.expectedArriveAt",): [(current_time + timedelta(hours=1)).isoformat()],
    }


def create_community_values(user):
    tour_date = datetime.now(UTC).date() + timedelta(days=7)
    own_profile = DriverProfileFactory(user=user.account, seats=30)
    own_tour = TourOfferFactory(operator=own_profile, dates=[tour_date])
    other_tour = TourOfferFactory(dates=[tour_date])
    bookings = [BookingFactory(tour=own_tour), BookingFactory(tour=other_tour, user=user.account)]
    quiz_round = user.send_request("POST", "/quiz/rounds")
    return {
        ("path.driver_id", "body.driverId"): [other_tour.operator.id],
        ("path.tour_id",): [TourOfferFactory(operator=own_profile, dates=[tour_date]).id],
        ("body.tourId",): [other_tour.id],
        ("body.date", "body.dates[*]"): [tour_date],
        ("path.booking_id",): [booking.id for booking in bookings],
        ("path.round_id",): [quiz_round["id"]],
        ("path.question_id",): [question["id"] for question in quiz_round["questions"]],
    }


def format_schemathesis_config(known_values):
    lines = []
    for index, (names, values) in enumerate(known_values.items()):
        lines.append(f"dictionaries.d{index}.values = {json.dumps(values, default=str)}")
        binding = f'{{ dictionary = "d{index}", probability = {KNOWN_VALUE_PROBABILITY} }}'
        lines.extend(f'parameters."{name}" = {binding}' for name in names)
    return "\n".join(lines)
