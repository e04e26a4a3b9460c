import asyncio
import os

from alembic import context
from sqlalchemy import Connection

from ojaiki.core import idempotency  # noqa: F401
from ojaiki.core.database import create_database_engine
from ojaiki.core.models import Base
from ojaiki.discovery import import_domain_modules


def run_migrations(connection: Connection) -> None:
    # Each migration releases its table locks before the next one starts.
    context.configure(connection=connection, target_metadata=Base.metadata, transaction_per_migration=True)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_database_engine(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


import_domain_modules("models")
asyncio.run(connect_and_migrate())
