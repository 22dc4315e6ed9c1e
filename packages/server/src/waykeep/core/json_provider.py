"""Parsing of request bodies."""

from typing import Any

from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json


class StrictJsonProvider(DefaultJSONProvider):
    """Raises ValueError, hence 400, for deep nesting and lone surrogates.

    The standard parser raises RecursionError for the first, and returns text that cannot be
    stored for the second.
    """

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return super().loads(s, **kwargs) if kwargs else from_json(s)
