"""Replacement of the region in one transaction. Requests read the old one until it commits."""

from dataclasses import dataclass
from importlib.resources import files
from pathlib import Path

from sqlalchemy import delete, func, select, text
from tqdm import tqdm

from waykeep.core.database import db
from waykeep.dependencies import get_dependencies
from waykeep.features.places.models import Locality, Place, SearchWord, Street
from waykeep.features.region_import.errors import RegionImportError
from waykeep.features.region_import.extract_loader import load_extract
from waykeep.features.region_import.extract_survey import ExtractSurvey, survey_extract
from waykeep.features.region_import.road_export import build_routing_graph
from waykeep.features.regions import countries
from waykeep.features.regions.models import (
    DrivingSide,
    MapFeature,
    Region,
    RoadNode,
    RoadRelation,
    RoadWay,
)
from waykeep.features.regions.service import find_region

IMPORTED_MODELS = (
    Region,
    MapFeature,
    RoadWay,
    RoadNode,
    RoadRelation,
    Place,
    SearchWord,
    Street,
    Locality,
)
# The share of the progress bar that each stage fills, close to its share of the time.
LOADING_PERCENT = 35
INDEXING_PERCENT = 20
GRAPH_PERCENT = 45
PROGRESS_FORMAT = "{desc:<26} {percentage:3.0f}% |{bar}| {elapsed}"

BOUNDS_QUERY = text("""
    SELECT ST_XMin(extent), ST_YMin(extent), ST_XMax(extent), ST_YMax(extent)
    FROM (SELECT ST_Extent(geometry) AS extent FROM staged_features WHERE layer = 'road') AS roads
""")


@dataclass(frozen=True)
class ImportOptions:
    """A value that is None is derived from the extract or from the country."""

    country_code: str
    name: str | None = None
    emergency_number: str | None = None
    driving_side: DrivingSide | None = None
    skips_country_check: bool = False


def import_region(path: Path, options: ImportOptions, shows_progress: bool = False) -> Region:
    with tqdm(
        desc="Checking the file", total=100, bar_format=PROGRESS_FORMAT, disable=not shows_progress
    ) as progress_bar:
        survey = survey_extract(path)
        region = create_region(survey, options)
        try:
            acquire_import_lock()
            previous_region = find_region()

            progress_bar.set_description_str("Loading the extract")
            for model in IMPORTED_MODELS:
                db.session.execute(delete(model))
            run_script("staging_tables")
            percent_per_object = LOADING_PERCENT / survey.tagged_object_count
            load_extract(path, lambda: progress_bar.update(percent_per_object))
            progress_bar.n = LOADING_PERCENT
            set_bounds(region, path)
            db.session.add(region)
            db.session.flush()

            progress_bar.set_description_str("Indexing map and places")
            for script_name in ("map_features", "sea", "places"):
                run_script(script_name)
            for model in IMPORTED_MODELS:
                db.session.execute(text(f"ANALYZE {model.__tablename__}"))
            progress_bar.update(INDEXING_PERCENT)

            progress_bar.set_description_str("Building the routing graph")
            build_routing_graph(region)
            # The previous graph stays until the next import, for the requests that are using it.
            graph_ids = [each.id for each in (region, previous_region) if each]
            get_dependencies().routing_service.delete_other_graphs(graph_ids)
            db.session.commit()
        except BaseException:
            db.session.rollback()
            raise
        progress_bar.update(GRAPH_PERCENT)
    return region


def create_region(survey: ExtractSurvey, options: ImportOptions) -> Region:
    country_code = options.country_code
    is_other_country = survey.country_codes and country_code not in survey.country_codes
    if is_other_country and not options.skips_country_check:
        raise RegionImportError(
            f"the extract names the countries {', '.join(sorted(survey.country_codes))}, but not "
            f"country_code={country_code}; if the code is right, pass --skip-country-check"
        )
    emergency_number = options.emergency_number or countries.find_emergency_number(country_code)
    if emergency_number is None:
        raise RegionImportError(
            f"no emergency number is known for country_code={country_code}; pass --emergency-number"
        )
    name = options.name or survey.find_region_name(country_code)
    return Region(
        name=name or countries.get_country_name(country_code),
        country_code=country_code,
        emergency_number=emergency_number,
        driving_side=options.driving_side or countries.get_driving_side(country_code),
    )


def acquire_import_lock() -> None:
    lock_key = func.hashtext(Region.__tablename__)
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        raise RegionImportError("another import is running on this database")


def set_bounds(region: Region, path: Path) -> None:
    """Use the extent of the roads. An extract's own bounding box often includes open sea."""
    bounds = db.session.execute(BOUNDS_QUERY).one()
    if None in bounds:
        raise RegionImportError(f"no road in {path} has coordinates")
    region.west, region.south, region.east, region.north = bounds


def run_script(name: str) -> None:
    script = files(__package__).joinpath("sql", f"{name}.sql").read_text(encoding="utf-8")
    db.session.connection().exec_driver_sql(script)
