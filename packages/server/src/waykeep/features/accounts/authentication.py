"""Bearer-token authentication of requests and sockets."""

from typing import cast

from apiflask import HTTPTokenAuth
from flask_socketio import join_room

from waykeep.features.accounts.events import get_session_room
from waykeep.features.accounts.models import User
from waykeep.features.accounts.service import find_auth_session
from waykeep.features.accounts.verified_sessions import VerifiedSession

token_auth = HTTPTokenAuth()
token_auth.verify_token(find_auth_session)


def get_current_session() -> VerifiedSession:
    return cast(VerifiedSession, token_auth.current_user)


def get_current_user() -> User:
    return get_current_session().user


def get_current_user_key() -> str:
    """The `key_func` of a rate limit per user. Declare the limit below `auth_required`."""
    return str(get_current_session().user_id)


def authenticate_socket(credentials: object = None) -> bool:
    token = credentials.get("token") if isinstance(credentials, dict) else None
    auth_session = find_auth_session(token) if isinstance(token, str) else None
    if auth_session is None:
        return False
    join_room(get_session_room(auth_session.id))
    return True
