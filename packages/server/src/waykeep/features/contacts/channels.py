"""Which channels can reach a contact."""

from enum import StrEnum

import phonenumbers

from waykeep.core.config import get_settings
from waykeep.dependencies import get_dependencies
from waykeep.features.contacts.models import Contact
from waykeep.features.regions.service import find_region


class Channel(StrEnum):
    PUSH = "push"
    SMS = "sms"
    EMAIL = "email"


class ChannelStatus(StrEnum):
    AVAILABLE = "available"
    OFF = "off"
    NO_ADDRESS = "noAddress"
    NOT_CONFIGURED = "notConfigured"
    COUNTRY_NOT_ALLOWED = "countryNotAllowed"
    OPTED_OUT = "optedOut"


def get_channel_status(contact: Contact, channel: Channel) -> ChannelStatus:
    """The result does not depend on whether the contact has an account."""
    address, is_switched_on = {
        Channel.PUSH: (contact.email, contact.via_push),
        Channel.SMS: (contact.phone, contact.via_sms),
        Channel.EMAIL: (contact.email, contact.via_email),
    }[channel]
    if address is None:
        return ChannelStatus.NO_ADDRESS
    if not is_switched_on:
        return ChannelStatus.OFF
    if contact.is_opted_out:
        return ChannelStatus.OPTED_OUT
    if not is_channel_configured(channel):
        return ChannelStatus.NOT_CONFIGURED
    if channel is Channel.SMS and not is_sms_country_allowed(address):
        return ChannelStatus.COUNTRY_NOT_ALLOWED
    return ChannelStatus.AVAILABLE


def is_channel_configured(channel: Channel) -> bool:
    dependencies = get_dependencies()
    gateways = {
        Channel.PUSH: dependencies.push_gateway,
        Channel.SMS: dependencies.sms_gateway,
        Channel.EMAIL: dependencies.email_gateway,
    }
    return gateways[channel] is not None


def is_sms_country_allowed(phone_number: str) -> bool:
    calling_code = phonenumbers.parse(phone_number).country_code
    if allowed_codes := get_settings().sms_country_codes:
        return calling_code in allowed_codes
    region = find_region()
    return region is not None and calling_code == phonenumbers.country_code_for_region(
        region.country_code
    )
