from pathlib import Path

from waykeep.dependencies import get_dependencies
from waykeep.features.region_import.importer import ImportOptions, import_region
from waykeep.features.region_import.road_export import build_routing_graph
from waykeep.features.regions.service import find_region

DEMO_EXTRACT_PATH = Path(__file__).parents[1] / "data" / "monaco.osm.pbf"
DEMO_COUNTRY_CODE = "MC"


def import_demo_region_if_missing() -> None:
    region = find_region()
    if region is None:
        import_region(DEMO_EXTRACT_PATH, ImportOptions(DEMO_COUNTRY_CODE), shows_progress=True)
    elif not get_dependencies().routing_service.has_graph(region.id):
        build_routing_graph(region)
