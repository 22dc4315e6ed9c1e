"""Indexed words that differ from a typed word by one typing error."""

from string import ascii_lowercase

from sqlalchemy import text

from waykeep.core.database import db

# A shorter word is one edit away from too many others.
MIN_CORRECTED_WORD_LENGTH = 4

# "{" follows "z", so the range holds the words that start with the prefix.
INDEXED_PREFIXES_QUERY = text("""
    SELECT prefix
    FROM unnest(CAST(:prefixes AS text[])) AS prefix,
        LATERAL (
            SELECT FROM search_words WHERE word >= prefix AND word < prefix || '{'
            ORDER BY word LIMIT 1
        ) AS first_word
""")


def list_single_edits(word: str) -> set[str]:
    """Return the results of one deletion, transposition, substitution or insertion."""
    edits = set()
    for index in range(len(word)):
        head, character, tail = word[:index], word[index], word[index + 1 :]
        edits.add(head + tail)
        edits.add(head + tail[:1] + character + tail[1:])
        for letter in ascii_lowercase:
            edits.add(head + letter + tail)
            edits.add(head + letter + character + tail)
    return edits


def find_corrections(word: str) -> set[str]:
    """Return the single edits of `word` with which an indexed word starts."""
    if len(word) < MIN_CORRECTED_WORD_LENGTH or word.isdecimal():
        return set()
    prefixes = list(list_single_edits(word))
    return set(db.session.scalars(INDEXED_PREFIXES_QUERY, {"prefixes": prefixes}))
