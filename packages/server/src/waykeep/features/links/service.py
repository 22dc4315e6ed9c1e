"""Per-recipient links, and what a recipient can do with one."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import contains_eager

from waykeep.core.clock import get_current_time
from waykeep.core.database import db
from waykeep.core.errors import ConflictError, NotFoundError
from waykeep.core.pagination import fetch_page
from waykeep.features.accounts.models import User
from waykeep.features.contacts import service as contacts_service
from waykeep.features.contacts.models import Contact
from waykeep.features.links.models import Link
from waykeep.features.links.schemas import RecipientResponse, WatchQuery
from waykeep.features.tracking.models import SafetyEvent
from waykeep.features.tracking.service import publish_event_change, publish_owner_change


def create_links(event: SafetyEvent, contacts: Sequence[Contact]) -> None:
    """Give each contact a link to `event`. A contact who has one keeps it."""
    if contacts:
        rows = [{"event_id": event.id, "contact_id": contact.id} for contact in contacts]
        db.session.execute(insert(Link).on_conflict_do_nothing(), rows)


def list_links(event: SafetyEvent, *conditions: ColumnElement[bool]) -> list[Link]:
    statement = select_links().where(Link.event_id == event.id, *conditions)
    return list(db.session.scalars(statement.order_by(Contact.created_at, Contact.name)))


def select_links() -> Select[Link]:
    return select(Link).join(Link.contact).options(contains_eager(Link.contact))


def list_recipients(event: SafetyEvent) -> list[RecipientResponse]:
    return [
        RecipientResponse(
            contact_id=link.contact_id,
            name=link.contact.name,
            link_url=link.url,
            seen_at=link.seen_at,
            acknowledged_at=link.acknowledged_at,
            is_watching=link.is_watching,
        )
        for link in list_links(event)
    ]


def get_link_by_token(token: str) -> Link:
    # PostgreSQL rejects text that contains NUL, and a token is alphanumeric.
    link = db.session.scalar(select(Link).where(Link.token == token)) if token.isalnum() else None
    if link is None:
        raise NotFoundError("no link has this token")
    return link


def get_incoming_link(user: User, link_id: UUID) -> Link:
    link = db.session.scalar(select_links().where(Link.id == link_id, Contact.email == user.email))
    if link is None:
        raise NotFoundError(f"no watch has id={link_id}")
    return link


def list_incoming_links(user: User, query: WatchQuery) -> tuple[list[Link], str | None]:
    statement = (
        select_links()
        .join(Link.event)
        .options(contains_eager(Link.event).joinedload(SafetyEvent.user))
        .where(Contact.email == user.email, ~Contact.is_opted_out)
    )
    if query.is_open is not None:
        is_open = SafetyEvent.build_open_condition(get_current_time())
        statement = statement.where(is_open if query.is_open else ~is_open)
    return fetch_page(statement, [Link.created_at, Link.id], query)


def record_view(link: Link) -> None:
    """Show the traveller that the recipient has seen the event, and is watching it."""
    now = get_current_time()
    if link.seen_at is None:
        publish_event_change(link.event)
    elif link.event.is_open and not link.is_watching:
        publish_owner_change(link.event)
    update_link(link, seen_at=func.coalesce(Link.seen_at, now), last_viewed_at=now)


def acknowledge_alert(link: Link) -> None:
    """Show the traveller and the other recipients that this recipient is responding."""
    if not link.event.is_open:
        raise ConflictError("event_ended", f"the event with id={link.event_id} has ended")
    now = get_current_time()
    publish_event_change(link.event)
    update_link(
        link,
        seen_at=func.coalesce(Link.seen_at, now),
        acknowledged_at=func.coalesce(Link.acknowledged_at, now),
    )


def update_link(link: Link, **values: object) -> None:
    # Unlike a flush, the statement tolerates a concurrent revocation.
    db.session.execute(update(Link).where(Link.id == link.id).values(**values))
    db.session.commit()


def set_opt_out(link: Link, is_opted_out: bool) -> None:
    """Stop or resume all messages from the link's traveller to its recipient."""
    contacts_service.set_opt_out(link.contact, is_opted_out)
