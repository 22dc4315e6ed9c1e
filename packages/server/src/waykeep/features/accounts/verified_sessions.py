"""The revocation check, which every signed-in request makes."""

from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.orm import make_transient_to_detached

from waykeep.core.database import db, fetch_rows
from waykeep.features.accounts.models import AuthSession, User

SELECT_SESSION_USER = (
    select(User.__table__).join(AuthSession).where(AuthSession.id == bindparam("session_id"))
)


@dataclass
class VerifiedSession:
    """A sign-in that was not revoked when the request began."""

    id: UUID
    user_id: UUID
    user_row: Row[*tuple[Any, ...]]

    @cached_property
    def user(self) -> User:
        """Add the row to the ORM's session without a second query. Frequent routes never do."""
        user = User(**self.user_row._mapping)
        make_transient_to_detached(user)
        return db.session.merge(user, load=False)


def verify_session(session_id: UUID) -> VerifiedSession | None:
    rows = fetch_rows(SELECT_SESSION_USER, {"session_id": session_id})
    return VerifiedSession(session_id, rows[0].id, rows[0]) if rows else None
