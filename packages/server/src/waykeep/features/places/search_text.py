"""The form in which names are indexed and queries are matched."""

import re
from itertools import pairwise

from anyascii import anyascii

NON_ALPHANUMERIC_PATTERN = re.compile(r"[^a-z0-9]+")
MAX_WORD_LENGTH = 40


def normalize_search_text(text: str) -> str:
    """Return lower-case ASCII words: "Il-Ħamrun" becomes "il hamrun"."""
    return NON_ALPHANUMERIC_PATTERN.sub(" ", anyascii(text).lower()).strip()


def add_joined_pairs(words: list[str]) -> list[str]:
    """Append each joined pair of neighbours, so that "montecarlo" finds Monte-Carlo."""
    return words + [first + second for first, second in pairwise(words)]


def list_indexed_words(text: str) -> list[str]:
    words = add_joined_pairs(normalize_search_text(text).split())
    return [word[:MAX_WORD_LENGTH] for word in words]
