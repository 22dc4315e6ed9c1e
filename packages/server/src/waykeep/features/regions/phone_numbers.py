"""Phone numbers as people type them in the region."""

import phonenumbers

from waykeep.core.errors import InvalidInputError
from waykeep.features.regions.service import find_region


def normalize_phone_number(text: str | None) -> str | None:
    """Return `text` as E.164, or None if it is blank."""
    if not text:
        return None
    region = find_region()
    country_code = region.country_code if region else None
    try:
        number = phonenumbers.parse(text, country_code)
    except phonenumbers.NumberParseException:
        number = None
    # Possible rather than valid: carriers issue ranges before the library's metadata has them.
    if (
        number is None
        or phonenumbers.is_possible_number_with_reason(number)
        != phonenumbers.ValidationResult.IS_POSSIBLE
    ):
        raise InvalidInputError(
            "invalid_phone_number",
            f"phone is not a complete number for country_code={country_code}",
            field="phone",
        )
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
