"""Search for places, streets and addresses by the beginnings of their words."""

from collections.abc import Iterator, Sequence
from enum import IntEnum
from typing import Any

from sqlalchemy import Row, text

from waykeep.core.database import db
from waykeep.core.distance import calculate_distance_meters
from waykeep.core.geometry import Coordinates
from waykeep.features.places.models import PlaceCategory
from waykeep.features.places.schemas import PlaceResponse, PlaceSearchQuery
from waykeep.features.places.search_text import (
    MAX_WORD_LENGTH,
    add_joined_pairs,
    normalize_search_text,
)
from waykeep.features.places.typing_errors import find_corrections
from waykeep.features.regions.service import get_region

# The spellings of one typed word. A place matches if one of its words starts with one of them.
Term = set[str]

MAX_RESULT_COUNT = 15
MAX_TERM_COUNT = 10
# People type "du", "of" or "the" where the mapped name has none.
MAX_CONNECTING_WORD_LENGTH = 3
DUPLICATE_RADIUS_METERS = 150
# Only abbreviations that are not a prefix of their word need an entry.
ABBREVIATIONS = {
    "bd": {"boulevard"},
    "blvd": {"boulevard"},
    "ct": {"court"},
    "hwy": {"highway"},
    "ln": {"lane"},
    "mt": {"mount"},
    "rd": {"road"},
    "st": {"saint"},
    "ste": {"sainte"},
}

# Each branch keeps only its nearest matches, which bounds the work for a common prefix.
# Localities are too sparse for a nearest-neighbour index scan, which "+ 0" rules out.
CANDIDATES_QUERY = text("""
    WITH matches AS NOT MATERIALIZED (
        SELECT *, location <-> geography(ST_Point(:lng, :lat)) AS distance_meters
        FROM places
    )
    SELECT id, name, category, address, lat, lng, distance_meters, search_names
    FROM (
        (SELECT * FROM matches WHERE name_words @@ CAST(:words AS tsquery)
            ORDER BY distance_meters LIMIT 30)
        UNION ALL
        (SELECT * FROM matches WHERE name_words @@ CAST(:prefixes AS tsquery)
            AND category = 'locality' ORDER BY distance_meters + 0 LIMIT 5)
        UNION ALL
        (SELECT * FROM matches WHERE all_words @@ CAST(:prefixes AS tsquery)
            ORDER BY distance_meters LIMIT 15)
        UNION ALL
        (SELECT * FROM matches WHERE name_words @@ CAST(:prefixes AS tsquery)
            ORDER BY distance_meters LIMIT 15)
    ) AS candidates
""")


class MatchRank(IntEnum):
    WHOLE_NAME = 0
    WORDS_OF_NAME = 1
    PREFIXES_OF_NAME = 2
    ADDRESS_OR_CATEGORY = 3


def search_places(query: PlaceSearchQuery) -> list[PlaceResponse]:
    words = normalize_search_text(query.query).split()[:MAX_TERM_COUNT]
    if not words:
        return []
    position = None
    if query.lat is not None and query.lng is not None:
        position = Coordinates(lat=query.lat, lng=query.lng)
    origin = position or get_region_center()
    rows = find_places([word[:MAX_WORD_LENGTH] for word in words], origin)
    if not rows:
        get_region()  # Distinguishes a server without a region from a query without a match.
    return [build_place_response(row, has_position=position is not None) for row in rows]


def find_places(words: Sequence[str], origin: Coordinates) -> list[Row[Any]]:
    for terms in generate_interpretations(words):
        if rows := fetch_best_matches(terms, origin):
            if len(words) == 1 and rank_place(rows[0], terms) is MatchRank.WORDS_OF_NAME:
                rows = prepend_misspelt_locality(words[0], origin, rows)
            return remove_duplicates(rows)[:MAX_RESULT_COUNT]
    return []


def remove_duplicates(rows: list[Row[Any]]) -> list[Row[Any]]:
    """Keep the first of nearby places with one name, such as a square and its bus stops."""
    unique_rows: list[Row[Any]] = []
    for row in rows:
        if not any(
            other.name == row.name
            and calculate_distance_meters(other, row) <= DUPLICATE_RADIUS_METERS
            for other in unique_rows
        ):
            unique_rows.append(row)
    return unique_rows


def prepend_misspelt_locality(
    word: str, origin: Coordinates, rows: list[Row[Any]]
) -> list[Row[Any]]:
    """Keep a name with the same error, "Bank of Valetta", from hiding the city of Valletta."""
    corrections = find_corrections(word) - {word}
    if not corrections:
        return rows
    localities = [
        row
        for row in fetch_best_matches([corrections], origin)
        if is_locality(row) and rank_place(row, [corrections]) is MatchRank.WHOLE_NAME
    ]
    return list({row.id: row for row in localities + rows}.values())


def get_region_center() -> Coordinates:
    region = get_region()
    return Coordinates(lat=(region.south + region.north) / 2, lng=(region.west + region.east) / 2)


def generate_interpretations(words: Sequence[str]) -> Iterator[list[Term]]:
    """Yield the terms as typed, then corrected, then without house numbers or connecting words."""
    terms = [{word, *ABBREVIATIONS.get(word, ())} for word in words]
    yield terms
    corrected_terms = [
        term | find_corrections(word) for word, term in zip(words, terms, strict=True)
    ]
    if corrected_terms != terms:
        yield corrected_terms
    words_without_numbers = [word for word in words if not word[0].isdecimal()]
    long_words = [word for word in words if len(word) > MAX_CONNECTING_WORD_LENGTH]
    if 0 < len(words_without_numbers) < len(words):
        yield from generate_interpretations(words_without_numbers)
    elif 0 < len(long_words) < len(words):
        yield from generate_interpretations(long_words)


def build_query_parameters(terms: Sequence[Term], origin: Coordinates) -> dict[str, object]:
    return {
        "words": format_text_query(terms, suffix=""),
        "prefixes": format_text_query(terms, suffix=":*"),
        "lat": origin.lat,
        "lng": origin.lng,
    }


def format_text_query(terms: Sequence[Term], suffix: str) -> str:
    """Normalised words contain only letters and digits, so they need no quoting."""
    return " & ".join(f"({' | '.join(word + suffix for word in term)})" for term in terms)


def fetch_best_matches(terms: Sequence[Term], origin: Coordinates) -> list[Row[Any]]:
    rows = db.session.execute(CANDIDATES_QUERY, build_query_parameters(terms, origin))
    candidates = {row.id: row for row in rows}.values()
    return sorted(
        candidates,
        key=lambda row: (rank_place(row, terms), not is_locality(row), row.distance_meters),
    )


def is_locality(row: Row[Any]) -> bool:
    return bool(row.category == PlaceCategory.LOCALITY)


def rank_place(row: Row[Any], terms: Sequence[Term]) -> MatchRank:
    rank = min(rank_name(name.split(), terms) for name in row.search_names.split("|"))
    # "hamrun" means the town Il-Ħamrun more often than a shop that is named after it.
    if is_locality(row) and rank is not MatchRank.ADDRESS_OR_CATEGORY:
        return MatchRank(max(rank - 1, MatchRank.WHOLE_NAME))
    return rank


def rank_name(name_words: list[str], terms: Sequence[Term]) -> MatchRank:
    if len(terms) == 1 and "".join(name_words) in terms[0]:
        return MatchRank.WHOLE_NAME
    indexed_words = add_joined_pairs(name_words)
    if all(not term.isdisjoint(indexed_words) for term in terms):
        return MatchRank.WHOLE_NAME if len(terms) == len(name_words) else MatchRank.WORDS_OF_NAME
    if all(any(word.startswith(tuple(term)) for word in indexed_words) for term in terms):
        return MatchRank.PREFIXES_OF_NAME
    return MatchRank.ADDRESS_OR_CATEGORY


def build_place_response(row: Row[Any], has_position: bool) -> PlaceResponse:
    distance_meters = round(row.distance_meters) if has_position else None
    return PlaceResponse(**{**row._asdict(), "distance_meters": distance_meters})
