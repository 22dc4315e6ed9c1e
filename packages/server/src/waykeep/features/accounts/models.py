from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waykeep.core.database import CreationTime, Model, UuidPrimaryKey


class User(Model):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    # Empty until the first run asks for it.
    display_name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    is_moderator: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class AuthSession(Model):
    """One sign-in on one phone. It lasts until its row is deleted."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    created_at: Mapped[CreationTime]


class SignInCode(Model):
    """The latest code sent to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]
