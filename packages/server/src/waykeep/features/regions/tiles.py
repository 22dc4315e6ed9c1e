"""Vector tiles with the layer and field names of Mapbox Streets v8."""

from sqlalchemy import text

from waykeep.core.database import db
from waykeep.core.errors import NotFoundError

MAX_ZOOM = 16
MAX_FEATURE_COUNT = 30_000

# The margin and the buffer are the same 64 of a tile's 4,096 units.
TILE_QUERY = text("""
    WITH selected_features AS (
        SELECT * FROM map_features
        WHERE geometry && ST_TileEnvelope(:zoom, :x, :y, margin => 64.0 / 4096)
            AND min_zoom <= :zoom AND max_zoom >= :zoom
        ORDER BY min_zoom
        LIMIT :max_feature_count
    ),
    layers AS (
        SELECT ST_AsMVT(feature, layer) AS content
        FROM selected_features, LATERAL (
            SELECT
                ST_AsMVTGeom(geometry, ST_TileEnvelope(:zoom, :x, :y), 4096, 64) AS geometry,
                feature_class AS class,
                name,
                structure,
                height_meters AS height
        ) AS feature
        GROUP BY layer
    )
    SELECT coalesce(string_agg(content, ''), '') FROM layers
""")


def render_tile(zoom: int, x: int, y: int) -> bytes:
    """Return the encoded tile, which has no layers outside the region."""
    if zoom > MAX_ZOOM or max(x, y) >= 2**zoom:
        raise NotFoundError(f"there is no tile {zoom}/{x}/{y}; max_zoom={MAX_ZOOM}")
    parameters = {"zoom": zoom, "x": x, "y": y, "max_feature_count": MAX_FEATURE_COUNT}
    tile: bytes = db.session.execute(TILE_QUERY, parameters).scalar_one()
    return tile
