"""Live events to signed-in apps.

A socket joins one room, that of its sign-in. Recipients are looked up for each event, so a
revoked sign-in or a removed contact receives nothing further, whatever the state of Redis.
"""

from collections.abc import Collection
from functools import partial
from uuid import UUID

from sqlalchemy import bindparam, select

from waykeep.core.database import db, run_after_commit
from waykeep.core.schemas import ApiSchema
from waykeep.dependencies import get_dependencies
from waykeep.features.accounts.models import AuthSession

SELECT_SESSION_IDS = select(AuthSession.id).where(AuthSession.user_id.in_(bindparam("user_ids")))


class ResourceChangedEvent(ApiSchema):
    resource: str


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def publish_event(user_ids: Collection[UUID], name: str, *payloads: ApiSchema) -> None:
    """Send one event per payload to the users' open apps once the current transaction commits."""
    if not user_ids:
        return
    session_ids = db.session.scalars(SELECT_SESSION_IDS, {"user_ids": list(user_ids)})
    rooms = [get_session_room(session_id) for session_id in session_ids]
    if rooms:
        publisher = get_dependencies().event_publisher
        for payload in payloads:
            body = payload.model_dump(mode="json", by_alias=True)
            run_after_commit(partial(publisher.publish_event, rooms, name, body))


def publish_resource_change(user_ids: Collection[UUID], *resources: str) -> None:
    """Make the users' apps refetch `resources`, each a first path segment under /api."""
    payloads = [ResourceChangedEvent(resource=resource) for resource in resources]
    publish_event(user_ids, "resourceChanged", *payloads)


def disconnect_sockets(session_id: UUID) -> None:
    """Disconnect the sign-in's sockets once the current transaction commits."""
    publisher = get_dependencies().event_publisher
    run_after_commit(lambda: publisher.disconnect_room(get_session_room(session_id)))
