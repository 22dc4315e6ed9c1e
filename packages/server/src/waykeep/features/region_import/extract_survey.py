"""The first pass over an extract, which validates it before any row changes."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any, NamedTuple

import osmium

from waykeep.features.region_import.errors import RegionImportError

COUNTRY_CODE_KEYS = ("ISO3166-1", "ISO3166-1:alpha2", "country_code_iso3166_1_alpha_2")
# In ascending order of importance.
SETTLEMENT_TYPES = ("hamlet", "suburb", "village", "town", "city")


class Settlement(NamedTuple):
    """Orders by type, then by population."""

    type_index: int
    population: int
    name: str


NO_SETTLEMENT = Settlement(type_index=-1, population=0, name="")


@dataclass
class ExtractSurvey:
    tagged_object_count: int = 0
    road_count: int = 0
    # The countries whose boundary or label is in the extract.
    country_codes: set[str] = field(default_factory=set)
    # The countries whose label, which lies near their centre, is in the extract.
    country_names_by_code: dict[str, str] = field(default_factory=dict)
    largest_settlement: Settlement = NO_SETTLEMENT

    def find_region_name(self, country_code: str) -> str | None:
        return self.country_names_by_code.get(country_code) or self.largest_settlement.name or None


def read_tagged_objects(processor: osmium.FileProcessor, path: Path) -> Iterator[Any]:
    try:
        yield from processor.with_filter(osmium.filter.EmptyTagFilter())
    except RuntimeError as error:
        raise RegionImportError(
            f"{path} is truncated or is not a sorted OpenStreetMap extract: {error}"
        ) from error


def survey_extract(path: Path) -> ExtractSurvey:
    survey = ExtractSurvey()
    for osm_object in read_tagged_objects(osmium.FileProcessor(path), path):
        survey.tagged_object_count += 1
        if osm_object.is_way():
            survey.road_count += "highway" in osm_object.tags
        elif "place" in osm_object.tags or "admin_level" in osm_object.tags:
            record_territory(survey, dict(osm_object.tags), is_label=osm_object.is_node())
    if survey.road_count == 0:
        raise RegionImportError(f"{path} contains no roads; it may be truncated")
    return survey


def record_territory(survey: ExtractSurvey, tags: dict[str, str], is_label: bool) -> None:
    country_codes = {tags[key].upper() for key in COUNTRY_CODE_KEYS if key in tags}
    survey.country_codes |= country_codes
    name = tags.get("name:en") or tags.get("name")
    if not (is_label and name):
        return
    if tags.get("place") == "country":
        survey.country_names_by_code.update(dict.fromkeys(country_codes, name))
    elif tags.get("place") in SETTLEMENT_TYPES:
        population = tags.get("population", "")
        settlement = Settlement(
            SETTLEMENT_TYPES.index(tags["place"]),
            int(population) if population.isdecimal() else 0,
            name,
        )
        survey.largest_settlement = max(survey.largest_settlement, settlement)
