from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from waykeep.core.pagination import Page
from waykeep.core.schemas import ApiSchema, EmailAddress, PersonName, PhoneNumberText
from waykeep.features.contacts.channels import ChannelStatus

MAX_CONTACT_COUNT = 10


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


OptionalEmailAddress = Annotated[EmailAddress | None, BeforeValidator(convert_blank_to_none)]
ContactIds = Annotated[list[UUID], Field(max_length=MAX_CONTACT_COUNT)]


class ContactCreateRequest(ApiSchema):
    id: UUID | None = None
    name: PersonName
    phone: PhoneNumberText | None = None
    email: OptionalEmailAddress = None
    on_panic: bool = True
    on_trip: bool = True
    on_share: bool = True
    via_push: bool = True
    via_sms: bool = True
    via_email: bool = True


class ContactUpdateRequest(ApiSchema):
    """An omitted field is unchanged. A null or empty phone or email removes that address."""

    name: PersonName | None = None
    phone: PhoneNumberText | None = None
    email: OptionalEmailAddress = None
    on_panic: bool | None = None
    on_trip: bool | None = None
    on_share: bool | None = None
    via_push: bool | None = None
    via_sms: bool | None = None
    via_email: bool | None = None


class ContactChannelsResponse(ApiSchema):
    push: ChannelStatus
    sms: ChannelStatus
    email: ChannelStatus


class ContactFields(ApiSchema):
    id: UUID
    owner_id: UUID
    name: str
    phone: str | None
    email: str | None
    on_panic: bool
    on_trip: bool
    on_share: bool
    via_push: bool
    via_sms: bool
    via_email: bool
    created_at: datetime


class ContactResponse(ContactFields):
    channels: ContactChannelsResponse
    is_ready: bool


class ContactPage(Page[ContactResponse]):
    pass
