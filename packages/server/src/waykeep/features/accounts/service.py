"""Users and their sign-ins."""

from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert

from waykeep.core.config import get_settings
from waykeep.core.database import db
from waykeep.core.errors import NotFoundError
from waykeep.features.accounts.events import disconnect_sockets
from waykeep.features.accounts.models import AuthSession, User
from waykeep.features.accounts.schemas import SignInResponse, UserResponse, UserUpdateRequest
from waykeep.features.accounts.sign_in_codes import consume_sign_in_code
from waykeep.features.accounts.verified_sessions import VerifiedSession, verify_session
from waykeep.features.regions.phone_numbers import normalize_phone_number

TOKEN_ALGORITHM = "HS256"


def sign_in(email: str, code: str) -> SignInResponse:
    """Exchange a code for a token. The first sign-in creates the account."""
    consume_sign_in_code(email, code)
    db.session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    user = get_user_by_email(email)
    return SignInResponse(token=create_session_token(user), user=UserResponse.model_validate(user))


def create_session_token(user: User) -> str:
    auth_session = AuthSession(user_id=user.id)
    db.session.add(auth_session)
    db.session.commit()
    key = build_token_key(get_settings().secret_key)
    return jwt.encode({"sid": str(auth_session.id)}, key, TOKEN_ALGORITHM)


def build_token_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def read_session_id(token: str) -> UUID | None:
    """Verify the token's signature. The sign-in may have been revoked since."""
    try:
        return decode_token(token, get_settings().secret_key)
    except jwt.InvalidTokenError:
        return None


# A token never expires, so its signature is verified once. An invalid one is not cached.
@lru_cache(maxsize=20_000)
def decode_token(token: str, secret_key: SecretStr) -> UUID:
    return UUID(jwt.decode(token, build_token_key(secret_key), [TOKEN_ALGORITHM])["sid"])


def find_auth_session(token: str) -> VerifiedSession | None:
    session_id = read_session_id(token)
    return verify_session(session_id) if session_id else None


def sign_out(auth_session: VerifiedSession) -> None:
    revoke_sessions(AuthSession.id == auth_session.id)
    db.session.commit()


def sign_out_other_sessions(auth_session: VerifiedSession) -> None:
    revoke_sessions(AuthSession.user_id == auth_session.user_id, AuthSession.id != auth_session.id)
    db.session.commit()


def revoke_sessions(*conditions: ColumnElement[bool]) -> None:
    """Delete the matching sign-ins, and disconnect their sockets after the commit."""
    statement = delete(AuthSession).where(*conditions).returning(AuthSession.id)
    for session_id in db.session.scalars(statement).all():
        disconnect_sockets(session_id)


def get_user_by_email(email: str) -> User:
    user = db.session.scalar(select(User).where(User.email == email))
    if user is None:
        raise NotFoundError(f"no account has email={email}")
    return user


def update_user(user: User, changes: UserUpdateRequest) -> User:
    if "phone" in changes.model_fields_set:
        user.phone = normalize_phone_number(changes.phone)
    user.display_name = changes.display_name or user.display_name
    user.time_zone = changes.time_zone or user.time_zone
    db.session.commit()
    return user


def grant_moderator_role(email: str) -> None:
    get_user_by_email(email).is_moderator = True
    db.session.commit()
