"""National defaults of a region, by ISO 3166-1 alpha-2 code."""

from importlib.resources import files

import phonenumbers

from waykeep.features.regions.models import DrivingSide

LEFT_HAND_TRAFFIC_COUNTRY_CODES = """
    AC AG AI AU BB BD BM BN BS BT BW CC CK CX CY DM FJ FK GB GD GG GY HK ID IE IM IN JE JM JP KE
    KI KN KY LC LK LS MO MS MT MU MV MW MY MZ NA NF NP NR NU NZ PG PK SB SC SG SH SR SZ TA TC TH
    TK TL TO TT TV TZ UG VC VG VI WS ZA ZM ZW
""".split()  # noqa: SIM905

# Countries that publicise another number than the first international one that they accept.
# Where there is no unified number, this is the police.
NATIONAL_EMERGENCY_NUMBERS = {
    **dict.fromkeys(("AE", "BH", "GB", "GG", "HK", "IM", "JE", "KE", "MO", "MY", "QA"), "999"),
    "AU": "000",
    "BB": "211",
    "BR": "190",
    "CL": "133",
    "CO": "123",
    "IL": "100",
    "JM": "119",
    "LK": "119",
    "NZ": "111",
    "PE": "105",
    "PH": "911",
    "TH": "191",
    "TT": "999",
    "TW": "110",
}
# The calling codes of the Americas start with 1 or 5.
AMERICAN_CALLING_CODE_PREFIXES = ("1", "5")


def is_country_code(country_code: str) -> bool:
    return country_code in phonenumbers.SUPPORTED_REGIONS


def get_driving_side(country_code: str) -> DrivingSide:
    is_left_hand = country_code in LEFT_HAND_TRAFFIC_COUNTRY_CODES
    return DrivingSide.LEFT if is_left_hand else DrivingSide.RIGHT


def find_emergency_number(country_code: str) -> str | None:
    if country_code in NATIONAL_EMERGENCY_NUMBERS:
        return NATIONAL_EMERGENCY_NUMBERS[country_code]
    calling_code = str(phonenumbers.country_code_for_region(country_code))
    is_american = calling_code.startswith(AMERICAN_CALLING_CODE_PREFIXES)
    for number in ("911", "112", "999") if is_american else ("112", "999", "911"):
        if phonenumbers.is_emergency_number(number, country_code):
            return number
    metadata = phonenumbers.PhoneMetadata.short_metadata_for_region(country_code)
    return metadata.emergency.example_number if metadata and metadata.emergency else None


def get_country_name(country_code: str) -> str:
    """Return the English name in the time zone database, or else the code."""
    table = files("tzdata.zoneinfo").joinpath("iso3166.tab").read_text(encoding="utf-8")
    names_by_code = dict(line.split("\t") for line in table.splitlines() if line[0] != "#")
    return names_by_code.get(country_code, country_code)
