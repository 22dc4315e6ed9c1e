"""Account deletion. Foreign keys cascade to the user's rows or anonymise them."""

from sqlalchemy import delete

from waykeep.core.database import db
from waykeep.features.accounts.models import AuthSession, SignInCode, User
from waykeep.features.accounts.service import revoke_sessions
from waykeep.features.contacts.service import list_contacts, publish_contact_change
from waykeep.features.drivers.models import DriverProfile
from waykeep.features.drivers.service import discard_photo, lock_driver
from waykeep.features.tours.service import end_tours_and_bookings


def delete_account(user: User) -> None:
    revoke_sessions(AuthSession.user_id == user.id)
    if driver := lock_driver(DriverProfile.user_id == user.id):
        discard_photo(driver)
    end_tours_and_bookings(user)
    # A contact's open app would otherwise keep showing the user's last location.
    for contact in list_contacts(user.id):
        publish_contact_change(contact)
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    db.session.execute(delete(User).where(User.id == user.id))
    db.session.commit()
