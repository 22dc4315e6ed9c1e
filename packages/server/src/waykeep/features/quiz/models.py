from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from waykeep.core.database import CreationTime, Model, UuidPrimaryKey
from waykeep.features.accounts.models import User


class QuizRound(Model):
    """A round becomes a quiz result when its last answer sets `score` and `played_at`."""

    __tablename__ = "quiz_rounds"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    question_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The index of the selected option, by question id.
    answers: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
    score: Mapped[int | None]
    played_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
