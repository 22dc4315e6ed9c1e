"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import BigInteger, Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from waykeep.core.database import db
from waykeep.core.errors import InvalidInputError
from waykeep.core.schemas import ApiSchema, Timestamp

SortColumns = Sequence[InstrumentedAttribute[Any]]


class Page[Item](ApiSchema):
    """Subclass it to name the list in the OpenAPI file: `class TourPage(Page[TourResponse])`."""

    items: list[Item]
    next_cursor: str | None


class PageQuery(ApiSchema):
    cursor: str | None = Field(default=None, max_length=300)
    limit: int = Field(default=20, ge=1, le=100)


def fetch_page[Row](
    statement: Select[Row], sort_columns: SortColumns, query: PageQuery
) -> tuple[list[Row], str | None]:
    """Return one page in descending order of `sort_columns`, and the next page's cursor.

    `sort_columns` must identify a row, so end them with the primary key.
    """
    if query.cursor:
        statement = statement.where(
            tuple_(*sort_columns) < parse_cursor(query.cursor, sort_columns)
        )
    statement = statement.order_by(*(column.desc() for column in sort_columns))
    rows = list(db.session.scalars(statement.limit(query.limit + 1)))
    if len(rows) <= query.limit:
        return rows, None
    rows.pop()
    last_values = [getattr(rows[-1], column.key) for column in sort_columns]
    return rows, urlsafe_b64encode(to_json(last_values)).decode()


def get_cursor_value_type(column: InstrumentedAttribute[Any]) -> Any:
    """Return the column's Python type, narrowed to the values that PostgreSQL accepts."""
    value_type = column.type.python_type
    if value_type is str:
        return Annotated[str, Field(pattern=r"^[^\x00]*$")]
    if value_type is int:
        bit_count = 63 if isinstance(column.type, BigInteger) else 31
        return Annotated[int, Field(ge=-(2**bit_count), lt=2**bit_count)]
    return Timestamp if value_type is datetime else value_type


def parse_cursor(cursor: str, sort_columns: SortColumns) -> tuple[object, ...]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return tuple(
            TypeAdapter(get_cursor_value_type(column)).validate_python(value)
            for column, value in zip(sort_columns, values, strict=True)
        )
    except (ValueError, TypeError) as error:
        raise InvalidInputError("invalid_input", "cursor is malformed", field="cursor") from error
