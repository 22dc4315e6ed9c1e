"""Create the moderation tables."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

TABLE_NAMES_BY_TARGET_COLUMN = {
    "hazard_id": "hazards",
    "note_id": "hazard_notes",
    "driver_id": "driver_profiles",
    "review_id": "driver_reviews",
    "tour_id": "tour_offers",
}


def upgrade() -> None:
    op.create_table(
        "moderation_cases",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("target_type", sa.String(32), nullable=False),
        *(
            sa.Column(name, sa.Uuid(), sa.ForeignKey(f"{table}.id", ondelete="CASCADE"), index=True)
            for name, table in TABLE_NAMES_BY_TARGET_COLUMN.items()
        ),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decision", sa.String(32)),
        sa.Column("decided_at", sa.DateTime(timezone=True)),
        sa.Column(
            "moderator_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.CheckConstraint(
            f"num_nonnulls({', '.join(TABLE_NAMES_BY_TARGET_COLUMN)}) = 1", name="one_target"
        ),
    )
    op.create_index(
        None,
        "moderation_cases",
        ["hidden", "created_at", "id"],
        postgresql_where="decision IS NULL",
    )
    op.create_index(None, "moderation_cases", ["decided_at", "id"])
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "case_id",
            sa.Uuid(),
            sa.ForeignKey("moderation_cases.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column(
            "reporter_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("case_id", "reporter_id"),
    )


def downgrade() -> None:
    op.drop_table("reports")
    op.drop_table("moderation_cases")
