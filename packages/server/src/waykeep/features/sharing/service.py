"""Live movement shares."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from waykeep.core.clock import get_current_time
from waykeep.core.database import db
from waykeep.core.errors import InvalidInputError
from waykeep.core.pagination import PageQuery, fetch_page
from waykeep.features.accounts.models import User
from waykeep.features.contacts.service import get_contacts_by_ids
from waykeep.features.deliveries.models import MessageKind
from waykeep.features.deliveries.queue import enqueue_messages
from waykeep.features.deliveries.service import get_notification_fields
from waykeep.features.links.service import create_links, list_links
from waykeep.features.sharing.models import ShareSession
from waykeep.features.sharing.schemas import (
    ShareSessionRequest,
    ShareSessionResponse,
    ShareSessionSummaryResponse,
)
from waykeep.features.tracking import service as tracking
from waykeep.features.tracking.locations import get_last_location, list_trail_points
from waykeep.features.tracking.replays import lock_user


def start_share(user: User, request: ShareSessionRequest) -> ShareSession:
    """Start a share, which ends the user's previous one."""
    lock_user(user)
    if share := tracking.find_replayed_event(ShareSession, user, request.id):
        return share
    contacts = get_contacts_by_ids(user.id, request.viewer_contact_ids, field="viewerContactIds")
    viewers = [contact for contact in contacts if contact.on_share]
    if not viewers:
        raise InvalidInputError(
            "no_viewers", "no contact in viewerContactIds has onShare set", field="viewerContactIds"
        )
    if previous_share := tracking.find_open_event(ShareSession, user):
        end_share(previous_share)

    now = get_current_time()
    share = ShareSession(id=request.id or uuid4(), user_id=user.id, started_at=now)
    if request.duration_minutes:
        share.expires_at = now + timedelta(minutes=request.duration_minutes)
    db.session.add(share)
    db.session.flush()
    create_links(share, viewers)
    enqueue_messages(share, list_links(share), MessageKind.SHARE_INVITATION)
    tracking.publish_event_change(share)
    db.session.commit()
    return share


def stop_share(user: User, share_id: UUID) -> ShareSession:
    share = tracking.lock_event(ShareSession, user, share_id)
    end_share(share)
    db.session.commit()
    return share


def end_share(share: ShareSession) -> None:
    tracking.end_event(share)
    tracking.publish_event_change(share)


def get_share(user: User, share_id: UUID) -> ShareSession:
    return tracking.get_event(ShareSession, user, share_id)


def list_shares(user: User, query: PageQuery) -> tuple[list[ShareSession], str | None]:
    statement = (
        select(ShareSession)
        .where(ShareSession.user_id == user.id)
        .options(selectinload(ShareSession.links))
    )
    return fetch_page(statement, [ShareSession.created_at, ShareSession.id], query)


def build_share_response(share: ShareSession) -> ShareSessionResponse:
    return ShareSessionResponse(
        **dict(ShareSessionSummaryResponse.model_validate(share)),
        **dict(get_last_location(share)),
        **dict(get_notification_fields(share)),
        points=list_trail_points(share),
    )
