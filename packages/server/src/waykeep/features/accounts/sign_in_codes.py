"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from flask import render_template
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from waykeep.core.clock import get_current_time
from waykeep.core.config import get_settings
from waykeep.core.database import db
from waykeep.core.errors import InvalidInputError, UnavailableError
from waykeep.dependencies import get_dependencies
from waykeep.features.accounts.models import SignInCode
from waykeep.gateways.email import EmailMessage
from waykeep.gateways.errors import GatewayOutageError, MessageRejectedError

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def send_sign_in_code(email: str) -> None:
    """E-mail a new code, which replaces the address's previous one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_code(email, code),
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    db.session.commit()

    context = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    message = EmailMessage(
        to=email,
        subject=f"{code} is your Waykeep code",
        text=render_template("email/sign_in_code.txt", **context),
        html=render_template("email/sign_in_code.html", **context),
    )
    try:
        with get_dependencies().email_gateway.open_connection() as connection:
            connection.send_email(message)
    except MessageRejectedError as error:
        raise InvalidInputError("email_rejected", str(error), field="email") from error
    except GatewayOutageError as error:
        raise UnavailableError("email_unavailable", str(error)) from error


def consume_sign_in_code(email: str, code: str) -> None:
    """Delete the matching code in the current transaction, or count a failed attempt."""
    stored_code = db.session.get(SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise InvalidInputError(
            "code_expired", "code is expired, used or out of attempts", field="code"
        )
    if not hmac.compare_digest(stored_code.code_hash, hash_code(email, code)):
        stored_code.attempt_count += 1
        db.session.commit()
        raise InvalidInputError("code_incorrect", "code does not match", field="code")
    db.session.delete(stored_code)


def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))
    db.session.commit()


def hash_code(email: str, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed by enumeration.
    key = get_settings().secret_key.get_secret_value()
    return hmac.digest(key.encode(), f"{email}:{code}".encode(), "sha256").hex()
