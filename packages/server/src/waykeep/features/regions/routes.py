import gzip
from typing import Any

from apiflask import APIBlueprint
from flask import Response, request

from waykeep.core.rate_limits import build_address_limit, limiter
from waykeep.features.regions import service, tiles
from waykeep.features.regions.models import Region
from waykeep.features.regions.schemas import RegionResponse

blueprint = APIBlueprint("regions", __name__, url_prefix="/api")

TILE_MEDIA_TYPE = "application/vnd.mapbox-vector-tile"
TILE_RESPONSES: dict[int | str, Any] = {
    200: {"description": "A vector tile", "content": {TILE_MEDIA_TYPE: {}}}
}
TILE_MAX_AGE_SECONDS = 3600
TILE_GZIP_LEVEL = 3


@blueprint.get("/region")
@blueprint.output(RegionResponse)
def get_region() -> Region:
    return service.get_region()


@blueprint.get("/tiles/<int:z>/<int:x>/<int:y>.mvt")
@limiter.limit(build_address_limit(1200, "minute"))
@blueprint.doc(responses=TILE_RESPONSES)
def get_tile(z: int, x: int, y: int) -> Response:
    response = Response(mimetype=TILE_MEDIA_TYPE)
    response.cache_control.public = True
    response.cache_control.max_age = TILE_MAX_AGE_SECONDS
    response.vary.add("Accept-Encoding")
    # Tiles change only with an import, which gives the region a new id.
    version = service.get_region().id.hex
    response.set_etag(version, weak=True)
    if request.if_none_match.contains_weak(version):
        response.status_code = 304
        return response
    response.data = tiles.render_tile(z, x, y)
    if request.accept_encodings["gzip"]:
        response.data = gzip.compress(response.data, TILE_GZIP_LEVEL)
        response.content_encoding = "gzip"
    return response
