"""The revocation check, which every signed-in request makes."""

from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import psycopg
from sqlalchemy.orm import make_transient_to_detached

from waykeep.core.database import db, fetch_driver_row
from waykeep.features.accounts.models import AuthSession, User

SESSION_USER_SQL = str(
    select(User.__table__)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("session_id"))
    .compile(dialect=psycopg.dialect())  # type: ignore[no-untyped-call]
)


@dataclass
class VerifiedSession:
    """A sign-in that was not revoked when the request began."""

    id: UUID
    user_id: UUID
    user_row: dict[str, Any]

    @cached_property
    def user(self) -> User:
        """Add the row to the ORM's session without a second query. Frequent routes never do."""
        user = User(**self.user_row)
        make_transient_to_detached(user)
        return db.session.merge(user, load=False)


def verify_session(session_id: UUID) -> VerifiedSession | None:
    user_row = fetch_driver_row(SESSION_USER_SQL, {"session_id": session_id})
    return VerifiedSession(session_id, user_row["id"], user_row) if user_row else None
