import enum
from datetime import datetime, timedelta
from uuid import UUID

from geoalchemy2 import Geography, Geometry, WKBElement
from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Computed,
    DateTime,
    ForeignKey,
    Index,
    and_,
    bindparam,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waykeep.core.clock import get_current_time
from waykeep.core.database import CreationTime, Model, UuidPrimaryKey
from waykeep.core.geometry import WGS84_SRID
from waykeep.features.accounts.models import User

HAZARD_LIFETIME = timedelta(days=60)

POINT_SQL = f"ST_SetSRID(ST_MakePoint(lng, lat), {WGS84_SRID})"


class HazardType(enum.StrEnum):
    POTHOLE = "pothole"
    CRASH = "crash"
    OTHER = "other"


class HazardSource(enum.StrEnum):
    AUTO = "auto"
    MANUAL = "manual"


class HazardStatus(enum.StrEnum):
    ACTIVE = "active"
    HIDDEN = "hidden"
    EXPIRED = "expired"


class VoteKind(enum.StrEnum):
    CONFIRM = "confirm"
    GONE = "gone"


class LocationColumns:
    """`geometry` serves bounding boxes; `geography` serves distances in meters."""

    lat: Mapped[float]
    lng: Mapped[float]
    geometry: Mapped[WKBElement] = mapped_column(
        Geometry("POINT", WGS84_SRID, spatial_index=False),
        Computed(POINT_SQL, persisted=True),
        deferred=True,
    )
    geography: Mapped[WKBElement] = mapped_column(
        Geography("POINT", WGS84_SRID, spatial_index=False),
        Computed(f"{POINT_SQL}::geography", persisted=True),
        deferred=True,
    )


def build_location_indexes(condition: str) -> list[Index]:
    return [
        Index(None, column_name, postgresql_using="gist", postgresql_where=text(condition))
        for column_name in ("geometry", "geography")
    ]


class Hazard(LocationColumns, Model):
    __tablename__ = "hazards"
    __table_args__ = (
        *build_location_indexes("NOT expired"),
        Index(None, "last_confirmed_at", postgresql_where=text("NOT expired")),
    )

    id: Mapped[UuidPrimaryKey]
    type: Mapped[HazardType]
    source: Mapped[HazardSource]
    # Counters, not aggregates of HazardVote: a vote outlives its user's account.
    confirmations: Mapped[int] = mapped_column(default=0)
    gone_votes: Mapped[int] = mapped_column(default=0)
    # Independent flags, so that restoring a hidden hazard does not undo its expiry.
    hidden: Mapped[bool] = mapped_column(default=False)
    expired: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    last_confirmed_at: Mapped[CreationTime]

    @property
    def status(self) -> HazardStatus:
        if self.hidden:
            return HazardStatus.HIDDEN
        if self.expired or self.last_confirmed_at <= get_expiry_cutoff():
            return HazardStatus.EXPIRED
        return HazardStatus.ACTIVE


def get_expiry_cutoff() -> datetime:
    """A hazard last confirmed at or before this time is expired, whatever its `expired` flag."""
    return get_current_time() - HAZARD_LIFETIME


def build_active_condition() -> ColumnElement[bool]:
    """Reads the clock at each execution, so a statement can be built once."""
    cutoff = bindparam("expiry_cutoff", callable_=get_expiry_cutoff, type_=DateTime(timezone=True))
    return and_(~Hazard.expired, ~Hazard.hidden, Hazard.last_confirmed_at > cutoff)


class HazardReport(LocationColumns, Model):
    """One submission, at the reported location. The report that creates a hazard shares its id."""

    __tablename__ = "hazard_reports"
    __table_args__ = tuple(build_location_indexes("hotspot_cell_ids IS NOT NULL"))

    id: Mapped[UuidPrimaryKey]
    hazard_id: Mapped[UUID] = mapped_column(ForeignKey(Hazard.id, ondelete="CASCADE"), index=True)
    reporter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    # Null unless the report counts toward hotspots.
    hotspot_cell_ids: Mapped[list[int] | None] = mapped_column(ARRAY(BigInteger))
    created_at: Mapped[CreationTime]


class HazardVote(Model):
    __tablename__ = "hazard_votes"

    hazard_id: Mapped[UUID] = mapped_column(
        ForeignKey(Hazard.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    kind: Mapped[VoteKind]


class HazardNote(Model):
    __tablename__ = "hazard_notes"
    __table_args__ = (Index(None, "hazard_id", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    hazard_id: Mapped[UUID] = mapped_column(ForeignKey(Hazard.id, ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    text: Mapped[str]
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    hazard: Mapped[Hazard] = relationship()
