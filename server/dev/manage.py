"""Prepares the development database: `python -m dev.manage --help`."""

import asyncio
import shutil

import typer
from sqlalchemy import select

from dev.databases import check_redis, create_database, delete_redis_keys, drop_database
from dev.integrations import build_dev_integrations
from dev.seed.run import seed_database
from dev.settings import DevSettings
from ojaiki.core.dispatcher import RedisDispatcher
from ojaiki.core.logging import configure_logging
from ojaiki.core.migration import upgrade_database
from ojaiki.discovery import import_domain_modules
from ojaiki.integrations.context import AppContext
from ojaiki.users.models import User

cli = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
settings = DevSettings()


@cli.command("migrate")
def create_and_migrate() -> None:
    """Create the database if it is absent, and migrate it."""
    check_redis(settings.redis_url)
    asyncio.run(create_database(settings.database_url))
    upgrade_database(settings.database_url)


async def seed_empty_database() -> None:
    context = AppContext(settings, RedisDispatcher(settings), build_dev_integrations(settings))
    async with context.open_session() as db_session:
        is_empty = await db_session.scalar(select(User.id).limit(1)) is None
    if is_empty:
        await seed_database(context)
    await context.close()


@cli.command("seed")
def seed_if_empty() -> None:
    """Add sample data to a database that has no users. The fake providers must be running."""
    configure_logging(settings.log_level)
    import_domain_modules("models")
    asyncio.run(seed_empty_database())


@cli.command("drop")
def drop_data() -> None:
    """Delete the database, its Redis keys and its uploaded files."""
    asyncio.run(drop_database(settings.database_url))
    delete_redis_keys(settings.redis_url, f"{settings.redis_key_prefix}:")
    shutil.rmtree(settings.data_directory, ignore_errors=True)


if __name__ == "__main__":
    cli()
