"""The daily cap on the SMS messages that one account causes."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from waykeep.core.clock import get_current_time
from waykeep.core.config import get_settings
from waykeep.core.database import db
from waykeep.features.deliveries.models import MessageKind, SmsUsage


def is_sms_limit_reached(user_id: UUID, kind: MessageKind) -> bool:
    limit = get_settings().sms_daily_limit
    if kind is MessageKind.SHARE_INVITATION:
        # The other half is reserved for alerts.
        limit //= 2
    message_count = db.session.scalar(
        select(SmsUsage.message_count).where(
            SmsUsage.user_id == user_id, SmsUsage.utc_date == get_current_time().date()
        )
    )
    return (message_count or 0) >= limit


def count_sms(user_id: UUID) -> None:
    db.session.execute(
        insert(SmsUsage)
        .values(user_id=user_id, utc_date=get_current_time().date(), message_count=1)
        .on_conflict_do_update(
            index_elements=[SmsUsage.user_id, SmsUsage.utc_date],
            set_={"message_count": SmsUsage.message_count + 1},
        )
    )


def delete_past_usage() -> None:
    db.session.execute(delete(SmsUsage).where(SmsUsage.utc_date < get_current_time().date()))
    db.session.commit()
