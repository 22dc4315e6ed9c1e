import pytest

from tests.factories.extracts import locate
from tests.factories.hazards import CrashReportFactory, HazardFactory
from waykeep.features.hazards import area_snapshot
from waykeep.features.hazards.area_snapshot import load_area_snapshot
from waykeep.features.hazards.areas import BoundingBox
from waykeep.features.hazards.models import HazardType

pytestmark = pytest.mark.usefixtures("app")


def build_path(*positions):
    return [(point["lng"], point["lat"]) for point in map(locate, positions)]


AREA = BoundingBox.from_points(build_path((-1000, -1000), (1000, 1000)))
PATH = build_path((-500, 0), (500, 0))


def is_path_clear(path=PATH, types=tuple(HazardType)):
    return load_area_snapshot(AREA, types).is_path_clear(path)


def test_path_away_from_a_hazard_is_clear():
    HazardFactory(**locate((0, 100)))

    assert is_path_clear()


def test_path_within_20_meters_of_a_hazard_is_not_clear():
    HazardFactory(**locate((0, 19)))

    assert not is_path_clear()


def test_path_that_enters_a_hotspot_is_not_clear():
    CrashReportFactory.create_batch(3, **locate((0, 40)))

    assert not is_path_clear()


def test_hazard_of_another_type_is_ignored():
    HazardFactory(**locate((0, 0)), type=HazardType.POTHOLE)

    assert is_path_clear(types=[HazardType.CRASH])


def test_path_that_leaves_the_area_is_not_clear():
    assert not is_path_clear(build_path((0, 0), (1100, 0)))


def test_hazard_just_outside_the_area_counts():
    HazardFactory(**locate((1010, 0)))

    assert not is_path_clear(build_path((0, 0), (999, 0)))


def is_box_clear(*corners):
    box = BoundingBox.from_points(build_path(*corners))
    return load_area_snapshot(AREA, HazardType).is_box_clear(box)


def test_box_away_from_a_hazard_is_clear():
    HazardFactory(**locate((0, 600)))

    assert is_box_clear((-500, -500), (500, 500))


def test_box_within_20_meters_of_a_hazard_is_not_clear():
    HazardFactory(**locate((0, 519)))

    assert not is_box_clear((-500, -500), (500, 500))


def test_box_that_leaves_the_area_is_not_clear():
    assert not is_box_clear((0, 0), (1100, 100))


def test_dense_area_has_no_snapshot(monkeypatch):
    monkeypatch.setattr(area_snapshot, "MAX_HAZARD_COUNT", 1)
    HazardFactory.create_batch(2, **locate((0, 100)))

    assert load_area_snapshot(AREA, HazardType) is None


def test_area_at_the_antimeridian_has_no_snapshot():
    assert load_area_snapshot(BoundingBox(179.9, -17, 180.1, -16), HazardType) is None
