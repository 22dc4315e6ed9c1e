from waykeep.features.accounts.models import User


def seed_community(users_by_role: dict[str, User]) -> None:
    pass
