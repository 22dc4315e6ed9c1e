"""Create the region tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography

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
    create_place_tables()


def create_place_tables() -> None:
    op.create_table(
        "places",
        sa.Column("id", sa.BigInteger(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.String(32), nullable=False, index=True),
        sa.Column("street_address", sa.Text()),
        sa.Column("locality", sa.Text()),
        sa.Column("search_names", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("location", Geography("POINT", 4326), nullable=False),
    )
    op.create_index(
        "ix_places_search_text",
        "places",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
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
    op.drop_table("places")
    op.drop_table("regions")
