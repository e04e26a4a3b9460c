from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from ojaiki.core.models import Base


async def test_migrations_match_the_models(context):
    async with context.engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(MigrationContext.configure(sync_connection), Base.metadata)
        )

    assert differences == []
