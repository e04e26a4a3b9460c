import asyncio
from secrets import token_hex

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory
from sqlalchemy import text

from dev.databases import create_database, drop_database, replace_database_name
from ojaiki.core.clock import get_current_time
from ojaiki.core.database import create_database_engine
from ojaiki.core.migration import build_alembic_config, upgrade_database
from ojaiki.core.models import Base
from ojaiki.moderation.reports import PENDING_REVIEW_REASON
from tests.factories.marketplace import create_product
from tests.factories.service_profiles import create_service_profile
from tests.factories.uploads import create_upload
from tests.factories.users import create_member

IS_LOCK_AWAITED = text(
    "SELECT count(*) > 0 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
async def released_database_url(settings):
    """A new database with the schema of release 1.0.0."""
    database_url = replace_database_name(settings.database_url, f"ojaiki_test_{token_hex(4)}")
    await create_database(database_url)
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "0003")
    yield database_url
    await drop_database(database_url)


@pytest.fixture
async def released_engine(released_database_url):
    engine = create_database_engine(released_database_url)
    yield engine
    await engine.dispose()


async def wait_for_blocked_statement(engine):
    async with asyncio.timeout(30), engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        while True:
            if await connection.scalar(IS_LOCK_AWAITED):
                return
            await asyncio.sleep(0.02)


def run_upgrade(session, database_url, revision):
    script = ScriptDirectory.from_config(build_alembic_config(database_url)).get_revision(revision)
    with Operations.context(MigrationContext.configure(session.connection())):
        script.module.upgrade()


async def test_migrations_match_the_models(context):
    async with context.engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(MigrationContext.configure(sync_connection), Base.metadata)
        )

    assert differences == []


async def test_0004_keeps_uploads_and_withholds_those_of_removed_listings(db_session, settings):
    removal = {"hidden_at": get_current_time(), "hidden_reason": "Our team removed it: A scam."}
    owner = await create_member(db_session)
    portfolio_photo = await create_upload(db_session, owner, "portfolio_photo")
    await create_service_profile(db_session, owner, photo_ids=[portfolio_photo.id], **removal)
    removed_product = await create_product(db_session, **removal)
    await create_product(db_session, hidden_at=get_current_time(), hidden_reason=PENDING_REVIEW_REASON)
    await create_product(db_session)
    # Returns the table to revision 0003, in a transaction that is never committed.
    await db_session.execute(text("ALTER TABLE uploads DROP COLUMN is_withheld"))
    rows = (await db_session.execute(text("SELECT * FROM uploads ORDER BY id"))).mappings().all()

    await db_session.run_sync(run_upgrade, settings.database_url, "0004")

    expected_ids = {portfolio_photo.id, *removed_product.photo_ids}
    migrated_rows = (await db_session.execute(text("SELECT uploads.* FROM uploads ORDER BY id"))).mappings().all()
    assert migrated_rows == [{**row, "is_withheld": row["id"] in expected_ids} for row in rows]


@pytest.mark.parametrize("next_statement", ["SELECT id FROM uploads", "UPDATE jobs SET title = title"])
async def test_upgrade_does_not_deadlock_with_a_running_request(released_database_url, released_engine, next_statement):
    async with released_engine.begin() as request_connection:
        await request_connection.execute(text("SELECT id FROM jobs"))
        upgrade = asyncio.create_task(asyncio.to_thread(upgrade_database, released_database_url))
        await wait_for_blocked_statement(released_engine)

        await request_connection.execute(text(next_statement))
    await upgrade

    async with released_engine.connect() as connection:
        assert await connection.scalar(text("SELECT to_regclass('outbox_tasks') IS NOT NULL"))


async def test_0005_runs_again_after_an_interruption(released_database_url, released_engine):
    config = build_alembic_config(released_database_url)
    await asyncio.to_thread(command.upgrade, config, "0005")
    # The functions and indexes commit before the revision does.
    await asyncio.to_thread(command.stamp, config, "0004")

    await asyncio.to_thread(upgrade_database, released_database_url)

    async with released_engine.connect() as connection:
        statement = "SELECT count(*) FROM pg_index WHERE indisvalid AND indexrelid::regclass::text ~ 'period_vector'"
        assert await connection.scalar(text(statement)) == 3
