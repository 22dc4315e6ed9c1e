-- Builds the searchable places from the staged ones.

CREATE TEMPORARY TABLE candidate_places ON COMMIT DROP AS
SELECT *, ST_Dimension(geometry) = 2 AS is_area, ST_SetSRID(geometry, 4326)::geography AS shape
FROM staged_places
WHERE category <> 'street';

CREATE INDEX ON candidate_places USING gist (geometry);
ANALYZE candidate_places (category);

-- A place that is mapped twice, usually as a point and as a building, is listed once. A real name
-- is preferred to a generic one, then a specific category, then a point to an area.
DELETE FROM candidate_places AS duplicate
USING candidate_places AS retained
WHERE duplicate.geometry && ST_Expand(retained.geometry, 0.002)
    AND (retained.has_generic_name, retained.category = 'other', retained.is_area, retained.id)
        < (duplicate.has_generic_name, duplicate.category = 'other', duplicate.is_area, duplicate.id)
    AND CASE
        -- Stops and car park entrances repeat one name, and a plain building repeats its tenant's.
        WHEN duplicate.name = retained.name AND duplicate.category IN ('transit', 'parking', 'other')
            THEN duplicate.category IN (retained.category, 'other')
                AND ST_DWithin(duplicate.shape, retained.shape, 100, false)
        WHEN duplicate.category <> retained.category THEN false
        WHEN duplicate.has_generic_name OR lower(duplicate.name) = lower(retained.name)
            THEN ST_DWithin(duplicate.shape, retained.shape, 30, false)
        -- A point inside its own outline often has a variant of the name.
        WHEN duplicate.is_area AND NOT retained.is_area AND duplicate.category <> 'address'
            THEN ST_Intersects(duplicate.geometry, retained.geometry)
                AND greatest(
                    strict_word_similarity(duplicate.search_names, retained.search_names),
                    strict_word_similarity(retained.search_names, duplicate.search_names)
                ) > 0.6
    END;

-- The ways of one name that lie within about 300 m of each other are one street.
INSERT INTO candidate_places (name, category, search_names, name_words, context_words, geometry)
SELECT
    name,
    'street',
    (array_agg(search_names ORDER BY length(search_names) DESC))[1],
    string_agg(DISTINCT name_words::text, ' ')::tsvector,
    '',
    ST_ClosestPoint(ST_Collect(geometry), ST_Centroid(ST_Collect(geometry)))
FROM (
    SELECT *, ST_ClusterDBSCAN(geometry, 0.003, 1) OVER (PARTITION BY name) AS cluster_id
    FROM staged_places
    WHERE category = 'street'
) AS ways
GROUP BY name, cluster_id;

CREATE TEMPORARY TABLE locality_centers ON COMMIT DROP AS
SELECT name, name_words, shape FROM candidate_places WHERE category = 'locality' AND NOT is_area;

CREATE INDEX ON locality_centers USING gist (shape);
ANALYZE locality_centers;

INSERT INTO localities (name, location) SELECT name, shape FROM locality_centers;

INSERT INTO places (name, category, address, lat, lng, search_names, name_words, all_words, location)
SELECT
    place.name,
    category,
    nullif(concat_ws(', ', street_address, locality.name), ''),
    round(ST_Y(geometry(location))::numeric, 6),
    round(ST_X(geometry(location))::numeric, 6),
    search_names,
    place.name_words,
    place.name_words || context_words || coalesce(locality.name_words, ''),
    location
FROM candidate_places AS place
CROSS JOIN geography(ST_SetSRID(ST_PointOnSurface(geometry), 4326)) AS location
LEFT JOIN LATERAL (
    SELECT name, name_words, shape FROM locality_centers ORDER BY shape <-> location LIMIT 1
) AS locality ON category <> 'locality' AND ST_DWithin(locality.shape, location, 5000, false);

INSERT INTO search_words (word) SELECT DISTINCT unnest(tsvector_to_array(all_words)) FROM places;

-- Searches would otherwise scan the indexes' unsorted pending lists until the next vacuum.
SELECT gin_clean_pending_list('ix_places_name_words'), gin_clean_pending_list('ix_places_all_words');
