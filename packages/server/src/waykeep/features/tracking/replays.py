"""Recognition of replayed writes by their client-generated ids."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert

from waykeep.core.database import Model, db
from waykeep.core.errors import ConflictError, NotFoundError
from waykeep.features.accounts.models import User
from waykeep.features.tracking.models import RequestReceipt, SafetyEvent


def lock_user(user: User) -> None:
    """Serialise the user's safety writes until the commit, so that a replay sees the original."""
    statement = select(User.id).where(User.id == user.id).with_for_update(key_share=True)
    if db.session.scalar(statement) is None:
        raise NotFoundError(f"no account has id={user.id}")


def find_replayed_row[Row: Model](
    model: type[Row], row_id: UUID | None, is_owned: ColumnElement[bool]
) -> Row | None:
    """Return the row that an earlier request created with `row_id`. Call `lock_user` first."""
    if row_id is None:
        return None
    result = db.session.execute(select(model, is_owned).filter_by(id=row_id)).one_or_none()
    if result is None:
        return None
    row, is_row_owned = result
    if not is_row_owned:
        raise ConflictError("id_conflict", f"id={row_id} belongs to another resource")
    return row


def record_request(request_id: UUID | None, event: SafetyEvent) -> bool:
    """Return False if a request with `request_id` was applied before."""
    if request_id is None:
        return True
    statement = insert(RequestReceipt).values(id=request_id, event_id=event.id)
    return bool(db.session.scalar(statement.on_conflict_do_nothing().returning(RequestReceipt.id)))
