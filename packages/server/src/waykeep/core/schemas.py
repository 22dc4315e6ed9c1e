"""The base class and shared field types of request and response schemas."""

from datetime import UTC, datetime
from typing import Annotated, Self

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    ValidationError,
    model_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import InitErrorDetails, PydanticCustomError

NUL_ERROR = PydanticCustomError("nul_character", "text must not contain the NUL character")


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

    @model_validator(mode="after")
    def reject_nul_character(self) -> Self:
        """One call per model: a field validator's call per field slows large responses."""
        for name, value in vars(self).items():
            if isinstance(value, str) and "\0" in value:
                error = InitErrorDetails(type=NUL_ERROR, loc=(to_camel(name),), input=value)
                raise ValidationError.from_exception_data(type(self).__name__, [error])
        return self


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
