"""The test logins, which the preview's simulator panel offers."""

import json
from pathlib import Path

from sqlalchemy import exists, select

from waykeep.core.database import db
from waykeep.features.accounts.models import User

TEST_LOGINS = json.loads((Path(__file__).parents[1] / "test_logins.json").read_text())


def has_test_logins() -> bool:
    email = TEST_LOGINS["traveller"]["email"]
    return bool(db.session.scalar(select(exists().where(User.email == email))))


def seed_test_logins() -> dict[str, User]:
    """Return the created users by role: traveller, contact, operator and moderator."""
    users_by_role = {
        role: User(
            email=login["email"],
            display_name=login["displayName"],
            phone=login["phone"],
            time_zone="Europe/Monaco",
            is_moderator=role == "moderator",
        )
        for role, login in TEST_LOGINS.items()
    }
    db.session.add_all(users_by_role.values())
    db.session.commit()
    return users_by_role
