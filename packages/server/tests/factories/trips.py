from datetime import timedelta

import factory

from tests.factories.accounts import UserFactory
from tests.factories.base import ModelFactory
from tests.factories.contacts import ContactFactory
from tests.factories.tracking import format_relative_timestamp
from waykeep.core.clock import get_current_time
from waykeep.features.tracking.service import UNRESOLVED_ALERT_LIFETIME
from waykeep.features.trips.models import ANSWER_TIMEOUT, Trip, TripPlace, TripStatus
from waykeep.gateways.routing import TripMode

ORIGIN = {"name": "Place d'Armes", "lat": 43.7322, "lng": 7.4198}
DESTINATION = {"name": "Larvotto Beach", "lat": 43.7456, "lng": 7.4348}


def build_trip_json(**fields):
    return {
        "origin": ORIGIN,
        "destination": DESTINATION,
        "mode": "drive",
        "departAt": format_relative_timestamp(),
        "expectedArriveAt": format_relative_timestamp(minutes=20),
        **fields,
    }


class TripFactory(ModelFactory):
    """Planned, due in 20 minutes without grace, with one contact."""

    class Meta:
        model = Trip

    user = factory.SubFactory(UserFactory)
    origin = TripPlace(**ORIGIN)
    destination = TripPlace(**DESTINATION)
    mode = TripMode.DRIVE
    expected_arrive_at = factory.LazyFunction(lambda: get_current_time() + timedelta(minutes=20))
    depart_at = factory.LazyAttribute(lambda trip: trip.expected_arrive_at - timedelta(minutes=20))
    grace_minutes = 0
    chosen_contacts = factory.LazyAttribute(lambda trip: [ContactFactory(owner=trip.user)])


class ActiveTripFactory(TripFactory):
    status = TripStatus.ACTIVE
    started_at = factory.SelfAttribute("depart_at")
    next_escalation_at = factory.LazyAttribute(
        lambda trip: trip.expected_arrive_at + timedelta(minutes=trip.grace_minutes)
    )


class OverdueTripFactory(ActiveTripFactory):
    """Its contacts are alerted in 5 minutes."""

    status = TripStatus.OVERDUE
    prompt_count = 1
    expected_arrive_at = factory.LazyFunction(get_current_time)
    next_escalation_at = factory.LazyFunction(lambda: get_current_time() + ANSWER_TIMEOUT)


class AlertedTripFactory(OverdueTripFactory):
    """Has no links or deliveries."""

    status = TripStatus.ALERTED
    expected_arrive_at = factory.LazyFunction(lambda: get_current_time() - ANSWER_TIMEOUT)
    next_escalation_at = None
    alerted_at = factory.LazyFunction(get_current_time)
    expires_at = factory.LazyAttribute(lambda trip: trip.alerted_at + UNRESOLVED_ALERT_LIFETIME)
