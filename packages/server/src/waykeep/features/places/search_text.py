"""The form in which names are indexed and queries are matched."""

import re
from itertools import pairwise

from anyascii import anyascii

NON_ALPHANUMERIC_PATTERN = re.compile(r"[^a-z0-9]+")
MAX_WORD_LENGTH = 40


def normalize_search_text(text: str) -> str:
    """Return lower-case ASCII words: "Il-Ħamrun" becomes "il hamrun"."""
    return NON_ALPHANUMERIC_PATTERN.sub(" ", anyascii(text).lower()).strip()


def list_indexed_words(text: str) -> list[str]:
    """Return the words and each joined pair, so that "montecarlo" finds Monte-Carlo."""
    words = normalize_search_text(text).split()
    indexed_words = words + [first + second for first, second in pairwise(words)]
    return [word[:MAX_WORD_LENGTH] for word in indexed_words]
