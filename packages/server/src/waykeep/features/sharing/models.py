from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, relationship

from waykeep.features.links.models import Link
from waykeep.features.tracking.models import EventKind, SafetyEvent


class ShareStatus(StrEnum):
    ACTIVE = "active"
    ENDED = "ended"


class ShareSession(SafetyEvent):
    """It has no columns of its own, so its rows are in `safety_events` only."""

    __mapper_args__ = {"polymorphic_identity": EventKind.SHARE}  # noqa: RUF012

    links: Mapped[list[Link]] = relationship(viewonly=True)

    @property
    def status(self) -> ShareStatus:
        return ShareStatus.ACTIVE if self.is_open else ShareStatus.ENDED

    @property
    def ends_at(self) -> datetime | None:
        return self.expires_at

    @property
    def viewer_contact_ids(self) -> list[UUID]:
        return [link.contact_id for link in self.links]
