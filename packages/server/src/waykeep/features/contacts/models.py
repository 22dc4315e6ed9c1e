from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, exists, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from waykeep.core.database import CreationTime, Model, UuidPrimaryKey
from waykeep.features.accounts.models import User


class OptOut(Model):
    """Keyed by address, so that deleting a contact and adding it again does not undo it."""

    __tablename__ = "opt_outs"

    sender_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    address: Mapped[str] = mapped_column(primary_key=True)


class Contact(Model):
    __tablename__ = "contacts"
    __table_args__ = (CheckConstraint("phone IS NOT NULL OR email IS NOT NULL", name="address"),)

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    name: Mapped[str]
    phone: Mapped[str | None] = mapped_column()
    email: Mapped[str | None] = mapped_column(index=True)
    on_panic: Mapped[bool] = mapped_column(default=True)
    on_trip: Mapped[bool] = mapped_column(default=True)
    on_share: Mapped[bool] = mapped_column(default=True)
    via_push: Mapped[bool] = mapped_column(default=True)
    via_sms: Mapped[bool] = mapped_column(default=True)
    via_email: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]

    # Derived, so that an account created later is linked too. The owner never sees it.
    app_user_id: Mapped[UUID | None] = column_property(
        select(User.id).where(User.email == email).correlate_except(User).scalar_subquery()
    )
    is_opted_out: Mapped[bool] = column_property(
        exists()
        .where(OptOut.sender_id == owner_id, OptOut.address.in_([phone, email]))
        .correlate_except(OptOut)
    )
