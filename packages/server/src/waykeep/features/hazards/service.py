"""One hazard: its detail, votes, notes, expiry and visibility."""

from uuid import UUID

from sqlalchemy import Select, func, select, update
from sqlalchemy.dialects.postgresql import insert

from waykeep.core.clock import get_current_time
from waykeep.core.database import db
from waykeep.core.errors import ConflictError, NotFoundError
from waykeep.core.pagination import PageQuery, fetch_page
from waykeep.features.accounts.models import User
from waykeep.features.hazards.models import (
    Hazard,
    HazardNote,
    HazardReport,
    HazardStatus,
    HazardVote,
    VoteKind,
    get_expiry_cutoff,
)
from waykeep.features.hazards.schemas import (
    HazardDetailResponse,
    HazardNotePage,
    HazardNoteRequest,
    HazardResponse,
)
from waykeep.features.places.service import describe_location

LATEST_NOTE_COUNT = 5
MIN_GONE_VOTES_TO_EXPIRE = 3


def resolve_hazard_id(hazard_or_report_id: UUID) -> UUID:
    """Accept the id of a merged report: a write queued offline behind it knows no other id."""
    report = db.session.get(HazardReport, hazard_or_report_id)
    return report.hazard_id if report else hazard_or_report_id


def get_hazard(user: User, hazard_id: UUID) -> Hazard:
    """Return the hazard, which only a moderator sees while it is hidden."""
    hazard = db.session.get(Hazard, resolve_hazard_id(hazard_id))
    if hazard is None or (hazard.hidden and not user.is_moderator):
        raise NotFoundError(f"no visible hazard has id={hazard_id}", code="hazard_not_found")
    return hazard


def describe_hazard(user: User, hazard: Hazard) -> HazardDetailResponse:
    vote = db.session.get(HazardVote, (hazard.id, user.id))
    notes = select_visible_notes(user, hazard).subquery()
    return HazardDetailResponse(
        **dict(HazardResponse.model_validate(hazard)),
        street=find_street_name(hazard),
        notes=list_notes(user, hazard, PageQuery(limit=LATEST_NOTE_COUNT)).items,
        note_count=db.session.scalars(select(func.count()).select_from(notes)).one(),
        my_vote=vote.kind if vote else None,
    )


def find_street_name(hazard: Hazard) -> str | None:
    location = describe_location(hazard.lat, hazard.lng)
    return location.street if location else None


def submit_vote(user: User, hazard: Hazard, kind: VoteKind) -> None:
    db.session.refresh(hazard, with_for_update={"key_share": True})
    if hazard.status is HazardStatus.ACTIVE:
        record_vote(user, hazard, kind)
    elif kind is VoteKind.CONFIRM:
        # A "gone" vote agrees with the hazard's state, and may be a replay of the deciding vote.
        raise ConflictError(
            "hazard_not_active", f"hazard_id={hazard.id} has status={hazard.status}"
        )
    db.session.commit()


def record_vote(user: User, hazard: Hazard, kind: VoteKind) -> None:
    """Set the user's one vote and apply the expiry rule. The caller locks the hazard's row."""
    previous_vote = db.session.get(HazardVote, (hazard.id, user.id))
    if previous_vote:
        change_vote_count(hazard, previous_vote.kind, -1)
    change_vote_count(hazard, kind, +1)
    db.session.merge(HazardVote(hazard_id=hazard.id, user_id=user.id, kind=kind))
    if kind is VoteKind.CONFIRM:
        hazard.last_confirmed_at = get_current_time()
    if hazard.gone_votes >= MIN_GONE_VOTES_TO_EXPIRE and hazard.gone_votes > hazard.confirmations:
        hazard.expired = True


def change_vote_count(hazard: Hazard, kind: VoteKind, difference: int) -> None:
    if kind is VoteKind.CONFIRM:
        hazard.confirmations += difference
    else:
        hazard.gone_votes += difference


def expire_unconfirmed_hazards() -> None:
    """Flag the hazards that expired by age, which removes them from the spatial indexes."""
    db.session.execute(
        update(Hazard)
        .where(~Hazard.expired, Hazard.last_confirmed_at <= get_expiry_cutoff())
        .values(expired=True)
    )
    db.session.commit()


def add_note(user: User, hazard: Hazard, request: HazardNoteRequest) -> HazardNote:
    db.session.execute(
        insert(HazardNote)
        .values(id=request.id, hazard_id=hazard.id, author_id=user.id, text=request.text)
        .on_conflict_do_nothing()
    )
    note = db.session.get_one(HazardNote, request.id)
    if (note.author_id, note.hazard_id) != (user.id, hazard.id):
        raise ConflictError("id_conflict", f"id={request.id} belongs to another note", field="id")
    db.session.commit()
    return note


def select_visible_notes(user: User, hazard: Hazard) -> Select[HazardNote]:
    statement = select(HazardNote).where(HazardNote.hazard_id == hazard.id)
    return statement if user.is_moderator else statement.where(~HazardNote.hidden)


def list_notes(user: User, hazard: Hazard, query: PageQuery) -> HazardNotePage:
    notes, next_cursor = fetch_page(
        select_visible_notes(user, hazard), [HazardNote.created_at, HazardNote.id], query
    )
    return HazardNotePage(items=notes, next_cursor=next_cursor)


def set_hazard_hidden(hazard_id: UUID, hidden: bool) -> None:
    db.session.execute(update(Hazard).where(Hazard.id == hazard_id).values(hidden=hidden))


def set_note_hidden(note_id: UUID, hidden: bool) -> None:
    db.session.execute(update(HazardNote).where(HazardNote.id == note_id).values(hidden=hidden))
