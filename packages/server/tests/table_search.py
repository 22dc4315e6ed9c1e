from sqlalchemy import text

from waykeep.core.database import db


def find_tables_containing(*values):
    """Return the names of the tables in which any column of any row contains one of `values`."""
    return [
        table.name
        for table in db.metadata.sorted_tables
        if any(
            value in row_text
            for row_text in db.session.scalars(text(f"SELECT entry::text FROM {table.name} entry"))
            for value in values
        )
    ]
