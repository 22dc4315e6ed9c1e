"""A user's trusted contacts."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnExpressionArgument, delete, select
from sqlalchemy.dialects.postgresql import insert

from waykeep.core.database import db
from waykeep.core.errors import ConflictError, InvalidInputError, NotFoundError
from waykeep.features.accounts.events import publish_resource_change
from waykeep.features.accounts.models import User
from waykeep.features.contacts.channels import Channel, ChannelStatus, get_channel_status
from waykeep.features.contacts.models import Contact, OptOut
from waykeep.features.contacts.schemas import (
    MAX_CONTACT_COUNT,
    ContactChannelsResponse,
    ContactCreateRequest,
    ContactFields,
    ContactResponse,
    ContactUpdateRequest,
)
from waykeep.features.regions.phone_numbers import normalize_phone_number
from waykeep.features.tracking.replays import find_replayed_row, lock_user


def list_contacts(owner_id: UUID, *conditions: ColumnExpressionArgument[bool]) -> list[Contact]:
    statement = select(Contact).where(Contact.owner_id == owner_id, *conditions)
    return list(db.session.scalars(statement.order_by(Contact.created_at, Contact.name)))


def get_contacts_by_ids(owner_id: UUID, contact_ids: Collection[UUID], field: str) -> list[Contact]:
    """`field` is the request field that holds `contact_ids`."""
    contacts = list_contacts(owner_id, Contact.id.in_(contact_ids))
    if unknown_ids := set(contact_ids) - {contact.id for contact in contacts}:
        raise InvalidInputError(
            "unknown_contact", f"no contact has id={min(unknown_ids)}", field=field
        )
    return contacts


def get_contact(owner: User, contact_id: UUID) -> Contact:
    contact = db.session.get(Contact, contact_id)
    if contact is None or contact.owner_id != owner.id:
        raise NotFoundError(f"no contact has id={contact_id}")
    return contact


def create_contact(owner: User, request: ContactCreateRequest) -> Contact:
    lock_user(owner)
    if contact := find_replayed_row(Contact, request.id, Contact.owner_id == owner.id):
        return contact
    if len(list_contacts(owner.id)) >= MAX_CONTACT_COUNT:
        raise ConflictError(
            "contact_limit_reached", f"an account has at most {MAX_CONTACT_COUNT} contacts"
        )
    contact = Contact(
        owner_id=owner.id,
        phone=normalize_phone_number(request.phone),
        **request.model_dump(exclude={"phone"}, exclude_none=True),
    )
    save_contact(contact)
    return contact


def update_contact(owner: User, contact_id: UUID, changes: ContactUpdateRequest) -> Contact:
    lock_user(owner)
    contact = get_contact(owner, contact_id)
    if "phone" in changes.model_fields_set:
        contact.phone = normalize_phone_number(changes.phone)
    if "email" in changes.model_fields_set:
        contact.email = changes.email
    for name, value in changes.model_dump(exclude={"phone", "email"}, exclude_none=True).items():
        setattr(contact, name, value)
    save_contact(contact)
    return contact


def save_contact(contact: Contact) -> None:
    if contact.phone is None and contact.email is None:
        raise InvalidInputError(
            "contact_address_required", "a contact needs a phone or an email", field="phone"
        )
    db.session.add(contact)
    publish_resource_change([contact.owner_id], "contacts")
    db.session.commit()


def delete_contact(owner: User, contact_id: UUID) -> None:
    """Foreign keys cascade to the contact's links and queued messages."""
    lock_user(owner)
    contact = get_contact(owner, contact_id)
    publish_contact_change(contact)
    db.session.delete(contact)
    db.session.commit()


def set_opt_out(contact: Contact, is_opted_out: bool) -> None:
    """Stop or resume every message from the contact's owner to the contact's addresses."""
    addresses = [address for address in (contact.phone, contact.email) if address]
    if is_opted_out:
        rows = [{"sender_id": contact.owner_id, "address": address} for address in addresses]
        db.session.execute(insert(OptOut).values(rows).on_conflict_do_nothing())
    else:
        db.session.execute(
            delete(OptOut).where(
                OptOut.sender_id == contact.owner_id, OptOut.address.in_(addresses)
            )
        )
    publish_contact_change(contact)
    db.session.commit()
    db.session.expire(contact)


def publish_contact_change(contact: Contact) -> None:
    publish_resource_change([contact.owner_id], "contacts", "activity")
    if contact.app_user_id:
        publish_resource_change([contact.app_user_id], "watches")


def build_contact_response(contact: Contact) -> ContactResponse:
    channels = ContactChannelsResponse(
        push=get_channel_status(contact, Channel.PUSH),
        sms=get_channel_status(contact, Channel.SMS),
        email=get_channel_status(contact, Channel.EMAIL),
    )
    return ContactResponse(
        **dict(ContactFields.model_validate(contact)),
        channels=channels,
        # Push needs an account, so counting it would reveal whether the contact has one.
        is_ready=ChannelStatus.AVAILABLE in (channels.sms, channels.email),
    )
