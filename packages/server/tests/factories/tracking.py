from datetime import timedelta

import factory

from tests.factories.base import ModelFactory
from waykeep.core.clock import get_current_time
from waykeep.features.tracking.models import LocationPoint


def format_relative_timestamp(**offset):
    """Return the current time plus `offset`, as the API writes it."""
    return (get_current_time() + timedelta(**offset)).isoformat().replace("+00:00", "Z")


def build_point_json(seconds=0, **fields):
    return {"lat": 43.74, "lng": 7.42, "at": format_relative_timestamp(seconds=seconds), **fields}


class LocationPointFactory(ModelFactory):
    """Needs an `event`."""

    class Meta:
        model = LocationPoint
        exclude = ("event",)

    event_id = factory.SelfAttribute("event.id")
    at = factory.LazyFunction(get_current_time)
    device_time = factory.SelfAttribute("at")
    lat = 43.74
    lng = 7.42
