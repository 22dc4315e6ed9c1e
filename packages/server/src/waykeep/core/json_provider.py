"""Parsing of request bodies, and serialization of responses."""

from typing import Any

from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic import BaseModel
from pydantic_core import from_json, to_json


class StrictJsonProvider(DefaultJSONProvider):
    """Raises ValueError, hence 400, for deep nesting and lone surrogates.

    The standard parser raises RecursionError for the first, and returns text that cannot be
    stored for the second.
    """

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        # An empty body has no fields, so that an SOS without any is accepted.
        return super().loads(s, **kwargs) if kwargs else from_json(s or "{}")

    def response(self, *args: Any, **kwargs: Any) -> Response:
        """Pydantic writes JSON several times as fast as the standard library."""
        body = to_json(self._prepare_response_obj(args, kwargs))
        return Response(body, mimetype=self.mimetype)


def build_json_response(model: BaseModel) -> Response:
    """For a large response. APIFlask would first copy `model` into dicts and lists."""
    return Response(to_json(model, by_alias=True), mimetype="application/json")
