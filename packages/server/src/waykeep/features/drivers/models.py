import enum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, Double, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from waykeep.core.database import CreationTime, Model, UuidPrimaryKey
from waykeep.features.accounts.models import User

IS_VISIBLE = text("NOT hidden")


class VehicleType(enum.StrEnum):
    CAR = "car"
    VAN = "van"
    BUS = "bus"


class DriverProfile(Model):
    """The rating and upvote totals change only while this row is locked."""

    __tablename__ = "driver_profiles"
    __table_args__ = (
        Index(None, "score", "id", postgresql_where=IS_VISIBLE),
        Index(None, "area_key", "score", "id", postgresql_where=IS_VISIBLE),
        # Few distinct keys keep it small, so counts and the area list read it instead of the table.
        Index(None, "area_key", "area", "vehicle_type", postgresql_where=IS_VISIBLE),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), unique=True)
    display_name: Mapped[str]
    vehicle_type: Mapped[VehicleType]
    seats: Mapped[int]
    area: Mapped[str]
    plate: Mapped[str | None]
    make: Mapped[str | None]
    colour: Mapped[str | None]
    photo_id: Mapped[UUID | None] = mapped_column(unique=True)
    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    upvotes: Mapped[int] = mapped_column(default=0)
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    score: Mapped[float] = mapped_column(
        Double,
        Computed("(rating_sum + 3.0 * 5) / (rating_count + 5) + 0.01 * upvotes", persisted=True),
    )
    # fold_text, defined in the migration, removes differences of case, accents and separators.
    area_key: Mapped[str] = mapped_column(Computed("fold_text(area)", persisted=True))
    search_text: Mapped[str] = mapped_column(
        Computed("fold_text(display_name || ' ' || area)", persisted=True)
    )

    # Whether the requesting user upvoted this driver.
    upvoted: Mapped[bool] = query_expression()
    user: Mapped[User] = relationship()

    @property
    def photo_url(self) -> str | None:
        """Relative to the server's origin."""
        return f"/api/driver-photos/{self.photo_id}" if self.photo_id else None

    @property
    def rating_average(self) -> float | None:
        return self.rating_sum / self.rating_count if self.rating_count else None


class DriverReview(Model):
    __tablename__ = "driver_reviews"
    __table_args__ = (
        UniqueConstraint("author_id", "driver_id"),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
        Index(None, "driver_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey(DriverProfile.id, ondelete="CASCADE"))
    # Null once the author's account is deleted.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    stars: Mapped[int]
    comment: Mapped[str | None]
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    # Whether the author also upvoted the driver.
    upvoted: Mapped[bool] = query_expression()
    driver: Mapped[DriverProfile] = relationship()
    author: Mapped[User | None] = relationship()

    @property
    def author_name(self) -> str | None:
        return (self.author.display_name or None) if self.author else None


class DriverUpvote(Model):
    __tablename__ = "driver_upvotes"
    __table_args__ = (UniqueConstraint("user_id", "driver_id"),)

    id: Mapped[UuidPrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(
        ForeignKey(DriverProfile.id, ondelete="CASCADE"), index=True
    )
    # Null once the user's account is deleted; like their review, the upvote still counts.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
