-- Projects the staged features. An area appears at the first zoom at which it is about 4 pixels
-- wide, and its label at 32 pixels. A pixel is 78,271 projected metres wide at zoom 0.

INSERT INTO map_features (
    layer, feature_class, name, structure, height_meters, min_zoom, max_zoom, geometry
)
SELECT
    layer,
    feature_class,
    name,
    structure,
    height_meters,
    CASE
        WHEN width_meters = 0 THEN min_zoom
        ELSE least(16, greatest(min_zoom, ceil(log(2, (min_pixels * 78271 / width_meters)::numeric))))
    END,
    16,
    CASE WHEN is_label THEN (ST_MaximumInscribedCircle(projected)).center ELSE projected END
FROM staged_features,
    ST_Transform(ST_SetSRID(geometry, 4326), 3857) AS projected,
    sqrt(ST_Area(projected)) AS width_meters,
    LATERAL (SELECT layer IN ('place_label', 'natural_label') AS is_label) AS kind,
    LATERAL (SELECT CASE WHEN is_label THEN 32 ELSE 4 END AS min_pixels) AS size;
