import pytest

from tests.factories.extracts import ExtractBuilder, locate
from waykeep.features.region_import.importer import ImportOptions, import_region


@pytest.fixture
def extract():
    builder = ExtractBuilder()
    builder.add_road("Boulevard des Moulins", (0, 0), (500, 100))
    return builder


@pytest.fixture
def search_names(user_client, extract, tmp_path):
    """Import the `extract` fixture, and return the names that a search finds."""

    def search(query, position=(0, 0)):
        import_region(extract.write_file(tmp_path / "extract.osm.pbf"), ImportOptions("MC"))
        response = user_client.get("/api/places", query_string={"query": query, **locate(position)})
        return [place["name"] for place in response.json["items"]]

    return search


@pytest.mark.parametrize("query", ["hamrun", "  IL-ĦAMRUN ", "ham", "ilhamrun"])
def test_search_ignores_case_accents_and_separators(search_names, extract, query):
    extract.add_node((20_000, 0), place="town", name="Il-Ħamrun")

    assert search_names(query) == ["Il-Ħamrun"]


@pytest.mark.parametrize("query", ["hamrin", "hmarun", "hamun", "hammrun", "gamrun", "hamri"])
def test_search_tolerates_one_typing_error(search_names, extract, query):
    extract.add_node((20_000, 0), place="town", name="Il-Ħamrun")

    assert search_names(query) == ["Il-Ħamrun"]


def test_exact_match_is_not_mixed_with_corrections(search_names, extract):
    extract.add_node((10, 10), amenity="cafe", name="Casina")
    extract.add_node((900, 10), amenity="casino", name="Casino")

    assert search_names("casino") == ["Casino"]


def test_misspelt_town_precedes_a_name_with_the_same_error(search_names, extract):
    extract.add_node((10, 10), amenity="bank", name="Bank of Valetta")
    extract.add_node((20_000, 0), place="city", name="Valletta")

    assert search_names("valetta") == ["Valletta", "Bank of Valetta"]


def test_nearest_is_first_among_equal_matches(search_names, extract):
    extract.add_node((10, 10), amenity="cafe", name="Café West")
    extract.add_node((900, 10), amenity="cafe", name="Café East")

    assert search_names("cafe", position=(1000, 0)) == ["Café East", "Café West"]


def test_whole_name_precedes_a_nearer_partial_match(search_names, extract):
    extract.add_node((10, 10), amenity="parking", name="Casino Parking")
    extract.add_node((900, 10), amenity="casino", name="Casino")

    assert search_names("casino") == ["Casino", "Casino Parking"]


def test_distant_town_precedes_many_nearer_namesakes(search_names, extract):
    extract.add_node((20_000, 0), place="town", name="Tas-Sliema")
    for index in range(50):
        extract.add_node((index * 10, 500), shop="yes", name=f"Sliema Shop {index}")

    assert search_names("sliema")[0] == "Tas-Sliema"


def test_locality_in_the_query_selects_among_namesakes(search_names, extract):
    extract.add_node((0, 50), place="village", name="Weston")
    extract.add_node((3000, 50), place="village", name="Easton")
    extract.add_node((10, 10), amenity="cafe", name="Café One")
    extract.add_node((3000, 10), amenity="cafe", name="Café Two")

    assert search_names("cafe, easton") == ["Café Two"]


def test_address_is_found_by_number_and_abbreviated_street(search_names, extract):
    extract.add_node((10, 10), **{"addr:housenumber": "4", "addr:street": "Boulevard des Moulins"})

    assert search_names("4 bd des moulins") == ["4 Boulevard des Moulins"]


def test_unknown_house_number_finds_the_street(search_names):
    assert search_names("99 boulevard des moulins") == ["Boulevard des Moulins"]


def test_connecting_word_that_the_name_lacks_is_ignored(search_names, extract):
    extract.add_node((10, 10), natural="beach", name="Plage Larvotto")

    assert search_names("plage du larvotto") == ["Plage Larvotto"]


def test_place_is_found_by_its_english_name(search_names, extract):
    extract.add_node((10, 10), tourism="museum", name="Musée Naval", **{"name:en": "Ship Museum"})

    assert search_names("ship museum") == ["Musée Naval"]


def test_amenity_is_found_by_its_kind(search_names, extract):
    extract.add_node((10, 10), amenity="fuel", name="Esso")

    assert search_names("petrol station") == ["Esso"]


@pytest.mark.parametrize("query", ["", "&|!:*'\\", "zzzzzz", "x" * 200, "1 2 3"])
def test_query_without_a_match_finds_nothing(search_names, query):
    assert search_names(query) == []


def test_result_has_no_distance_without_a_position(user_client, extract, tmp_path):
    import_region(extract.write_file(tmp_path / "extract.osm.pbf"), ImportOptions("MC"))

    (place,) = user_client.get("/api/places?query=moulins").json["items"]

    assert place["distanceMeters"] is None


def test_search_without_a_region_is_an_error(user_client):
    assert user_client.get("/api/places?query=casino&lat=1&lng=1").json["code"] == "no_region"


@pytest.mark.parametrize(("distance_meters", "expected_count"), [(100, 1), (300, 2)])
def test_places_of_one_name_are_listed_once_only_when_close(
    search_names, extract, distance_meters, expected_count
):
    extract.add_node((10, 10), amenity="cafe", name="Casino")
    extract.add_node((10 + distance_meters, 10), amenity="casino", name="Casino")

    assert search_names("casino") == ["Casino"] * expected_count
