"""Create the tables of contacts, safety events, links and deliveries."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

TIMESTAMP = sa.DateTime(timezone=True)
ENUM = sa.String(32)


def create_reference(name: str, table_name: str, **options: bool) -> sa.Column:
    foreign_key = sa.ForeignKey(f"{table_name}.id", ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, **{"nullable": False, **options})


def create_partial_index(table_name: str, suffix: str, columns: list[str], condition: str) -> None:
    op.create_index(
        f"ix_{table_name}_{suffix}", table_name, columns, postgresql_where=sa.text(condition)
    )


def upgrade() -> None:
    create_contact_tables()
    create_tracking_tables()
    create_panic_and_trip_tables()
    create_delivery_tables()


def create_contact_tables() -> None:
    switch_names = ("on_panic", "on_trip", "on_share", "via_push", "via_sms", "via_email")
    op.create_table(
        "contacts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_reference("owner_id", "users", index=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text()),
        sa.Column("email", sa.Text(), index=True),
        *(sa.Column(name, sa.Boolean(), nullable=False) for name in switch_names),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.CheckConstraint("phone IS NOT NULL OR email IS NOT NULL", name="address"),
    )
    op.create_table(
        "opt_outs",
        create_reference("sender_id", "users", primary_key=True),
        sa.Column("address", sa.Text(), primary_key=True),
    )


def create_tracking_tables() -> None:
    op.create_table(
        "safety_events",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_reference("user_id", "users"),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("started_at", TIMESTAMP),
        sa.Column("expires_at", TIMESTAMP),
        sa.Column("ended_at", TIMESTAMP),
        sa.Column("is_purged", sa.Boolean(), nullable=False),
        sa.Index(None, "user_id", "kind", "created_at"),
    )
    create_partial_index("safety_events", "open", ["user_id"], "ended_at IS NULL")
    create_partial_index("safety_events", "expires_at", ["expires_at"], "ended_at IS NULL")
    create_partial_index("safety_events", "ended_at", ["ended_at"], "NOT is_purged")
    op.create_table(
        "location_points",
        create_reference("event_id", "safety_events", primary_key=True),
        sa.Column("device_time", TIMESTAMP, primary_key=True),
        sa.Column("at", TIMESTAMP, nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("speed", sa.Double()),
        sa.Column("heading", sa.Double()),
        sa.Column("accuracy_meters", sa.Double()),
        sa.Column("battery_percent", sa.Integer()),
        sa.Column("is_outlier", sa.Boolean(), nullable=False),
        sa.Index(None, "event_id", "at"),
    )
    op.create_table(
        "request_receipts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_reference("event_id", "safety_events", index=True),
    )


def create_panic_and_trip_tables() -> None:
    op.create_table(
        "panic_alerts",
        create_reference("id", "safety_events", primary_key=True),
        sa.Column("round_number", sa.Integer(), nullable=False),
        sa.Column("alerted_at", TIMESTAMP, nullable=False),
        sa.Column("resolved_at", TIMESTAMP),
    )
    op.create_table(
        "trips",
        create_reference("id", "safety_events", primary_key=True),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("origin_name", sa.Text(), nullable=False),
        sa.Column("origin_lat", sa.Double(), nullable=False),
        sa.Column("origin_lng", sa.Double(), nullable=False),
        sa.Column("destination_name", sa.Text(), nullable=False),
        sa.Column("destination_lat", sa.Double(), nullable=False),
        sa.Column("destination_lng", sa.Double(), nullable=False),
        sa.Column("mode", ENUM, nullable=False),
        sa.Column("depart_at", TIMESTAMP, nullable=False),
        sa.Column("expected_arrive_at", TIMESTAMP, nullable=False),
        sa.Column("grace_minutes", sa.Integer(), nullable=False),
        sa.Column(
            "driver_id",
            sa.Uuid(),
            sa.ForeignKey("driver_profiles.id", ondelete="SET NULL"),
            index=True,
        ),
        sa.Column("next_escalation_at", TIMESTAMP),
        sa.Column("prompt_count", sa.Integer(), nullable=False),
        sa.Column("alerted_at", TIMESTAMP),
        sa.Column("resolved_at", TIMESTAMP),
    )
    create_partial_index(
        "trips", "next_escalation_at", ["next_escalation_at"], "next_escalation_at IS NOT NULL"
    )
    op.create_table(
        "trip_contacts",
        create_reference("trip_id", "trips", primary_key=True),
        create_reference("contact_id", "contacts", primary_key=True, index=True),
    )
    op.create_table(
        "deadline_scans",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("scanned_at", TIMESTAMP, nullable=False),
    )


def create_delivery_tables() -> None:
    op.create_table(
        "links",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_reference("event_id", "safety_events"),
        create_reference("contact_id", "contacts", index=True),
        sa.Column("token", sa.Text(), nullable=False, unique=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("seen_at", TIMESTAMP),
        sa.Column("last_viewed_at", TIMESTAMP),
        sa.Column("acknowledged_at", TIMESTAMP),
        sa.UniqueConstraint("event_id", "contact_id"),
    )
    op.create_table(
        "deliveries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        create_reference("event_id", "safety_events"),
        create_reference("link_id", "links", nullable=True, index=True),
        sa.Column("channel", ENUM, nullable=False),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("round_number", sa.Integer(), nullable=False),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column("state", ENUM, nullable=False),
        sa.Column("failure_reason", ENUM),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", TIMESTAMP),
        sa.Column("leased_until", TIMESTAMP),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("sent_at", TIMESTAMP),
        sa.UniqueConstraint(
            "event_id",
            "link_id",
            "channel",
            "kind",
            "round_number",
            postgresql_nulls_not_distinct=True,
        ),
    )
    create_partial_index(
        "deliveries",
        "channel_priority_next_attempt_at",
        ["channel", "priority", "next_attempt_at"],
        "next_attempt_at IS NOT NULL",
    )
    create_partial_index("deliveries", "leased_until", ["leased_until"], "leased_until IS NOT NULL")
    op.create_table(
        "sms_usage",
        create_reference("user_id", "users", primary_key=True),
        sa.Column("utc_date", sa.Date(), primary_key=True),
        sa.Column("message_count", sa.Integer(), nullable=False),
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), primary_key=True),
        create_reference("session_id", "auth_sessions", index=True),
        sa.Column("platform", ENUM, nullable=False),
    )


def downgrade() -> None:
    op.execute(
        "DROP TABLE device_tokens, sms_usage, deliveries, links, deadline_scans, trip_contacts, "
        "trips, panic_alerts, request_receipts, location_points, safety_events, opt_outs, contacts"
    )
