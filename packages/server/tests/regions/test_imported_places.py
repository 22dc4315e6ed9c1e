import pytest
from sqlalchemy import select

from waykeep.core.database import db
from waykeep.features.places.models import Place


def list_names(category):
    return sorted(db.session.scalars(select(Place.name).where(Place.category == category)))


@pytest.mark.parametrize(
    "building_tags", [{"name": "Princess Grace"}, {"name": "Princess Grace Hospital"}, {}]
)
def test_place_mapped_as_point_and_building_is_listed_once(run_import, extract, building_tags):
    extract.add_node((0, 0), amenity="hospital", name="Princess Grace")
    extract.add_square((0, 0), amenity="hospital", building="yes", **building_tags)

    run_import()

    assert list_names("hospital") == ["Princess Grace"]


def test_different_places_in_one_building_are_all_listed(run_import, extract):
    extract.add_node((0, 0), amenity="cafe", name="Espresso")
    extract.add_square((0, 0), amenity="food_court", name="Market Hall")

    run_import()

    assert list_names("food") == ["Espresso", "Market Hall"]


def test_branches_of_one_brand_are_all_listed(run_import, extract):
    extract.add_node((0, 0), amenity="fuel", brand="Esso")
    extract.add_node((120, 0), amenity="fuel", brand="Esso")

    run_import()

    assert list_names("fuel") == ["Esso", "Esso"]


def test_amenity_without_a_name_is_named_by_its_category(run_import, extract):
    extract.add_node((0, 0), amenity="fuel")

    run_import()

    assert list_names("fuel") == ["Fuel station"]


def test_private_beach_is_not_an_amenity(run_import, extract):
    extract.add_square((0, 0), natural="beach", name="Hotel Beach", access="private")

    run_import()

    assert list_names("beach") == []


def test_connected_ways_of_one_name_are_one_street(run_import, extract):
    extract.add_road("Main Street", (500, 400), (900, 400))

    run_import()

    assert list_names("street") == ["Main Street"]


def test_distant_ways_of_one_name_are_separate_streets(run_import, extract):
    extract.add_road("Main Street", (5000, 0), (5500, 0))

    run_import()

    assert list_names("street") == ["Main Street", "Main Street"]


def test_address_ends_with_the_nearest_locality(run_import, extract):
    extract.add_node((100, 0), place="suburb", name="Larvotto")
    extract.add_node((900, 0), place="suburb", name="Fontvieille")
    address_tags = {"addr:housenumber": "12", "addr:street": "Main Street"}
    extract.add_node((0, 0), amenity="cafe", name="Espresso", **address_tags)

    run_import()

    address = db.session.scalar(select(Place.address).where(Place.name == "Espresso"))
    assert address == "12 Main Street, Larvotto"
