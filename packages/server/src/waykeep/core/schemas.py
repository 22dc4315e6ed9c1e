"""The base class and shared field types of request and response schemas."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    field_validator,
)
from pydantic.alias_generators import to_camel


class ApiSchema(BaseModel):
    """Has snake_case attributes and camelCase JSON.

    Response fields take no default, so that the generated types mark them as present.
    """

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        if isinstance(value, str) and "\0" in value:
            raise ValueError("text must not contain the NUL character")
        return value


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def normalize_email_address(address: str) -> str:
    # Delivering to such an address needs the SMTPUTF8 extension on every relay.
    if not address.rpartition("@")[0].isascii():
        raise ValueError("the part before the @ must be ASCII")
    return address.lower()


EmailAddress = Annotated[EmailStr, Field(max_length=254), AfterValidator(normalize_email_address)]
# Single-line, because names appear in mail headers and SMS.
PersonName = Annotated[str, Field(min_length=1, max_length=80), AfterValidator(collapse_whitespace)]
# As typed; services normalise it with the region's country code.
PhoneNumberText = Annotated[str, Field(max_length=40)]
# Bounded, so that adding a duration or converting the time zone cannot overflow.
Timestamp = Annotated[
    AwareDatetime, Field(gt=datetime(1969, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]
