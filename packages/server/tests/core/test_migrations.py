import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from geoalchemy2 import alembic_helpers

from waykeep.core.database import db


@pytest.mark.usefixtures("app")
def test_migrations_match_the_models():
    context = MigrationContext.configure(
        db.session.connection(), opts={"include_object": alembic_helpers.include_object}
    )

    assert compare_metadata(context, db.metadata) == []
