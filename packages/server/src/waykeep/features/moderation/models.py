import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waykeep.core.database import CreationTime, Model, UuidPrimaryKey
from waykeep.features.accounts.models import User
from waykeep.features.drivers.models import DriverProfile, DriverReview
from waykeep.features.hazards.models import Hazard, HazardNote
from waykeep.features.tours.models import TourOffer


class ReportTargetType(enum.StrEnum):
    HAZARD = "hazard"
    NOTE = "note"
    DRIVER = "driver"
    REVIEW = "review"
    TOUR = "tour"


class ModerationDecision(enum.StrEnum):
    RESTORE = "restore"
    REMOVE = "remove"


def build_target_column(target_id: Mapped[UUID]) -> Mapped[UUID | None]:
    return mapped_column(ForeignKey(target_id, ondelete="CASCADE"), index=True)


class ModerationCase(Model):
    """The reports on one item up to a moderator's decision. A later report opens a new case."""

    __tablename__ = "moderation_cases"
    __table_args__ = (
        CheckConstraint(
            "num_nonnulls(hazard_id, note_id, driver_id, review_id, tour_id) = 1", name="one_target"
        ),
        Index(None, "hidden", "created_at", "id", postgresql_where=text("decision IS NULL")),
        Index(None, "decided_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    target_type: Mapped[ReportTargetType]
    # One foreign key per target type, so that deleting an item deletes its cases and reports.
    hazard_id: Mapped[UUID | None] = build_target_column(Hazard.id)
    note_id: Mapped[UUID | None] = build_target_column(HazardNote.id)
    driver_id: Mapped[UUID | None] = build_target_column(DriverProfile.id)
    review_id: Mapped[UUID | None] = build_target_column(DriverReview.id)
    tour_id: Mapped[UUID | None] = build_target_column(TourOffer.id)
    # Whether this case keeps its item hidden.
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    decision: Mapped[ModerationDecision | None]
    decided_at: Mapped[datetime | None]
    moderator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )

    hazard: Mapped[Hazard | None] = relationship()
    note: Mapped[HazardNote | None] = relationship()
    driver: Mapped[DriverProfile | None] = relationship()
    review: Mapped[DriverReview | None] = relationship()
    tour: Mapped[TourOffer | None] = relationship()
    moderator: Mapped[User | None] = relationship()
    reports: Mapped[list["Report"]] = relationship(
        back_populates="case", order_by="Report.created_at.desc()"
    )

    @property
    def target_id(self) -> UUID:
        target_id: UUID = getattr(self, f"{self.target_type}_id")
        return target_id


class Report(Model):
    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("case_id", "reporter_id"),)

    id: Mapped[UuidPrimaryKey]
    case_id: Mapped[UUID] = mapped_column(ForeignKey(ModerationCase.id, ondelete="CASCADE"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    reason: Mapped[str]
    created_at: Mapped[CreationTime]

    case: Mapped[ModerationCase] = relationship(back_populates="reports")

    @property
    def target_type(self) -> ReportTargetType:
        return self.case.target_type

    @property
    def target_id(self) -> UUID:
        return self.case.target_id
