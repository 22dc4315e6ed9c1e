import re
from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, BeforeValidator, Field

from waykeep.core.schemas import ApiSchema, EmailAddress, PersonName, PhoneNumberText

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("timeZone is not an IANA time zone name")
    return name


def remove_separators(code: object) -> object:
    return re.sub(r"[\s-]", "", code) if isinstance(code, str) else code


class SignInCodeRequest(ApiSchema):
    email: EmailAddress


class SignInRequest(ApiSchema):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_separators)]


class UserUpdateRequest(ApiSchema):
    """An omitted field is unchanged. A null or empty phone removes the number."""

    display_name: PersonName | None = None
    phone: PhoneNumberText | None = None
    time_zone: Annotated[str, AfterValidator(validate_time_zone)] | None = None


class UserResponse(ApiSchema):
    id: UUID
    email: str
    display_name: str
    phone: str | None
    time_zone: str
    is_moderator: bool
    created_at: datetime


class SignInResponse(ApiSchema):
    token: str
    user: UserResponse
