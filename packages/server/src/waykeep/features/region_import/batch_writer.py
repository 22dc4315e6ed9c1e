"""Bulk insertion with constant memory."""

from collections.abc import Sequence
from typing import cast

import psycopg
from psycopg import sql

from waykeep.core.database import db

BATCH_ROW_COUNT = 2000


class BatchWriter:
    """Copies rows into one table, inside the session's transaction."""

    def __init__(self, table_name: str, column_names: Sequence[str]) -> None:
        self.statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
            sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, column_names))
        )
        self.rows: list[tuple[object, ...]] = []

    def add_row(self, *values: object) -> None:
        self.rows.append(values)
        if len(self.rows) >= BATCH_ROW_COUNT:
            self.flush()

    def flush(self) -> None:
        connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
        with connection.cursor() as cursor, cursor.copy(self.statement) as copy:
            for row in self.rows:
                copy.write_row(row)
        self.rows.clear()
