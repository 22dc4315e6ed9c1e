-- Derives the sea from the coastlines, which have the land on their left and the sea on their
-- right. It extends 100 km beyond the region, so that the extract's edge is not drawn as a shore.

CREATE TEMPORARY TABLE coastlines ON COMMIT DROP AS
SELECT ST_Transform(ST_SetSRID(ST_RemoveRepeatedPoints(geometry), 4326), 3857) AS line
FROM staged_coastlines;

CREATE TEMPORARY TABLE sea_frame ON COMMIT DROP AS
SELECT ST_Centroid(bounds) AS center, ST_Expand(bounds, 100000) AS frame
FROM regions, ST_Transform(ST_MakeEnvelope(west, south, east, north, 4326), 3857) AS bounds;

-- The coastlines and the frame divide the plane into faces. A coastline that the extract cuts off
-- continues straight away from the region's centre, so no two continuations cross.
CREATE TEMPORARY TABLE coast_faces ON COMMIT DROP AS
WITH open_ends AS (
    SELECT (ST_Dump(ST_Boundary(ST_Collect(line)))).geom AS point FROM coastlines
),
edges AS (
    SELECT line FROM coastlines
    UNION ALL
    SELECT ST_Boundary(frame) FROM sea_frame
    UNION ALL
    SELECT ST_MakeLine(
        point,
        ST_Translate(point, ST_Perimeter(frame) * sin(azimuth), ST_Perimeter(frame) * cos(azimuth))
    )
    FROM open_ends, sea_frame, ST_Azimuth(center, point) AS azimuth
)
SELECT (ST_Dump(ST_Polygonize(ARRAY[ST_UnaryUnion(ST_Collect(line))]))).geom AS face FROM edges;

-- Each coastline votes for the sea 1 cm to the right of its first segment, and against it on the
-- left, so that one reversed way does not flood the land.
CREATE TEMPORARY TABLE sea_votes ON COMMIT DROP AS
SELECT
    vote,
    ST_Translate(
        ST_Centroid(segment), vote * 0.01 * cos(azimuth), -vote * 0.01 * sin(azimuth)
    ) AS point
FROM coastlines,
    ST_MakeLine(ST_PointN(line, 1), ST_PointN(line, 2)) AS segment,
    ST_Azimuth(ST_StartPoint(segment), ST_EndPoint(segment)) AS azimuth,
    (VALUES (1), (-1)) AS sides (vote);

CREATE INDEX ON sea_votes USING gist (point);

-- Each range of zooms gets its own simplification, in pieces small enough to clip quickly.
WITH sea_faces AS MATERIALIZED (
    SELECT face FROM coast_faces
    WHERE (SELECT sum(vote) FROM sea_votes WHERE ST_Contains(face, point)) > 0
)
INSERT INTO map_features (layer, min_zoom, max_zoom, geometry)
SELECT 'water', min_zoom, max_zoom, ST_Subdivide(simplified, 1000)
FROM sea_faces,
    (VALUES (0, 6, 600), (7, 9, 75), (10, 12, 10), (13, 16, 0))
        AS levels (min_zoom, max_zoom, tolerance_meters),
    ST_CollectionExtract(ST_MakeValid(ST_Simplify(face, tolerance_meters)), 3) AS simplified;
