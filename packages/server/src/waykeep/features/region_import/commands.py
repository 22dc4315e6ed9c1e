import re
from pathlib import Path

import click
from flask.cli import AppGroup

from waykeep.core.errors import NotFoundError
from waykeep.features.region_import.errors import RegionImportError
from waykeep.features.region_import.importer import ImportOptions, import_region
from waykeep.features.region_import.road_export import build_routing_graph
from waykeep.features.regions import countries, service
from waykeep.features.regions.models import DrivingSide

command_group = AppGroup("regions", help="Manage the region's map, places and roads.")


def parse_country_code(text: str) -> str:
    country_code = text.strip().upper()
    if not countries.is_country_code(country_code):
        raise click.BadParameter(f"{text!r} is not an ISO 3166-1 alpha-2 code, such as MC or GB")
    return country_code


def parse_emergency_number(text: str) -> str:
    number = re.sub(r"[\s-]", "", text)
    if not re.fullmatch(r"\+?[0-9]{2,15}", number):
        raise click.BadParameter(f"{text!r} is not a phone number, such as 112")
    return number


@command_group.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option(
    "--country-code", required=True, type=parse_country_code, metavar="XX", help="Such as MC."
)
@click.option("--name", help="Default: the country or largest settlement in FILE.")
@click.option(
    "--emergency-number",
    type=parse_emergency_number,
    metavar="NUMBER",
    help="Default: the country's.",
)
@click.option(
    "--driving-side",
    type=click.Choice(DrivingSide, case_sensitive=False),
    help="Default: the country's.",
)
@click.option(
    "--skip-country-check", is_flag=True, help="Accept a FILE that names only other countries."
)
def import_extract(
    file: Path,
    country_code: str,
    name: str | None,
    emergency_number: str | None,
    driving_side: DrivingSide | None,
    skip_country_check: bool,
) -> None:
    """Replace the region with the OpenStreetMap extract FILE (.osm.pbf)."""
    options = ImportOptions(country_code, name, emergency_number, driving_side, skip_country_check)
    try:
        region = import_region(file, options, shows_progress=True)
    except RegionImportError as error:
        raise click.ClickException(f"{error}\nThe region is unchanged.") from error
    click.echo(
        f"Imported {region.name} ({region.country_code}): traffic keeps {region.driving_side}, "
        f"and the emergency number is {region.emergency_number}."
    )


@command_group.command("build-graph")
def build_graph() -> None:
    """Build this host's routing graph from the roads in the database."""
    try:
        region = service.get_region()
        build_routing_graph(region)
    except (NotFoundError, RegionImportError) as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Built the routing graph of {region.name}.")
