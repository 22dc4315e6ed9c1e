-- The tables that the extract is copied into. Coordinates are WGS 84, without an SRID.

CREATE TEMPORARY TABLE staged_features (
    layer text,
    feature_class text,
    min_zoom integer,
    name text,
    structure text,
    height_meters double precision,
    geometry geometry
) ON COMMIT DROP;

CREATE TEMPORARY TABLE staged_places (
    id bigserial,
    name text,
    has_generic_name boolean,
    category text,
    street_address text,
    search_names text,
    name_words tsvector,
    context_words tsvector,
    geometry geometry
) ON COMMIT DROP;

CREATE TEMPORARY TABLE staged_coastlines (geometry geometry) ON COMMIT DROP;
