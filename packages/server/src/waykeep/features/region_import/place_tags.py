"""Classification of OpenStreetMap tags into searchable places."""

from typing import NamedTuple

from waykeep.features.places.models import AmenityCategory, PlaceCategory
from waykeep.features.places.search_text import list_indexed_words, normalize_search_text
from waykeep.features.region_import.map_tags import PLACE_LABEL_CLASSES, Tags, find_tag_match

NAME_KEYS = ("name", "name:en", "int_name", "alt_name", "short_name", "official_name", "brand")

CATEGORIES_BY_TAG = {
    (key, value): category
    for category, key, values in (
        (PlaceCategory.LOCALITY, "place", (*PLACE_LABEL_CLASSES, "island")),
        (PlaceCategory.FUEL, "amenity", ("fuel",)),
        (PlaceCategory.FOOD, "amenity", ("restaurant", "fast_food", "cafe", "food_court")),
        (PlaceCategory.HOSPITAL, "amenity", ("hospital",)),
        (PlaceCategory.CLINIC, "amenity", ("clinic", "doctors")),
        (PlaceCategory.PHARMACY, "amenity", ("pharmacy",)),
        (PlaceCategory.HOSPITAL, "healthcare", ("hospital",)),
        (PlaceCategory.CLINIC, "healthcare", ("clinic", "doctor", "centre")),
        (PlaceCategory.PHARMACY, "healthcare", ("pharmacy",)),
        (PlaceCategory.BEACH, "natural", ("beach",)),
        (PlaceCategory.LODGING, "tourism", ("hotel", "hostel", "guest_house", "motel")),
        (PlaceCategory.TRANSIT, "amenity", ("bus_station", "ferry_terminal")),
        (PlaceCategory.TRANSIT, "highway", ("bus_stop",)),
        (PlaceCategory.TRANSIT, "railway", ("station", "halt", "tram_stop")),
        (PlaceCategory.TRANSIT, "aeroway", ("aerodrome", "terminal", "heliport")),
        (PlaceCategory.PARKING, "amenity", ("parking", "parking_entrance")),
        (PlaceCategory.PARK, "leisure", ("park", "garden", "nature_reserve")),
        (PlaceCategory.ATTRACTION, "tourism", ("attraction", "museum", "viewpoint", "zoo")),
        (PlaceCategory.ATTRACTION, "amenity", ("casino", "theatre", "cinema", "place_of_worship")),
        (PlaceCategory.ATTRACTION, "leisure", ("marina", "stadium")),
        (PlaceCategory.ATTRACTION, "place", ("square",)),
        (PlaceCategory.OTHER, "natural", ("bay", "peak", "cape", "cave_entrance")),
        (PlaceCategory.OTHER, "place", ("locality", "islet")),
    )
    for value in values
}
CATEGORIES_BY_KEY = {
    "shop": PlaceCategory.SHOP,
    "historic": PlaceCategory.ATTRACTION,
    **dict.fromkeys(
        ("amenity", "tourism", "leisure", "office", "healthcare", "building"), PlaceCategory.OTHER
    ),
}
# Shown for an amenity that has no name, brand or operator.
GENERIC_NAMES = {
    PlaceCategory.FUEL: "Fuel station",
    PlaceCategory.FOOD: "Place to eat",
    PlaceCategory.HOSPITAL: "Hospital",
    PlaceCategory.CLINIC: "Clinic",
    PlaceCategory.BEACH: "Beach",
    PlaceCategory.PHARMACY: "Pharmacy",
}
# Lets a search for the kind of amenity find those that do not have it in their name.
CATEGORY_WORDS = {
    PlaceCategory.FUEL: "fuel petrol gas station",
    PlaceCategory.FOOD: "food restaurant",
    PlaceCategory.HOSPITAL: "hospital",
    PlaceCategory.CLINIC: "clinic doctor",
    PlaceCategory.BEACH: "beach",
    PlaceCategory.PHARMACY: "pharmacy chemist",
    PlaceCategory.LODGING: "hotel",
    PlaceCategory.PARKING: "parking",
}


class PlaceAttributes(NamedTuple):
    name: str
    has_generic_name: bool
    category: str
    street_address: str | None
    search_names: str
    name_words: str
    context_words: str


def classify_place(tags: Tags) -> PlaceAttributes | None:
    street_address = format_street_address(tags)
    category = find_category(tags)
    name = tags.get("name") or tags.get("name:en") or tags.get("brand")
    if category and category in AmenityCategory:
        name = name or tags.get("operator")
        if not name:
            place = build_place(GENERIC_NAMES[category], category, tags, street_address)
            return place._replace(has_generic_name=True)
    if category and name:
        return build_place(name, category, tags, street_address)
    if street_address and "addr:housenumber" in tags:
        return build_place(street_address, PlaceCategory.ADDRESS, {}, None)
    return None


def find_category(tags: Tags) -> PlaceCategory | None:
    category = find_tag_match(tags, CATEGORIES_BY_TAG) or next(
        (category for key, category in CATEGORIES_BY_KEY.items() if key in tags), None
    )
    is_closed_to_public = tags.get("access") in ("private", "no") or tags.get("disused") == "yes"
    if category in AmenityCategory and is_closed_to_public:
        return PlaceCategory.OTHER
    return category


def format_street_address(tags: Tags) -> str | None:
    street = tags.get("addr:street") or tags.get("addr:place")
    return f"{tags.get('addr:housenumber', '')} {street}".strip() if street else None


def build_place(
    name: str, category: PlaceCategory, tags: Tags, street_address: str | None
) -> PlaceAttributes:
    other_names = (part for key in NAME_KEYS if key in tags for part in tags[key].split(";"))
    search_names = dict.fromkeys(map(normalize_search_text, (name, *other_names)))
    context_words = list_indexed_words(street_address or "")
    return PlaceAttributes(
        name=name,
        has_generic_name=False,
        category=category.value,
        street_address=street_address,
        search_names="|".join(search_names),
        name_words=" ".join(word for text in search_names for word in list_indexed_words(text)),
        context_words=" ".join([*context_words, CATEGORY_WORDS.get(category, "")]),
    )
