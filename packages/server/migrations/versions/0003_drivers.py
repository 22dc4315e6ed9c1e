"""Create the driver profile, review and upvote tables."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # A generated column needs an immutable function, and unaccent is only stable.
    op.execute(
        """
        CREATE FUNCTION fold_text(value text) RETURNS text IMMUTABLE PARALLEL SAFE
        RETURN trim(regexp_replace(lower(unaccent('unaccent', value)), '[-''., ]+', ' ', 'g'))
        """
    )
    create_profile_table()
    create_review_tables()


def create_profile_table() -> None:
    op.create_table(
        "driver_profiles",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            unique=True,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("vehicle_type", sa.String(32), nullable=False),
        sa.Column("seats", sa.Integer(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("plate", sa.Text()),
        sa.Column("make", sa.Text()),
        sa.Column("colour", sa.Text()),
        sa.Column("photo_id", sa.Uuid(), unique=True),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("upvotes", sa.Integer(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "score",
            sa.Double(),
            sa.Computed(
                "(rating_sum + 3.0 * 5) / (rating_count + 5) + 0.01 * upvotes", persisted=True
            ),
            nullable=False,
        ),
        sa.Column(
            "area_key", sa.Text(), sa.Computed("fold_text(area)", persisted=True), nullable=False
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_text(display_name || ' ' || area)", persisted=True),
            nullable=False,
        ),
        sa.Index(None, "score", "id", postgresql_where=sa.text("NOT hidden")),
        sa.Index(None, "area_key", "score", "id", postgresql_where=sa.text("NOT hidden")),
        sa.Index(None, "area_key", "area", "vehicle_type", postgresql_where=sa.text("NOT hidden")),
        sa.Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )


def create_review_tables() -> None:
    op.create_table(
        "driver_reviews",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "driver_id",
            sa.Uuid(),
            sa.ForeignKey("driver_profiles.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text()),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("author_id", "driver_id"),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
        sa.Index(None, "driver_id", "created_at", "id"),
    )
    op.create_table(
        "driver_upvotes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "driver_id",
            sa.Uuid(),
            sa.ForeignKey("driver_profiles.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.UniqueConstraint("user_id", "driver_id"),
    )


def downgrade() -> None:
    op.drop_table("driver_upvotes")
    op.drop_table("driver_reviews")
    op.drop_table("driver_profiles")
    op.execute("DROP FUNCTION fold_text")
