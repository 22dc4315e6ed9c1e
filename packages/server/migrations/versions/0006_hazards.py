"""Create the hazard tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography, Geometry

revision = "0006"
down_revision = "0005"

POINT_SQL = "ST_SetSRID(ST_MakePoint(lng, lat), 4326)"


def build_location_columns() -> list[sa.Column]:
    return [
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "geometry",
            Geometry("POINT", 4326, spatial_index=False),
            sa.Computed(POINT_SQL, persisted=True),
            nullable=False,
        ),
        sa.Column(
            "geography",
            Geography("POINT", 4326, spatial_index=False),
            sa.Computed(f"{POINT_SQL}::geography", persisted=True),
            nullable=False,
        ),
    ]


def create_location_indexes(table_name: str, condition: str) -> None:
    for column_name in ("geometry", "geography"):
        op.create_index(
            None, table_name, [column_name], postgresql_using="gist", postgresql_where=condition
        )


def build_hazard_id_column(**options: bool) -> sa.Column:
    foreign_key = sa.ForeignKey("hazards.id", ondelete="CASCADE")
    return sa.Column("hazard_id", sa.Uuid(), foreign_key, nullable=False, **options)


def upgrade() -> None:
    op.create_table(
        "hazards",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("confirmations", sa.Integer(), nullable=False),
        sa.Column("gone_votes", sa.Integer(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("expired", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_confirmed_at", sa.DateTime(timezone=True), nullable=False),
        *build_location_columns(),
    )
    create_location_indexes("hazards", "NOT expired")
    op.create_index(None, "hazards", ["last_confirmed_at"], postgresql_where="NOT expired")
    op.create_table(
        "hazard_reports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_hazard_id_column(index=True),
        sa.Column(
            "reporter_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("hotspot_cell_ids", sa.ARRAY(sa.BigInteger())),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        *build_location_columns(),
    )
    create_location_indexes("hazard_reports", "hotspot_cell_ids IS NOT NULL")
    op.create_table(
        "hazard_votes",
        build_hazard_id_column(primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        sa.Column("kind", sa.String(32), nullable=False),
    )
    op.create_table(
        "hazard_notes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_hazard_id_column(),
        sa.Column(
            "author_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "hazard_notes", ["hazard_id", "created_at"])


def downgrade() -> None:
    op.drop_table("hazard_notes")
    op.drop_table("hazard_votes")
    op.drop_table("hazard_reports")
    op.drop_table("hazards")
