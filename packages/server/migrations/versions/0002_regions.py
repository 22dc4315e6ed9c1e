"""Create the region tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography, Geometry
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "regions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("emergency_number", sa.Text(), nullable=False),
        sa.Column("driving_side", sa.String(32), nullable=False),
        sa.Column("west", sa.Double(), nullable=False),
        sa.Column("south", sa.Double(), nullable=False),
        sa.Column("east", sa.Double(), nullable=False),
        sa.Column("north", sa.Double(), nullable=False),
    )
    op.create_table(
        "map_features",
        sa.Column("id", sa.BigInteger(), primary_key=True),
        sa.Column("layer", sa.Text(), nullable=False),
        sa.Column("feature_class", sa.Text()),
        sa.Column("name", sa.Text()),
        sa.Column("structure", sa.Text()),
        sa.Column("height_meters", sa.Double()),
        sa.Column("min_zoom", sa.SmallInteger(), nullable=False, index=True),
        sa.Column("max_zoom", sa.SmallInteger(), nullable=False),
        sa.Column("geometry", Geometry("GEOMETRY", 3857), nullable=False),
    )
    create_road_table(
        "road_ways",
        sa.Column("node_ids", sa.ARRAY(sa.BigInteger()), nullable=False),
        sa.Column("node_lats", sa.ARRAY(sa.Double()), nullable=False),
        sa.Column("node_lngs", sa.ARRAY(sa.Double()), nullable=False),
    )
    create_road_table("road_nodes")
    create_road_table("road_relations", sa.Column("members", JSONB(), nullable=False))
    create_place_tables()


def create_road_table(name: str, *columns: sa.Column) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.BigInteger(), primary_key=True, autoincrement=False),
        sa.Column("tags", JSONB(), nullable=False),
        *columns,
    )


def create_place_tables() -> None:
    op.create_table(
        "places",
        sa.Column("id", sa.BigInteger(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.String(32), nullable=False, index=True),
        sa.Column("address", sa.Text()),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("search_names", sa.Text(), nullable=False),
        sa.Column("name_words", TSVECTOR(), nullable=False),
        sa.Column("all_words", TSVECTOR(), nullable=False),
        sa.Column("location", Geography("POINT", 4326), nullable=False),
    )
    op.create_index("ix_places_name_words", "places", ["name_words"], postgresql_using="gin")
    op.create_index("ix_places_all_words", "places", ["all_words"], postgresql_using="gin")
    op.create_table("search_words", sa.Column("word", sa.Text(collation="C"), primary_key=True))
    op.create_table(
        "streets",
        sa.Column("id", sa.BigInteger(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_drivable", sa.Boolean(), nullable=False),
        sa.Column("line", Geography("LINESTRING", 4326), nullable=False),
    )
    op.create_table(
        "localities",
        sa.Column("id", sa.BigInteger(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("location", Geography("POINT", 4326), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("localities")
    op.drop_table("streets")
    op.drop_table("search_words")
    op.drop_table("places")
    op.drop_table("road_relations")
    op.drop_table("road_nodes")
    op.drop_table("road_ways")
    op.drop_table("map_features")
    op.drop_table("regions")
