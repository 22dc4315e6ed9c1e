from apiflask import APIBlueprint

from waykeep.features.regions import service
from waykeep.features.regions.models import Region
from waykeep.features.regions.schemas import RegionResponse

blueprint = APIBlueprint("regions", __name__, url_prefix="/api")


@blueprint.get("/region")
@blueprint.output(RegionResponse)
def get_region() -> Region:
    return service.get_region()
