import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, Select, SQLColumnExpression, UniqueConstraint, select
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waykeep.core.clock import get_current_time
from waykeep.core.config import get_settings
from waykeep.core.database import CreationTime, Model, UuidPrimaryKey
from waykeep.features.accounts.models import User
from waykeep.features.contacts.models import Contact
from waykeep.features.tracking.models import SafetyEvent

TOKEN_BYTE_COUNT = 16
WATCHING_TIMEOUT = timedelta(seconds=60)


def generate_token() -> str:
    # Hexadecimal, because messaging apps cut a trailing "-" or "_" from a link.
    return secrets.token_hex(TOKEN_BYTE_COUNT)


class Link(Model):
    """One contact's access to one event, on the web by `token` and in the app by `id`."""

    __tablename__ = "links"
    __table_args__ = (UniqueConstraint("event_id", "contact_id"),)

    id: Mapped[UuidPrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey(SafetyEvent.id, ondelete="CASCADE"))
    contact_id: Mapped[UUID] = mapped_column(ForeignKey(Contact.id, ondelete="CASCADE"), index=True)
    token: Mapped[str] = mapped_column(unique=True, default=generate_token)
    created_at: Mapped[CreationTime]
    seen_at: Mapped[datetime | None]
    last_viewed_at: Mapped[datetime | None]
    acknowledged_at: Mapped[datetime | None]

    event: Mapped[SafetyEvent] = relationship()
    contact: Mapped[Contact] = relationship(lazy="joined", innerjoin=True)

    @property
    def url(self) -> str:
        return f"{get_settings().public_origin}/v/{self.token}"

    @property
    def is_watching(self) -> bool:
        return (
            self.last_viewed_at is not None
            and get_current_time() - self.last_viewed_at <= WATCHING_TIMEOUT
            and self.event.is_open
        )


def select_watcher_ids(event_id: UUID | SQLColumnExpression[UUID]) -> Select[UUID]:
    """Select the accounts of the event's recipients, except those who opted out."""
    return (
        select(User.id)
        .join_from(Link, Contact)
        .join(User, User.email == Contact.email)
        .where(Link.event_id == event_id, ~Contact.is_opted_out)
    )
