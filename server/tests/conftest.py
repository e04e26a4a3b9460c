import asyncio
from pathlib import Path
from secrets import token_hex

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import event, text

from dev.databases import check_redis, create_database, delete_redis_keys, drop_database, replace_database_name
from dev.settings import DevSettings
from ojaiki.app import create_app
from ojaiki.core.migration import upgrade_database
from ojaiki.core.models import Base
from ojaiki.discovery import import_domain_modules
from ojaiki.integrations.context import AppContext, Integrations
from tests.dispatcher import RecordingDispatcher
from tests.settings import TEST_SECRET_KEY

pytest_plugins = [f"tests.fixtures.{path.stem}" for path in sorted((Path(__file__).parent / "fixtures").glob("*.py"))]


@pytest.fixture(scope="session")
def base_settings():
    """Settings for a migrated database that belongs to this test process."""
    defaults = DevSettings()
    name = f"ojaiki_test_{token_hex(4)}"
    database_url = replace_database_name(defaults.database_url, name)
    check_redis(defaults.redis_url)
    with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
        runner.run(create_database(database_url))
        runner.run(asyncio.to_thread(upgrade_database, database_url))
        import_domain_modules("tasks")
        yield DevSettings(
            database_url=database_url, redis_key_prefix=name, secret_key=TEST_SECRET_KEY, public_url="http://testserver"
        )
        runner.run(drop_database(database_url))
    delete_redis_keys(defaults.redis_url, name)


@pytest.fixture
def settings(base_settings, tmp_path):
    redis_key_prefix = f"{base_settings.redis_key_prefix}:{token_hex(4)}"
    return base_settings.model_copy(update={"redis_key_prefix": redis_key_prefix, "data_directory": tmp_path})


@pytest.fixture
def integrations(paystack, stores, google, mailer, push_sender, file_storage):
    return Integrations(
        paystack=paystack,
        stores=stores,
        google=google,
        mailer=mailer,
        push_sender=push_sender,
        file_storage=file_storage,
    )


@pytest.fixture
def dispatcher(settings):
    return RecordingDispatcher(settings)


@pytest.fixture
async def context(settings, dispatcher, integrations):
    """A context on an empty database. Tests commit for real, so concurrent requests contend for real locks."""
    context = AppContext(settings, dispatcher, integrations)
    yield context
    deletes = "".join(f"DELETE FROM {table_name};" for table_name in Base.metadata.tables)
    async with context.engine.begin() as connection:
        # Disables foreign keys and the append-only triggers for this transaction.
        await connection.execute(text("SET LOCAL session_replication_role = replica"))
        await connection.execute(text(f"DO $$ BEGIN {deletes} END $$"))
    await context.close()


@pytest.fixture(scope="session")
def app_cache():
    return {}


@pytest.fixture
def app(app_cache, context):
    """The application, built once per process because building its routes takes longer than most tests."""
    if "app" not in app_cache:
        app_cache["app"] = create_app(context.settings, context.integrations)
    app_cache["app"].state.context = context
    return app_cache["app"]


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://testserver/api/v1") as client:
        yield client


@pytest.fixture
async def db_session(context):
    async with context.open_session() as db_session:
        yield db_session


@pytest.fixture
def run_queued_tasks(context, dispatcher):
    """An async function that runs the tasks queued so far, and those that they queue."""
    return lambda: dispatcher.run_tasks(context)


@pytest.fixture
def sql_statements(context):
    """The SQL statements executed so far. Clear the list after the test's set-up."""
    statements = []

    @event.listens_for(context.engine.sync_engine, "before_cursor_execute", named=True)
    def record_statement(statement, **_):
        statements.append(statement)

    return statements
