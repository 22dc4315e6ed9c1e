"""The form in which names are indexed and queries are matched."""

import re

from anyascii import anyascii

NON_ALPHANUMERIC_PATTERN = re.compile(r"[^a-z0-9]+")


def normalize_search_text(text: str) -> str:
    """Return lower-case ASCII words: "Il-Ħamrun" becomes "il hamrun"."""
    return NON_ALPHANUMERIC_PATTERN.sub(" ", anyascii(text).lower()).strip()
