"""The user's open events, and who can see their location through them."""

from collections.abc import Iterable
from uuid import UUID

from waykeep.features.accounts.models import User
from waykeep.features.activity.schemas import ActivityResponse, ViewerResponse
from waykeep.features.links.service import list_links
from waykeep.features.panic.models import PanicAlert
from waykeep.features.panic.service import build_alert_response
from waykeep.features.sharing.models import ShareSession
from waykeep.features.sharing.service import build_share_response
from waykeep.features.tracking.models import SafetyEvent
from waykeep.features.tracking.service import find_open_event
from waykeep.features.trips.models import Trip
from waykeep.features.trips.service import build_trip_response


def get_activity(user: User) -> ActivityResponse:
    alert = find_open_event(PanicAlert, user)
    trip = find_open_event(Trip, user)
    share = find_open_event(ShareSession, user)
    return ActivityResponse(
        panic_alert=build_alert_response(alert) if alert else None,
        trip=build_trip_response(trip) if trip else None,
        share_session=build_share_response(share) if share else None,
        viewers=list_viewers(event for event in (alert, trip, share) if event),
    )


def list_viewers(events: Iterable[SafetyEvent]) -> list[ViewerResponse]:
    viewers: dict[UUID, ViewerResponse] = {}
    for event in events:
        for link in list_links(event):
            viewer = viewers.setdefault(
                link.contact_id,
                ViewerResponse(
                    contact_id=link.contact_id, name=link.contact.name, kinds=[], is_watching=False
                ),
            )
            viewer.kinds.append(event.kind)
            viewer.is_watching |= link.is_watching
    return list(viewers.values())
