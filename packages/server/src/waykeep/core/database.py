"""The SQLAlchemy extension, the declarative base and shared column types."""

import enum
from collections.abc import Callable, Mapping, Sequence
from contextlib import closing
from datetime import datetime
from typing import Annotated, Any, ClassVar, cast
from uuid import UUID, uuid4

import psycopg
from flask_sqlalchemy import SQLAlchemy
from psycopg.rows import dict_row
from sqlalchemy import DateTime, Enum, MetaData, Row, Select, Text, event
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction, mapped_column

from waykeep.core.clock import get_current_time

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text(),
        datetime: DateTime(timezone=True),
        enum.Enum: Enum(enum.Enum, native_enum=False, length=32, values_callable=list_enum_values),
    }


db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})

READ_BIND_KEY = "reads"
COMMIT_CALLBACKS_KEY = "commit_callbacks"


def fetch_rows[*Columns](
    statement: Select[*Columns], parameters: Mapping[str, object] | None = None
) -> Sequence[Row[*Columns]]:
    """Read committed rows outside the session: for frequent reads that neither write nor lock.

    It saves BEGIN, ROLLBACK and the ORM's work, keeps psycopg's prepared statements, which a
    rollback discards, and holds a connection only while `statement` runs.
    """
    with db.engines[READ_BIND_KEY].connect() as connection:
        return connection.execute(statement, parameters).all()


def fetch_driver_row(sql: str, parameters: Mapping[str, object]) -> dict[str, Any] | None:
    """Like `fetch_rows`, without SQLAlchemy's execution, which outweighs a primary-key lookup.

    Column types convert no value, so an enum arrives as text, and errors are psycopg's.
    """
    with closing(db.engines[READ_BIND_KEY].raw_connection()) as pooled_connection:
        connection = cast(psycopg.Connection, pooled_connection.driver_connection)
        try:
            return connection.cursor(row_factory=dict_row).execute(sql, parameters).fetchone()
        except BaseException:
            # It may be closed, or interrupted in the middle of the statement.
            pooled_connection.invalidate()
            raise


def close_connections() -> None:
    for engine in db.engines.values():
        engine.dispose()


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits, and never if it rolls back.

    The callback must not use the session.
    """
    db.session.connection()  # Begins the transaction, so that a rollback discards the callback.
    db.session.info.setdefault(COMMIT_CALLBACKS_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def run_commit_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        for callback in session.info.pop(COMMIT_CALLBACKS_KEY, []):
            callback()


@event.listens_for(Session, "after_transaction_end")
def discard_commit_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(COMMIT_CALLBACKS_KEY, None)
