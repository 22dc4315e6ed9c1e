"""Live events to signed-in apps.

A socket joins one room, that of its sign-in. Recipients are looked up for each event, so a
revoked sign-in or a removed contact receives nothing further, whatever the state of Redis.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from waykeep.core.database import db, run_after_commit
from waykeep.core.schemas import ApiSchema
from waykeep.dependencies import get_dependencies
from waykeep.features.accounts.models import AuthSession


class ResourceChangedEvent(ApiSchema):
    resource: str


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def publish_event(user_ids: Collection[UUID], name: str, payload: ApiSchema) -> None:
    """Send an event to the users' open apps once the current transaction commits."""
    if not user_ids:
        return
    session_ids = db.session.scalars(
        select(AuthSession.id).where(AuthSession.user_id.in_(user_ids))
    )
    rooms = [get_session_room(session_id) for session_id in session_ids]
    if rooms:
        publisher = get_dependencies().event_publisher
        body = payload.model_dump(mode="json", by_alias=True)
        run_after_commit(lambda: publisher.publish_event(rooms, name, body))


def publish_resource_change(user_ids: Collection[UUID], resource: str) -> None:
    """Make the users' apps refetch `resource`, the first path segment under /api."""
    publish_event(user_ids, "resourceChanged", ResourceChangedEvent(resource=resource))


def disconnect_sockets(session_id: UUID) -> None:
    """Disconnect the sign-in's sockets once the current transaction commits."""
    publisher = get_dependencies().event_publisher
    run_after_commit(lambda: publisher.disconnect_room(get_session_room(session_id)))
