"""Mutual exclusion across processes, for work that has no row to lock."""

from sqlalchemy import func, select

from waykeep.core.database import db


def acquire_lock(name: str) -> None:
    """Wait for a PostgreSQL advisory lock, which is held until the transaction ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
