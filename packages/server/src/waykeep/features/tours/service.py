"""Tour offers."""

from uuid import UUID

from sqlalchemy import update

from waykeep.core.database import db
from waykeep.features.tours.models import TourOffer


def set_tour_hidden(tour_id: UUID, hidden: bool) -> None:
    """Hide or restore a tour; its bookings are unchanged. The caller commits."""
    db.session.execute(update(TourOffer).where(TourOffer.id == tour_id).values(hidden=hidden))
