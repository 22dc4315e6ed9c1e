import math

import factory

from tests.factories.base import ModelFactory
from waykeep.core.distance import METERS_PER_DEGREE
from waykeep.features.hazards.hotspot_cells import list_cell_ids
from waykeep.features.hazards.models import (
    Hazard,
    HazardNote,
    HazardReport,
    HazardSource,
    HazardType,
)

ORIGIN = {"lat": 43.735, "lng": 7.421}
MONACO_BBOX = "7.40,43.72,7.45,43.76"


def build_position(north_meters=0, east_meters=0, origin=ORIGIN):
    lng_scale = math.cos(math.radians(origin["lat"]))
    return {
        "lat": origin["lat"] + north_meters / METERS_PER_DEGREE,
        "lng": origin["lng"] + east_meters / METERS_PER_DEGREE / lng_scale,
    }


class HazardFactory(ModelFactory):
    class Meta:
        model = Hazard

    type = HazardType.POTHOLE
    source = HazardSource.MANUAL
    lat = ORIGIN["lat"]
    lng = ORIGIN["lng"]
    confirmations = 1


class HazardNoteFactory(ModelFactory):
    class Meta:
        model = HazardNote

    hazard = factory.SubFactory(HazardFactory)
    text = factory.Sequence(lambda index: f"Note {index}")


class CrashReportFactory(ModelFactory):
    class Meta:
        model = HazardReport
        exclude = ("hazard",)

    lat = ORIGIN["lat"]
    lng = ORIGIN["lng"]
    hazard = factory.SubFactory(
        HazardFactory,
        type=HazardType.CRASH,
        lat=factory.SelfAttribute("..lat"),
        lng=factory.SelfAttribute("..lng"),
    )
    hazard_id = factory.SelfAttribute("hazard.id")
    hotspot_cell_ids = factory.LazyAttribute(lambda report: list_cell_ids(report.lat, report.lng))
