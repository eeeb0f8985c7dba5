from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from moftah.core.models import Base


async def test_migrations_build_the_schema_of_the_models(session):
    connection = await session.connection()

    differences = await connection.run_sync(
        lambda sync_connection: compare_metadata(
            MigrationContext.configure(sync_connection), Base.metadata
        )
    )

    assert differences == []
